import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';

import TabBarIcon from './TabBarIcon';
import type {TabParamList} from './types';

export const createTabOptions = (
  tabName: keyof TabParamList,
  unreadCount = 0,
): BottomTabNavigationOptions => ({
  tabBarAccessibilityLabel:
    unreadCount > 0 ? `${tabName}, ${unreadCount} unread` : tabName,
  tabBarButtonTestID: `tab-${tabName}`,
  tabBarIcon: ({focused}) => (
    <TabBarIcon tabName={tabName} focused={focused} unreadCount={unreadCount} />
  ),
});
