import { createSlice } from '@reduxjs/toolkit';

/** Refreshes and latency tests in progress. None of it is stored. */
const serverActivitySlice = createSlice({
  name: 'serverActivity',
  initialState: {
    /** @type {Object<string, string>} the newest request's id, by subscription id */
    refreshRequestIds: {},
    /** @type {Object<string, true>} subscriptions whose refresh waits for a network */
    deferredRefreshes: {},
    /** @type {Object<string, import('../types/formats').LineProblem[]>} */
    skippedBySubscriptionId: {},
    /** @type {?{serverIds: string[], startedAt: number}} */
    latencyTest: null,
  },
  reducers: {
    refreshStarted(state, { payload: { subscriptionId, requestId } }) {
      state.refreshRequestIds[subscriptionId] = requestId;
      delete state.deferredRefreshes[subscriptionId];
    },
    refreshDeferred(state, { payload: subscriptionId }) {
      state.deferredRefreshes[subscriptionId] = true;
    },
    entriesSkipped(state, { payload: { subscriptionId, requestId, skipped } }) {
      if (state.refreshRequestIds[subscriptionId] === requestId) {
        state.skippedBySubscriptionId[subscriptionId] = skipped;
      }
    },
    refreshFinished(state, { payload: { subscriptionId, requestId } }) {
      if (state.refreshRequestIds[subscriptionId] === requestId) {
        delete state.refreshRequestIds[subscriptionId];
      }
    },
    latencyTestStarted(state, { payload: latencyTest }) {
      state.latencyTest = latencyTest;
    },
    latencyTestFinished(state) {
      state.latencyTest = null;
    },
  },
});

export const {
  refreshStarted,
  refreshDeferred,
  entriesSkipped,
  refreshFinished,
  latencyTestStarted,
  latencyTestFinished,
} = serverActivitySlice.actions;

export const selectRefreshRequestId = (state, subscriptionId) =>
  state.serverActivity.refreshRequestIds[subscriptionId] ?? null;

export const selectIsRefreshing = (state, subscriptionId) =>
  selectRefreshRequestId(state, subscriptionId) !== null;

export const selectIsAnyRefreshing = state =>
  Object.keys(state.serverActivity.refreshRequestIds).length > 0;

export const selectIsRefreshDeferred = (state, subscriptionId) =>
  state.serverActivity.deferredRefreshes[subscriptionId] === true;

/** The entries that the last refresh since launch could not use, or null. */
export const selectSkippedEntries = (state, subscriptionId) =>
  state.serverActivity.skippedBySubscriptionId[subscriptionId] ?? null;

export const selectLatencyTest = state => state.serverActivity.latencyTest;

export default serverActivitySlice.reducer;
