import { readRowJson, writeRowJson, type LocalStore } from './localStore';

/** A small JSON value that stays on this phone, such as a draft. A new shape needs a new key or a migration. */
export interface StoredDocument<Value> {
  key: string;
  defaultValue: Value;
}

export function readDocument<Value>(store: LocalStore, { key, defaultValue }: StoredDocument<Value>): Value {
  const json = readRowJson(store, 'documents', key);
  return json === undefined ? defaultValue : JSON.parse(json);
}

export function writeDocument<Value>(store: LocalStore, { key }: StoredDocument<Value>, value: Value): void {
  writeRowJson(store, 'documents', key, JSON.stringify(value));
}
