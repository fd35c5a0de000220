import { useEffect, useState } from 'react';

/** Returns `value` once it has stayed unchanged for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs = 200): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);
  return debouncedValue;
}
