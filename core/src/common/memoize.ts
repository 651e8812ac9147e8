const MAX_ENTRY_COUNT = 20_000;

/** Caches a pure function of strings and numbers. Only its last argument may hold a space. */
export function memoize<Arguments extends (string | number)[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const results = new Map<string, Result>();
  return (...args) => {
    const key = args.join(' ');
    const cachedResult = results.get(key);
    if (cachedResult !== undefined) return cachedResult;

    if (results.size >= MAX_ENTRY_COUNT) results.clear();
    const result = compute(...args);
    results.set(key, result);
    return result;
  };
}
