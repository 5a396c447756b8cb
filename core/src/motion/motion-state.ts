import { normalizeFix, type LocationFix } from './location-fix';
import { addRecentFix, estimateSpeedKmh } from './speed-estimate';

const PARKED_SPEED_KMH = 5;
const LOCK_SPEED_KMH = 10;
const PARKED_DURATION_MS = 10_000;

/**
 * - `parked`: everything is available.
 * - `settling`: the screens are not locked, but the car has not yet been still for PARKED_DURATION_MS.
 * - `moving`: the setup screens are locked until the car is parked.
 */
export type MotionStatus = 'parked' | 'settling' | 'moving';

export interface MotionState {
  /** Whether the speed has exceeded LOCK_SPEED_KMH since the car was last parked. */
  isLocked: boolean;
  /** Device time since which no speed of PARKED_SPEED_KMH or more has been seen. Null while the car is moving. */
  stillSinceMs: number | null;
  /** The fixes from which displacement is measured, oldest first. */
  recentFixes: readonly LocationFix[];
}

export interface MotionContext {
  nowMs: number;
  isLocationOn: boolean;
  isDriveActive: boolean;
}

/** A phone that gets no fix after launch, as indoors, counts as parked after PARKED_DURATION_MS. */
export function createMotionState(nowMs: number): MotionState {
  return { isLocked: false, stillSinceMs: nowMs, recentFixes: [] };
}

export function updateMotion(state: MotionState, reportedFix: LocationFix, nowMs: number): MotionState {
  const recentFixes = addRecentFix(state.recentFixes, normalizeFix(reportedFix));
  if (recentFixes === state.recentFixes) return state;

  const speedKmh = estimateSpeedKmh(recentFixes);
  if (speedKmh === null) return { ...state, recentFixes };

  const isLocked = speedKmh > LOCK_SPEED_KMH || (state.isLocked && !hasBeenStill(state, nowMs));
  if (speedKmh < PARKED_SPEED_KMH) {
    return { isLocked, stillSinceMs: Math.min(state.stillSinceMs ?? nowMs, nowMs), recentFixes };
  }
  // If fixes stop now, a car in a tunnel stays locked, but someone who has walked indoors becomes parked.
  return { isLocked, stillSinceMs: isLocked ? null : nowMs, recentFixes };
}

/** The result depends on `nowMs`, so call this on a timer: a stationary phone may receive no fixes. */
export function getMotionStatus(
  state: MotionState,
  { nowMs, isLocationOn, isDriveActive }: MotionContext,
): MotionStatus {
  if (isDriveActive) return 'moving';
  if (!isLocationOn || hasBeenStill(state, nowMs)) return 'parked';
  return state.isLocked ? 'moving' : 'settling';
}

function hasBeenStill({ stillSinceMs }: MotionState, nowMs: number): boolean {
  return stillSinceMs !== null && nowMs - stillSinceMs >= PARKED_DURATION_MS;
}
