import { connectDatabase } from '../database/connect';
import { migrateDatabase } from '../database/migrate';
import type { Database } from '../database/schema';
import { createLogger } from '../logger';

/** Runs an operator's command on DATABASE_URL. A failure prints its message and sets the exit code. */
export async function runDatabaseCommand(command: (database: Database) => Promise<void>): Promise<void> {
  let database: Database | undefined;
  try {
    const databaseUrl = process.env.DATABASE_URL;
    if (!databaseUrl) throw new Error('DATABASE_URL is required');
    database = connectDatabase(databaseUrl, createLogger('warn'));
    await migrateDatabase({ database, databaseUrl });
    await command(database);
  } catch (error) {
    // A refused connection is an AggregateError, which has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(message || code);
    process.exitCode = 1;
  } finally {
    await database?.destroy();
  }
}
