import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 200;

/**
 * The whole seconds since `startedAtMs`, or 0 while it is null. It reads the clock instead of
 * counting ticks, so that time spent in the background is included.
 */
export function useElapsedSeconds(startedAtMs: number | null): number {
  const [reading, setReading] = useState({ startedAtMs, seconds: 0 });
  useEffect(() => {
    if (startedAtMs === null) return;
    const interval = setInterval(() => {
      const seconds = Math.floor((Date.now() - startedAtMs) / 1000);
      setReading((previous) =>
        previous.startedAtMs === startedAtMs && previous.seconds === seconds
          ? previous
          : { startedAtMs, seconds },
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [startedAtMs]);
  return reading.startedAtMs === startedAtMs ? reading.seconds : 0;
}
