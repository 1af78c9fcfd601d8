import type { ProgressTableId } from '@coach/domain';
import { createStore, type Row, type Store } from 'tinybase/store';
import type { SqlDatabase } from '@/device/database';
import { migrateDatabase, runSqlTransaction, type Migrations } from './migrations';

/** The tinybase tables that are saved in store_rows. */
export type TableId = ProgressTableId | 'outbox' | 'rejectedEvents';

/** What a screen can subscribe to. Cards are too many for memory, and are queried in SQLite. */
export type RevisionId = TableId | 'cards';

/** The table_id under which store_rows holds tinybase's values. */
export const DOCUMENTS_TABLE_ID = 'documents';

/** One SQLite file. Its small tables and its documents are also in memory, in tinybase. */
export interface LocalStore {
  database: SqlDatabase;
  tables: Store;
}

export function openLocalStore(database: SqlDatabase, migrations: Migrations): LocalStore {
  // In this mode a commit survives a crash of the app without waiting for the disk.
  database.query('pragma journal_mode = wal');
  database.run('pragma synchronous = normal');
  migrateDatabase(database, migrations);

  const tables = createStore();
  const rows = database.query<{ tableId: string; rowId: string; json: string }>(
    'select table_id as tableId, row_id as rowId, json from store_rows order by store_rows._rowid_',
  );
  tables.transaction(() => {
    for (const { tableId, rowId, json } of rows) {
      if (tableId === DOCUMENTS_TABLE_ID) tables.setValue(rowId, JSON.parse(json));
      else tables.setRow(tableId, rowId, JSON.parse(json));
    }
  });
  return { database, tables };
}

/** Commits to SQLite and then notifies subscribers. When operation or the commit throws, nothing changes. */
export function runTransaction<Result>({ database, tables }: LocalStore, operation: () => Result): Result {
  return tables.transaction(() => runSqlTransaction(database, operation));
}

/** Revisions are in memory only. They let a hook detect a change without comparing a whole table. */
export function incrementRevision({ tables }: LocalStore, revisionId: RevisionId): void {
  tables.setCell('revisions', revisionId, 'count', (count = 0) => Number(count) + 1);
}

export function writeRows(store: LocalStore, tableId: TableId, rows: Record<string, object>): void {
  if (Object.keys(rows).length === 0) return;
  const statement = 'insert or replace into store_rows select ?, key, value from json_each(?)';
  store.database.run(statement, [tableId, JSON.stringify(rows)]);
  for (const [rowId, row] of Object.entries(rows)) store.tables.setRow(tableId, rowId, row as Row);
  incrementRevision(store, tableId);
}

export function deleteRows(store: LocalStore, tableId: TableId, rowIds: string[]): void {
  if (rowIds.length === 0) return;
  const statement = 'delete from store_rows where table_id = ? and row_id in (select value from json_each(?))';
  store.database.run(statement, [tableId, JSON.stringify(rowIds)]);
  for (const rowId of rowIds) store.tables.delRow(tableId, rowId);
  incrementRevision(store, tableId);
}
