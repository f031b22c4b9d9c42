import { randomUUID } from 'node:crypto';
import { createFakeTunnel } from '../../dev/tunnel/createFakeTunnel';
import { createAppStore } from '../../src/store/createAppStore';
import { loadApp } from '../../src/store/lifecycle';
import { subscribeToTunnel } from '../../src/store/tunnel';
import { openSqlDatabase } from './openSqlDatabase';

/**
 * A device on an in-memory SQLite database and the fake tunnel. It has no HTTP
 * client unless `overrides` gives one.
 * @param {Partial<import('../../src/types/device').Device>} [overrides]
 */
export function createTestDevice(overrides = {}) {
  let connection = null;
  return {
    tunnel: createFakeTunnel(),
    openDatabase: () => (connection ??= openSqlDatabase()),
    createId: () => randomUUID(),
    haptics: { playToggle: async () => {} },
    links: { subscribe: () => () => {} },
    network: { isOnline: async () => true },
    registerBackgroundTask: async () => {},
    ...overrides,
    system: {
      getSimCountry: async () => null,
      getLocales: () => [{ languageCode: 'en', regionCode: 'US' }],
      getAppInfo: () => ({
        packageName: 'app.wayfork',
        version: '1.0.0',
        model: 'Test device',
        systemVersion: 'Android 15',
      }),
      requestNotificationPermission: async () => {},
      setLayoutDirection: () => false,
      ...overrides.system,
    },
  };
}

/**
 * The app's own store, loaded. Passing an earlier result's `device` reopens its
 * database, as a restart of the app does.
 */
export async function createTestStore(deviceOverrides) {
  const device = createTestDevice(deviceOverrides);
  const store = createAppStore(device);
  await store.dispatch(loadApp());
  const unsubscribe = store.dispatch(subscribeToTunnel());
  return {
    store,
    device,
    unsubscribe,
    connection: await device.openDatabase(),
  };
}
