import { startDaemon, startTestbed } from '../../dev/harness';
import cases from '../fixtures/formats/cases.json';
import {
  compileTestbedConfig,
  importServers,
  importTestbedServers,
  waitForSession,
} from '../support/testbedConfig';

const HOST = 'site.test';
const LATENCY_TIMEOUT_MS = 10_000;

let testbed;
let daemon;

beforeAll(async () => {
  testbed = await startTestbed();
  daemon = await startDaemon(testbed);
});

beforeEach(() => testbed.reset());

afterAll(async () => {
  await daemon?.stop();
  await testbed?.stop();
});

test.each(cases.filter(({ servers }) => servers.length > 0))(
  'the core accepts the servers of case $id',
  async ({ input, servers: expectedServers }) => {
    // The testbed resolves the cases' hosts to loopback, where their ports could
    // belong to another program. With an unknown name, each dial ends at DNS.
    const servers = importServers(input).map((server, index) => ({
      ...server,
      id: `server-${index}`,
      host: 'server.invalid',
    }));
    await daemon.tunnel.setConfig(compileTestbedConfig(testbed, { servers }));

    const results = await Promise.all(
      servers.map(({ id }) =>
        daemon.tunnel.testLatency(id, testbed.testUrl, LATENCY_TIMEOUT_MS),
      ),
    );

    expect(results.map(({ failure }) => failure)).toEqual(
      expectedServers.map(() => ({
        code: 'dns',
        detail: expect.any(String),
      })),
    );
  },
);

describe.each([
  {
    problem: 'an unknown cipher',
    name: 'shadowsocks',
    corruptOutbound: outbound => {
      outbound.method = 'rot13';
    },
  },
  {
    problem: 'an unknown protocol',
    name: 'vmess',
    corruptOutbound: outbound => {
      outbound.type = 'unknown';
    },
  },
  {
    problem: 'a port that is no number',
    name: 'hysteria2',
    corruptOutbound: outbound => {
      outbound.server_port = 'https';
    },
  },
  {
    problem: 'an overlong REALITY short id',
    name: 'vless-reality',
    corruptOutbound: outbound => {
      outbound.streamSettings.realitySettings.shortId = '0'.repeat(18);
    },
  },
])('with a server that has $problem', ({ name, corruptOutbound }) => {
  beforeAll(async () => {
    const invalidServer = structuredClone(testbed.servers[name].config);
    corruptOutbound(invalidServer.outbound);
    const servers = importTestbedServers(testbed, ['trojan']);
    const config = compileTestbedConfig(testbed, { servers });
    await daemon.connectTunnel({
      ...config,
      servers: [invalidServer, ...config.servers],
    });
  });

  test('that server fails as invalid, and nothing goes direct', async () => {
    await daemon.tunnel.switchTarget(name);

    await expect(daemon.fetchSite(`https://${HOST}/`)).rejects.toThrow();

    const session = await waitForSession(
      daemon.tunnel,
      ({ serverId, open }) => serverId === name && !open,
    );
    expect(session.failure.code).toBe('invalid-server');
    expect(await testbed.getRequests(HOST)).toEqual([]);
  });

  test('another server carries traffic', async () => {
    await daemon.tunnel.switchTarget('trojan');

    await daemon.fetchSite(`https://${HOST}/`);

    expect(await testbed.getCarriers(HOST)).toEqual(['trojan']);
  });
});
