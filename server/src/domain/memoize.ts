const MAX_ENTRY_COUNT = 5000;

/** Caches the results of the pure function `calculate`. A full cache is cleared, which bounds its memory. */
export function memoize<Result extends object>(
  calculate: (text: string) => Result,
): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    const cachedResult = results.get(text);
    if (cachedResult) return cachedResult;
    const result = calculate(text);
    if (results.size >= MAX_ENTRY_COUNT) results.clear();
    results.set(text, result);
    return result;
  };
}
