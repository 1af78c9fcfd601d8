import { randomBytes } from 'node:crypto';
import { createDatabase, describeConnectionError, getDatabaseUrl, runStatement } from '../dev/databases';
import { connectDatabase } from '../src/database/connect';
import { migrateDatabase } from '../src/database/migrate';
import { createLogger } from '../src/logger';

export const createDatabaseName = () => `spanish_coach_test_${randomBytes(6).toString('hex')}`;

/** dump is the SQL of an earlier release's database, to migrate from. */
export async function createMigratedDatabase(dump?: string) {
  const databaseName = createDatabaseName();
  await createDatabase(databaseName).catch((cause) => {
    throw new Error(describeConnectionError(cause), { cause });
  });
  if (dump) await runStatement(getDatabaseUrl(databaseName), dump);
  const database = connectDatabase(getDatabaseUrl(databaseName), createLogger('silent'));
  await migrateDatabase({ database, databaseUrl: getDatabaseUrl(databaseName) });
  await database.destroy();
  return databaseName;
}
