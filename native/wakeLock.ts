import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { WakeLock } from '@/dependencies/system';

/** The native flag is not reference-counted, and screens overlap during a transition. */
const activeLocks = new Set<symbol>();

export const wakeLock: WakeLock = {
  acquire() {
    const lock = Symbol('wakeLock');
    activeLocks.add(lock);
    activateKeepAwake();

    return () => {
      activeLocks.delete(lock);
      if (activeLocks.size === 0) {
        deactivateKeepAwake();
      }
    };
  },
};
