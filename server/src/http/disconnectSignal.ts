import type { ServerResponse } from 'node:http';

/**
 * Returns a signal that aborts when the client disconnects before the response is complete. The error handler
 * ignores the AbortError of work that the signal stops.
 */
export function createDisconnectSignal(response: ServerResponse): AbortSignal {
  const controller = new AbortController();
  const abortIfIncomplete = (): void => {
    if (!response.writableFinished) {
      controller.abort();
    }
  };
  if (response.closed) {
    abortIfIncomplete();
  } else {
    response.once('close', abortIfIncomplete);
  }
  return controller.signal;
}
