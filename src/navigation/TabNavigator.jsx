import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import DataScreen from '../screens/DataScreen';
import HomeScreen from '../screens/HomeScreen';
import RulesScreen from '../screens/RulesScreen';
import ServersScreen from '../screens/ServersScreen';
import SettingsScreen from '../screens/SettingsScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => <TabBar {...props} />}>
      <Tab.Screen component={HomeScreen} name="Home" />
      <Tab.Screen component={ServersScreen} name="Servers" />
      <Tab.Screen component={DataScreen} name="Data" />
      <Tab.Screen component={RulesScreen} name="Rules" />
      <Tab.Screen component={SettingsScreen} name="Settings" />
    </Tab.Navigator>
  );
}
