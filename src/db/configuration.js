import { defineTable } from './defineTable';

const TABLES_BY_COLLECTION = {
  subscriptions: defineTable('subscriptions', {
    scalars: [
      'id',
      'name',
      'url',
      'intervalHours',
      'lastRefreshAt',
      'lastAttemptAt',
      'uploadBytes',
      'downloadBytes',
      'totalBytes',
      'expiresAt',
      'status',
      'userAgent',
      'deviceId',
    ],
    booleans: ['fetchDirectly'],
    objects: ['lastError'],
  }),
  servers: defineTable('servers', {
    scalars: [
      'id',
      'name',
      'protocol',
      'host',
      'port',
      'subscriptionId',
      'position',
    ],
    booleans: ['stale'],
    objects: ['params'],
  }),
  groups: defineTable('server_groups', {
    scalars: [
      'id',
      'name',
      'type',
      'selectedId',
      'testUrl',
      'intervalSec',
      'toleranceMs',
    ],
    objects: ['memberIds'],
  }),
  rules: defineTable('rules', {
    scalars: [
      'id',
      'order',
      'matchType',
      'value',
      'action',
      'targetId',
      'source',
    ],
  }),
  ruleConfigs: defineTable('rule_configs', {
    scalars: [
      'id',
      'text',
      'remoteUrl',
      'autoUpdateHours',
      'lastFetchedAt',
      'lastAttemptAt',
    ],
    booleans: ['active'],
    objects: ['lastError', 'groupSelections'],
  }),
  ruleLists: defineTable('rule_lists', {
    scalars: ['id', 'text', 'lastFetchedAt', 'lastAttemptAt'],
    objects: ['lastError'],
  }),
};

async function readSettings(connection) {
  const { settings } = await connection.getFirstAsync(
    'SELECT json_group_object(key, json(value)) AS settings FROM settings',
  );
  return JSON.parse(settings);
}

function writeSettings(connection, settings) {
  return connection.runAsync(
    'REPLACE INTO settings SELECT value ->> 0, value -> 1 FROM json_each(?)',
    JSON.stringify(Object.entries(settings)),
  );
}

/**
 * @param {import('./createDatabase').Database} database
 * @returns {Promise<import('../types/configuration').Configuration>} with only
 *   the settings that have been stored
 */
export function readConfiguration(database) {
  return database.runQuery(async connection => {
    const configuration = { settings: await readSettings(connection) };
    for (const [collection, table] of Object.entries(TABLES_BY_COLLECTION)) {
      configuration[collection] = await table.readRecords(connection);
    }
    return configuration;
  });
}

/** @param {import('../types/configuration').ConfigurationChange} change */
export function writeChange(database, change) {
  return database.runTransaction(async connection => {
    for (const [collection, table] of Object.entries(TABLES_BY_COLLECTION)) {
      const { remove = [], upsert = [] } = change[collection] ?? {};
      if (remove.length > 0) {
        await table.deleteRecords(connection, remove);
      }
      if (upsert.length > 0) {
        await table.upsertRecords(connection, upsert);
      }
    }
    if (change.settings) {
      await writeSettings(connection, change.settings);
    }
  });
}

/** Replaces the whole configuration in one transaction. */
export function writeConfiguration(database, configuration) {
  return database.runTransaction(async connection => {
    for (const [collection, table] of Object.entries(TABLES_BY_COLLECTION)) {
      await table.deleteAllRecords(connection);
      await table.upsertRecords(connection, configuration[collection]);
    }
    await writeSettings(connection, configuration.settings);
  });
}
