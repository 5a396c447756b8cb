import type { LocationAccess } from '@third-exit/mobile/src/platform/location';
import { createObservableValue } from './observableValue';

const STORAGE_KEY = 'dev/settings';

/** The simulated conditions that the dev panel controls. They survive a reload. */
export interface DevSettings {
  speedKmh: number;
  isLeavingRoute: boolean;
  locationAccess: LocationAccess;
  isGpsLost: boolean;
  isOffline: boolean;
  isVoiceMissing: boolean;
  biometrics: 'succeed' | 'fail' | 'changed' | 'unavailable';
}

const DEFAULT_SETTINGS: DevSettings = {
  speedKmh: 0,
  isLeavingRoute: false,
  locationAccess: 'granted',
  isGpsLost: false,
  isOffline: false,
  isVoiceMissing: false,
  biometrics: 'succeed',
};

export const devSettings = createObservableValue<DevSettings>({
  ...DEFAULT_SETTINGS,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
});

export function updateDevSettings(changes: Partial<DevSettings>): void {
  devSettings.setValue({ ...devSettings.getValue(), ...changes });
  localStorage.setItem(STORAGE_KEY, JSON.stringify(devSettings.getValue()));
}
