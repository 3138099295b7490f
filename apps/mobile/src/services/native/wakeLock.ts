import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { WakeLock } from '../wakeLock';

/** The library sets a single flag, so the holders are counted here. */
export function createNativeWakeLock(): WakeLock {
  let holderCount = 0;
  return {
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
}
