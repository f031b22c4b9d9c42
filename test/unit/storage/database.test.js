import fc from 'fast-check';
import { migrateSchema } from '../../../src/db/migrations';
import { saveChange } from '../../../src/store/configuration';
import { saveLatencyResults } from '../../../src/store/latencies';
import { updateSettings } from '../../../src/store/settings';
import {
  createConfiguration,
  toConfigurationChange,
} from '../../support/createConfiguration';
import { createTestStore } from '../../support/createTestStore';
import { openSqlDatabase } from '../../support/openSqlDatabase';

const CONFIGURATION = createConfiguration();
const [SERVER] = CONFIGURATION.servers;
/** Its removal succeeds, and then its server violates the port constraint. */
const FAILING_CHANGE = {
  servers: { remove: ['server-5'], upsert: [{ ...SERVER, port: 0 }] },
};

async function createFilledStore() {
  const context = await createTestStore();
  await context.store.dispatch(
    saveChange(toConfigurationChange(CONFIGURATION)),
  );
  return context;
}

async function getStateAfterRestart(device) {
  const { store } = await createTestStore(device);
  return store.getState();
}

test('every field of the configuration survives a restart', async () => {
  const { device } = await createFilledStore();

  const { configuration } = await getStateAfterRestart(device);

  expect(configuration).toEqual(CONFIGURATION);
});

test('any text is stored unchanged', async () => {
  const { store, device } = await createTestStore();
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('0123', '1e3', 'null', 'true', '{"a":1}', '"; --'),
  );
  await fc.assert(
    fc.asyncProperty(textArbitrary, async text => {
      const server = {
        ...SERVER,
        name: text,
        params: { ...SERVER.params, password: text },
      };
      await store.dispatch(
        saveChange({
          servers: { upsert: [server] },
          settings: { probeUrl: text },
        }),
      );

      const { configuration } = await getStateAfterRestart(device);

      expect(configuration.servers).toEqual([server]);
      expect(configuration.settings.probeUrl).toBe(text);
    }),
    { seed: 1 },
  );
});

test('editing a server keeps its position and its stored latency', async () => {
  const { store, device } = await createFilledStore();
  await store.dispatch(
    saveLatencyResults([
      { memberId: SERVER.id, latencyMs: 42, testedAt: 1000 },
    ]),
  );

  await store.dispatch(
    saveChange({ servers: { upsert: [{ ...SERVER, name: 'Renamed' }] } }),
  );

  const { configuration, latencies } = await getStateAfterRestart(device);
  expect(configuration.servers[0].name).toBe('Renamed');
  expect(latencies).toEqual({
    [SERVER.id]: { latencyMs: 42, lastTestedAt: 1000, alive: true },
  });
});

test('a change that fails midway is reported and rolled back', async () => {
  const { store } = await createFilledStore();

  await expect(
    store.dispatch(saveChange(FAILING_CHANGE)),
  ).rejects.toMatchObject({ code: 'errors.saveFailed' });

  expect(store.getState().configuration).toEqual(CONFIGURATION);
});

test('a rollback keeps a change that was made after the failing one', async () => {
  const { store } = await createFilledStore();

  await Promise.allSettled([
    store.dispatch(saveChange(FAILING_CHANGE)),
    store.dispatch(updateSettings({ mode: 'global' })),
  ]);

  expect(store.getState().configuration.settings.mode).toBe('global');
});

test('a database from a newer version is refused and never reaches the tunnel', async () => {
  const connection = await openSqlDatabase();
  await connection.execAsync('PRAGMA user_version = 999');

  const { store, device } = await createTestStore({
    openDatabase: async () => connection,
  });

  expect(store.getState().lifecycle.loadError.code).toBe(
    'errors.databaseTooNew',
  );
  expect(device.tunnel.getConfig()).toBeNull();
});

test('a failing migration leaves the previous version intact', async () => {
  const connection = await openSqlDatabase();
  const migrations = [
    'CREATE TABLE first (id)',
    'DROP TABLE first; INVALID SQL',
  ];

  await expect(migrateSchema(connection, migrations)).rejects.toThrow(
    'syntax error',
  );

  expect(await connection.getFirstAsync('PRAGMA user_version')).toEqual({
    user_version: 1,
  });
  expect(await connection.getAllAsync('SELECT * FROM first')).toEqual([]);
});
