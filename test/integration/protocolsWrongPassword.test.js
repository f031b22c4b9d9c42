import {
  listTestbedServers,
  startDaemon,
  startTestbed,
  waitUntil,
} from '../../dev/harness';
import {
  compileTestbedConfig,
  importServers,
  waitForSession,
} from '../support/testbedConfig';

const HOST = 'site.test';
// Only these protocols tell a client that its login is wrong.
const REPORTING_SERVERS = /^(https?|socks5|hysteria2.*)$/;
// Against probing, these keep reading after a wrong login instead of closing.
const DRAINING_SERVERS = /^(shadowsocks|vmess)-xray$/;

let testbed;
let daemon;

function listExpectedCodes(name) {
  if (REPORTING_SERVERS.test(name)) {
    return ['authentication'];
  }
  return DRAINING_SERVERS.test(name) ? ['closed', 'timeout'] : ['closed'];
}

beforeAll(async () => {
  testbed = await startTestbed();
  daemon = await startDaemon(testbed);
});

afterAll(async () => {
  await daemon?.stop();
  await testbed?.stop();
});

describe.each(listTestbedServers())(
  'a wrong password for $name',
  ({ name }) => {
    const host = `${name}.${HOST}`;
    let outcome;

    beforeAll(async () => {
      const servers = importServers(testbed.servers[name].wrongPasswordLink);
      await daemon.connectTunnel(compileTestbedConfig(testbed, { servers }));
      [outcome] = await Promise.allSettled([
        daemon.fetchSite(`https://${host}/`),
      ]);
    });

    test('fails a request, which does not go direct', async () => {
      expect(outcome.status).toBe('rejected');
      expect(await testbed.getRequests(host)).toEqual([]);
    });

    test('is recorded as the failure of the session', async () => {
      const session = await waitForSession(
        daemon.tunnel,
        candidate => candidate.host === host && !candidate.open,
      );

      expect(session).toMatchObject({ action: 'proxy', serverId: name });
      expect(listExpectedCodes(name)).toContain(session.failure?.code);
    });

    test('is reported as the failure of the selected target', async () => {
      const targetFailure = await waitUntil(
        async () => (await daemon.tunnel.getState()).status.targetFailure,
      );

      expect(listExpectedCodes(name)).toContain(targetFailure.code);
    });
  },
);
