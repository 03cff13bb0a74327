import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';

import type {Intray} from 'src/apis/generatedApi';
import {useAppSelector} from 'src/redux/hooks';
import {selectUnreadCount} from 'src/redux/mail/selectors';
import {INTRAY_NAMES} from 'src/theme';

import TabBarIcon from './TabBarIcon';

/** Adds the unread count to an intray's tab. */
export const useIntrayTabOptions = (
  intray: Intray,
): BottomTabNavigationOptions => {
  const unreadCount = useAppSelector(state => selectUnreadCount(state, intray));
  const tabName = INTRAY_NAMES[intray];

  return {
    tabBarAccessibilityLabel:
      unreadCount > 0 ? `${tabName}, ${unreadCount} unread` : tabName,
    tabBarIcon: ({focused}) => (
      <TabBarIcon
        tabName={tabName}
        focused={focused}
        unreadCount={unreadCount}
      />
    ),
  };
};
