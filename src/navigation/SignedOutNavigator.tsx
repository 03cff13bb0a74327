import {createStackNavigator} from '@react-navigation/stack';

import {STACK_SCREEN_OPTIONS} from './screenOptions';
import WelcomeScreen from './screens/welcome/WelcomeScreen';

const Stack = createStackNavigator<{Welcome: undefined}>();

const SignedOutNavigator = () => (
  <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
  </Stack.Navigator>
);

export default SignedOutNavigator;
