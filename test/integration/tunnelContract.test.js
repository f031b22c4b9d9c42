import { startDaemon, startTestbed, waitUntil } from '../../dev/harness';
import { createFakeTunnel } from '../../dev/tunnel/createFakeTunnel';
import { INITIAL_STATE } from '../../dev/tunnel/fakeTunnelData';
import { createGroup } from '../support/routingInput';
import {
  compileTestbedConfig,
  importTestbedServers,
  waitForSession,
} from '../support/testbedConfig';

const HOST = 'site.test';
const SERVER_IDS = ['trojan', 'shadowsocks'];
const LATENCY_TIMEOUT_MS = 20_000;

let testbed;

async function startDaemonDevice() {
  const daemon = await startDaemon(testbed);
  return { ...daemon, visitSite: host => daemon.fetchSite(`http://${host}/`) };
}

function startFakeDevice() {
  const tunnel = createFakeTunnel();
  return {
    tunnel,
    setPermission: tunnel.setPermission,
    setNetwork: tunnel.setNetwork,
    revoke: tunnel.revoke,
    visitSite: host => tunnel.addSessions([{ id: host, host, open: false }]),
    stop() {},
  };
}

function compileConfig(settings) {
  return compileTestbedConfig(testbed, {
    servers: importTestbedServers(testbed, SERVER_IDS),
    groups: [
      createGroup('group', SERVER_IDS, {
        selectedId: 'shadowsocks',
        testUrl: testbed.testUrl,
      }),
    ],
    settings: { selectedTargetId: 'trojan', ...settings },
  });
}

beforeAll(async () => {
  testbed = await startTestbed();
});

afterAll(() => testbed?.stop());

describe.each([
  ['the dev daemon', startDaemonDevice],
  ['the fake tunnel', startFakeDevice],
])('%s', (_, startDevice) => {
  let device;
  let tunnel;
  let subscriptions;

  function recordEvents(eventName) {
    const payloads = [];
    subscriptions.push(
      tunnel.addListener(eventName, payload => payloads.push(payload)),
    );
    return payloads;
  }

  function waitForState(key, isExpected) {
    return waitUntil(async () => {
      const value = (await tunnel.getState())[key];
      return isExpected(value) && value;
    });
  }

  function waitForStatus(expectedStatus) {
    return waitForState('status', ({ status }) => status === expectedStatus);
  }

  async function connectTunnel(settings) {
    await tunnel.requestPermission();
    await tunnel.start(compileConfig(settings));
    await waitForStatus('connected');
  }

  async function recordSession(host) {
    await device.visitSite(host);
    await waitForSession(tunnel, found => found.host === host && !found.open);
  }

  beforeEach(async () => {
    device = await startDevice();
    tunnel = device.tunnel;
    subscriptions = [];
  });

  afterEach(async () => {
    subscriptions.forEach(subscription => subscription.remove());
    await device.stop();
  });

  test('begins disconnected', async () => {
    expect(await tunnel.getState()).toEqual(INITIAL_STATE);
  });

  test('emits each status of a start and a stop', async () => {
    const events = recordEvents('status');

    await connectTunnel();
    await tunnel.stop();

    await waitUntil(() => events.at(-1)?.status === 'disconnected');
    const statuses = [...new Set(events.map(({ status }) => status))];
    expect(statuses).toEqual(['connecting', 'connected', 'disconnected']);
  });

  test('does not start without VPN permission', async () => {
    await device.setPermission(false);

    expect(await tunnel.requestPermission()).toBe(false);
    await tunnel.start(compileConfig());

    expect(await waitForStatus('error')).toMatchObject({
      enabled: false,
      failure: { code: 'permission' },
    });
  });

  test('stops when another VPN takes over', async () => {
    await connectTunnel();

    await device.revoke();

    expect((await waitForStatus('disconnected')).failure.code).toBe('revoked');
  });

  test('toggles from the saved config', async () => {
    await tunnel.requestPermission();
    await tunnel.setConfig(compileConfig());

    await tunnel.runCommand('toggle');
    expect((await waitForStatus('connected')).enabled).toBe(true);
    await tunnel.runCommand('toggle');
    expect((await waitForStatus('disconnected')).enabled).toBe(false);
  });

  test('fails a start command while no config is saved', async () => {
    await tunnel.requestPermission();

    await tunnel.runCommand('start');

    expect((await waitForStatus('error')).failure.code).toBe('no-config');
  });

  test('stays connected offline, with no exit address and no rates', async () => {
    await connectTunnel();
    await waitForState('status', ({ exitIp }) => exitIp);

    await device.setNetwork({ online: false });

    const status = await waitForState('status', ({ exitIp }) => !exitIp);
    expect(status).toMatchObject({ status: 'connected', online: false });
    expect(await tunnel.stats()).toEqual({ upRate: 0, downRate: 0 });
  });

  test('routes to the server of the target that it switched to', async () => {
    await connectTunnel();

    await tunnel.switchTarget('group');

    expect(await tunnel.explainRoute(HOST, 443)).toEqual({
      action: 'proxy',
      ruleId: 'builtin:final',
      ruleText: 'FINAL',
      serverId: 'shadowsocks',
      serverName: 'shadowsocks',
    });
  });

  test('rejects a switch to an unknown target', async () => {
    await connectTunnel();

    await expect(tunnel.switchTarget('unknown')).rejects.toThrow('unknown');
  });

  test("reports a group's member in use", async () => {
    await connectTunnel({ selectedTargetId: 'group' });

    const memberId = 'shadowsocks';
    expect((await tunnel.getState()).groups).toEqual([
      { id: 'group', memberId, serverId: memberId, allFailed: false },
    ]);
  });

  test('tests a latency with the tunnel off', async () => {
    await tunnel.setConfig(compileConfig());

    expect(
      await tunnel.testLatency('trojan', testbed.testUrl, LATENCY_TIMEOUT_MS),
    ).toEqual({
      memberId: 'trojan',
      latencyMs: expect.any(Number),
      failure: null,
      testedAt: expect.any(Number),
    });
  });

  test('emits a latency for each member of a batch', async () => {
    const batches = recordEvents('latency');
    await tunnel.setConfig(compileConfig());

    await tunnel.testLatencies(SERVER_IDS, testbed.testUrl, LATENCY_TIMEOUT_MS);

    await waitUntil(() => batches.flat().length === SERVER_IDS.length);
    const memberIds = batches.flat().map(({ memberId }) => memberId);
    expect(new Set(memberIds)).toEqual(new Set(SERVER_IDS));
  });

  test('reports a pinned country', async () => {
    await connectTunnel({ pinnedCountry: 'FR' });

    const { country } = await tunnel.getState();
    expect(country).toEqual({ code: 'FR', source: 'pinned' });
  });

  test('reads only the sessions after a cursor', async () => {
    await connectTunnel();
    await recordSession(`earlier.${HOST}`);
    const { cursor } = await tunnel.readSessions('');

    await recordSession(HOST);

    const { sessions } = await tunnel.readSessions(cursor);
    expect(new Set(sessions.map(({ host }) => host))).toEqual(new Set([HOST]));
  });

  test('clears its sessions', async () => {
    await connectTunnel();
    await recordSession(HOST);

    await tunnel.clearSessions();

    expect((await tunnel.readSessions('')).sessions).toEqual([]);
  });
});
