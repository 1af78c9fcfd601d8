const MAX_CACHE_SIZE = 10_000;

/** Caches the results of compute. A full cache is emptied, which bounds memory under arbitrary input. */
export function memoize<Value extends object>(compute: (key: string) => Value): (key: string) => Value {
  const cache = new Map<string, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue) return cachedValue;

    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
