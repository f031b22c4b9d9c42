import { startDaemon, startTestbed, waitUntil } from '../../dev/harness';
import {
  compileTestbedConfig,
  importTestbedServers,
  waitForSession,
} from '../support/testbedConfig';

const SERVER_NAME = 'shadowsocks';

let testbed;
let tailnet;
let daemon;

function compileConfig(mode) {
  return compileTestbedConfig(testbed, {
    servers: importTestbedServers(testbed, [SERVER_NAME]),
    settings: {
      mode,
      pinnedCountry: 'DE',
      tailscaleEnabled: true,
      tailscaleControlUrl: tailnet.controlUrl,
    },
  });
}

beforeAll(async () => {
  testbed = await startTestbed();
  tailnet = await testbed.startTailnet();
  daemon = await startDaemon(testbed);
  await daemon.connectTunnel(compileConfig('rule'));
  await daemon.tunnel.signInTailscale(tailnet.authKey);
  await waitUntil(async () => {
    const { tailscale } = await daemon.tunnel.getState();
    return tailscale.status === 'running';
  });
});

afterAll(async () => {
  await daemon?.stop();
  await testbed?.stop();
});

describe.each([
  ['rule', SERVER_NAME],
  ['global', SERVER_NAME],
  ['direct', 'direct'],
])('Tailscale in %s mode', (mode, defaultCarrier) => {
  beforeAll(() => daemon.tunnel.setConfig(compileConfig(mode)));

  beforeEach(() =>
    Promise.all([testbed.reset(), daemon.tunnel.clearSessions()]),
  );

  test.each(['peerName', 'peerDnsName', 'peerAddress', 'subnetAddress'])(
    'carries a request to the %s',
    async key => {
      await daemon.fetchSite(`http://${tailnet[key]}/`);

      expect(await testbed.getCarriers(tailnet[key])).toEqual(['tailscale']);
    },
  );

  test('leaves other sites to the rules', async () => {
    await daemon.fetchSite('http://example.org/');

    expect(await testbed.getCarriers('example.org')).toEqual([defaultCarrier]);
  });

  test.each(['printer.testbed.ts.net', '100.64.9.9'])(
    'refuses the unknown %s without a lookup',
    async host => {
      await expect(daemon.fetchSite(`http://${host}/`)).rejects.toThrow();

      expect(
        await waitForSession(daemon.tunnel, session => session.failure),
      ).toMatchObject({
        action: 'tailscale',
        failure: { code: 'unknown-peer' },
      });
      expect(await testbed.getDnsQueries()).not.toContainEqual(
        expect.objectContaining({ name: host }),
      );
    },
  );
});
