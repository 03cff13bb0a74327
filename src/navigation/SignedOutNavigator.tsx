import {createStackNavigator} from '@react-navigation/stack';

import WelcomeScreen from './screens/welcome/WelcomeScreen';
import {useStackScreenOptions} from './useStackScreenOptions';

const Stack = createStackNavigator<{Welcome: undefined}>();

const SignedOutNavigator = () => (
  <Stack.Navigator screenOptions={useStackScreenOptions()}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
  </Stack.Navigator>
);

export default SignedOutNavigator;
