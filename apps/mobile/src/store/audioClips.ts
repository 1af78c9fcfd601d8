import type { Variety } from '@coach/domain';
import type { LocalStore } from './localStore';

/** About 40 MB of short clips. */
const MAX_CLIP_COUNT = 5000;
/** The text column holds this prefix and then the spoken text. */
const KEY_PREFIXES: Record<Variety, string> = { spain: '', latinAmerica: 'es-419:' };

export function findClip({ database }: LocalStore, variety: Variety, text: string): Uint8Array | undefined {
  const statement = 'select audio from audio_clips where text = ?';
  return database.query<{ audio: Uint8Array }>(statement, [KEY_PREFIXES[variety] + text])[0]?.audio;
}

export function listUncachedTexts({ database }: LocalStore, variety: Variety, texts: string[]): string[] {
  const statement = 'select distinct value from json_each(?) where ? || value not in (select text from audio_clips)';
  return database
    .query<{ value: string }>(statement, [JSON.stringify(texts), KEY_PREFIXES[variety]])
    .map(({ value }) => value);
}

export function saveClip({ database }: LocalStore, variety: Variety, text: string, audio: Uint8Array): void {
  database.run('insert or replace into audio_clips values (?, ?)', [KEY_PREFIXES[variety] + text, audio]);
  database.run('delete from audio_clips where rowid <= last_insert_rowid() - ?', [MAX_CLIP_COUNT]);
}
