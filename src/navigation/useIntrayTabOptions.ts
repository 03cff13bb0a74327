import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import {useMemo} from 'react';

import type {Intray} from 'src/apis/generatedApi';
import {useAppSelector} from 'src/redux/hooks';
import {selectUnreadCount} from 'src/redux/mail/selectors';
import {INTRAY_NAMES} from 'src/theme';

import {createTabOptions} from './createTabOptions';

/** Returns the options of an intray's tab, which change only with its unread count. */
export const useIntrayTabOptions = (
  intray: Intray,
): BottomTabNavigationOptions => {
  const unreadCount = useAppSelector(state => selectUnreadCount(state, intray));

  return useMemo(
    () => createTabOptions(INTRAY_NAMES[intray], unreadCount),
    [intray, unreadCount],
  );
};
