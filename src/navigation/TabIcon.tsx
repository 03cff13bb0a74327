import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import CountBadge from 'src/components/indicators/CountBadge';
import Icon from 'src/components/ui/Icon';
import {INTRAY_ICONS} from 'src/theme';

import type {TabParamList} from './types';

type TabIconProps = {
  tabName: keyof TabParamList;
  focused: boolean;
  unreadCount?: number;
};

const TAB_ICONS = {
  Now: INTRAY_ICONS.now,
  Daily: INTRAY_ICONS.daily,
  Weekly: INTRAY_ICONS.weekly,
  Rules: 'options',
  Settings: 'settings',
} as const;

const TabIcon = ({tabName, focused, unreadCount = 0}: TabIconProps) => {
  const iconName = TAB_ICONS[tabName];

  return (
    <View>
      <Icon
        name={focused ? iconName : `${iconName}-outline`}
        size={24}
        color={focused ? 'accent' : 'textSecondary'}
      />
      <View style={styles.badge}>
        <CountBadge
          count={unreadCount}
          variant={tabName === 'Now' ? 'accent' : 'neutral'}
        />
      </View>
    </View>
  );
};

export default memo(TabIcon);

const styles = StyleSheet.create({
  badge: {position: 'absolute', top: -4, start: 19},
});
