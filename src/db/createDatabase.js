import { createTaskQueue } from '../utils/createTaskQueue';
import { migrateSchema } from './migrations';

/**
 * @typedef {(connection: import('expo-sqlite').SQLiteDatabase) => Promise<*>} DatabaseTask
 * @typedef {Object} Database
 * @prop {(task: DatabaseTask) => Promise<*>} runQuery
 * @prop {(task: DatabaseTask) => Promise<void>} runTransaction
 */

/**
 * Opens and migrates the database on first use. Tasks run one at a time, in
 * order, because expo-sqlite lets any statement join an open transaction.
 * @returns {Database}
 */
export function createDatabase(openDatabase) {
  const enqueueTask = createTaskQueue();
  let connection = null;

  async function openConnection() {
    const newConnection = await openDatabase();
    // secure_delete overwrites deleted passwords and cleared sessions.
    await newConnection.execAsync(
      'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
    );
    await migrateSchema(newConnection);
    return newConnection;
  }

  function runQuery(task) {
    return enqueueTask(async () => {
      connection ??= await openConnection();
      return task(connection);
    });
  }

  function runTransaction(task) {
    return runQuery(() =>
      connection.withTransactionAsync(() => task(connection)),
    );
  }

  return { runQuery, runTransaction };
}
