import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { createNativeLocation } from '../../src/platform/native/nativeLocation';
import { createLocationObject } from './expoLocationMock';
import { describeOnPlatform } from './platformTests';

jest.useFakeTimers();
jest.mock('expo-location', () => jest.requireActual('./expoLocationMock').createExpoLocationMock());
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

const REGISTRATION_DELAY_MS = 100;
let isTaskRegistered: boolean;

beforeEach(() => {
  jest.clearAllMocks();
  isTaskRegistered = false;
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockImplementation(async () => isTaskRegistered);
  jest.mocked(Location.stopLocationUpdatesAsync).mockImplementation(async () => void (isTaskRegistered = false));
  jest.mocked(Location.startLocationUpdatesAsync).mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, REGISTRATION_DELAY_MS));
    isTaskRegistered = true;
  });
});

async function startTracking() {
  const onFixes = jest.fn();
  const onError = jest.fn();
  const location = createNativeLocation();
  await jest.runAllTimersAsync();
  const stopTracking = location.trackPosition(onFixes, onError);
  await jest.runAllTimersAsync();
  return { onFixes, onError, stopTracking };
}

async function executeTask(body: object = { data: { locations: [createLocationObject(1000)] }, error: null }) {
  const [, executor] = jest.mocked(TaskManager.defineTask).mock.lastCall!;
  const execution = { isFinished: false };
  void executor(body as never).then(() => (execution.isFinished = true));
  await jest.runAllTimersAsync();
  return execution;
}

it('defines the task as soon as the adapter is created', () => {
  createNativeLocation();

  expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
});

it('starts updates that never pause, under a foreground service', async () => {
  await startTracking();

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    jest.mocked(TaskManager.defineTask).mock.lastCall![0],
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.objectContaining({ killServiceOnDestroy: true }),
    }),
  );
});

it('reports a batch oldest first', async () => {
  const { onFixes } = await startTracking();

  await executeTask({ data: { locations: [createLocationObject(2000), createLocationObject(1000)] }, error: null });

  expect(onFixes.mock.lastCall[0]).toMatchObject([{ timestampMs: 1000 }, { timestampMs: 2000 }]);
});

it('continues after an execution that reports an error', async () => {
  const { onFixes } = await startTracking();

  await executeTask({ data: null, error: { code: 0, message: 'Location unknown' } });
  await executeTask();

  expect(onFixes).toHaveBeenCalledTimes(1);
});

it('reports a failure to start', async () => {
  const error = new Error('Foreground service cannot start');
  jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValue(error);

  const { onError } = await startTracking();

  expect(onError).toHaveBeenCalledWith(error);
});

it('retries a failed start when the app returns to the foreground', async () => {
  jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValueOnce(new Error('Foreground service cannot start'));
  await startTracking();
  const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  changeAppState('active');
  await jest.runAllTimersAsync();

  expect(isTaskRegistered).toBe(true);
});

it('unregisters the task when tracking stops', async () => {
  const { stopTracking } = await startTracking();

  stopTracking();
  await jest.runAllTimersAsync();

  expect(isTaskRegistered).toBe(false);
});

it('unregisters a task that was still starting when tracking stopped', async () => {
  const stopTracking = createNativeLocation().trackPosition(jest.fn(), jest.fn());
  await jest.advanceTimersByTimeAsync(REGISTRATION_DELAY_MS / 2);

  stopTracking();
  await jest.runAllTimersAsync();

  expect(isTaskRegistered).toBe(false);
});

it('unregisters at launch the task of a drive in which the app was killed', async () => {
  isTaskRegistered = true;

  createNativeLocation();
  await jest.runAllTimersAsync();

  expect(isTaskRegistered).toBe(false);
});

it('retries a failed stop on the next execution', async () => {
  const { stopTracking } = await startTracking();
  jest.mocked(Location.stopLocationUpdatesAsync).mockRejectedValueOnce(new Error('Task service is unavailable'));
  stopTracking();
  await jest.runAllTimersAsync();

  await executeTask();

  expect(isTaskRegistered).toBe(false);
});

describeOnPlatform('android', () => {
  it('keeps only the first execution pending, so that timers run in the background', async () => {
    await startTracking();

    const executions = [await executeTask(), await executeTask()];

    expect(executions).toEqual([{ isFinished: false }, { isFinished: true }]);
  });

  it('finishes every execution after 5 minutes, then keeps a new one pending', async () => {
    await startTracking();
    const firstExecution = await executeTask();

    await jest.advanceTimersByTimeAsync(5 * 60_000);
    const executions = [firstExecution, await executeTask(), await executeTask()];

    expect(executions).toEqual([{ isFinished: true }, { isFinished: true }, { isFinished: false }]);
  });

  it('finishes the pending execution when tracking stops', async () => {
    const { stopTracking } = await startTracking();
    const execution = await executeTask();

    stopTracking();
    await jest.runAllTimersAsync();

    expect(execution.isFinished).toBe(true);
  });
});
