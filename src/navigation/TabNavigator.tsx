import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Text from 'src/components/ui/Text';
import {useTheme} from 'src/theme';

import TabBarBackground from './TabBarBackground';
import TabBarIcon from './TabBarIcon';
import IntrayScreen from './screens/intray/IntrayScreen';
import RulesScreen from './screens/rules/RulesScreen';
import SettingsScreen from './screens/settings/SettingsScreen';
import type {TabParamList} from './types';
import {useIntrayTabOptions} from './useIntrayTabOptions';

const TAB_BAR_HEIGHT = 58;
// Five labels share the screen's width.
const MAX_LABEL_SCALE = 1.3;

const Tab = createBottomTabNavigator<TabParamList>();

const TabNavigator = () => {
  const {colors} = useTheme();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  const nowOptions = useIntrayTabOptions('now');
  const dailyOptions = useIntrayTabOptions('daily');
  const weeklyOptions = useIntrayTabOptions('weekly');

  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAccessibilityLabel: route.name,
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({color}) => (
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={[styles.label, {color}]}>
            {route.name}
          </Text>
        ),
        tabBarStyle: [styles.tabBar, {height}],
        tabBarBackground: () => <TabBarBackground />,
        tabBarIcon: ({focused}) => (
          <TabBarIcon tabName={route.name} focused={focused} />
        ),
      })}>
      <Tab.Screen name="Now" component={IntrayScreen} options={nowOptions} />
      <Tab.Screen
        name="Daily"
        component={IntrayScreen}
        options={dailyOptions}
      />
      <Tab.Screen
        name="Weekly"
        component={IntrayScreen}
        options={weeklyOptions}
      />
      <Tab.Screen name="Rules" component={RulesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
};

export default TabNavigator;

const styles = StyleSheet.create({
  tabBar: {position: 'absolute', paddingTop: 3, elevation: 0},
  label: {fontSize: 11, lineHeight: 14, fontWeight: '500'},
});
