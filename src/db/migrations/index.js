import { AppError } from '../../utils/AppError';
import initialSchema from './001-initialSchema';

/** Entry N upgrades schema version N to N + 1. A released entry never changes. */
const MIGRATIONS = [initialSchema];

/** Applies the pending migrations, each in its own transaction. */
export async function migrateSchema(connection, migrations = MIGRATIONS) {
  const { user_version: storedVersion } = await connection.getFirstAsync(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new AppError('errors.databaseTooNew');
  }
  for (let version = storedVersion; version < migrations.length; version++) {
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(migrations[version]);
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
