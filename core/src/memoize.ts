const MAX_ENTRIES = 2000;

/** Caches the results of a pure function. The cache is cleared when it reaches `MAX_ENTRIES`. */
export function memoize(compute: (key: number) => string): (key: number) => string {
  const cache = new Map<number, string>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    if (cache.size >= MAX_ENTRIES) cache.clear();
    const result = compute(key);
    cache.set(key, result);
    return result;
  };
}
