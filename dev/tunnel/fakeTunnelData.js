/** The canned values of the fake tunnel. */

export const FAKE_EXIT = { exitIp: '203.0.113.7', exitCountry: 'NL' };

export const FAKE_RATES = [
  { upRate: 12_000, downRate: 340_000 },
  { upRate: 18_000, downRate: 910_000 },
  { upRate: 41_000, downRate: 1_850_000 },
  { upRate: 26_000, downRate: 1_240_000 },
  { upRate: 9_000, downRate: 420_000 },
  { upRate: 4_000, downRate: 96_000 },
  { upRate: 15_000, downRate: 610_000 },
];

export const FAKE_LATENCIES_MS = [42, 87, 133, 64, 210];

export const FAKE_APPS = [
  { packageName: 'com.example.browser', label: 'Browser' },
  { packageName: 'com.example.video', label: 'Video' },
  { packageName: 'de.example.bank', label: 'Bank' },
];

export const TAILSCALE_OFF = {
  status: 'off',
  loginUrl: '',
  problem: '',
  address: '',
  peers: [],
};

export const TAILSCALE_NEEDS_LOGIN = { ...TAILSCALE_OFF, status: 'needsLogin' };

export const TAILSCALE_AWAITING_LOGIN = {
  ...TAILSCALE_NEEDS_LOGIN,
  loginUrl: 'http://localhost/fake-tailscale-login',
};

export const TAILSCALE_RUNNING = {
  ...TAILSCALE_OFF,
  status: 'running',
  address: '100.64.0.2',
  peers: [
    {
      name: 'nas',
      dnsName: 'nas.tailnet.test',
      address: '100.64.0.1',
      online: true,
    },
  ],
};

/** @type {import('../../src/types/tunnel').TunnelState} */
export const INITIAL_STATE = {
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
  latency: [],
  country: { code: '', source: 'none' },
  tailscale: TAILSCALE_OFF,
};
