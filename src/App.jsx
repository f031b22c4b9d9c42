import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import AppIcon from './components/AppIcon';
import ErrorBoundary from './components/ErrorBoundary';
import LoadGate from './components/LoadGate';
import useAppTheme from './hooks/useAppTheme';
import { DeviceContext } from './hooks/useDevice';
import { initializeTranslations } from './locales';
import RootNavigator from './navigation/RootNavigator';
import { createAppStore } from './store/createAppStore';
import { runScheduledRefresh } from './store/lifecycle';

const PAPER_SETTINGS = { icon: props => <AppIcon {...props} /> };

/**
 * Call it while the entry module loads: Android runs the background task
 * without mounting any component.
 * @param {import('./types/device').Device} device
 * @returns the root component
 */
export function createApp(device) {
  const store = createAppStore(device);
  initializeTranslations(device.system.getLocales());
  device.registerBackgroundTask(() => store.dispatch(runScheduledRefresh()));

  return function App() {
    const theme = useAppTheme();
    return (
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: theme.colors.background }]}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        <DeviceContext value={device}>
          <StoreProvider store={store}>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PaperProvider settings={PAPER_SETTINGS} theme={theme}>
                  <ErrorBoundary>
                    <LoadGate>
                      <RootNavigator />
                    </LoadGate>
                  </ErrorBoundary>
                </PaperProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </StoreProvider>
        </DeviceContext>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
