import { createSlice } from '@reduxjs/toolkit';
import { toErrorData } from '../utils/AppError';
import { loadConfiguration } from './configuration';
import { loadLatencies } from './latencies';
import { refreshDueRuleConfig } from './ruleConfig';
import { selectConfiguration, selectSettings } from './selectors';
import { pruneSessions } from './sessions';
import { updateSettings } from './settings';
import { refreshDueSubscriptions } from './subscriptions';
import { refreshTunnelState } from './tunnel';
import { syncTunnelConfig } from './tunnelConfig';

const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: { isLoaded: false, loadError: null },
  reducers: {
    appLoaded: () => ({ isLoaded: true, loadError: null }),
    loadFailed: (state, action) => ({
      isLoaded: false,
      loadError: action.payload,
    }),
  },
});

const { appLoaded, loadFailed } = lifecycleSlice.actions;

export const selectIsLoaded = state => state.lifecycle.isLoaded;

/** Fills the store from the database, unless that has been done. */
export function loadApp() {
  return async (dispatch, getState, { device, tunnelSync }) => {
    if (selectIsLoaded(getState())) {
      return;
    }
    try {
      await dispatch(loadConfiguration());
      await dispatch(loadLatencies());
      if (!selectSettings(getState()).controlKey) {
        await dispatch(updateSettings({ controlKey: device.createId() }));
      }
      tunnelSync.launchConfiguration = selectConfiguration(getState());
      dispatch(appLoaded());
    } catch (error) {
      dispatch(loadFailed(toErrorData(error)));
    }
  };
}

/** The periodic work of both the foreground timer and the background task. */
export function runScheduledRefresh() {
  return async (dispatch, getState) => {
    await dispatch(loadApp());
    if (!selectIsLoaded(getState())) {
      return;
    }
    // A refresh keeps the selected group's member in use, which the core knows.
    await dispatch(refreshTunnelState());
    await Promise.all([
      dispatch(refreshDueSubscriptions()),
      dispatch(refreshDueRuleConfig()),
      dispatch(pruneSessions()),
    ]);
    // Android may end a background task's process as soon as the task returns.
    await dispatch(syncTunnelConfig());
  };
}

export default lifecycleSlice.reducer;
