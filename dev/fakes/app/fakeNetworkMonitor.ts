import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/dependencies/system';

export interface FakeNetworkMonitor extends NetworkMonitor {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeNetworkMonitor(): FakeNetworkMonitor {
  const store = createStore(() => true);
  return {
    isOnline: store.getState,
    setOnline: store.setState,
    subscribe(listener) {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}
