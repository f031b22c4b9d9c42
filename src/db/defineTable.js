import { splitIntoBatches } from '../utils/splitIntoBatches';

const BATCH_SIZE = 1000;

function toColumnName(field) {
  return `"${field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`)}"`;
}

/**
 * Builds the queries of a table whose primary key is `id`. Records cross to and
 * from SQLite as JSON arrays, which is many times faster than row by row. The UI
 * runs while SQLite works on each batch.
 * @param {string} tableName
 * @param {{scalars: string[], booleans?: string[], objects?: string[]}} fieldsByType -
 *   camelCase record fields, stored in the snake_case columns of the same name
 */
export function defineTable(
  tableName,
  { scalars, booleans = [], objects = [] },
) {
  const fields = [...scalars, ...booleans, ...objects];
  const columns = fields.map(toColumnName);

  function toWriteExpression(field) {
    return `record.value ${objects.includes(field) ? '->' : '->>'} '${field}'`;
  }

  function toReadExpression(field) {
    const column = toColumnName(field);
    if (booleans.includes(field)) {
      return `json(iif(${column}, 'true', 'false'))`;
    }
    return objects.includes(field) ? `json(${column})` : column;
  }

  const selectSql = `
    SELECT max(row_id) AS lastRowId, json_group_array(json_object(
      ${fields.map(field => `'${field}', ${toReadExpression(field)}`).join()}
    )) AS records
    FROM (
      SELECT rowid AS row_id, * FROM ${tableName}
      WHERE rowid > ? ORDER BY rowid LIMIT ${BATCH_SIZE})`;

  // "WHERE true" stops SQLite from parsing ON CONFLICT as a join constraint.
  const upsertSql = `
    INSERT INTO ${tableName} (${columns.join()})
    SELECT ${fields.map(toWriteExpression).join()}
    FROM json_each(?) AS record WHERE true
    ON CONFLICT (id) DO UPDATE SET
      ${columns.map(column => `${column} = excluded.${column}`).join()}`;

  return {
    /** @returns {Promise<Object[]>} every record, in insertion order */
    async readRecords(connection) {
      const batches = [];
      let lastRowId = 0;
      do {
        const row = await connection.getFirstAsync(selectSql, lastRowId);
        batches.push(JSON.parse(row.records));
        lastRowId = row.lastRowId;
      } while (batches.at(-1).length === BATCH_SIZE);
      return batches.flat();
    },
    /** Atomic only inside a transaction. */
    async upsertRecords(connection, records) {
      for (const batch of splitIntoBatches(records, BATCH_SIZE)) {
        await connection.runAsync(upsertSql, JSON.stringify(batch));
      }
    },
    deleteRecords(connection, ids) {
      return connection.runAsync(
        `DELETE FROM ${tableName} WHERE id IN (SELECT ids.value FROM json_each(?) AS ids)`,
        JSON.stringify(ids),
      );
    },
    deleteAllRecords(connection) {
      return connection.runAsync(`DELETE FROM ${tableName}`);
    },
  };
}
