import type { LocalStore } from './localStore';

/** About 40 MB of short clips. */
const MAX_CLIP_COUNT = 5000;

export function findClip({ database }: LocalStore, text: string): Uint8Array | undefined {
  return database.query<{ audio: Uint8Array }>('select audio from audio_clips where text = ?', [text])[0]?.audio;
}

export function listUncachedTexts({ database }: LocalStore, texts: string[]): string[] {
  const statement = 'select distinct value from json_each(?) where value not in (select text from audio_clips)';
  return database.query<{ value: string }>(statement, [JSON.stringify(texts)]).map(({ value }) => value);
}

export function saveClip({ database }: LocalStore, text: string, audio: Uint8Array): void {
  database.run('insert or replace into audio_clips values (?, ?)', [text, audio]);
  database.run('delete from audio_clips where rowid <= last_insert_rowid() - ?', [MAX_CLIP_COUNT]);
}
