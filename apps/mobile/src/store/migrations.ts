import type { SqlDatabase } from '@/device/database';

/** Each entry is one format version and holds its statements. Append only: PRAGMA user_version counts them. */
export type Migrations = string[][];

const CREATE_STORE_ROWS = `create table store_rows (
  table_id text not null, row_id text not null, json text not null, primary key (table_id, row_id)
)`;

export const DEVICE_MIGRATIONS: Migrations = [[CREATE_STORE_ROWS]];

export const LEARNER_MIGRATIONS: Migrations = [
  [
    CREATE_STORE_ROWS,
    'create table events (id text primary key, json text not null)',
    'create table cards (id text primary key, due text, interval_days integer, ease_percent integer, json text not null)',
    'create index cards_by_due on cards (due)',
    'create index cards_by_strength on cards (ease_percent, interval_days, id)',
    'create table responses (key text primary key, json text not null)',
    'create table recordings (file_name text primary key, wav blob not null)',
    'create table audio_clips (text text primary key, audio blob not null)',
  ],
];

export function runSqlTransaction<Result>(database: SqlDatabase, operation: () => Result): Result {
  database.run('begin immediate');
  try {
    const result = operation();
    database.run('commit');
    return result;
  } catch (error) {
    try {
      database.run('rollback');
    } catch {
      // After some errors, such as a full disk, SQLite has already rolled back.
    }
    throw error;
  }
}

export function migrateDatabase(database: SqlDatabase, migrations: Migrations): void {
  const version = database.query<{ user_version: number }>('pragma user_version')[0]?.user_version ?? 0;
  if (version >= migrations.length) return;
  runSqlTransaction(database, () => {
    for (const statement of migrations.slice(version).flat()) database.run(statement);
    database.run(`pragma user_version = ${migrations.length}`);
  });
}
