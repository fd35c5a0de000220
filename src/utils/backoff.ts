const MIN_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Doubles with `retryCount`. Jitter subtracts up to half, so that clients do not retry simultaneously. */
export function calculateBackoffMs(retryCount: number): number {
  return Math.min(MIN_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS) * (1 - Math.random() / 2);
}
