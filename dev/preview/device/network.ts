import { API_MARKER_HEADER, ERROR_STATUSES } from '@kulis/domain';
import type { Connectivity } from '@kulis/app/src/device/deviceServices';

import { getSettings, subscribeToSettings } from '../settings';

function isOnline(): boolean {
  return navigator.onLine && !getSettings().isAirplaneModeOn;
}

/** Also fails when the connection ends during the request, which loses the response as on a phone. */
export async function sendUnlessOffline<Result>(
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  assertOnline();
  const result = await sendRequest();
  assertOnline();
  return result;
}

function assertOnline(): void {
  if (!isOnline()) {
    throw new TypeError('Network request failed');
  }
}

export function fetchUnlessOffline(
  url: string,
  options: RequestInit,
): Promise<Response> {
  return sendUnlessOffline(() => fetchWithFault(url, options));
}

async function fetchWithFault(
  url: string,
  options: RequestInit,
): Promise<Response> {
  const { apiFault } = getSettings();
  if (apiFault === 'none' || url.includes('/auth/')) {
    return fetch(url, options);
  }
  if (apiFault === 'no_response') {
    // Ignores options.signal, so that the app's timeout does not end the loading state.
    return new Promise(() => undefined);
  }
  return new Response(
    JSON.stringify({ code: apiFault, message: `apiFault is ${apiFault}` }),
    {
      status: ERROR_STATUSES[apiFault],
      headers: { [API_MARKER_HEADER]: '1' },
    },
  );
}

export const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = (): void => listener(isOnline());
    const unsubscribeFromSettings = subscribeToSettings(notifyListener);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      unsubscribeFromSettings();
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
