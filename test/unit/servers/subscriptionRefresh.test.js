import {
  selectGroups,
  selectSelectedTarget,
  selectServers,
  selectSubscriptions,
} from '../../../src/store/selectors';
import { selectSkippedEntries } from '../../../src/store/serverActivity';
import { saveServer } from '../../../src/store/servers';
import { switchTarget } from '../../../src/store/settings';
import { refreshSubscription } from '../../../src/store/subscriptionRefresh';
import {
  addSubscriptions,
  updateSubscription,
} from '../../../src/store/subscriptions';
import { applyRemoval } from '../../../src/store/targetRemoval';
import { tunnelStateReceived } from '../../../src/store/tunnel';
import { waitUntil } from '../../../dev/harness/waitUntil';
import { createTestStore } from '../../support/createTestStore';
import {
  addGroup,
  addServers,
  createLinkList,
  findServer,
} from '../../support/serverFixtures';
import {
  createSubscribedStore,
  startProvider,
} from '../../support/startProvider';

let provider;

function serveNames(names, options) {
  provider.serveText(createLinkList(names), options);
}

beforeEach(async () => {
  provider = await startProvider();
  serveNames(['A', 'B', 'C']);
});

afterEach(() => provider.stop());

describe('the first refresh', () => {
  test('selects the first server that is no notice', async () => {
    serveNames(['Remaining-5GB', 'A']);
    const { store } = await createSubscribedStore(provider);
    expect(selectSelectedTarget(store.getState()).name).toBe('A');
  });

  test("stores the provider's usage, title and shorter interval", async () => {
    const headers = {
      'subscription-userinfo':
        'upload=1; download=2; total=9; expire=1900000000',
      'profile-title': 'Acme',
      'profile-update-interval': '6',
    };
    serveNames(['A'], { headers });
    const { getSubscription } = await createSubscribedStore(provider);
    expect(getSubscription()).toMatchObject({
      name: 'Acme',
      intervalHours: 6,
      uploadBytes: 1,
      downloadBytes: 2,
      totalBytes: 9,
      expiresAt: 1_900_000_000_000,
    });
  });

  test("keeps the user's own name and interval", async () => {
    const headers = { 'profile-title': 'Acme', 'profile-update-interval': '6' };
    serveNames(['A'], { headers });
    const fields = { name: 'Mine', intervalHours: 24 };
    const { getSubscription } = await createSubscribedStore(provider, fields);
    expect(getSubscription()).toMatchObject(fields);
  });

  test('is refused for a URL that is already subscribed', async () => {
    const { store } = await createSubscribedStore(provider);
    await expect(
      store.dispatch(addSubscriptions([{ url: provider.url }])),
    ).rejects.toMatchObject({ code: 'servers.errors.duplicateSubscription' });
  });
});

describe('the request', () => {
  test('names the app and carries no device id by default', async () => {
    await createSubscribedStore(provider);
    const { headers } = provider.requests[0];
    expect(headers['user-agent']).toBe('Wayfork/1.0.0');
    expect(headers).not.toHaveProperty('x-hwid');
  });

  test("carries the subscription's User-Agent and device id", async () => {
    await createSubscribedStore(provider, {
      userAgent: 'clash.meta',
      deviceId: 'abc',
    });
    expect(provider.requests[0].headers).toMatchObject({
      'user-agent': 'clash.meta',
      'x-hwid': 'abc',
    });
  });
});

describe('a later refresh', () => {
  test('leaves the stored servers untouched after a restart', async () => {
    const { device, id } = await createSubscribedStore(provider);
    const { store } = await createTestStore(device);
    const servers = selectServers(store.getState());
    expect(await store.dispatch(refreshSubscription(id))).toBe(true);
    expect(selectServers(store.getState())).toBe(servers);
  });

  test('still updates a server that was saved without a change', async () => {
    const { store, runRefresh } = await createSubscribedStore(provider);
    const server = findServer(store, 'B');
    await store.dispatch(saveServer(server.id, { ...server, port: '443' }));
    serveNames(['A']);
    await runRefresh();
    expect(findServer(store, 'B')).toBeUndefined();
  });

  test('compares the list only with its own subscription', async () => {
    const { store, runRefresh, getServerNames } =
      await createSubscribedStore(provider);
    await addServers(store, ['D']);
    serveNames(['A', 'D']);
    await runRefresh();
    expect(getServerNames()).toEqual(['A', 'D']);
  });

  test('lists the entries that it could not use', async () => {
    const { store, id, runRefresh } = await createSubscribedStore(provider);
    provider.serveText(`${createLinkList(['A'])}\ntrojan://x@b.test:70000`);
    await runRefresh();
    expect(selectSkippedEntries(store.getState(), id)).toMatchObject([
      { line: 2, reason: 'invalid-port' },
    ]);
  });

  test('removes missing servers from the list and from groups', async () => {
    const { store, runRefresh, getServerNames } =
      await createSubscribedStore(provider);
    const [serverB, serverC] = ['B', 'C'].map(name => findServer(store, name));
    await addGroup(store, 'Backup', [serverB, serverC]);
    serveNames(['A', 'C']);
    await runRefresh();
    expect(getServerNames()).toEqual(['A', 'C']);
    expect(selectGroups(store.getState())[0].memberIds).toEqual([serverC.id]);
  });

  test('selects nothing in place of a deleted selection', async () => {
    const { store, runRefresh } = await createSubscribedStore(provider);
    await store.dispatch(
      applyRemoval({ collection: 'servers', id: findServer(store, 'A').id }),
    );
    await runRefresh();
    expect(selectSelectedTarget(store.getState())).toBeNull();
  });
});

