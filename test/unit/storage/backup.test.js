import fc from 'fast-check';
import { formatBackup } from '../../../src/formats/backup';
import { PROTOCOLS } from '../../../src/formats/protocols';
import { readBackup, restoreBackup } from '../../../src/store/backup';
import { saveChange } from '../../../src/store/configuration';
import { runToCompletion } from '../../../src/utils/timeSlicing';
import {
  createConfiguration,
  toConfigurationChange,
} from '../../support/createConfiguration';
import { createTestStore } from '../../support/createTestStore';
import { createServerArbitrary } from '../formats/serverArbitraries';

const CONFIGURATION = createConfiguration();
const BACKUP_TEXT = createBackupText(CONFIGURATION);

function createBackupText(configuration) {
  return runToCompletion(formatBackup(configuration));
}

function createFile(text) {
  return { size: Buffer.byteLength(text), readText: async () => text };
}

function editBackup(mutateBackup) {
  const backup = JSON.parse(BACKUP_TEXT);
  mutateBackup(backup);
  return JSON.stringify(backup);
}

async function restoreIntoEmptyInstall(text) {
  // The control key is not backed up, so the new install generates an equal one.
  const { store, device, unsubscribe } = await createTestStore({
    createId: () => CONFIGURATION.settings.controlKey,
  });
  // Tunnel events would add the detected country.
  unsubscribe();
  await store.dispatch(restoreBackup(await readBackup(createFile(text))));
  const { store: restartedStore } = await createTestStore(device);
  return restartedStore.getState().configuration;
}

test('generated configurations are equal after backup and restore', async () => {
  const draftArbitrary = fc.oneof(
    ...Object.keys(PROTOCOLS).map(createServerArbitrary),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.nat(),
      fc.array(draftArbitrary),
      async (seed, drafts) => {
        const configuration = createConfiguration({
          seed,
          ruleCount: seed % 20,
        });
        drafts.forEach((draft, position) =>
          configuration.servers.push({
            ...draft,
            id: `extra-${position}`,
            subscriptionId: null,
            position,
            stale: false,
          }),
        );

        expect(
          await restoreIntoEmptyInstall(createBackupText(configuration)),
        ).toEqual(configuration);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('a restore shows what a restart reads', async () => {
  const { store, device, unsubscribe } = await createTestStore();
  unsubscribe();

  await store.dispatch(
    restoreBackup(await readBackup(createFile(BACKUP_TEXT))),
  );

  const { store: restartedStore } = await createTestStore(device);
  expect(store.getState().configuration).toEqual(
    restartedStore.getState().configuration,
  );
});

test('a change made during a restore is kept', async () => {
  const { store } = await createTestStore();
  const backup = await readBackup(createFile(BACKUP_TEXT));

  await Promise.all([
    store.dispatch(restoreBackup(backup)),
    store.dispatch(saveChange({ settings: { mode: 'global' } })),
  ]);

  expect(store.getState().configuration).toMatchObject({
    servers: CONFIGURATION.servers,
    settings: { mode: 'global' },
  });
});

test('a backup that an editor saved with a byte-order mark and CRLF restores', async () => {
  const text = `\uFEFF${JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2)}\n`;

  expect(await restoreIntoEmptyInstall(text.replaceAll('\n', '\r\n'))).toEqual(
    CONFIGURATION,
  );
});

test('a backup omits the control key', () => {
  expect(BACKUP_TEXT).not.toContain(CONFIGURATION.settings.controlKey);
});

test.each([
  ['a truncated file', BACKUP_TEXT.slice(0, 500), 'truncated', {}],
  ['an empty file', '', 'foreign', {}],
  ['a YAML file', 'proxies: []', 'foreign', {}],
  ['other JSON', '{"version": 1, "servers": []}', 'foreign', {}],
  ['JSON null', 'null', 'foreign', {}],
  [
    'a newer version',
    editBackup(backup => (backup.version = '1.10.0')),
    'newer',
    { version: '1.10.0' },
  ],
  [
    'a missing array',
    editBackup(backup => delete backup.servers),
    'invalid',
    { path: 'servers' },
  ],
  [
    'an invalid port',
    editBackup(backup => (backup.servers[3].port = 70000)),
    'invalid',
    { path: 'servers.3.port' },
  ],
  [
    'a repeated id',
    editBackup(backup => backup.rules.push(backup.rules[0])),
    'duplicateId',
    { path: 'rules' },
  ],
  [
    'a group cycle',
    editBackup(backup => backup.groups[0].memberIds.push('select')),
    'groups.cycle',
    {},
  ],
  [
    'a missing member',
    editBackup(backup => backup.servers.shift()),
    'missingMember',
    { name: 'Reliable' },
  ],
  [
    'a missing subscription',
    editBackup(backup => backup.subscriptions.pop()),
    'missingSubscription',
    {},
  ],
])('%s is refused with its cause', async (description, text, code, values) => {
  await expect(readBackup(createFile(text))).rejects.toMatchObject({
    code: `errors.backup.${code}`,
    values,
  });
});

test('a server parameter of any type is accepted or refused as invalid', async () => {
  const parameterArbitrary = fc.constantFrom(
    ...CONFIGURATION.servers.flatMap((server, index) =>
      Object.keys(server.params).map(key => ({ index, key })),
    ),
  );
  await fc.assert(
    fc.asyncProperty(
      parameterArbitrary,
      fc.jsonValue(),
      async ({ index, key }, value) => {
        const text = editBackup(
          backup => (backup.servers[index].params[key] = value),
        );

        const outcome = await readBackup(createFile(text)).then(
          () => 'accepted',
          error => error.code,
        );

        expect(['accepted', 'errors.backup.invalid']).toContain(outcome);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('a failure in the middle of a restore changes nothing', async () => {
  const { store, device, connection } = await createTestStore();
  await store.dispatch(saveChange(toConfigurationChange(CONFIGURATION)));
  await connection.execAsync(`CREATE TRIGGER fail_insert BEFORE INSERT ON rules
    BEGIN SELECT raise(FAIL, 'disk full'); END`);
  const backup = await readBackup(
    createFile(createBackupText(createConfiguration({ seed: 2 }))),
  );

  await expect(store.dispatch(restoreBackup(backup))).rejects.toMatchObject({
    code: 'errors.saveFailed',
  });

  const { store: restartedStore } = await createTestStore(device);
  expect(store.getState().configuration).toEqual(CONFIGURATION);
  expect(restartedStore.getState().configuration).toEqual(CONFIGURATION);
});
