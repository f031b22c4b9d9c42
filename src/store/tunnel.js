import { createSlice } from '@reduxjs/toolkit';
import { saveLatencyResults } from './latencies';
import { reportFailure } from './messages';
import { selectSettings } from './selectors';
import { updateSettings } from './settings';

const EVENT_NAMES = ['status', 'groups', 'latency', 'country', 'tailscale'];

const tunnelSlice = createSlice({
  name: 'tunnel',
  initialState: {
    status: {
      status: 'disconnected',
      failure: null,
      targetFailure: null,
      enabled: false,
      online: true,
      exitIp: '',
      exitCountry: '',
    },
    groups: [],
    country: { code: '', source: 'none' },
    tailscale: {
      status: 'off',
      loginUrl: '',
      problem: '',
      address: '',
      peers: [],
    },
    /** @type {'idle'|'pending'|'denied'} the user's last request to connect */
    connectRequest: 'idle',
  },
  reducers: {
    tunnelStateReceived(state, { payload }) {
      Object.assign(state, payload);
      if (payload.status?.enabled && state.connectRequest === 'denied') {
        state.connectRequest = 'idle';
      }
    },
    connectRequestChanged(state, { payload }) {
      state.connectRequest = payload;
    },
  },
});

export const { tunnelStateReceived, connectRequestChanged } =
  tunnelSlice.actions;

function saveReportedSettings() {
  return async (dispatch, getState) => {
    const { country, tailscale } = getState().tunnel;
    const settings = selectSettings(getState());
    const isDetected = country.code !== '' && country.source !== 'pinned';
    if (isDetected && country.code !== settings.detectedCountry) {
      await dispatch(updateSettings({ detectedCountry: country.code }));
    }
    if (tailscale.status !== settings.tailscaleState) {
      await dispatch(updateSettings({ tailscaleState: tailscale.status }));
    }
  };
}

/** @param {Partial<import('../types/tunnel').TunnelState>} tunnelState */
function receiveTunnelState({ latency = [], ...tunnelState }) {
  return async dispatch => {
    dispatch(tunnelStateReceived(tunnelState));
    await dispatch(saveLatencyResults(latency));
    await dispatch(saveReportedSettings());
  };
}

/** Reads the whole state, since no events arrive while the UI is hidden. */
export function refreshTunnelState() {
  return async (dispatch, getState, { device }) => {
    const stateBeforeRead = getState().tunnel;
    const reportedState = await device.tunnel.getState();
    // An event that arrived during the read can be newer than the reply.
    const currentEntries = Object.entries(reportedState).filter(
      ([key]) => getState().tunnel[key] === stateBeforeRead[key],
    );
    await dispatch(receiveTunnelState(Object.fromEntries(currentEntries)));
  };
}

/** The thunk returns the function that unsubscribes. */
export function subscribeToTunnel() {
  return (dispatch, getState, { device }) => {
    const subscriptions = EVENT_NAMES.map(eventName =>
      device.tunnel.addListener(eventName, payload =>
        dispatch(reportFailure(receiveTunnelState({ [eventName]: payload }))),
      ),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
  };
}

export default tunnelSlice.reducer;
