import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../deviceServices';
import { appLifecycle } from './appLifecycle';

// The default reachability check polls a Google host. The app's own requests show whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe(listener) {
    // isConnected is null while the state is unknown.
    const unsubscribeFromNetInfo = NetInfo.addEventListener(state =>
      listener(state.isConnected !== false),
    );
    // iOS delivers no network changes to an app in the background.
    const unsubscribeFromLifecycle = appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        void NetInfo.refresh();
      }
    });
    return () => {
      unsubscribeFromNetInfo();
      unsubscribeFromLifecycle();
    };
  },
};
