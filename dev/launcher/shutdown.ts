const PARENT_POLL_INTERVAL_MS = 500;
const INITIAL_PARENT_PROCESS_ID = process.ppid;

/** Resolves on SIGINT, on SIGTERM or when the parent process exits. */
export function waitForShutdownRequest(): Promise<void> {
  return new Promise(resolve => {
    // The listeners stay registered, because npm repeats the signal that the terminal sends.
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());

    // npm forwards SIGTERM to the script's shell, and dash exits without passing it on.
    setInterval(() => {
      if (process.ppid !== INITIAL_PARENT_PROCESS_ID) {
        resolve();
      }
    }, PARENT_POLL_INTERVAL_MS).unref();
  });
}
