import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import LinkHandler from '../components/LinkHandler';
import useForegroundSync from '../hooks/useForegroundSync';
import useLanguageSync from '../hooks/useLanguageSync';
import AboutScreen from '../screens/AboutScreen';
import AppsScreen from '../screens/AppsScreen';
import AutomationScreen from '../screens/AutomationScreen';
import GroupEditorScreen from '../screens/GroupEditorScreen';
import ImportScreen from '../screens/ImportScreen';
import RouteCheckScreen from '../screens/RouteCheckScreen';
import RuleConfigEditorScreen from '../screens/RuleConfigEditorScreen';
import RuleConfigScreen from '../screens/RuleConfigScreen';
import RuleEditorScreen from '../screens/RuleEditorScreen';
import ServerEditorScreen from '../screens/ServerEditorScreen';
import ServicesScreen from '../screens/ServicesScreen';
import SubscriptionEditorScreen from '../screens/SubscriptionEditorScreen';
import TailscaleScreen from '../screens/TailscaleScreen';
import MessageLayout from './MessageLayout';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

function toNavigationTheme({ dark, colors }) {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export default function RootNavigator() {
  const theme = useTheme();
  const [isReady, setIsReady] = useState(false);
  useForegroundSync();
  useLanguageSync();

  return (
    <NavigationContainer
      onReady={() => setIsReady(true)}
      theme={toNavigationTheme(theme)}>
      <Stack.Navigator
        layout={props => <MessageLayout {...props} />}
        screenOptions={{ headerShown: false }}>
        <Stack.Screen component={TabNavigator} name="Tabs" />
        <Stack.Screen component={AboutScreen} name="About" />
        <Stack.Screen component={AppsScreen} name="Apps" />
        <Stack.Screen component={AutomationScreen} name="Automation" />
        <Stack.Screen component={GroupEditorScreen} name="GroupEditor" />
        <Stack.Screen component={ImportScreen} name="Import" />
        <Stack.Screen component={RouteCheckScreen} name="RouteCheck" />
        <Stack.Screen
          component={RuleConfigEditorScreen}
          name="RuleConfigEditor"
        />
        <Stack.Screen component={RuleConfigScreen} name="RuleConfig" />
        <Stack.Screen component={RuleEditorScreen} name="RuleEditor" />
        <Stack.Screen component={ServerEditorScreen} name="ServerEditor" />
        <Stack.Screen component={ServicesScreen} name="Services" />
        <Stack.Screen
          component={SubscriptionEditorScreen}
          name="SubscriptionEditor"
        />
        <Stack.Screen component={TailscaleScreen} name="Tailscale" />
      </Stack.Navigator>
      {isReady && <LinkHandler />}
    </NavigationContainer>
  );
}
