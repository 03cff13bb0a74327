import type {
  BottomTabBarButtonProps,
  BottomTabNavigationProp,
} from '@react-navigation/bottom-tabs';
import {PlatformPressable} from '@react-navigation/elements';
import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';

import type {TabParamList} from './types';
import {useTabUnreadCount} from './useTabUnreadCount';

type TabBarButtonProps = BottomTabBarButtonProps & {
  tabName: keyof TabParamList;
};

/** Mounts its tab at the first touch, so that the screen renders while the finger is down. */
const TabBarButton = ({tabName, ...pressableProps}: TabBarButtonProps) => {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const unreadCount = useTabUnreadCount(tabName);
  const hasPreloadedRef = useRef(navigation.isFocused());

  const preloadTab = () => {
    if (hasPreloadedRef.current) return;
    hasPreloadedRef.current = true;
    navigation.preload(tabName);
  };

  return (
    <PlatformPressable
      {...pressableProps}
      aria-label={
        unreadCount > 0 ? `${tabName}, ${unreadCount} unread` : tabName
      }
      onPressIn={preloadTab}
    />
  );
};

export default TabBarButton;
