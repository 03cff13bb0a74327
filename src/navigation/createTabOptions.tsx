import type {BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';

import TabBarButton from './TabBarButton';
import TabBarIcon from './TabBarIcon';
import type {TabParamList} from './types';

/** The button and the icon read the unread count themselves, because a changed option re-renders the navigator. */
export const createTabOptions = (
  tabName: keyof TabParamList,
): BottomTabNavigationOptions => ({
  tabBarButtonTestID: `tab-${tabName}`,
  tabBarButton: props => <TabBarButton {...props} tabName={tabName} />,
  tabBarIcon: ({focused}) => <TabBarIcon tabName={tabName} focused={focused} />,
});
