import { AppState } from 'react-native';

import type { AppLifecycle } from '../deviceServices';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports "inactive" while the app is still visible, such as under a permission prompt.
      const isForeground = state === 'active';
      if (state !== 'inactive' && isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
