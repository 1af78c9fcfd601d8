import { del, entries, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';
import type { Device } from '@/device/device';
import type { SqlDatabase, SqlValue } from '@/device/database';

/** SQLite in memory, copied to IndexedDB after each write so that it survives a reload. */
export async function loadBrowserDatabases(): Promise<Pick<Device, 'openDatabase' | 'deleteDatabase'>> {
  const sqlite = await initSqlJs();
  const files = new Map(await entries<string, Uint8Array>());

  function deleteDatabase(fileName: string): void {
    files.delete(fileName);
    void del(fileName);
  }

  function openDatabase(fileName: string): SqlDatabase {
    const database = new sqlite.Database(files.get(fileName));
    let isSaveQueued = false;

    function saveFile(): void {
      isSaveQueued = false;
      files.set(fileName, database.export());
      void set(fileName, files.get(fileName));
    }

    return {
      run(statement, parameters) {
        database.run(statement, parameters);
        if (!isSaveQueued) setTimeout(saveFile);
        isSaveQueued = true;
      },
      query<Row>(statement: string, parameters?: SqlValue[]): Row[] {
        const rows: Row[] = [];
        database.each(
          statement,
          parameters ?? [],
          (row) => rows.push(row as Row),
          () => undefined,
        );
        return rows;
      },
    };
  }

  return { openDatabase, deleteDatabase };
}
