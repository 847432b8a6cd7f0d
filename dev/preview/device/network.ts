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
  return sendUnlessOffline(() => fetch(url, options));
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
