import compareVersions from 'semver/functions/compare';
import parseVersion from 'semver/functions/parse';
import { AppError } from '../../utils/AppError';
import { MAX_BACKUP_MEGABYTES, MAX_RULE_COUNT } from '../../utils/limits';
import { stringifyInSteps } from '../../utils/stringifyInSteps';
import { assertServerCount, exceedsByteCount } from '../inputLimit';
import { parseJson } from '../text';
import { assertValidReferences } from './references';
import { RECORD_SCHEMAS, SETTINGS_SCHEMA } from './schema';

const BACKUP_FORMAT = 'wayfork-backup';
const BACKUP_VERSION = '1.0.0';
const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

function createSizeError() {
  return new AppError('errors.backup.tooLarge', {
    megabytes: MAX_BACKUP_MEGABYTES,
  });
}

export function assertBackupSize(byteCount) {
  if (byteCount > MAX_BACKUP_BYTES) {
    throw createSizeError();
  }
}

/**
 * @param {import('../../types/configuration').Configuration} configuration
 * @returns {Generator<undefined, string>} the backup file's text
 * @throws {AppError} rather than write a file too large to restore
 */
export function* formatBackup(configuration) {
  const text = yield* stringifyInSteps({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    servers: configuration.servers,
    subscriptions: configuration.subscriptions,
    groups: configuration.groups,
    rules: configuration.rules,
    configs: configuration.ruleConfigs,
    lists: configuration.ruleLists,
    settings: SETTINGS_SCHEMA.parse(configuration.settings),
  });
  if (exceedsByteCount(text, MAX_BACKUP_BYTES)) {
    throw createSizeError();
  }
  return text;
}

function parseEnvelope(text) {
  // A large file of another kind is refused without being parsed.
  if (!text.includes(`"${BACKUP_FORMAT}"`)) {
    throw new AppError('errors.backup.foreign');
  }
  // trim() also removes a byte-order mark.
  const envelope = parseJson(text.trim());
  if (envelope === undefined) {
    throw new AppError('errors.backup.truncated');
  }
  if (envelope?.format !== BACKUP_FORMAT) {
    throw new AppError('errors.backup.foreign');
  }
  const version = parseVersion(envelope.version);
  if (!version) {
    throw new AppError('errors.backup.invalid', { path: 'version' });
  }
  if (compareVersions(version, BACKUP_VERSION) > 0) {
    throw new AppError('errors.backup.newer', { version: version.version });
  }
  return envelope;
}

function parseValue(schema, value, ...path) {
  const { data, error } = schema.safeParse(value);
  if (error) {
    throw new AppError('errors.backup.invalid', {
      path: [...path, ...error.issues[0].path].join('.'),
    });
  }
  return data;
}

function* parseRecords(values, key) {
  const records = [];
  for (const [index, value] of values.entries()) {
    records.push(parseValue(RECORD_SCHEMAS[key], value, key, index));
    yield;
  }
  return records;
}

/**
 * @returns {Generator<undefined, import('../../types/configuration').Configuration>}
 *   whose settings are only those that a backup carries
 * @throws {AppError} naming the first problem
 */
export function* parseBackup(text) {
  const envelope = parseEnvelope(text);
  const keys = Object.keys(RECORD_SCHEMAS);
  const invalidKey = keys.find(key => !Array.isArray(envelope[key]));
  if (invalidKey) {
    throw new AppError('errors.backup.invalid', { path: invalidKey });
  }
  assertServerCount(envelope.servers.length);
  if (envelope.rules.length > MAX_RULE_COUNT) {
    throw new AppError('errors.limit.ruleCount', { count: MAX_RULE_COUNT });
  }

  const backup = {
    settings: parseValue(SETTINGS_SCHEMA, envelope.settings, 'settings'),
  };
  for (const key of keys) {
    backup[key] = yield* parseRecords(envelope[key], key);
  }
  assertValidReferences(backup);

  const { configs, lists, ...configuration } = backup;
  return { ...configuration, ruleConfigs: configs, ruleLists: lists };
}
