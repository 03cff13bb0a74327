import {createStackNavigator} from '@react-navigation/stack';

import SignedInEffects from './SignedInEffects';
import TabNavigator from './TabNavigator';
import {STACK_SCREEN_OPTIONS} from './screenOptions';
import type {SignedInStackParamList} from './types';

const Stack = createStackNavigator<SignedInStackParamList>();

const SignedInNavigator = () => (
  <>
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
    </Stack.Navigator>
    <SignedInEffects />
  </>
);

export default SignedInNavigator;
