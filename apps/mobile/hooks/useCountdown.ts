import { useEffect, useState } from 'react';

const TICK_MS = 100;

/** The milliseconds left of `totalMs`, from the first render. It reads the clock, since timers stop in the background. */
export function useCountdown(totalMs: number): number {
  const [leftMs, setLeftMs] = useState(totalMs);
  useEffect(() => {
    const end = Date.now() + totalMs;
    const timer = setInterval(() => setLeftMs(Math.max(end - Date.now(), 0)), TICK_MS);
    return () => clearInterval(timer);
  }, [totalMs]);
  return leftMs;
}
