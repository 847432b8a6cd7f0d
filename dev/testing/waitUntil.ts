import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 30_000;

export async function waitUntil(
  condition: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(
        `condition stayed false for ${TIMEOUT_MS} ms: ${condition}`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
