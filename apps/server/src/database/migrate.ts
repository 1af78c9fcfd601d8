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

/** Kysely holds an advisory lock while it migrates, so processes can start together. */
export async function migrateDatabase({
  database,
  databaseUrl,
}: {
  database: Database;
  databaseUrl: string;
}): Promise<void> {
  const { error } = await new Migrator({ db: database, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
  await runMigrations({ connectionString: databaseUrl });
}
