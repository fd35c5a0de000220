import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 200;

function countSecondsSince(startedAtMs: number): number {
  return Math.floor((Date.now() - startedAtMs) / 1000);
}

/**
 * The whole seconds since `startedAtMs`, or 0 while it is null. It reads the clock instead of
 * counting ticks, so that time spent in the background is included.
 */
export function useElapsedSeconds(startedAtMs: number | null): number {
  const [reading, setReading] = useState(() => ({
    startedAtMs,
    seconds: startedAtMs === null ? 0 : countSecondsSince(startedAtMs),
  }));
  useEffect(() => {
    if (startedAtMs === null) return;
    let previousSeconds = 0;
    const interval = setInterval(() => {
      const seconds = countSecondsSince(startedAtMs);
      if (seconds !== previousSeconds) setReading({ startedAtMs, seconds });
      previousSeconds = seconds;
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [startedAtMs]);
  return reading.startedAtMs === startedAtMs ? reading.seconds : 0;
}
