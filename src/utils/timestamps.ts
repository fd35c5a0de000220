let lastTimestampMs = 0;

/** Returns an `updatedAt` value that is later than the previous one, even within one millisecond. */
export function createUpdatedAt(): string {
  lastTimestampMs = Math.max(Date.now(), lastTimestampMs + 1);
  return new Date(lastTimestampMs).toISOString();
}
