import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {createTabOptions} from './createTabOptions';
import IntrayScreen from './screens/intray/IntrayScreen';
import RulesScreen from './screens/rules/RulesScreen';
import SettingsScreen from './screens/settings/SettingsScreen';
import type {TabParamList} from './types';
import {useTabScreenOptions} from './useTabScreenOptions';

const NOW_OPTIONS = createTabOptions('Now');
const DAILY_OPTIONS = createTabOptions('Daily');
const WEEKLY_OPTIONS = createTabOptions('Weekly');
const RULES_OPTIONS = createTabOptions('Rules');
const SETTINGS_OPTIONS = createTabOptions('Settings');

const Tab = createBottomTabNavigator<TabParamList>();

const TabNavigator = () => {
  const screenOptions = useTabScreenOptions();

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      <Tab.Screen name="Now" component={IntrayScreen} options={NOW_OPTIONS} />
      <Tab.Screen
        name="Daily"
        component={IntrayScreen}
        options={DAILY_OPTIONS}
      />
      <Tab.Screen
        name="Weekly"
        component={IntrayScreen}
        options={WEEKLY_OPTIONS}
      />
      <Tab.Screen
        name="Rules"
        component={RulesScreen}
        options={RULES_OPTIONS}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={SETTINGS_OPTIONS}
      />
    </Tab.Navigator>
  );
};

export default TabNavigator;
