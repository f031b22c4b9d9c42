import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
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
import { TAB_BAR_HEIGHT } from '../utils/theme';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const ROUTES_WITH_FAB = ['Servers', 'Rules', 'GroupEditor'];
/** The height of a FAB with its margin. */
const FAB_HEIGHT = 72;

/** @returns {number} the height that the snackbar leaves to the tab bar and the FAB */
function getMessageOffset(stackState) {
  const route = stackState.routes[stackState.index];
  const routeName = getFocusedRouteNameFromRoute(route) ?? route.name;
  return (
    (route.name === 'Tabs' ? TAB_BAR_HEIGHT : 0) +
    (ROUTES_WITH_FAB.includes(routeName) ? FAB_HEIGHT : 0)
  );
}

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
  const [messageOffset, setMessageOffset] = useState(TAB_BAR_HEIGHT);
  useForegroundSync();
  useLanguageSync();

  return (
    <NavigationContainer
      onReady={() => setIsReady(true)}
      onStateChange={state => setMessageOffset(getMessageOffset(state))}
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
      <MessageBar bottomOffset={messageOffset} />
    </NavigationContainer>
  );
}
