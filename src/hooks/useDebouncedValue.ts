import { useEffect, useState } from 'react';

/** Returns `value` once it has not changed for `delayMs`, and null before the first time. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value | null {
  const [debouncedValue, setDebouncedValue] = useState<Value | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
