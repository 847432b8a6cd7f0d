export interface SyncTiming {
  requestTimeoutMs: number;
  /** The first delay of the exponential backoff between attempts. */
  retryDelayMs: number;
  /** How long a form's Save waits for the server's answer before it closes with the write pending. */
  firstAttemptTimeoutMs: number;
  prefetchIntervalMs: number;
  /** How long the screen is kept on for a queue that makes no progress. */
  wakeLockTimeoutMs: number;
}

export const DEFAULT_SYNC_TIMING: SyncTiming = {
  requestTimeoutMs: 15_000,
  retryDelayMs: 1000,
  firstAttemptTimeoutMs: 3000,
  prefetchIntervalMs: 5 * 60_000,
  wakeLockTimeoutMs: 5 * 60_000,
};
