import { convertMpsToKmh, getDistanceM } from '../geo';
import { getAccuracyM, isStaleFix, isValidFix, type LocationFix } from './location-fix';

const DISPLACEMENT_WINDOW_MS = 20_000;
const MIN_MOVEMENT_SEPARATION = 2;
/** A less accurate position can show that the car is moving, but not that it is stationary. */
const MAX_STATIONARY_ACCURACY_M = 100;

/** Returns the fixes of the displacement window, and at least three. An invalid or stale fix returns `fixes` itself. */
export function addRecentFix(fixes: readonly LocationFix[], fix: LocationFix): readonly LocationFix[] {
  const latestFix = fixes[fixes.length - 1];
  if (!isValidFix(fix) || (latestFix && isStaleFix(fix, latestFix))) return fixes;
  if (latestFix && fix.timestampMs < latestFix.timestampMs) return [fix];
  const windowStartMs = fix.timestampMs - DISPLACEMENT_WINDOW_MS;
  return [...fixes.filter(({ timestampMs }, index) => timestampMs >= windowStartMs || index >= fixes.length - 2), fix];
}

/** Returns the speed at the last of `fixes`, or null if they do not show it. */
export function estimateSpeedKmh(fixes: readonly LocationFix[]): number | null {
  const lastFix = fixes[fixes.length - 1]!;
  // Android reports an unknown speed as 0, so only a positive speed is taken as reported.
  if (lastFix.speedMps !== null && lastFix.speedMps > 0) return convertMpsToKmh(lastFix.speedMps);

  const previousFix = fixes[fixes.length - 2] ?? lastFix;
  const startFix = findMovementStart(fixes);
  // The last step shows a stop at once, which the mean since `startFix` would hide.
  if (startFix) return Math.min(getMeanSpeedKmh(startFix, lastFix), getMeanSpeedKmh(previousFix, lastFix));
  const isJump = getSeparation(previousFix, lastFix) > MIN_MOVEMENT_SEPARATION;
  return isJump || getAccuracyM(lastFix) > MAX_STATIONARY_ACCURACY_M ? null : 0;
}

/** Returns the newest fix since which the phone has moved in both halves of the interval, as a single jump has not. */
function findMovementStart(fixes: readonly LocationFix[]): LocationFix | null {
  const lastIndex = fixes.length - 1;
  const lastFix = fixes[lastIndex]!;
  for (let startIndex = lastIndex - 2; startIndex >= 0; startIndex -= 2) {
    const startFix = fixes[startIndex]!;
    const middleFix = fixes[(startIndex + lastIndex) / 2]!;
    const halfSeparation = Math.min(getSeparation(startFix, middleFix), getSeparation(middleFix, lastFix));
    if (Math.min(2 * halfSeparation, getSeparation(startFix, lastFix)) > MIN_MOVEMENT_SEPARATION) return startFix;
  }
  return null;
}

/** Returns the distance between two fixes as a multiple of the sum of their accuracies. */
function getSeparation(from: LocationFix, to: LocationFix): number {
  return getDistanceM(from, to) / (getAccuracyM(from) + getAccuracyM(to));
}

function getMeanSpeedKmh(from: LocationFix, to: LocationFix): number {
  return convertMpsToKmh(getDistanceM(from, to) / ((to.timestampMs - from.timestampMs) / 1000));
}
