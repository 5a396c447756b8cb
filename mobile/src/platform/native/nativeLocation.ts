import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationAccess, LocationAdapter } from '../location';
import { defineLocationTask } from './nativeLocationTask';
import { watchPosition } from './nativeLocationWatch';

/** Defines the background task, so the entry point calls it once, at module scope. */
export function createNativeLocation(): LocationAdapter {
  return {
    getAccess: async () => convertToAccess(await Location.getForegroundPermissionsAsync()),
    requestAccess: async () => convertToAccess(await Location.requestForegroundPermissionsAsync()),
    openSettings,
    watchPosition,
    trackPosition: defineLocationTask(),
  };
}

async function convertToAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  if (permission.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (!permission.granted) return 'denied';
  const isApproximate = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

/** iOS lets an app open only its own page of the settings. */
function openSettings(access: LocationAccess): Promise<void> {
  return Platform.OS === 'android' && access === 'disabled'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}
