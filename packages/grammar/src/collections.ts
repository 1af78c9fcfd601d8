export function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  convertValue: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, convertValue(value)]);
  return Object.fromEntries(entries) as Record<Key, Result>;
}

/** Map.groupBy, which Node 20 lacks. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return groups;
}
