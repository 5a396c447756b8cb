import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwakeAdapter } from '../keepAwake';

export function createNativeKeepAwake(): KeepAwakeAdapter {
  let lockCount = 0;

  return {
    keepScreenAwake() {
      lockCount += 1;
      const tag = `screen-lock-${lockCount}`;
      // Android rejects both calls when the activity is gone, and there is then no screen to keep awake.
      activateKeepAwakeAsync(tag).catch(() => {});
      return () => void deactivateKeepAwake(tag).catch(() => {});
    },
  };
}
