import { startDaemon, startTestbed, waitUntil } from '../../dev/harness';
import { createDaemonHttp } from '../../dev/tunnel/createDaemonHttp';
import {
  compileTestbedConfig,
  importTestbedServers,
} from '../support/testbedConfig';

let testbed;
let daemon;
let http;

function connectToTrojan() {
  const servers = importTestbedServers(testbed, ['trojan']);
  return daemon.connectTunnel(compileTestbedConfig(testbed, { servers }));
}

beforeAll(async () => {
  testbed = await startTestbed();
});

beforeEach(async () => {
  await testbed.reset();
  daemon = await startDaemon(testbed);
  http = createDaemonHttp(daemon);
});

afterEach(() => daemon?.stop());

afterAll(() => testbed?.stop());

describe("the daemon's axios instance", () => {
  test('returns the body and headers of the response', async () => {
    const headers = { 'subscription-userinfo': 'upload=1; download=2' };
    const url = await testbed.serveFile('list', { body: '节点', headers });

    expect(await http.get(url)).toMatchObject({ data: '节点', headers });
  });

  test('sends the request headers', async () => {
    const url = await testbed.serveFile('list', {});
    const headers = { 'user-agent': 'Wayfork/1.0', 'x-hwid': 'device' };

    await http.get(url, { headers });

    const requests = await testbed.getRequests(new URL(url).host);
    expect(requests).toMatchObject([{ headers }]);
  });

  test('goes direct while disconnected and by the rules while connected', async () => {
    const url = await testbed.serveFile('list', {});

    await http.get(url);
    await connectToTrojan();
    await http.get(url);

    const carriers = await testbed.getCarriers(new URL(url).host);
    expect(carriers).toEqual(['direct', 'trojan']);
  });

  test('rejects with the status of a refusal', async () => {
    const url = await testbed.serveFile('list', { status: 403 });

    await expect(http.get(url)).rejects.toHaveProperty('response.status', 403);
  });

  test.each(['cut-off', 'offline'])('rejects on the fault %s', async fault => {
    const url = await testbed.serveFile('list', { body: 'servers', fault });

    await expect(http.get(url)).rejects.toHaveProperty('isAxiosError', true);
  });

  test('times out', async () => {
    const url = await testbed.serveFile('list', { fault: 'timeout' });

    await expect(http.get(url, { timeout: 200 })).rejects.toThrow('timeout');
  });

  test('can be aborted from onDownloadProgress', async () => {
    const controller = new AbortController();

    const download = http.get('https://site.test/stream', {
      signal: controller.signal,
      onDownloadProgress: () => controller.abort(),
    });

    await expect(download).rejects.toHaveProperty('code', 'ERR_CANCELED');
  });
});

test('a listener keeps getting events after the process restarts', async () => {
  await connectToTrojan();
  const statuses = [];
  const subscription = daemon.tunnel.addListener('status', ({ status }) =>
    statuses.push(status),
  );
  await daemon.restartProcess();

  await daemon.tunnel.stop();

  await waitUntil(() => statuses.includes('disconnected')).finally(
    subscription.remove,
  );
  expect(statuses.at(-1)).toBe('disconnected');
});
