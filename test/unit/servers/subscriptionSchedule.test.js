import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import {
  getExpiryStatus,
  isRefreshDue,
} from '../../../src/store/subscriptionRecord';
import {
  refreshDueSubscriptions,
  updateSubscription,
} from '../../../src/store/subscriptions';
import { createLinkList } from '../../support/serverFixtures';
import {
  createSubscribedStore,
  startProvider,
} from '../../support/startProvider';

const NOW = Date.UTC(2030, 0, 1);

test.each([
  { intervalHours: null, elapsedHours: 11.9, expected: false },
  { intervalHours: null, elapsedHours: 12, expected: true },
  { intervalHours: 1, elapsedHours: 1, expected: true },
  { intervalHours: 24, elapsedHours: 13, expected: false },
  { intervalHours: 24, elapsedHours: -5, expected: true },
])(
  'isRefreshDue is $expected after $elapsedHours hours with interval $intervalHours',
  ({ intervalHours, elapsedHours, expected }) => {
    const lastAttemptAt = NOW - hoursToMilliseconds(elapsedHours);
    const settings = { refreshIntervalHours: 12 };
    expect(isRefreshDue({ intervalHours, lastAttemptAt }, settings, NOW)).toBe(
      expected,
    );
  },
);

test.each([
  [-1, 'expired'],
  [1, 'expiring'],
  [72, 'expiring'],
  [73, 'valid'],
])('an expiry in %d hours is %s', (hours, expected) => {
  expect(getExpiryStatus(NOW + hoursToMilliseconds(hours), NOW)).toBe(expected);
});

describe('refreshDueSubscriptions', () => {
  let provider;
  let app;

  const refreshDue = () => app.store.dispatch(refreshDueSubscriptions());
  const expireInterval = () =>
    app.store.dispatch(updateSubscription(app.id, { lastAttemptAt: 0 }));

  beforeEach(async () => {
    provider = await startProvider();
    provider.serveText(createLinkList(['A']));
    app = await createSubscribedStore(provider);
    provider.serveText(createLinkList(['A', 'B']));
  });

  afterEach(() => provider.stop());

  test('skips a subscription within its interval', async () => {
    await refreshDue();
    expect(provider.requests).toHaveLength(1);
  });

  test('downloads a due subscription once when calls overlap', async () => {
    await expireInterval();
    await Promise.all([refreshDue(), refreshDue()]);
    expect(provider.requests).toHaveLength(2);
    expect(app.getServerNames()).toEqual(['A', 'B']);
  });

  test('does not retry a failure before the next interval', async () => {
    await expireInterval();
    provider.serveText('', { status: 500 });
    await refreshDue();
    await refreshDue();
    expect(provider.requests).toHaveLength(2);
  });

  test('runs a refresh that was requested offline once the network returns', async () => {
    app.network.online = false;
    await app.runRefresh();
    await refreshDue();
    expect(provider.requests).toHaveLength(1);
    app.network.online = true;
    await refreshDue();
    expect(app.getServerNames()).toEqual(['A', 'B']);
  });

  test('stores no error when the network is lost during the download', async () => {
    provider.setHandler(response => {
      app.network.online = false;
      response.destroy();
    });
    await app.runRefresh();
    expect(app.getSubscription()).toMatchObject({
      status: 'ok',
      lastError: null,
    });
  });
});
