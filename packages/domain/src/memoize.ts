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

/** Caches the result of compute for each object, for as long as that object is reachable. */
export function memoizeWeakly<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Value;
  };
}
