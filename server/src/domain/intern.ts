export type Intern = <Value>(value: Value) => Value;

/**
 * Returns a function that maps equal JSON values to one copy, which callers must not mutate. The copy is
 * parsed from JSON, so it has no spare array capacity and retains no string that it was cut from.
 */
export function createInterner(): Intern {
  const copiesByJson = new Map<string, unknown>();
  return <Value>(value: Value) => {
    const json = JSON.stringify(value);
    if (!copiesByJson.has(json)) copiesByJson.set(json, JSON.parse(json));
    return copiesByJson.get(json) as Value;
  };
}
