/**
 * Timers of exactly delayMs that start before the returned function is called never fire. Jest's fake timers
 * would also stop those of the server and its database client, which run in the same process.
 */
export function suspendTimers(delayMs: number) {
  const startTimer = setTimeout;
  globalThis.setTimeout = (callback, delay, ...values) =>
    startTimer(delay === delayMs ? () => {} : callback, delay, ...values);
  return () => {
    globalThis.setTimeout = startTimer;
  };
}
