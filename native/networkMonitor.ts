import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/dependencies/system';

// By default NetInfo polls a Google host on iOS. This call must precede the first subscription.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    let wasConnected: boolean | null = null;
    const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== null && isConnected !== wasConnected) {
        wasConnected = isConnected;
        listener(isConnected);
      }
    });
    // iOS delivers no network events to an app in the background.
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        void NetInfo.refresh();
      }
    });

    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  },
};
