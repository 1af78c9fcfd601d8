import type { Value as TinybaseValue } from 'tinybase/store';
import { DOCUMENTS_TABLE_ID, type LocalStore } from './localStore';

/**
 * A small JSON value that stays on this phone, such as a draft. A new shape needs a new key or a migration.
 * The learner's text goes inside an object, since tinybase rejects a bare string that starts with U+FFFD.
 */
export interface StoredDocument<Value> {
  key: string;
  defaultValue: Value;
}

export function readDocument<Value>({ tables }: LocalStore, { key, defaultValue }: StoredDocument<Value>): Value {
  return (tables.getValue(key) as Value | undefined) ?? defaultValue;
}

/** Changes the document in memory only. writeDocument saves it. */
export function stageDocument<Value>({ tables }: LocalStore, { key }: StoredDocument<Value>, value: Value): void {
  tables.setValue(key, value as TinybaseValue);
}

export function writeDocument<Value>(store: LocalStore, document: StoredDocument<Value>, value: Value): void {
  const row = [DOCUMENTS_TABLE_ID, document.key, JSON.stringify(value)];
  store.database.run('insert or replace into store_rows values (?, ?, ?)', row);
  stageDocument(store, document, value);
}
