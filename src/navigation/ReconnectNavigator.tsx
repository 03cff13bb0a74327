import {createStackNavigator} from '@react-navigation/stack';

import {STACK_SCREEN_OPTIONS} from './screenOptions';
import ReconnectScreen from './screens/reconnect/ReconnectScreen';

const Stack = createStackNavigator<{Reconnect: undefined}>();

const ReconnectNavigator = () => (
  <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
    <Stack.Screen name="Reconnect" component={ReconnectScreen} />
  </Stack.Navigator>
);

export default ReconnectNavigator;
