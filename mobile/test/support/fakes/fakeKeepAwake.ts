import type { KeepAwakeAdapter } from '../../../src/platform/keepAwake';

export function createFakeKeepAwake() {
  const keepAwake = {
    isScreenAwake: false,
    keepScreenAwake() {
      keepAwake.isScreenAwake = true;
      return () => {
        keepAwake.isScreenAwake = false;
      };
    },
  };
  return keepAwake satisfies KeepAwakeAdapter;
}
