import { readRowJson, writeRowJson, type LocalStore } from './localStore';

/** A small JSON value that stays on this phone, such as a draft. A new shape needs a new key or a migration. */
export interface StoredDocument<Value> {
  key: string;
  defaultValue: Value;
}

/** Returns the same object until the document changes. Callers must not mutate it. */
export function readDocument<Value>(store: LocalStore, { key, defaultValue }: StoredDocument<Value>): Value {
  const json = readRowJson(store, 'documents', key);
  if (json === undefined) return defaultValue;
  if (store.parsedDocuments.get(key)?.json !== json) store.parsedDocuments.set(key, { json, value: JSON.parse(json) });
  return store.parsedDocuments.get(key)?.value as Value;
}

export function writeDocument<Value>(store: LocalStore, { key }: StoredDocument<Value>, value: Value): void {
  writeRowJson(store, 'documents', key, JSON.stringify(value));
}
