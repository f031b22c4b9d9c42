import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { AppError } from '../utils/AppError';
import {
  latencyTestFinished,
  latencyTestStarted,
  selectLatencyTest,
} from './serverActivity';
import { selectGroupsById, selectSettings } from './selectors';
import {
  getServerIds,
  selectSections,
  sortSectionsByLatency,
} from './serverList';
import { syncTunnelConfig } from './tunnelConfig';

const LATENCY_TIMEOUT_MS = 5000;

/**
 * Tests servers, and the servers within groups, connected or not. The results
 * stream into `state.latencies` as the tunnel's `latency` events.
 */
export function testTargets(targetIds) {
  return async (dispatch, getState, { device }) => {
    if (selectLatencyTest(getState())) {
      await dispatch(cancelLatencyTest());
    }
    const serverIds = expandGroups(selectGroupsById(getState()), targetIds);
    const latencyTest = { serverIds, startedAt: Date.now() };
    const isCurrentTest = () => selectLatencyTest(getState()) === latencyTest;
    dispatch(latencyTestStarted(latencyTest));
    try {
      // Offline, every server would lose its last result to a timeout.
      if (!(await device.network.isOnline())) {
        throw new AppError('servers.errors.testOffline');
      }
      await dispatch(syncTunnelConfig());
      if (isCurrentTest()) {
        const { testUrl } = selectSettings(getState());
        await device.tunnel.testLatencies(
          serverIds,
          testUrl,
          LATENCY_TIMEOUT_MS,
        );
      }
    } finally {
      if (isCurrentTest()) {
        dispatch(latencyTestFinished());
      }
    }
  };
}

/** Tests in the list's order, so that its first rows get their results first. */
export function testAllServers() {
  return (dispatch, getState) => {
    const state = getState();
    const sections = selectSettings(state).sortServersByLatency
      ? sortSectionsByLatency(selectSections(state), state.latencies)
      : selectSections(state);
    return dispatch(testTargets(getServerIds(sections)));
  };
}

function expandGroups(groupsById, targetIds) {
  const ids = new Set(targetIds);
  // A Set's iterator also visits the entries that the loop adds.
  for (const id of ids) {
    groupsById.get(id)?.memberIds.forEach(memberId => ids.add(memberId));
  }
  return [...ids].filter(id => !groupsById.has(id));
}

export function cancelLatencyTest() {
  return async (dispatch, getState, { device }) => {
    dispatch(latencyTestFinished());
    await device.tunnel.cancelLatencyTests();
  };
}

export const selectIsTesting = state => selectLatencyTest(state) !== null;

/** The servers of the running test that have no result yet. */
const selectPendingIds = createSelector(
  selectLatencyTest,
  state => state.latencies,
  (latencyTest, latencies) =>
    new Set(
      latencyTest?.serverIds.filter(
        id => (latencies[id]?.lastTestedAt ?? 0) < latencyTest.startedAt,
      ),
    ),
  { memoize: lruMemoize },
);

export const selectIsLatencyPending = (state, serverId) =>
  selectPendingIds(state).has(serverId);

/** @returns {number|undefined} the running test's progress, from 0 to 1 in steps of 0.02 */
export function selectTestProgress(state) {
  const totalCount = selectLatencyTest(state)?.serverIds.length;
  if (!totalCount) {
    return undefined;
  }
  const progress = 1 - selectPendingIds(state).size / totalCount;
  return Math.floor(progress * 50) / 50;
}