describe('a selected server that the provider drops', () => {
  test('stays selected and is marked stale', async () => {
    const { store, runRefresh } = await createSubscribedStore(provider);
    serveNames(['B']);
    await runRefresh();
    expect(selectSelectedTarget(store.getState())).toMatchObject({
      name: 'A',
      stale: true,
    });
  });

  test("stays when it is the selected group's member in use", async () => {
    const { store, runRefresh, getServerNames } =
      await createSubscribedStore(provider);
    const [serverA, serverB] = ['A', 'B'].map(name => findServer(store, name));
    const group = await addGroup(store, 'Backup', [serverA, serverB]);
    await store.dispatch(switchTarget(group.id));
    const pendingResponse = provider.interceptRequest();
    const refresh = runRefresh();
    const response = await pendingResponse;
    const groups = [
      { id: group.id, memberId: serverB.id, serverId: serverB.id },
    ];
    store.dispatch(tunnelStateReceived({ groups }));
    response.end(createLinkList(['C']));
    await refresh;
    expect(getServerNames()).toEqual(['B', 'C']);
    expect(findServer(store, 'B').stale).toBe(true);
  });

  test('is no longer stale when it returns', async () => {
    const { store, runRefresh } = await createSubscribedStore(provider);
    serveNames(['B']);
    await runRefresh();
    serveNames(['A', 'B']);
    await runRefresh();
    expect(selectSelectedTarget(store.getState())).toMatchObject({
      name: 'A',
      stale: false,
    });
  });

  test('goes with the first refresh after another is selected', async () => {
    const { store, runRefresh, getServerNames } =
      await createSubscribedStore(provider);
    serveNames(['B']);
    await runRefresh();
    await store.dispatch(switchTarget(findServer(store, 'B').id));
    await runRefresh();
    expect(getServerNames()).toEqual(['B']);
  });
});

describe('a refresh in progress', () => {
  /** `finishRefresh` answers the download that has started. */
  async function startRefresh() {
    const app = await createSubscribedStore(provider);
    const pendingResponse = provider.interceptRequest();
    const refresh = app.runRefresh();
    const response = await pendingResponse;
    function finishRefresh(names) {
      response.end(createLinkList(names));
      return refresh;
    }
    return { ...app, finishRefresh };
  }

  test('keeps a rename of the subscription', async () => {
    const { store, id, finishRefresh, getSubscription, getServerNames } =
      await startRefresh();
    await store.dispatch(updateSubscription(id, { name: 'Renamed' }));
    await finishRefresh(['A', 'D']);
    expect(getSubscription().name).toBe('Renamed');
    expect(getServerNames()).toEqual(['A', 'D']);
  });

  test('keeps an edit of one of its servers', async () => {
    const { store, finishRefresh } = await startRefresh();
    const server = findServer(store, 'B');
    await store.dispatch(
      saveServer(server.id, { ...server, name: 'Mine', port: 8443 }),
    );
    await finishRefresh(['A', 'B']);
    expect(findServer(store, 'Mine')).toMatchObject({
      id: server.id,
      port: 8443,
      subscriptionId: null,
    });
  });

  test('keeps a server that is selected meanwhile', async () => {
    const { store, finishRefresh, getServerNames } = await startRefresh();
    await store.dispatch(switchTarget(findServer(store, 'C').id));
    await finishRefresh(['B']);
    expect(getServerNames()).toEqual(['B', 'C']);
  });

  test('does not restore a deleted subscription', async () => {
    const { store, id, finishRefresh } = await startRefresh();
    await store.dispatch(applyRemoval({ collection: 'subscriptions', id }));
    await finishRefresh(['A']);
    expect(selectSubscriptions(store.getState())).toEqual([]);
    expect(selectServers(store.getState())).toEqual([]);
  });

  test('is superseded by a change of the URL', async () => {
    const { store, id, finishRefresh, getServerNames } = await startRefresh();
    serveNames(['A', 'New']);
    await store.dispatch(updateSubscription(id, { url: `${provider.url}2` }));
    await waitUntil(() => findServer(store, 'New'));
    await finishRefresh(['A', 'Old']);
    expect(getServerNames()).toEqual(['A', 'New']);
  });
});
