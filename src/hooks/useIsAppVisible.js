import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppVisible() {
  return AppState.currentState !== 'background';
}

export default function useIsAppVisible() {
  return useSyncExternalStore(subscribeToAppState, isAppVisible);
}
