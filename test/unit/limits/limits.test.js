// Each scenario runs the real store in its own process, which has a phone's heap
// and is many times faster than Jest's sandbox.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { spawnScenario } from '../../../bench/limits/spawnScenario';
import {
  MAX_BACKUP_MEGABYTES,
  MAX_GROUP_DEPTH,
  MAX_INPUT_BYTES,
  MAX_RULE_COUNT,
  MAX_SERVER_COUNT,
} from '../../../src/utils/limits';

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
const LARGEST_LIST = {
  serverCount: MAX_SERVER_COUNT,
  byteCount: MAX_INPUT_BYTES,
};
const OVERSIZED_LIST = { serverCount: 1, byteCount: MAX_INPUT_BYTES + 1 };

let temporaryDirectory;

jest.setTimeout(300_000);

beforeAll(() => {
  temporaryDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'wayfork-limits-'),
  );
});

afterAll(() => {
  fs.rmSync(temporaryDirectory, { recursive: true });
});

async function runScenario(name, options) {
  const { outcome } = await spawnScenario(name, options);
  return outcome;
}

test('a paste at the size and server limits is stored', async () => {
  expect(await runScenario('pasteServers', LARGEST_LIST)).toBe(
    MAX_SERVER_COUNT,
  );
});

test('a paste one byte past the limit is refused', async () => {
  expect(await runScenario('pasteServers', OVERSIZED_LIST)).toBe(
    'errors.limit.inputSize',
  );
});

test('a paste one server past the limit is refused', async () => {
  const options = { ...LARGEST_LIST, serverCount: MAX_SERVER_COUNT + 1 };

  expect(await runScenario('pasteServers', options)).toBe(
    'errors.limit.serverCount',
  );
});

test('a Clash file at the size and server limits is stored', async () => {
  expect(await runScenario('importFile', LARGEST_LIST)).toBe(MAX_SERVER_COUNT);
});

test('a file one byte past the limit is refused without being read', async () => {
  const options = { ...OVERSIZED_LIST, isReadable: false };

  expect(await runScenario('importFile', options)).toBe(
    'errors.limit.inputSize',
  );
});

test('a download at the size and server limits is stored', async () => {
  expect(await runScenario('downloadServers', LARGEST_LIST)).toBe(
    MAX_SERVER_COUNT,
  );
});

test('a download one byte past the limit is refused before its body ends', async () => {
  const options = { ...OVERSIZED_LIST, hasEnd: false };

  expect(await runScenario('downloadServers', options)).toBe(
    'errors.download.limit',
  );
});

test('a config at the size and rule limits reaches the tunnel', async () => {
  const options = { ruleCount: MAX_RULE_COUNT, byteCount: MAX_INPUT_BYTES };

  expect(await runScenario('saveRules', options)).toBe(MAX_RULE_COUNT);
});

test('a config one byte past the limit is refused', async () => {
  const options = { ruleCount: 1, byteCount: MAX_INPUT_BYTES + 1 };

  expect(await runScenario('saveRules', options)).toBe(
    'errors.limit.inputSize',
  );
});

test('a config one rule past the limit is refused', async () => {
  const options = { ruleCount: MAX_RULE_COUNT + 1, byteCount: MAX_INPUT_BYTES };

  expect(await runScenario('saveRules', options)).toBe(
    'errors.limit.ruleCount',
  );
});

test('groups nested to the limit reach the tunnel', async () => {
  expect(await runScenario('nestGroups', { depth: MAX_GROUP_DEPTH })).toBe(
    MAX_GROUP_DEPTH,
  );
});

test('a group one level past the limit is refused', async () => {
  expect(await runScenario('nestGroups', { depth: MAX_GROUP_DEPTH + 1 })).toBe(
    'servers.errors.group.too-deep',
  );
});

test('a configuration at every limit restores from a backup padded to the size limit', async () => {
  const filePath = path.join(temporaryDirectory, 'backup.json');
  const backupByteCount = await runScenario('writeLargestBackup', { filePath });
  fs.appendFileSync(
    filePath,
    Buffer.alloc(MAX_BACKUP_BYTES - backupByteCount, ' '),
  );

  const isEqual = await runScenario('restoreLargestBackup', {
    filePath,
    byteCount: MAX_BACKUP_BYTES,
  });

  expect(isEqual).toBe(true);
});

test('a backup one byte past the limit is refused without being read', async () => {
  const options = { filePath: null, byteCount: MAX_BACKUP_BYTES + 1 };

  expect(await runScenario('restoreLargestBackup', options)).toBe(
    'errors.backup.tooLarge',
  );
});
