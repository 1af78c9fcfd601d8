import { readdir, readFile } from 'node:fs/promises';
import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './schema';

const MIGRATIONS_DIRECTORY = new URL('migrations/', import.meta.url);

function createMigration(fileName: string): Migration {
  return {
    async up(database) {
      await sql.raw(await readFile(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8')).execute(database);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return Object.fromEntries(fileNames.map((fileName) => [fileName, createMigration(fileName)]));
}

/**
 * One lock covers both migrators, so processes can start together. Kysely's own lock is not enough: before taking it,
 * Kysely lists the columns of every table, which fails while another process migrates the job queue.
 */
export async function migrateDatabase({
  database,
  databaseUrl,
}: {
  database: Database;
  databaseUrl: string;
}): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended('migrations', 0))`.execute(transaction);
    const { error } = await new Migrator({ db: database, provider: { getMigrations } }).migrateToLatest();
    if (error) throw error;
    await runMigrations({ connectionString: databaseUrl });
  });
}
