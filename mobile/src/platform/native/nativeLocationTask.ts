import type { LocationFix } from '@third-exit/core/motion';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, type NativeEventSubscription, Platform } from 'react-native';
import type { LocationAdapter } from '../location';
import { convertToFix, LOCATION_OPTIONS } from './nativeLocationWatch';

const TASK_NAME = 'drive-location';

/** expo-task-manager stops Android's timers once executions have been pending for 10 minutes without a break. */
const MAX_EXECUTION_DURATION_MS = 5 * 60_000;

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...LOCATION_OPTIONS,
  activityType: Location.ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Practice drive under way',
    notificationBody: 'Third Exit is following the route to speak your prompts.',
    killServiceOnDestroy: true,
  },
};

/** Defines the background location task and returns the function that starts it. Call it before the app mounts. */
export function defineLocationTask(): LocationAdapter['trackPosition'] {
  const listeners = new Set<(fixes: LocationFix[]) => void>();
  let pendingExecution: { startedAtMs: number; finish: () => void } | undefined;
  let lastRegistration: Promise<unknown> = Promise.resolve();

  function finishPendingExecution(): void {
    pendingExecution?.finish();
    pendingExecution = undefined;
  }

  /**
   * In the background, Android runs JavaScript timers only while an execution of a task is pending. The speech
   * timeout and the GPS loss message need timers, so one execution at a time stays pending.
   */
  async function keepTimersRunning(): Promise<void> {
    if (!pendingExecution) {
      await new Promise<void>((finish) => (pendingExecution = { startedAtMs: Date.now(), finish }));
    } else if (Date.now() - pendingExecution.startedAtMs >= MAX_EXECUTION_DURATION_MS) {
      finishPendingExecution();
    }
  }

  /** Starts or stops the task to match `listeners`. Calls run in order, so a stop cannot overtake a start. */
  function updateRegistration(): Promise<void> {
    const registration = lastRegistration.then(async () => {
      if (listeners.size > 0) await Location.startLocationUpdatesAsync(TASK_NAME, TASK_OPTIONS);
      else if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
    });
    // A failed stop needs no handler: the next execution finds no listener and stops the task again.
    lastRegistration = registration.catch(() => {});
    return registration;
  }

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
    if (listeners.size === 0) return updateRegistration();
    // iOS reports a temporary loss of position as an error and keeps the task running.
    if (error) return;
    const fixes = data.locations.map(convertToFix).sort((first, second) => first.timestampMs - second.timestampMs);
    listeners.forEach((listener) => listener(fixes));
    if (Platform.OS === 'android' && listeners.size > 0) await keepTimersRunning();
  });

  // The registration outlives the process, so an app that was killed during a drive still has one.
  void updateRegistration();

  return (onFixes, onError) => {
    let appStateSubscription: NativeEventSubscription | undefined;

    /** Android refuses to start the service unless the app is in the foreground, so each return tries again. */
    function startTask(): void {
      appStateSubscription?.remove();
      updateRegistration().catch((error) => {
        onError(error);
        if (!listeners.has(onFixes)) return;
        appStateSubscription = AppState.addEventListener('change', (appState) => {
          if (appState === 'active') startTask();
        });
      });
    }

    listeners.add(onFixes);
    startTask();
    return () => {
      appStateSubscription?.remove();
      listeners.delete(onFixes);
      finishPendingExecution();
      void updateRegistration();
    };
  };
}
