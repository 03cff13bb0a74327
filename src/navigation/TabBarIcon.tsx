import {memo} from 'react';
import {View} from 'react-native';

import CountBadge from 'src/components/indicators/CountBadge';
import Icon from 'src/components/ui/Icon';
import {INTRAY_ICONS, createThemedStyles, radii} from 'src/theme';

import type {TabParamList} from './types';
import {useTabUnreadCount} from './useTabUnreadCount';

type TabBarIconProps = {
  tabName: keyof TabParamList;
  focused: boolean;
};

const TAB_ICONS = {
  Now: INTRAY_ICONS.now,
  Daily: INTRAY_ICONS.daily,
  Weekly: INTRAY_ICONS.weekly,
  Rules: 'options',
  Settings: 'settings',
} as const;

const TabBarIcon = ({tabName, focused}: TabBarIconProps) => {
  const styles = useStyles();
  const unreadCount = useTabUnreadCount(tabName);
  const iconName = TAB_ICONS[tabName];

  return (
    <View>
      <Icon
        name={focused ? iconName : `${iconName}-outline`}
        size={24}
        color={focused ? 'accent' : 'textSecondary'}
      />
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <CountBadge
            count={unreadCount}
            variant={tabName === 'Now' ? 'accent' : 'neutral'}
          />
        </View>
      )}
    </View>
  );
};

export default memo(TabBarIcon);

const useStyles = createThemedStyles(({colors}) => ({
  badge: {
    position: 'absolute',
    top: -6,
    start: 16,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
}));
