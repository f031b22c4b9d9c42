import { MAX_SESSION_COUNT } from '../utils/limits';
import { defineTable } from './defineTable';

const SESSIONS_TABLE = defineTable('sessions', {
  scalars: [
    'id',
    'startedAt',
    'network',
    'host',
    'ip',
    'port',
    'appPackage',
    'ruleId',
    'ruleText',
    'action',
    'serverId',
    'serverName',
    'upBytes',
    'downBytes',
    'durationMs',
  ],
  booleans: ['open'],
  objects: ['failure'],
});

/**
 * @returns {Promise<{sessions: import('../types/tunnel').Session[], cursor: string}>}
 *   the sessions in insertion order, and how far the core's journal has been read
 */
export function readSessionLog(database) {
  return database.runQuery(async connection => {
    const { cursor } = await connection.getFirstAsync(
      'SELECT cursor FROM journal_cursor',
    );
    return { sessions: await SESSIONS_TABLE.readRecords(connection), cursor };
  });
}

/** Stores `sessions` and `cursor`, and deletes the sessions past either limit. */
export function writeSessionLog(database, { sessions, cursor, minStartedAt }) {
  return database.runTransaction(async connection => {
    await SESSIONS_TABLE.upsertRecords(connection, sessions);
    await connection.runAsync(
      `DELETE FROM sessions WHERE started_at < ? OR rowid IN (
         SELECT rowid FROM sessions
         ORDER BY started_at DESC, rowid DESC LIMIT -1 OFFSET ?)`,
      minStartedAt,
      MAX_SESSION_COUNT,
    );
    await connection.runAsync('UPDATE journal_cursor SET cursor = ?', cursor);
  });
}

export function deleteSessionsBefore(database, minStartedAt) {
  return database.runQuery(connection =>
    connection.runAsync(
      'DELETE FROM sessions WHERE started_at < ?',
      minStartedAt,
    ),
  );
}

export function deleteSessions(database) {
  return database.runQuery(SESSIONS_TABLE.deleteAllRecords);
}
