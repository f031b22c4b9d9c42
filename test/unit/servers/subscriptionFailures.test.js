import { selectServers } from '../../../src/store/selectors';
import { MAX_INPUT_BYTES, MAX_SERVER_COUNT } from '../../../src/utils/limits';
import {
  addServers,
  createLink,
  createLinkList,
} from '../../support/serverFixtures';
import {
  createSubscribedStore,
  startProvider,
} from '../../support/startProvider';

let provider;
let app;

beforeEach(async () => {
  provider = await startProvider();
  provider.serveText(createLinkList(['A', 'B']));
  app = await createSubscribedStore(provider);
});

afterEach(() => {
  jest.useRealTimers();
  return provider.stop();
});

/** Runs a refresh that must change no server, and returns its stored error. */
async function runFailingRefresh() {
  const servers = selectServers(app.store.getState());
  expect(await app.runRefresh()).toBe(false);
  expect(selectServers(app.store.getState())).toBe(servers);
  const { status, lastError } = app.getSubscription();
  expect(status).toBe('failed');
  expect(JSON.stringify(lastError)).not.toMatch(/secret-token|127\.0\.0\.1/);
  return lastError;
}

test.each([
  ['an HTML page', '<!doctype html><html><body>Sign in</body></html>', 'html'],
  ['an empty body', '', 'empty'],
  ['an empty YAML list', 'proxies: []\n', 'empty'],
  ['plain text', 'Your token is not valid.', 'format'],
  ['notices at 0.0.0.0', 'trojan://x@0.0.0.0:1#Device%20limit', 'notices'],
  ['notices at a real address', createLink('Expired'), 'notices'],
  ['only unusable servers', 'trojan://x@a.test:70000', 'unusable'],
])('%s fails the refresh', async (title, body, cause) => {
  provider.serveText(body);
  expect((await runFailingRefresh()).code).toBe(
    `servers.errors.refresh.${cause}`,
  );
});

test('status 403 fails the refresh, whatever the body holds', async () => {
  provider.serveText(createLinkList(['C']), { status: 403 });
  expect(await runFailingRefresh()).toEqual({
    code: 'errors.download.status',
    values: { status: 403 },
  });
});

test('a truncated body fails the refresh', async () => {
  provider.setHandler(response => {
    response.writeHead(200, { 'content-length': 10_000 });
    response.write(`${createLink('C')}\n`, () => response.destroy());
  });
  expect((await runFailingRefresh()).code).toBe('errors.download.network');
});

test('a body over the size limit fails the refresh', async () => {
  provider.serveText(createLink('C').padEnd(MAX_INPUT_BYTES * 1.1, '\n'));
  expect((await runFailingRefresh()).values).toEqual({ megabytes: 20 });
});

test('a list that exceeds the server limit with the other servers fails the refresh', async () => {
  await addServers(app.store, ['Manual']);
  const names = Array.from(
    { length: MAX_SERVER_COUNT },
    (_, index) => `S${index}`,
  );
  provider.serveText(createLinkList(names));
  expect((await runFailingRefresh()).code).toBe('errors.limit.serverCount');
});

test('15 seconds without an answer fail the refresh', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  provider.setHandler(() => jest.advanceTimersByTime(15_000));
  expect((await runFailingRefresh()).code).toBe('errors.download.timeout');
});

test('the next successful refresh clears the error', async () => {
  provider.serveText('');
  await runFailingRefresh();
  provider.serveText(createLinkList(['A']));
  await app.runRefresh();
  expect(app.getSubscription()).toMatchObject({
    status: 'ok',
    lastError: null,
  });
});
