import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationAccess, LocationAdapter } from '../location';
import { defineLocationTask } from './nativeLocationTask';
import { watchPosition } from './nativeLocationWatch';

/** Defines the background task, so the entry point calls it once, at module scope. */
export function createNativeLocation(): LocationAdapter {
  let wasRequestRefused = false;

  async function convertToAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
    if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
    // Android reports an expired "Only this time" grant as denied, so `status` cannot show whether to ask.
    if (!permission.granted) return permission.canAskAgain && !wasRequestRefused ? 'undetermined' : 'denied';
    const isApproximate = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
    return isApproximate ? 'approximate' : 'granted';
  }

  return {
    getAccess: async () => convertToAccess(await Location.getForegroundPermissionsAsync()),
    async requestAccess() {
      const permission = await Location.requestForegroundPermissionsAsync();
      wasRequestRefused = !permission.granted;
      return convertToAccess(permission);
    },
    openSettings,
    watchPosition,
    trackPosition: defineLocationTask(),
  };
}

/** iOS lets an app open only its own page of the settings. */
function openSettings(access: LocationAccess): Promise<void> {
  return Platform.OS === 'android' && access === 'disabled'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}
