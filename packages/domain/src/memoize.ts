const MAX_CACHE_SIZE = 10_000;

/** Caches the results of compute. A full cache is emptied, which bounds memory under arbitrary input. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined || cache.has(key)) return cachedValue as Value;

    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
