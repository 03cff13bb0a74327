import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {createTabOptions} from './createTabOptions';
import IntrayScreen from './screens/intray/IntrayScreen';
import RulesScreen from './screens/rules/RulesScreen';
import SettingsScreen from './screens/settings/SettingsScreen';
import type {TabParamList} from './types';
import {useIntrayTabOptions} from './useIntrayTabOptions';
import {useTabScreenOptions} from './useTabScreenOptions';

const RULES_OPTIONS = createTabOptions('Rules');
const SETTINGS_OPTIONS = createTabOptions('Settings');

const Tab = createBottomTabNavigator<TabParamList>();

const TabNavigator = () => {
  const screenOptions = useTabScreenOptions();
  const nowOptions = useIntrayTabOptions('now');
  const dailyOptions = useIntrayTabOptions('daily');
  const weeklyOptions = useIntrayTabOptions('weekly');

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      <Tab.Screen name="Now" component={IntrayScreen} options={nowOptions} />
      <Tab.Screen
        name="Daily"
        component={IntrayScreen}
        options={dailyOptions}
      />
      <Tab.Screen
        name="Weekly"
        component={IntrayScreen}
        options={weeklyOptions}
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
