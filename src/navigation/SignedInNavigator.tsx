import {createStackNavigator} from '@react-navigation/stack';

import SignedInEffects from './SignedInEffects';
import TabNavigator from './TabNavigator';
import ComposeScreen from './screens/compose/ComposeScreen';
import YourWeekScreen from './screens/insights/YourWeekScreen';
import MessageScreen from './screens/message/MessageScreen';
import PaywallScreen from './screens/paywall/PaywallScreen';
import PresetsScreen from './screens/presets/PresetsScreen';
import RuleEditorScreen from './screens/ruleEditor/RuleEditorScreen';
import SearchScreen from './screens/search/SearchScreen';
import type {SignedInStackParamList} from './types';
import {useStackScreenOptions} from './useStackScreenOptions';

const Stack = createStackNavigator<SignedInStackParamList>();

const SignedInNavigator = () => (
  <>
    <Stack.Navigator screenOptions={useStackScreenOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Message" component={MessageScreen} />
      <Stack.Screen
        name="Compose"
        component={ComposeScreen}
        getId={({params}) => JSON.stringify(params)}
        options={{animation: 'slide_from_bottom', gestureEnabled: false}}
      />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen
        name="RuleEditor"
        component={RuleEditorScreen}
        // A correction opens its own editor, even above another one.
        getId={({params}) => params.correctedMessageId}
      />
      <Stack.Screen name="Presets" component={PresetsScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{animation: 'slide_from_bottom', gestureEnabled: false}}
      />
      <Stack.Screen name="YourWeek" component={YourWeekScreen} />
    </Stack.Navigator>
    <SignedInEffects />
  </>
);

export default SignedInNavigator;
