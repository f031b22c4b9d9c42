import {
  selectSelectedTarget,
  selectServers,
} from '../../../src/store/selectors';
import { saveChange } from '../../../src/store/configuration';
import { previewImport } from '../../../src/store/serverImport';
import { addManualServers, saveServer } from '../../../src/store/servers';
import { SUBSCRIPTION_DEFAULTS } from '../../../src/store/subscriptionRecord';
import { MAX_SERVER_COUNT } from '../../../src/utils/limits';
import { createTestStore } from '../../support/createTestStore';
import {
  addServers,
  createLink,
  findServer,
  parseDrafts,
} from '../../support/serverFixtures';

const SUBSCRIPTION_URL = 'https://provider.example.com/list?token=1';

let store;

beforeEach(async () => {
  ({ store } = await createTestStore());
});

describe('addManualServers', () => {
  test('selects the first server of the first import only', async () => {
    await addServers(store, ['A', 'B']);
    await addServers(store, ['C']);
    expect(selectSelectedTarget(store.getState()).name).toBe('A');
  });

  test('counts the stored servers towards the limit', async () => {
    await addServers(store, ['A']);
    const drafts = Array(MAX_SERVER_COUNT).fill(
      parseDrafts(createLink('B'))[0],
    );
    await expect(
      store.dispatch(addManualServers(drafts)),
    ).rejects.toMatchObject({ code: 'errors.limit.serverCount' });
    expect(selectServers(store.getState())).toHaveLength(1);
  });
});

describe('saveServer', () => {
  test("keeps an edited server's id and position", async () => {
    const [server] = await addServers(store, ['A', 'B']);
    await store.dispatch(saveServer(server.id, { ...server, port: '8443' }));
    expect(findServer(store, 'A')).toEqual({ ...server, port: 8443 });
  });

  test('adds a server that was removed while its editor was open', async () => {
    await store.dispatch(
      saveServer('removed', parseDrafts(createLink('A'))[0]),
    );
    expect(findServer(store, 'A')).toMatchObject({ subscriptionId: null });
  });

  test('refuses a new server that duplicates a stored one', async () => {
    await addServers(store, ['A']);
    const [draft] = parseDrafts(createLink('Copy', { host: 'a.example.com' }));
    await expect(store.dispatch(saveServer(null, draft))).rejects.toMatchObject(
      { values: { name: 'A' } },
    );
  });
});

describe('previewImport', () => {
  test('names the stored server that a pasted one duplicates', async () => {
    await addServers(store, ['A']);
    const text = `${createLink('Copy', { host: 'a.example.com' })}\n${createLink('B')}`;
    expect(await store.dispatch(previewImport(text))).toMatchObject({
      servers: [{ name: 'B' }],
      skipped: [{ name: 'Copy', storedName: 'A' }],
    });
  });

  test('offers a URL as a subscription and does not count it as skipped', async () => {
    expect(await store.dispatch(previewImport(SUBSCRIPTION_URL))).toMatchObject(
      {
        subscriptions: [{ url: SUBSCRIPTION_URL }],
        skipped: [],
      },
    );
  });

  test('does not offer a stored subscription again', async () => {
    const subscription = {
      ...SUBSCRIPTION_DEFAULTS,
      id: '1',
      name: 'Acme',
      url: SUBSCRIPTION_URL,
    };
    await store.dispatch(
      saveChange({ subscriptions: { upsert: [subscription] } }),
    );
    expect(await store.dispatch(previewImport(SUBSCRIPTION_URL))).toMatchObject(
      {
        subscriptions: [],
        skipped: [{ storedName: 'Acme' }],
      },
    );
  });
});
