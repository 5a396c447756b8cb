import type { Coordinate } from '@third-exit/core/geo';
import type { LocationFix } from '@third-exit/core/motion';
import type { LocationAccess, LocationAdapter } from '../../../src/platform/location';

/** With the default access, location is off, so the car counts as parked. */
export function createFakeLocation(access: LocationAccess = 'undetermined') {
  const watchers = new Set<(fix: LocationFix) => void>();
  const trackers = new Set<(fixes: LocationFix[]) => void>();

  const location = {
    /** The user's answer to the permission dialog. */
    requestResult: 'granted' as LocationAccess,
    /** While true, only background tracking receives fixes. */
    isScreenLocked: false,
    isTracking: () => trackers.size > 0,
    setAccess(nextAccess: LocationAccess) {
      access = nextAccess;
    },
    emitFix(fields: Coordinate & Partial<LocationFix>) {
      location.emitFixes([{ timestampMs: Date.now(), speedMps: 0, headingDeg: null, accuracyM: 5, ...fields }]);
    },
    /** As on a phone, the foreground watch receives only the newest fix of a batch. */
    emitFixes(fixes: LocationFix[]) {
      if (!location.isScreenLocked) watchers.forEach((watcher) => watcher(fixes.at(-1)!));
      trackers.forEach((tracker) => tracker(fixes));
    },

    getAccess: async () => access,
    async requestAccess() {
      if (access === 'undetermined') access = location.requestResult;
      return access;
    },
    openSettings: jest.fn(async (_access: LocationAccess) => {}),
    watchPosition(onFix: (fix: LocationFix) => void) {
      watchers.add(onFix);
      return () => watchers.delete(onFix);
    },
    trackPosition(onFixes: (fixes: LocationFix[]) => void, _onError: (error: unknown) => void) {
      trackers.add(onFixes);
      return () => trackers.delete(onFixes);
    },
  };
  return location satisfies LocationAdapter;
}
