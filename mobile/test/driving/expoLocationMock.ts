/** Returns expo-location with its real enums, and with mocks in place of the functions that the app calls. */
export function createExpoLocationMock() {
  return {
    ...jest.requireActual('expo-location'),
    hasServicesEnabledAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
    requestForegroundPermissionsAsync: jest.fn(),
    watchPositionAsync: jest.fn(),
    startLocationUpdatesAsync: jest.fn(),
    stopLocationUpdatesAsync: jest.fn(),
  };
}

export function createLocationObject(timestamp: number, coords = {}) {
  const defaultCoords = { latitude: 51.9, longitude: -8.47, speed: 10, heading: 90, accuracy: 5 };
  return { timestamp, coords: { ...defaultCoords, altitude: null, altitudeAccuracy: null, ...coords } };
}
