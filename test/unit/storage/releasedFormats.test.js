// The files in test/fixtures/version-1 are what version 1.0.0 stored. They never change.
import fs from 'node:fs';
import { readBackup, restoreBackup } from '../../../src/store/backup';
import expectedConfiguration from '../../fixtures/version-1/configuration.json';
import { createTestStore } from '../../support/createTestStore';
import { openSqlDatabase } from '../../support/openSqlDatabase';

function readFixture(fileName) {
  return fs.readFileSync(`test/fixtures/version-1/${fileName}`);
}

test('a version 1 database opens whole', async () => {
  const connection = await openSqlDatabase(readFixture('wayfork.db'));

  const { store } = await createTestStore({
    openDatabase: async () => connection,
  });

  expect(store.getState().configuration).toMatchObject(expectedConfiguration);
});

test('a version 1 backup restores whole', async () => {
  const contents = readFixture('backup.json');
  const { store, unsubscribe } = await createTestStore({
    createId: () => expectedConfiguration.settings.controlKey,
  });
  // Tunnel events would add the detected country.
  unsubscribe();

  const backup = await readBackup({
    size: contents.length,
    readText: async () => contents.toString(),
  });
  await store.dispatch(restoreBackup(backup));

  expect(store.getState().configuration).toMatchObject(expectedConfiguration);
});
