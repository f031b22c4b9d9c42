import { waitUntil } from '../../../dev/harness/waitUntil';
import { connectTunnel, disconnectTunnel } from '../../../src/store/connection';
import { saveRuleText } from '../../../src/store/ruleConfig';
import { switchTarget, updateSettings } from '../../../src/store/settings';
import { refreshTunnelState } from '../../../src/store/tunnel';
import { startTunnel, syncTunnelConfig } from '../../../src/store/tunnelConfig';
import { createTestStore } from '../../support/createTestStore';
import { addGroup, addServers } from '../../support/serverFixtures';

async function createSyncedStore(deviceOverrides) {
  const { store, device } = await createTestStore(deviceOverrides);
  const servers = await addServers(store, ['A', 'B']);
  await addGroup(store, 'Group', servers);
  await store.dispatch(syncTunnelConfig());
  jest.spyOn(device.tunnel, 'setConfig');
  return { store, servers, tunnel: device.tunnel };
}

test('a change reaches the tunnel while it is off', async () => {
  const { store, tunnel } = await createSyncedStore();

  store.dispatch(updateSettings({ mode: 'global' }));

  await waitUntil(() => tunnel.setConfig.mock.calls.length > 0);
  expect(tunnel.getConfig().mode).toBe('global');
});

test('a new selection is sent without the whole config', async () => {
  const { store, servers, tunnel } = await createSyncedStore();

  await store.dispatch(switchTarget(servers[1].id));
  await store.dispatch(syncTunnelConfig());

  expect(tunnel.getConfig().selectedTargetId).toBe(servers[1].id);
  expect(tunnel.setConfig).not.toHaveBeenCalled();
});

test('a setting that the tunnel does not use sends nothing', async () => {
  const { store, tunnel } = await createSyncedStore();

  await store.dispatch(updateSettings({ sortServersByLatency: true }));
  await store.dispatch(syncTunnelConfig());

  expect(tunnel.setConfig).not.toHaveBeenCalled();
});

test('a config that the tunnel refused is reported and sent again', async () => {
  const { store, tunnel } = await createSyncedStore();
  tunnel.setConfig.mockRejectedValue(new Error('process died'));
  await store.dispatch(updateSettings({ mode: 'global' }));
  const message = await waitUntil(() => store.getState().messages.current);

  tunnel.setConfig.mockRestore();
  await store.dispatch(syncTunnelConfig());

  expect(message.code).toBe('errors.applyFailed');
  expect(tunnel.getConfig().mode).toBe('global');
});

test('the SIM and locale countries travel in the config', async () => {
  const { tunnel } = await createSyncedStore({
    system: { getSimCountry: async () => 'IR' },
  });

  expect(tunnel.getConfig().country).toEqual({
    pinned: null,
    sim: 'IR',
    locale: 'US',
  });
});

test('a stop does not overtake a pending start', async () => {
  const { store } = await createSyncedStore();

  await Promise.all([
    store.dispatch(startTunnel()),
    store.dispatch(disconnectTunnel()),
  ]);

  expect(store.getState().tunnel.status.status).toBe('disconnected');
});

/** Relaunches an app with a rule config. Its first sync waits for `resumeSync`. */
async function relaunchWithPendingSync() {
  const { store: firstStore, device, unsubscribe } = await createTestStore();
  await addServers(firstStore, ['A']);
  await firstStore.dispatch(saveRuleText('DOMAIN,example.org,DIRECT'));
  await firstStore.dispatch(syncTunnelConfig());
  unsubscribe();
  let resumeSync;
  const simCountry = new Promise(resolve => {
    resumeSync = () => resolve(null);
  });
  const { store } = await createTestStore({
    ...device,
    system: { getSimCountry: () => simCountry },
  });
  return { store, tunnel: device.tunnel, resumeSync };
}

test('a start after a launch does not wait for the first sync', async () => {
  const { store } = await relaunchWithPendingSync();

  await store.dispatch(startTunnel());

  expect(store.getState().tunnel.status.status).toBe('connected');
});

test('a start after a launch and a change uses the changed config', async () => {
  const { store, tunnel, resumeSync } = await relaunchWithPendingSync();
  jest.spyOn(tunnel, 'start');
  await store.dispatch(updateSettings({ mode: 'global' }));

  const startPromise = store.dispatch(startTunnel());
  resumeSync();
  await startPromise;

  expect(tunnel.start.mock.calls).toMatchObject([[{ mode: 'global' }]]);
});

test('a stop after a launch does not wait for the first sync', async () => {
  const { store, tunnel } = await relaunchWithPendingSync();
  await tunnel.runCommand('start');

  await store.dispatch(disconnectTunnel());

  expect(store.getState().tunnel.status.status).toBe('disconnected');
});

test('a state reply does not overwrite a newer event', async () => {
  const { store, tunnel } = await createSyncedStore();

  const refreshPromise = store.dispatch(refreshTunnelState());
  tunnel.setNetwork({ online: false });
  await refreshPromise;

  expect(store.getState().tunnel.status.online).toBe(false);
});

test('a denied VPN permission does not start the tunnel', async () => {
  const { store, tunnel } = await createSyncedStore();
  tunnel.setPermission(false);

  await store.dispatch(connectTunnel());

  expect(store.getState().tunnel).toMatchObject({
    connectRequest: 'denied',
    status: { status: 'disconnected' },
  });
});
