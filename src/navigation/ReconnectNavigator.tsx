import {createStackNavigator} from '@react-navigation/stack';

import ReconnectScreen from './screens/reconnect/ReconnectScreen';
import {useStackScreenOptions} from './useStackScreenOptions';

const Stack = createStackNavigator<{Reconnect: undefined}>();

const ReconnectNavigator = () => (
  <Stack.Navigator screenOptions={useStackScreenOptions()}>
    <Stack.Screen name="Reconnect" component={ReconnectScreen} />
  </Stack.Navigator>
);

export default ReconnectNavigator;
