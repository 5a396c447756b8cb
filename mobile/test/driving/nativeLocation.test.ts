import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { createNativeLocation } from '../../src/platform/native/nativeLocation';
import { createLocationObject } from './expoLocationMock';
import { describeOnPlatform } from './platformTests';

jest.useFakeTimers();
jest.mock('expo-location', () => jest.requireActual('./expoLocationMock').createExpoLocationMock());
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

const IS_IOS = Platform.OS === 'ios';
const GRANTED = { status: 'granted', granted: true };
const PRECISE = { ...GRANTED, [Platform.OS]: { accuracy: IS_IOS ? 'full' : 'fine' } };
const APPROXIMATE = { ...GRANTED, [Platform.OS]: { accuracy: IS_IOS ? 'reduced' : 'coarse' } };
const removeSubscription = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove: removeSubscription });
});

describe('access', () => {
  it.each([
    ['granted', PRECISE],
    ['approximate', APPROXIMATE],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ])('is %s for the matching permission', async (expectedAccess, permission) => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission as never);

    expect(await createNativeLocation().getAccess()).toBe(expectedAccess);
  });

  it('is disabled when location services are off, even with permission', async () => {
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(PRECISE as never);
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);

    expect(await createNativeLocation().getAccess()).toBe('disabled');
  });

  it("is the user's answer after a request", async () => {
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(APPROXIMATE as never);

    expect(await createNativeLocation().requestAccess()).toBe('approximate');
  });

  it("opens the app's settings when it is denied", async () => {
    await createNativeLocation().openSettings('denied');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  describeOnPlatform('android', () => {
    const REVOKED = { status: 'denied', granted: false, canAskAgain: true };

    it('is undetermined after a one-time grant has expired', async () => {
      jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(REVOKED as never);

      expect(await createNativeLocation().getAccess()).toBe('undetermined');
    });

    it('stays denied after a refusal, although the system would ask again', async () => {
      jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(REVOKED as never);
      jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(REVOKED as never);
      const location = createNativeLocation();

      await location.requestAccess();

      expect(await location.getAccess()).toBe('denied');
    });

    it("opens the phone's location settings when it is disabled", async () => {
      await createNativeLocation().openSettings('disabled');

      expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
    });
  });
});

describe('watchPosition', () => {
  async function startWatch() {
    const onFix = jest.fn();
    const stopWatching = createNativeLocation().watchPosition(onFix);
    await jest.advanceTimersByTimeAsync(0);
    const [options, emitLocation, emitError] = jest.mocked(Location.watchPositionAsync).mock.lastCall!;
    return { onFix, stopWatching, options, emitLocation, emitError: emitError! };
  }

  it('asks for every fix, with no system dialog', async () => {
    const { options } = await startWatch();

    expect(options).toEqual({
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  it('converts a location to a fix', async () => {
    const { onFix, emitLocation } = await startWatch();

    emitLocation(createLocationObject(5000));

    expect(onFix).toHaveBeenCalledWith({
      lat: 51.9,
      lon: -8.47,
      timestampMs: 5000,
      speedMps: 10,
      headingDeg: 90,
      accuracyM: 5,
    });
  });

  it("converts the platform's unknown values", async () => {
    const { onFix, emitLocation } = await startWatch();
    const unknownValue = IS_IOS ? -1 : 0;

    emitLocation(createLocationObject(5000, { speed: unknownValue, heading: unknownValue }));

    expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ speedMps: IS_IOS ? null : 0, headingDeg: null }));
  });

  it('replaces the subscription after an error', async () => {
    const { emitError } = await startWatch();

    emitError('Location is unavailable');
    await jest.runAllTimersAsync();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  it('retries a subscription that is rejected', async () => {
    jest.mocked(Location.watchPositionAsync).mockRejectedValueOnce(new Error('Not authorized'));

    await startWatch();
    await jest.runAllTimersAsync();

    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(2);
  });

  it('does not subscribe again after it is stopped', async () => {
    const { emitError, stopWatching } = await startWatch();
    emitError('Location is unavailable');

    stopWatching();
    await jest.runAllTimersAsync();

    expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);
  });

  it('removes a subscription that completes after it is stopped', async () => {
    const stopWatching = createNativeLocation().watchPosition(jest.fn());

    stopWatching();
    await jest.runAllTimersAsync();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});
