import { useEffect, useState } from 'react';

/** `value` once it has stayed the same for `pauseMs`. */
export function useSettled<Value extends string | number | null>(value: Value, pauseMs: number): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
