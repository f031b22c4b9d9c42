/** @returns {Promise<Object<string, import('../types/configuration').ServerLatency>>} by server id */
export async function readLatencies(database) {
  const { latencies } = await database.runQuery(connection =>
    connection.getFirstAsync(`
      SELECT json_group_object(id, json_object(
        'latencyMs', latency_ms,
        'lastTestedAt', last_tested_at,
        'alive', json(iif(alive, 'true', 'false'))
      )) AS latencies
      FROM servers WHERE last_tested_at IS NOT NULL`),
  );
  return JSON.parse(latencies);
}

/** Ignores the entries of `latenciesById` that name no stored server. */
export function writeLatencies(database, latenciesById) {
  return database.runQuery(connection =>
    connection.runAsync(
      `UPDATE servers SET
         latency_ms = result.value ->> 'latencyMs',
         last_tested_at = result.value ->> 'lastTestedAt',
         alive = result.value ->> 'alive'
       FROM json_each(?) AS result WHERE servers.id = result.key`,
      JSON.stringify(latenciesById),
    ),
  );
}
