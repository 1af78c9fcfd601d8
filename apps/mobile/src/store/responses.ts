import type { LocalStore } from './localStore';

const MAX_RESPONSE_COUNT = 1000;
const RESPONSE_TIMES_TABLE_ID = 'responseTimes';

interface SavedResponse {
  body: unknown;
  /** Milliseconds since the epoch, by the phone's clock. */
  receivedAt: number;
}

export function findResponse({ database }: LocalStore, key: string): SavedResponse | undefined {
  const [row] = database.query<{ json: string }>('select json from responses where key = ?', [key]);
  return row && JSON.parse(row.json);
}

/** The receivedAt of the response with key, or 0. It is kept in memory, since renders read it. */
export function getResponseTime(store: LocalStore, key: string): number {
  if (!store.tables.hasRow(RESPONSE_TIMES_TABLE_ID, key))
    store.tables.setCell(RESPONSE_TIMES_TABLE_ID, key, 'receivedAt', findResponse(store, key)?.receivedAt ?? 0);
  return Number(store.tables.getCell(RESPONSE_TIMES_TABLE_ID, key, 'receivedAt'));
}

export function saveResponse({ database, tables }: LocalStore, key: string, response: SavedResponse): void {
  database.run('insert or replace into responses values (?, ?)', [key, JSON.stringify(response)]);
  tables.setCell(RESPONSE_TIMES_TABLE_ID, key, 'receivedAt', response.receivedAt);
  database.run(
    'delete from responses where rowid in (select rowid from responses order by rowid desc limit -1 offset ?)',
    [MAX_RESPONSE_COUNT],
  );
}
