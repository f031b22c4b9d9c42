import initSqlJs from 'sql.js';

/**
 * Real SQLite (sql.js) behind the expo-sqlite methods that the app calls.
 * @param {Uint8Array} [fileContents] - an existing database file
 */
export async function openSqlDatabase(fileContents) {
  const { Database } = await initSqlJs();
  const database = new Database(fileContents);

  async function getAllAsync(sql, ...parameters) {
    const statement = database.prepare(sql, parameters.flat());
    try {
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    getAllAsync,
    async getFirstAsync(sql, ...parameters) {
      const [row = null] = await getAllAsync(sql, ...parameters);
      return row;
    },
    async runAsync(sql, ...parameters) {
      await getAllAsync(sql, ...parameters);
      return { changes: database.getRowsModified() };
    },
    async execAsync(sql) {
      database.exec(sql);
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    async serializeAsync() {
      return database.export();
    },
  };
}
