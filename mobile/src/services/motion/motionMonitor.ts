import { type Coordinate, getDistanceM } from '@third-exit/core/geo';
import {
  createMotionState,
  getMotionStatus,
  type LocationFix,
  type MotionStatus,
  updateMotion,
} from '@third-exit/core/motion';
import { AppState, type AppStateStatus } from 'react-native';
import type { CrashReporter } from '../../platform/crashReporter';
import type { LocationAccess, LocationAdapter } from '../../platform/location';
import { createChangeNotifier } from '../../utils/createChangeNotifier';

const EVALUATION_INTERVAL_MS = 1000;

/** Android's quick settings switch location on and off without sending the app to the background. */
const ACCESS_POLL_INTERVAL_MS = 3000;

/** A smaller change is not published, so that GPS noise does not render a screen every second. */
const MIN_POSITION_CHANGE_M = 25;

/** A later return counts as a launch. Otherwise an app that was left in a moving car would stay locked indoors. */
const MAX_SUSPENSION_MS = 5 * 60_000;

export interface MotionSnapshot {
  access: LocationAccess;
  status: MotionStatus;
  position: Coordinate | null;
}

/** Follows the location permission, the phone's position and the parked state. */
export interface MotionMonitor {
  /** Returns a function that stops the monitor. */
  start(): () => void;
  getSnapshot(): MotionSnapshot;
  subscribe(listener: () => void): () => void;
  /** Never rejects. After a failure it resolves to the access that was last read. */
  requestAccess(): Promise<LocationAccess>;
  setDriveActive(isActive: boolean): void;
}

export function canReadPosition(access: LocationAccess): boolean {
  return access === 'granted' || access === 'approximate';
}

export function createMotionMonitor(location: LocationAdapter, crashReporter: CrashReporter): MotionMonitor {
  const { subscribe, notifyListeners } = createChangeNotifier();
  let snapshot: MotionSnapshot = { access: 'undetermined', status: 'parked', position: null };
  let motionState = createMotionState(Date.now());
  let stopWatching: (() => void) | undefined;
  let suspendedAtMs: number | null = null;
  let isDriveActive = false;
  let isRunning = false;

  function publishSnapshot(changes?: Partial<MotionSnapshot>): void {
    const { access, position } = { ...snapshot, ...changes };
    // An approximate position is too coarse to show a speed.
    const isLocationOn = access === 'granted';
    const status = getMotionStatus(motionState, { nowMs: Date.now(), isLocationOn, isDriveActive });
    snapshot = { access, position, status };
    notifyListeners();
  }

  function handleFix(fix: LocationFix): void {
    motionState = updateMotion(motionState, fix, Date.now());
    const hasMoved = !snapshot.position || getDistanceM(snapshot.position, fix) >= MIN_POSITION_CHANGE_M;
    publishSnapshot(hasMoved ? { position: { lat: fix.lat, lon: fix.lon } } : {});
  }

  function setAccess(access: LocationAccess): void {
    if (!isRunning || access === snapshot.access) return;
    stopWatching?.();
    motionState = createMotionState(Date.now());
    publishSnapshot({ access, position: null });
    stopWatching = canReadPosition(access) ? location.watchPosition(handleFix) : undefined;
  }

  function refreshAccess(): void {
    location.getAccess().then(setAccess, crashReporter.recordError);
  }

  /** The watch is suspended in the background, and the phone can be anywhere when the app returns. */
  function handleAppStateChange(appState: AppStateStatus): void {
    if (appState === 'background') {
      suspendedAtMs = Date.now();
      publishSnapshot({ position: null });
    } else if (appState === 'active') {
      const isMotionOutdated = suspendedAtMs !== null && Date.now() - suspendedAtMs > MAX_SUSPENSION_MS;
      if (isMotionOutdated) motionState = createMotionState(Date.now());
      suspendedAtMs = null;
      publishSnapshot();
      refreshAccess();
    }
  }

  return {
    start() {
      isRunning = true;
      refreshAccess();
      const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
      const accessTimer = setInterval(refreshAccess, ACCESS_POLL_INTERVAL_MS);
      const evaluationTimer = setInterval(() => publishSnapshot(), EVALUATION_INTERVAL_MS);
      return () => {
        appStateSubscription.remove();
        clearInterval(accessTimer);
        clearInterval(evaluationTimer);
        setAccess('undetermined');
        isRunning = false;
      };
    },
    getSnapshot: () => snapshot,
    subscribe,
    async requestAccess() {
      // On Android a request pauses the activity, in which state the location service of a drive cannot start.
      if (snapshot.access !== 'granted') await location.requestAccess().then(setAccess, crashReporter.recordError);
      return snapshot.access;
    },
    setDriveActive(isActive) {
      isDriveActive = isActive;
      publishSnapshot();
    },
  };
}
