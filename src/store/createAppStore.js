import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createDatabase } from '../db/createDatabase';
import { yieldToEventLoop } from '../utils/timeSlicing';
import configuration from './configuration';
import latencies from './latencies';
import lifecycle, { selectIsLoaded } from './lifecycle';
import messages, { reportFailure } from './messages';
import rates from './rates';
import serverActivity from './serverActivity';
import sessions from './sessions';
import tunnel from './tunnel';
import { createTunnelSync, syncTunnelConfig } from './tunnelConfig';

/** The one listener that applies every configuration change to the tunnel. */
function createTunnelListener() {
  const listener = createListenerMiddleware();
  listener.startListening({
    // Before the load, the empty initial state would replace the saved config.
    predicate: (action, state, previousState) =>
      selectIsLoaded(state) &&
      (!selectIsLoaded(previousState) ||
        state.configuration !== previousState.configuration),
    async effect(action, { dispatch }) {
      // The screen shows the change before a large config is compiled.
      await yieldToEventLoop();
      await dispatch(reportFailure(syncTunnelConfig()));
    },
  });
  return listener.middleware;
}

/** @param {import('../types/device').Device} device */
export function createAppStore(device) {
  const extraArgument = {
    device,
    database: createDatabase(device.openDatabase),
    tunnelSync: createTunnelSync(),
  };
  return configureStore({
    reducer: {
      configuration,
      latencies,
      lifecycle,
      messages,
      rates,
      serverActivity,
      sessions,
      tunnel,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk every server and rule on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createTunnelListener()),
    // The state holds passwords.
    devTools: false,
  });
}
