import {createStackNavigator} from '@react-navigation/stack';

import {useAccountRefresh} from 'src/hooks/account/useAccountRefresh';

import SetupNotificationsScreen from './screens/setup/SetupNotificationsScreen';
import SetupScheduleScreen from './screens/setup/SetupScheduleScreen';
import type {SetupStackParamList} from './types';
import {useStackScreenOptions} from './useStackScreenOptions';

const Stack = createStackNavigator<SetupStackParamList>();

const SetupNavigator = () => {
  useAccountRefresh();

  return (
    <Stack.Navigator screenOptions={useStackScreenOptions()}>
      <Stack.Screen name="SetupSchedule" component={SetupScheduleScreen} />
      <Stack.Screen
        name="SetupNotifications"
        component={SetupNotificationsScreen}
      />
    </Stack.Navigator>
  );
};

export default SetupNavigator;
