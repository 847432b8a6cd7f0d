import { once } from 'node:events';

import {
  API_MARKER_HEADER,
  ERROR_STATUSES,
  type ErrorCode,
} from '@kulis/domain';
import type { FakeDevice } from '@kulis/dev/testing/device/FakeDevice';
import type { RecordedRequest } from '@kulis/dev/testing/device/FakeNetwork';

export interface NetworkFault {
  /** What the phone gets instead of the server's response. */
  outcome: 'connectionLost' | 'timeout' | 'htmlPage' | 'emptyBody' | ErrorCode;
  /** Whether the server processes the request first. */
  isDelivered: boolean;
}

/**
 * Applies one of `faults` to each matching request, taking them from the front of the array. Only an injected
 * timeout aborts a request, so a short requestTimeoutMs is safe on a loaded machine.
 */
export function injectFaults(
  device: FakeDevice,
  faults: NetworkFault[],
  isMatch = ({ method, path }: RecordedRequest) =>
    method !== 'GET' && path !== '/auth/login',
) {
  device.network.interceptRequest = async (request, forwardRequest) => {
    const { signal } = request;
    request.signal = null;
    const fault = isMatch(request) && faults.shift();
    if (!fault) {
      return forwardRequest();
    }
    if (fault.isDelivered) {
      await (await forwardRequest()).arrayBuffer();
    }
    return createFaultyResponse(fault.outcome, signal);
  };
}

export function createErrorResponse(code: ErrorCode) {
  return new Response(JSON.stringify({ code, message: 'Injected fault' }), {
    status: ERROR_STATUSES[code],
    headers: { [API_MARKER_HEADER]: '1' },
  });
}

async function createFaultyResponse(
  outcome: NetworkFault['outcome'],
  signal: AbortSignal,
) {
  switch (outcome) {
    case 'connectionLost':
      throw new TypeError('Network request failed');
    case 'timeout':
      if (!signal.aborted) {
        await once(signal, 'abort');
      }
      throw signal.reason;
    case 'htmlPage':
      return new Response('<html>Sign in to this Wi-Fi network</html>');
    case 'emptyBody':
      return new Response('', { headers: { [API_MARKER_HEADER]: '1' } });
    default:
      return createErrorResponse(outcome);
  }
}

/** Delays the requests to `path` until the returned function is called. */
export function suspendRequests(device: FakeDevice, path: string) {
  let resumeRequests: () => void;
  const resumption = new Promise<void>(resolve => {
    resumeRequests = resolve;
  });
  device.network.interceptRequest = async (request, forwardRequest) => {
    if (request.path === path) {
      await resumption;
    }
    return forwardRequest();
  };
  return resumeRequests;
}
