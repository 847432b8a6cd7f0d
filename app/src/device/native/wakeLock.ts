import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

import type { WakeLock } from '../deviceServices';

// The library sets one flag and does not count its callers.
let holderCount = 0;

export const wakeLock: WakeLock = {
  acquire() {
    holderCount += 1;
    activateKeepAwake();
    return () => {
      holderCount -= 1;
      if (holderCount === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
