import { selectGroupState, selectSettings } from './selectors';
import { connectRequestChanged, refreshTunnelState } from './tunnel';
import { startTunnel } from './tunnelConfig';

/** Asks for VPN permission where it is missing, then starts the tunnel. */
export function connectTunnel() {
  return async (dispatch, getState, { device }) => {
    let outcome = 'idle';
    dispatch(connectRequestChanged('pending'));
    try {
      if (!(await device.tunnel.requestPermission())) {
        outcome = 'denied';
        return;
      }
      await dispatch(startTunnel());
      // The first status event may still be in transit.
      await dispatch(refreshTunnelState());
    } finally {
      dispatch(connectRequestChanged(outcome));
    }
    await device.system.requestNotificationPermission();
  };
}

export function disconnectTunnel() {
  // Queued, so that it cannot overtake a start whose config is being compiled.
  return (dispatch, getState, { device, tunnelSync }) =>
    tunnelSync.enqueueCommand(() => device.tunnel.stop());
}

/**
 * The most fundamental reason why traffic does not flow.
 * @returns {?{source: 'tunnel'|'network'|'target', code: string}}
 */
export function selectConnectionProblem(state) {
  const { connectRequest, status } = state.tunnel;
  if (connectRequest === 'denied') {
    return { source: 'tunnel', code: 'permission' };
  }
  if (status.failure) {
    return { source: 'tunnel', code: status.failure.code };
  }
  if (status.status !== 'connected') {
    return null;
  }
  if (!status.online) {
    return { source: 'network', code: 'offline' };
  }
  const { mode, selectedTargetId } = selectSettings(state);
  if (mode === 'direct') {
    return null;
  }
  if (selectGroupState(state, selectedTargetId)?.allFailed) {
    return { source: 'target', code: 'all-failed' };
  }
  return (
    status.targetFailure && {
      source: 'target',
      code: status.targetFailure.code,
    }
  );
}
