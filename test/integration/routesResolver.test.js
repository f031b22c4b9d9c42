import { startDaemon, startTestbed } from '../../dev/harness';
import { parseServerList } from '../../src/formats/servers';
import { compileTunnelConfig } from '../../src/routing';
import { runToCompletion } from '../../src/utils/timeSlicing';
import { createRoutingInput, createServer } from '../support/routingInput';

const SERVER_NAME = 'shadowsocks';
const GERMAN_ADDRESS = '85.214.132.117';
/** The IP table lists Cloudflare's anycast addresses in Canada. */
const CLOUDFLARE_ADDRESS = '104.16.132.229';

let testbed;
let daemon;

beforeAll(async () => {
  testbed = await startTestbed();
});

beforeEach(async () => {
  await testbed.reset();
  daemon = await startDaemon(testbed);
});

afterEach(() => daemon.stop());

afterAll(() => testbed.stop());

function connectTunnel(settings) {
  const { link } = testbed.servers[SERVER_NAME];
  const [draft] = runToCompletion(parseServerList(link)).servers;
  const input = createRoutingInput({
    servers: [{ ...createServer(SERVER_NAME), ...draft }],
    settings: {
      selectedTargetId: SERVER_NAME,
      pinnedCountry: 'DE',
      probeUrl: testbed.probeUrl,
      testUrl: testbed.testUrl,
      resolverUrl: testbed.resolverUrl,
      ...settings,
    },
  });
  return daemon.connectTunnel(compileTunnelConfig(input));
}

/** @returns {Promise<string[]>} what carried each request that reached `host` */
async function visitSite(host, address) {
  await testbed.setResolverAnswer(host, address);
  await daemon.fetchSite(`https://${host}/`);
  return testbed.getCarriers(host);
}

function filterQueries(queries, host) {
  return queries.filter(query => query.name.startsWith(host));
}

describe('with a resolver', () => {
  test('an unlisted site at a domestic address goes direct', async () => {
    await connectTunnel();
    expect(await visitSite('bakery.example.com', GERMAN_ADDRESS)).toEqual([
      'direct',
    ]);
  });

  test('an unlisted site on an anycast CDN is proxied', async () => {
    await connectTunnel({ pinnedCountry: 'CA' });
    expect(await visitSite('blog.example.com', CLOUDFLARE_ADDRESS)).toEqual([
      SERVER_NAME,
    ]);
  });

  test('a proxied name reaches only that resolver, through the proxy', async () => {
    const host = 'blog.example.com';
    await connectTunnel();
    await visitSite(host, CLOUDFLARE_ADDRESS);
    const resolverQueries = filterQueries(
      await testbed.getResolverQueries(),
      host,
    );
    expect(new Set(resolverQueries.map(query => query.via))).toEqual(
      new Set([SERVER_NAME]),
    );
    expect(filterQueries(await testbed.getDnsQueries(), host)).toEqual([]);
  });

  test('a streaming cache is proxied without a lookup', async () => {
    const host = 'c1.oca.nflxvideo.net';
    await connectTunnel();
    expect(await visitSite(host, GERMAN_ADDRESS)).toEqual([SERVER_NAME]);
    expect(filterQueries(await testbed.getResolverQueries(), host)).toEqual([]);
  });
});

test('without a resolver, an unlisted domestic site is proxied', async () => {
  await connectTunnel({ resolverUrl: null });
  expect(await visitSite('bakery.example.com', GERMAN_ADDRESS)).toEqual([
    SERVER_NAME,
  ]);
});

test('when the resolver fails, an unlisted domestic site is proxied', async () => {
  await connectTunnel({ resolverUrl: `https://${testbed.deadHost}/dns-query` });
  expect(await visitSite('bakery.example.com', GERMAN_ADDRESS)).toEqual([
    SERVER_NAME,
  ]);
});
