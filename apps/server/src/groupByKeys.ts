export function groupByKeys<Value>(
  values: Value[],
  listKeys: (value: Value) => Iterable<string>,
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const value of values) for (const key of listKeys(value)) groups.set(key, [...(groups.get(key) ?? []), value]);
  return groups;
}
