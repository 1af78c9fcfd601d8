import { createStore, type Store } from 'tinybase/store';
import type { SqlDatabase } from '@/device/database';
import { migrateDatabase, runSqlTransaction, type Migrations } from './migrations';

/** The tinybase tables. Every row is one JSON value. */
export type TableId = 'documents' | 'outbox' | 'rejectedEvents';

/** One SQLite file. Its small tables are also in memory, in tinybase, which screens subscribe to. */
export interface LocalStore {
  database: SqlDatabase;
  tables: Store;
  /** By key, so that a document is parsed once for each change and not once for each read. */
  parsedDocuments: Map<string, { json: string; value: unknown }>;
}

export function openLocalStore(database: SqlDatabase, migrations: Migrations): LocalStore {
  // In this mode a commit survives a crash of the app without waiting for the disk.
  database.query('pragma journal_mode = wal');
  database.run('pragma synchronous = normal');
  migrateDatabase(database, migrations);

  const tables = createStore();
  const rows = database.query<{ table_id: string; row_id: string; json: string }>(
    'select * from store_rows order by rowid',
  );
  tables.transaction(() => {
    for (const row of rows) tables.setCell(row.table_id, row.row_id, 'json', row.json);
  });
  return { database, tables, parsedDocuments: new Map() };
}

/** Commits to SQLite and then notifies subscribers. When operation or the commit throws, nothing changes. */
export function runTransaction<Result>({ database, tables }: LocalStore, operation: () => Result): Result {
  return tables.transaction(() => runSqlTransaction(database, operation));
}

export function readRowJson({ tables }: LocalStore, tableId: TableId, rowId: string): string | undefined {
  return tables.getCell(tableId, rowId, 'json') as string | undefined;
}

export function writeRowJson({ database, tables }: LocalStore, tableId: TableId, rowId: string, json: string): void {
  database.run('insert or replace into store_rows values (?, ?, ?)', [tableId, rowId, json]);
  tables.setCell(tableId, rowId, 'json', json);
}

export function deleteRows({ database, tables }: LocalStore, tableId: TableId, rowIds: string[]): void {
  database.run('delete from store_rows where table_id = ? and row_id in (select value from json_each(?))', [
    tableId,
    JSON.stringify(rowIds),
  ]);
  for (const rowId of rowIds) tables.delRow(tableId, rowId);
}
