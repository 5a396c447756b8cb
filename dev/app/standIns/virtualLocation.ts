import type { Route } from '@third-exit/core/api';
import { convertKmhToMps, type Coordinate, offsetCoordinate } from '@third-exit/core/geo';
import type { LocationFix } from '@third-exit/core/motion';
import type { LocationAdapter } from '@third-exit/mobile/src/platform/location';
import { storedAccount } from '@third-exit/mobile/src/services/auth/accountStorage';
import { devSettings, updateDevSettings } from '../devSettings';
import { createVirtualCar, type DriveOneSecond } from './virtualCar';

const FIX_INTERVAL_MS = 1000;
const FIX_ACCURACY_M = 4;
const CORK_CITY: Coordinate = { lat: 51.8979, lon: -8.4706 };

/** Outside a drive the car circles, so that it stays in its town at any speed. */
const TURN_RATE_DEG_PER_FIX = 6;

/** Reports a virtual car, which starts in the user's town and moves to the start of the route when a drive begins. */
export function createVirtualLocation(readRoute: () => Promise<Route | null>): LocationAdapter {
  const listeners = new Set<(fix: LocationFix) => void>();
  let driveOneSecond: DriveOneSecond | null = null;
  let lastFix: LocationFix | undefined;

  async function circleOneSecond(speedKmh: number): Promise<LocationFix> {
    const origin = lastFix ?? (await storedAccount.read())?.user.town ?? CORK_CITY;
    const speedMps = convertKmhToMps(speedKmh);
    const headingDeg = ((lastFix?.headingDeg ?? 0) + TURN_RATE_DEG_PER_FIX) % 360;
    const coordinate = offsetCoordinate(origin, headingDeg, speedMps);
    return { ...coordinate, timestampMs: Date.now(), speedMps, headingDeg, accuracyM: FIX_ACCURACY_M };
  }

  async function reportFix(): Promise<void> {
    if (listeners.size === 0) return;
    const settings = devSettings.getValue();
    const fix = driveOneSecond?.(settings, Date.now()) ?? (await circleOneSecond(settings.speedKmh));
    lastFix = fix;
    if (!settings.isGpsLost) listeners.forEach((listener) => listener(fix));
  }

  function watchPosition(onFix: (fix: LocationFix) => void): () => void {
    listeners.add(onFix);
    return () => listeners.delete(onFix);
  }

  setInterval(reportFix, FIX_INTERVAL_MS);
  return {
    getAccess: async () => devSettings.getValue().locationAccess,
    async requestAccess() {
      if (devSettings.getValue().locationAccess === 'undetermined') updateDevSettings({ locationAccess: 'granted' });
      return devSettings.getValue().locationAccess;
    },
    openSettings: async () => updateDevSettings({ locationAccess: 'granted' }),
    watchPosition,
    trackPosition(onFixes) {
      void readRoute().then((route) => (driveOneSecond = route && createVirtualCar(route)));
      const stopWatching = watchPosition((fix) => onFixes([fix]));
      return () => {
        driveOneSecond = null;
        stopWatching();
      };
    },
  };
}
