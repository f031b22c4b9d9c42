import { updateSettings } from './settings';
import { syncTunnelConfig } from './tunnelConfig';

/** `authKey` goes straight to the core. The empty key asks for a sign-in URL. */
export function signInTailscale(authKey) {
  return async (dispatch, getState, { device }) => {
    await dispatch(syncTunnelConfig());
    await device.tunnel.signInTailscale(authKey);
  };
}

/** Deletes this phone's Tailscale keys and turns Tailscale off. */
export function signOutTailscale() {
  return async (dispatch, getState, { device }) => {
    await device.tunnel.signOutTailscale();
    await dispatch(updateSettings({ tailscaleEnabled: false }));
  };
}
