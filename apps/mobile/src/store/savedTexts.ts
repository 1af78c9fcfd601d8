import type { LocalStore } from './localStore';

/** A text is too long for memory, so it is read from its event. */
export function findSavedText({ database }: LocalStore, textId: string): string | undefined {
  return database.query<{ text: string }>("select json ->> 'text' as text from events where id = ?", [textId])[0]?.text;
}
