import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useTheme } from 'react-native-paper';
import LinkHandler from '../components/LinkHandler';
import MessageBar from '../components/MessageBar';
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
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);
  const [areTabsVisible, setAreTabsVisible] = useState(true);
  useForegroundSync();
  useLanguageSync();

  return (
    <NavigationContainer
      onReady={() => setIsReady(true)}
      onStateChange={state => setAreTabsVisible(state.index === 0)}
      theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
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
      <MessageBar isAboveTabs={areTabsVisible} />
    </NavigationContainer>
  );
}
