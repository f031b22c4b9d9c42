import { assertServerCount } from '../formats/inputLimit';
import { toErrorData } from '../utils/AppError';
import { runInSlices } from '../utils/timeSlicing';
import { saveChange } from './configuration';
import {
  selectGroups,
  selectSelectedServerId,
  selectServers,
  selectSettings,
} from './selectors';
import {
  entriesSkipped,
  refreshDeferred,
  refreshFinished,
  refreshStarted,
  selectRefreshRequestId,
} from './serverActivity';
import { createInitialSelection } from './servers';
import {
  assertUsableDownload,
  downloadSubscription,
} from './subscriptionDownload';
import { mergeSubscriptionServers } from './subscriptionMerge';
import {
  applyDownloadedFields,
  selectSubscription,
} from './subscriptionRecord';
import { removeGroupMembers } from './targetRemoval';
import { syncTunnelConfig } from './tunnelConfig';

/**
 * Downloads a subscription and stores the result, or the reason that it failed.
 * It supersedes a refresh of the same subscription that is still running.
 * @returns a thunk that resolves to true if the subscription was refreshed
 */
export function refreshSubscription(subscriptionId) {
  return async (dispatch, getState, { device }) => {
    const request = { subscriptionId, requestId: device.createId() };
    dispatch(refreshStarted(request));
    try {
      if (await dispatch(deferIfOffline(subscriptionId))) {
        return false;
      }
      // `fetchDirectly` takes effect as a rule in the tunnel config.
      await dispatch(syncTunnelConfig());
      if (!selectIsCurrentRequest(getState(), request)) {
        return false;
      }
      const subscription = selectSubscription(getState(), subscriptionId);
      const download = await downloadSubscription(device, subscription);
      dispatch(entriesSkipped({ ...request, skipped: download.skipped }));
      return await dispatch(saveDownload(request, download));
    } catch (error) {
      if (!(await dispatch(deferIfOffline(subscriptionId)))) {
        await dispatch(saveFailure(request, error));
      }
      return false;
    } finally {
      dispatch(refreshFinished(request));
    }
  };
}

/** False once the subscription is deleted or a newer refresh has started. */
function selectIsCurrentRequest(state, { subscriptionId, requestId }) {
  return (
    selectRefreshRequestId(state, subscriptionId) === requestId &&
    selectSubscription(state, subscriptionId) !== null
  );
}

function deferIfOffline(subscriptionId) {
  return async (dispatch, getState, { device }) => {
    const isOffline = !(await device.network.isOnline());
    if (isOffline) {
      dispatch(refreshDeferred(subscriptionId));
    }
    return isOffline;
  };
}

function saveDownload(request, download) {
  return async (dispatch, getState, { device }) => {
    const { subscriptionId } = request;
    let servers;
    let merge;
    // The merge yields to the UI, so it repeats if the servers change meanwhile.
    do {
      servers = selectServers(getState());
      const storedServers = servers.filter(
        server => server.subscriptionId === subscriptionId,
      );
      assertUsableDownload(download, storedServers);
      merge = await runInSlices(
        mergeSubscriptionServers({
          subscriptionId,
          storedServers,
          drafts: download.drafts,
          createId: device.createId,
        }),
      );
    } while (servers !== selectServers(getState()));

    if (!selectIsCurrentRequest(getState(), request)) {
      return false;
    }
    const change = createRefreshChange(getState(), {
      subscriptionId,
      download,
      ...merge,
    });
    await dispatch(saveChange(change));
    return true;
  };
}

/** @returns {import('../types/configuration').ConfigurationChange} */
function createRefreshChange(
  state,
  { subscriptionId, download, changedServers, missingServers },
) {
  const subscription = selectSubscription(state, subscriptionId);
  const selectedServerId = selectSelectedServerId(state);
  const staleServers = missingServers.filter(
    server => server.id === selectedServerId,
  );
  const newlyStaleServers = staleServers
    .filter(server => !server.stale)
    .map(server => ({ ...server, stale: true }));
  const removedIds = missingServers
    .map(server => server.id)
    .filter(id => id !== selectedServerId);
  const otherServers = selectServers(state).filter(
    server => server.subscriptionId !== subscriptionId,
  );
  assertServerCount(
    otherServers.length + download.drafts.length + staleServers.length,
  );
  const isFirstRefresh = subscription.lastRefreshAt === null;
  return {
    subscriptions: {
      upsert: [
        applyDownloadedFields(subscription, download, selectSettings(state)),
      ],
    },
    servers: {
      upsert: [...changedServers, ...newlyStaleServers],
      remove: removedIds,
    },
    groups: {
      upsert: removeGroupMembers(selectGroups(state), new Set(removedIds)),
    },
    ...(isFirstRefresh && createInitialSelection(state, changedServers)),
  };
}

function saveFailure(request, error) {
  return async (dispatch, getState) => {
    if (!selectIsCurrentRequest(getState(), request)) {
      return;
    }
    const subscription = {
      ...selectSubscription(getState(), request.subscriptionId),
      status: 'failed',
      lastAttemptAt: Date.now(),
      lastError: toErrorData(error),
    };
    await dispatch(saveChange({ subscriptions: { upsert: [subscription] } }));
  };
}
