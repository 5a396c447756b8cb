import { type LocationFix, normalizeFix } from '@third-exit/core/motion';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

const RESUBSCRIBE_DELAY_MS = 2000;

export const LOCATION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return normalizeFix({
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: timestamp,
    speedMps: coords.speed,
    headingDeg: dropAndroidDefault(coords.heading),
    accuracyM: dropAndroidDefault(coords.accuracy),
  });
}

/** Android reports an unknown value as exactly 0. A speed of 0 is kept, since a stopped car reports it too. */
function dropAndroidDefault(value: number | null): number | null {
  return Platform.OS === 'android' && value === 0 ? null : value;
}

/** Reports fixes while the app is in the foreground. An error ends the watch on iOS, so it subscribes again. */
export function watchPosition(onFix: (fix: LocationFix) => void): () => void {
  let subscription: Location.LocationSubscription | undefined;
  let resubscribeTimer: ReturnType<typeof setTimeout> | undefined;
  let isActive = true;

  function scheduleResubscription(): void {
    clearTimeout(resubscribeTimer);
    if (isActive) resubscribeTimer = setTimeout(() => void subscribe(), RESUBSCRIBE_DELAY_MS);
  }

  function handleLocation(location: Location.LocationObject): void {
    if (isActive) onFix(convertToFix(location));
  }

  async function subscribe(): Promise<void> {
    subscription?.remove();
    subscription = undefined;
    try {
      subscription = await Location.watchPositionAsync(LOCATION_OPTIONS, handleLocation, scheduleResubscription);
      if (!isActive) subscription.remove();
    } catch {
      scheduleResubscription();
    }
  }

  void subscribe();
  return () => {
    isActive = false;
    clearTimeout(resubscribeTimer);
    subscription?.remove();
  };
}
