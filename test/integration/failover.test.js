import { startDaemon, startTestbed, waitUntil } from '../../dev/harness';
import { createGroup } from '../support/routingInput';
import {
  compileTestbedConfig,
  importTestbedServers,
} from '../support/testbedConfig';

const HOST = 'site.test';
const BACKUP = 'trojan-xray';
// One server for each protocol. dev/coretest/targets also covers each transport.
const SERVER_NAMES = [
  'anytls',
  'http',
  'hysteria2',
  'shadowsocks',
  'socks5',
  'trojan',
  'tuic',
  'vless-reality',
  'vmess',
];

let testbed;
let daemon;

/** Connects to a Fallback group [`name`, BACKUP] whose members tested alive. */
async function connectToGroup(name, { intervalSec = 60 } = {}) {
  const memberIds = [name, BACKUP];
  const { testUrl } = testbed;
  await daemon.connectTunnel(
    compileTestbedConfig(testbed, {
      servers: importTestbedServers(testbed, memberIds),
      groups: [
        createGroup('group', memberIds, {
          type: 'fallback',
          testUrl,
          intervalSec,
        }),
      ],
    }),
  );
  await waitUntil(async () => {
    const { latency, status } = await daemon.tunnel.getState();
    const liveResults = latency.filter(({ failure }) => !failure);
    return liveResults.length === memberIds.length && status.exitIp;
  });
}

function waitForMemberInUse(name) {
  return waitUntil(async () => {
    const { groups } = await daemon.tunnel.getState();
    return groups[0].serverId === name;
  });
}

beforeAll(async () => {
  testbed = await startTestbed();
});

beforeEach(async () => {
  await testbed.reset();
  daemon = await startDaemon(testbed);
});

afterEach(() => daemon?.stop());

afterAll(() => testbed?.stop());

describe.each(['stopped', 'silent'])('when the member in use is %s', fault => {
  test.each(SERVER_NAMES)(
    'the next POST moves from %s to the backup and arrives once',
    async name => {
      await connectToGroup(name);
      await daemon.fetchSite(`https://${HOST}/`);
      await testbed.setServerFault(name, fault);

      await daemon.fetchSite(`https://${HOST}/`, { method: 'POST' });

      expect(await testbed.getCarriers(HOST)).toEqual([name, BACKUP]);
    },
  );
});

test('the group goes back to its first member when that returns', async () => {
  await connectToGroup('vless-reality', { intervalSec: 5 });
  await testbed.setServerFault('vless-reality', 'stopped');
  await daemon.fetchSite(`https://${HOST}/`);
  await waitForMemberInUse(BACKUP);

  await testbed.setServerFault('vless-reality', 'none');
  await waitForMemberInUse('vless-reality');
  await daemon.fetchSite(`https://${HOST}/`);

  expect(await testbed.getCarriers(HOST)).toEqual([BACKUP, 'vless-reality']);
});

test('with every member stopped, a request fails and does not go direct', async () => {
  await connectToGroup('shadowsocks');
  await testbed.setServerFault('shadowsocks', 'stopped');
  await testbed.setServerFault(BACKUP, 'stopped');

  await expect(daemon.fetchSite(`https://${HOST}/`)).rejects.toThrow();

  expect(await testbed.getRequests(HOST)).toEqual([]);
});
