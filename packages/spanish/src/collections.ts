/** Returns a getter that calls createValue on first use, which keeps index building out of app start. */
export function createLazyGetter<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

export function removeDuplicates<Value>(values: readonly Value[]): Value[] {
  return [...new Set(values)];
}

export function addToMultimap<Value>(multimap: Map<string, Value[]>, key: string, value: Value): void {
  const values = multimap.get(key);
  if (!values) multimap.set(key, [value]);
  else if (!values.includes(value)) values.push(value);
}
