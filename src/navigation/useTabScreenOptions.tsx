import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Text from 'src/components/ui/Text';
import {useTheme} from 'src/theme';

import TabBarBackground from './TabBarBackground';

const TAB_BAR_HEIGHT = 58;
// Five labels share the screen's width.
const MAX_LABEL_SCALE = 1.3;

/** Memoised, because React Navigation re-renders a tab and its scene whenever one of its options has a new identity. */
export const useTabScreenOptions = () => {
  const {colors} = useTheme();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;

  return useMemo<BottomTabNavigationOptions>(
    () => ({
      headerShown: false,
      tabBarActiveTintColor: colors.accent,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarLabelPosition: 'below-icon',
      tabBarLabel: ({color, children}) => (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={[styles.label, {color}]}>
          {children}
        </Text>
      ),
      tabBarStyle: [styles.tabBar, {height}],
      tabBarBackground: () => <TabBarBackground />,
    }),
    [colors, height],
  );
};

const styles = StyleSheet.create({
  tabBar: {position: 'absolute', paddingTop: 3, elevation: 0},
  label: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
});
