import { createHash } from 'node:crypto';
import {
  listTestbedServers,
  startDaemon,
  startTestbed,
} from '../../dev/harness';
import {
  compileTestbedConfig,
  importTestbedServers,
  waitForSession,
} from '../support/testbedConfig';

const SERVERS = listTestbedServers();
const HOST = 'site.test';
const DOWNLOAD_SIZE = 1_000_000;
// The testbed's /bytes/N repeats the bytes from 0 to 250.
const DOWNLOAD_HASH = hashBytes(
  Uint8Array.from({ length: DOWNLOAD_SIZE }, (_, offset) => offset % 251),
);

let testbed;
let daemon;

function hashBytes(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

function connectToServer(name) {
  const servers = importTestbedServers(testbed, [name]);
  return daemon.connectTunnel(compileTestbedConfig(testbed, { servers }));
}

beforeAll(async () => {
  testbed = await startTestbed();
  daemon = await startDaemon(testbed);
});

beforeEach(() => testbed.reset());

afterAll(async () => {
  await daemon?.stop();
  await testbed?.stop();
});

describe.each(SERVERS)('TCP through the share link of $name', ({ name }) => {
  beforeAll(() => connectToServer(name));

  test('carries an HTTP request', async () => {
    const { status } = await daemon.fetchSite(`http://${HOST}/`);

    expect(status).toBe(200);
    expect(await testbed.getCarriers(HOST)).toEqual([name]);
  });

  test('carries an HTTPS download unchanged', async () => {
    const { bytes } = await daemon.fetchSite(
      `https://${HOST}/bytes/${DOWNLOAD_SIZE}`,
    );

    expect(hashBytes(bytes)).toBe(DOWNLOAD_HASH);
    expect(await testbed.getCarriers(HOST)).toEqual([name]);
  });

  test('carries an HTTPS upload', async () => {
    const { body } = await daemon.fetchSite(`https://${HOST}/count/upload`, {
      method: 'POST',
      body: Buffer.alloc(300_000),
    });

    expect(body).toBe('1');
    expect(await testbed.getCarriers(HOST)).toEqual([name]);
  });

  test("hides the site's name from the network's resolver", async () => {
    await daemon.fetchSite(`https://${name}.${HOST}/`);

    const queries = await testbed.getDnsQueries();
    expect(queries.filter(query => query.name.endsWith(HOST))).toEqual([]);
  });
});

describe.each(SERVERS.filter(server => server.carriesUdp))(
  'UDP through the share link of $name',
  ({ name }) => {
    beforeAll(() => connectToServer(name));

    // A testbed server answers for these addresses itself, and never dials them.
    test.each([HOST, '203.0.113.1', '2001:db8::1'])(
      'carries a datagram to %s and its reply',
      async host => {
        const reply = await daemon.sendDatagram({ host, port: 7 }, 'ping');

        expect(reply).toBe('ping');
        expect(await testbed.getCarriers(host)).toEqual([name]);
      },
    );
  },
);

test.each(SERVERS.filter(server => !server.carriesUdp))(
  'UDP for $name is refused and does not go direct',
  async ({ name }) => {
    await connectToServer(name);

    // Port 443 is one at which the testbed would record a direct datagram.
    await daemon.sendDatagram({ host: HOST, port: 443 }, 'ping', {
      timeoutMs: 1000,
    });

    const session = await waitForSession(
      daemon.tunnel,
      ({ network, serverId, open }) =>
        network === 'udp' && serverId === name && !open,
    );
    expect(session.failure.code).toBe('udp-unsupported');
    const requests = await testbed.getRequests();
    expect(requests.filter(({ method }) => method === 'UDP')).toEqual([]);
  },
);

test('a direct datagram is recorded as direct', async () => {
  const servers = importTestbedServers(testbed, ['http']);
  const settings = { mode: 'direct' };
  await daemon.connectTunnel(
    compileTestbedConfig(testbed, { servers, settings }),
  );

  await daemon.sendDatagram({ host: HOST, port: 443 }, 'ping');

  expect(await testbed.getRequests()).toContainEqual(
    expect.objectContaining({ method: 'UDP', payload: 'ping', via: 'direct' }),
  );
});
