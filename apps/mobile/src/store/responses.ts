import type { LocalStore } from './localStore';

const MAX_RESPONSE_COUNT = 1000;

interface SavedResponse {
  body: unknown;
  /** Milliseconds since the epoch, by the phone's clock. */
  receivedAt: number;
}

export function findResponse({ database }: LocalStore, key: string): SavedResponse | undefined {
  const [row] = database.query<{ json: string }>('select json from responses where key = ?', [key]);
  return row && JSON.parse(row.json);
}

export function saveResponse({ database }: LocalStore, key: string, response: SavedResponse): void {
  database.run('insert or replace into responses values (?, ?)', [key, JSON.stringify(response)]);
  database.run(
    'delete from responses where rowid in (select rowid from responses order by rowid desc limit -1 offset ?)',
    [MAX_RESPONSE_COUNT],
  );
}
