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
  [
    // Cards and progress are rebuilt from the events, since DERIVED_STATE_VERSION changes with this format.
    'alter table cards add column content_key text',
    'alter table cards add column scheduled_date text',
    'create index cards_by_content on cards (content_key, interval_days)',
    'create index cards_by_scheduled_date on cards (scheduled_date)',
    "delete from store_rows where row_id like 'progress.%'",
    // The outbox no longer repeats the event.
    "update store_rows set json = json_object('type', json ->> 'type') where table_id in ('outbox', 'rejectedEvents')",
    // A cursor without a proof may already have missed a restore, so the next sync exchanges the whole log.
    "update store_rows set json = json_set(json, '$.cursorProof', '') where row_id = 'syncState'",
    // The language moves from the key of a lesson run into its value.
    `update or replace store_rows
    set row_id = substr(row_id, 1, length(row_id) - 3), json = json_object('lang', substr(row_id, -2), 'run', json(json))
    where row_id like 'lessonRun.%' and json <> 'null'`,
    "update store_rows set json = json_object('text', json(json)) where row_id like 'answerDraft.%' and json <> 'null'",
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
