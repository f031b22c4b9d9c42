import { createEventEmitter } from './createEventEmitter';
import {
  FAKE_APPS,
  FAKE_EXIT,
  FAKE_RATES,
  INITIAL_STATE,
  TAILSCALE_AWAITING_LOGIN,
  TAILSCALE_NEEDS_LOGIN,
  TAILSCALE_OFF,
  TAILSCALE_RUNNING,
} from './fakeTunnelData';
import {
  getCountryState,
  getFinalRoute,
  getGroupStates,
  getLatencyResult,
  resolveServer,
} from './fakeTunnelQueries';

const NO_EXIT = { exitIp: '', exitCountry: '' };

/**
 * What a test can do to the fake tunnel besides its interface.
 * @typedef {Object} FakeTunnelControls
 * @prop {() => ?import('../../src/types/tunnel').TunnelConfig} getConfig - the saved config
 * @prop {(willGrant: boolean) => void} setPermission - the answer to `requestPermission`
 * @prop {(network: {online: boolean}) => void} setNetwork
 * @prop {() => void} revoke - another VPN takes over
 * @prop {(sessions: import('../../src/types/tunnel').Session[]) => void} addSessions
 * @prop {(eventName: string, payload: *) => void} emitState - sets a part of `getState()` and emits it
 */

/**
 * The tunnel interface with canned rates and latencies. It carries no traffic
 * and uses no timers.
 * @returns {import('../../src/types/tunnel').Tunnel & FakeTunnelControls}
 */
export function createFakeTunnel() {
  const emitter = createEventEmitter();
  let state = INITIAL_STATE;
  let config = null;
  let willGrantPermission = true;
  let rateIndex = 0;
  let sessions = [];
  let clearedSessionCount = 0;

  function emitState(eventName, payload) {
    state = { ...state, [eventName]: payload };
    emitter.emitEvent(eventName, payload);
  }

  function emitStateIfChanged(eventName, payload) {
    if (JSON.stringify(payload) !== JSON.stringify(state[eventName])) {
      emitState(eventName, payload);
    }
  }

  function updateStatus(patch) {
    const status = { ...state.status, ...patch };
    const exit = isCarryingTraffic(status) ? FAKE_EXIT : NO_EXIT;
    emitStateIfChanged('status', { ...status, ...exit });
  }

  function applyConfig(newConfig) {
    config = newConfig;
    emitStateIfChanged('groups', getGroupStates(config));
    emitStateIfChanged('country', getCountryState(config));
    if (!config.tailscale.enabled) {
      emitStateIfChanged('tailscale', TAILSCALE_OFF);
    } else if (state.tailscale.status === 'off') {
      emitState('tailscale', TAILSCALE_NEEDS_LOGIN);
    }
  }

  function stopTunnel(failure = null) {
    updateStatus({ status: 'disconnected', enabled: false, failure });
  }

  function failStart(failure) {
    updateStatus({ status: 'error', enabled: false, failure });
  }

  function startTunnel() {
    if (!config) {
      failStart({ code: 'no-config', detail: 'no config is saved' });
    } else if (!willGrantPermission) {
      failStart({ code: 'permission', detail: 'VPN permission is missing' });
    } else if (!state.status.enabled) {
      updateStatus({ status: 'connecting', enabled: true, failure: null });
      updateStatus({ status: 'connected' });
    }
  }

  return {
    async start(newConfig) {
      applyConfig(newConfig);
      startTunnel();
    },
    stop: async () => stopTunnel(),
    setConfig: async newConfig => applyConfig(newConfig),
    async switchTarget(id) {
      if (!config || !resolveServer(config, id)) {
        throw new Error(`target "${id}" is not in the config`);
      }
      applyConfig({ ...config, selectedTargetId: id });
    },
    stats: async () =>
      isCarryingTraffic(state.status)
        ? FAKE_RATES[rateIndex++ % FAKE_RATES.length]
        : { upRate: 0, downRate: 0 },
    testLatency: async memberId => getLatencyResult(config, memberId),
    async testLatencies(memberIds) {
      const results = memberIds.map(id => getLatencyResult(config, id));
      emitter.emitEvent('latency', results);
    },
    cancelLatencyTests: async () => {},
    getState: async () => state,
    readSessions: async cursor => ({
      sessions: sessions.slice(
        Math.max(0, Number(cursor) - clearedSessionCount),
      ),
      cursor: String(clearedSessionCount + sessions.length),
      hasMore: false,
    }),
    async clearSessions() {
      clearedSessionCount += sessions.length;
      sessions = [];
    },
    explainRoute: async () => getFinalRoute(config),
    signInTailscale: async authKey =>
      emitState(
        'tailscale',
        authKey ? TAILSCALE_RUNNING : TAILSCALE_AWAITING_LOGIN,
      ),
    signOutTailscale: async () => emitState('tailscale', TAILSCALE_NEEDS_LOGIN),
    requestPermission: async () => willGrantPermission,
    async runCommand(command) {
      const shouldStart =
        command === 'toggle' ? !state.status.enabled : command === 'start';
      if (shouldStart) {
        startTunnel();
      } else {
        stopTunnel();
      }
    },
    pinShortcut: async () => true,
    listApps: async () => FAKE_APPS,
    openVpnSettings: async () => {},
    addListener: emitter.addListener,

    getConfig: () => config,
    setPermission(willGrant) {
      willGrantPermission = willGrant;
    },
    setNetwork: ({ online }) => updateStatus({ online }),
    revoke: () =>
      stopTunnel({ code: 'revoked', detail: 'another VPN took over' }),
    addSessions(newSessions) {
      sessions = [...sessions, ...newSessions];
    },
    emitState,
  };
}

function isCarryingTraffic({ status, online }) {
  return status === 'connected' && online;
}
