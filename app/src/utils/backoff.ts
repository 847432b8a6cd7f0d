const MAX_BACKOFF_MULTIPLIER = 32;

/** Returns a delay that doubles with attemptCount (from 1), with up to half of it removed as jitter. */
export function getBackoffDelayMs(
  baseDelayMs: number,
  attemptCount: number,
): number {
  const multiplier = Math.min(2 ** (attemptCount - 1), MAX_BACKOFF_MULTIPLIER);
  return baseDelayMs * multiplier * (1 - Math.random() / 2);
}
