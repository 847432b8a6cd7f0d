import type { ServerResponse } from 'node:http';

import { createDisconnectSignal } from './disconnectSignal';
import type { RequestQueue } from './RequestQueue';

/** A phone that loses its signal leaves the socket open, and would hold its slot for minutes. */
const IDLE_SOCKET_TIMEOUT_MS = 30_000;

/** Acquires a slot of queue for an upload or download, and releases it when response closes. */
export async function acquireTransferSlot(
  queue: RequestQueue,
  response: ServerResponse,
): Promise<void> {
  await queue.acquireSlot(createDisconnectSignal(response));
  response.once('close', () => queue.releaseSlot());
  response.setTimeout(IDLE_SOCKET_TIMEOUT_MS);
}
