import { convertMpsToKmh, getDistanceM } from '../geo';
import { isStaleFix, isValidFix, type LocationFix } from './location-fix';

const DISPLACEMENT_WINDOW_MS = 8000;
const DEFAULT_ACCURACY_M = 12;
/** A less accurate position can show that the car is moving, but not that it is stationary. */
const MAX_STATIONARY_ACCURACY_M = 100;
/** A car's displacement is most of the distance between its successive fixes; that of position noise is not. */
const MIN_STRAIGHTNESS = 0.8;
/** A displacement that is mostly one step is a position jump. */
const MAX_STEP_FRACTION = 0.8;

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
  const { speedMps, accuracyM } = fixes[fixes.length - 1]!;
  // Android reports an unknown speed as 0, so only a positive speed is taken as reported.
  if (speedMps !== null && speedMps > 0) return convertMpsToKmh(speedMps);

  for (let startIndex = fixes.length - 3; startIndex >= 0; startIndex -= 1) {
    const displacementSpeedMps = measureSteadySpeedMps(fixes.slice(startIndex));
    if (displacementSpeedMps !== null) return convertMpsToKmh(displacementSpeedMps);
  }
  return (accuracyM ?? DEFAULT_ACCURACY_M) <= MAX_STATIONARY_ACCURACY_M ? 0 : null;
}

/** Returns the speed over `fixes`, or null if position error can explain their displacement. */
function measureSteadySpeedMps(fixes: readonly LocationFix[]): number | null {
  const firstFix = fixes[0]!;
  const lastFix = fixes[fixes.length - 1]!;
  const displacementM = getDistanceM(firstFix, lastFix);
  const stepsM = fixes.slice(1).map((fix, index) => getDistanceM(fixes[index]!, fix));
  const travelM = stepsM.reduce((sumM, stepM) => sumM + stepM, 0);
  const errorM = (firstFix.accuracyM ?? DEFAULT_ACCURACY_M) + (lastFix.accuracyM ?? DEFAULT_ACCURACY_M);
  const isSteady = displacementM >= travelM * MIN_STRAIGHTNESS && Math.max(...stepsM) <= travelM * MAX_STEP_FRACTION;
  if (displacementM <= errorM || !isSteady) return null;
  // The last step shows a stop at once, which the mean over the window would hide.
  return Math.min(getMeanSpeedMps(firstFix, lastFix), getMeanSpeedMps(fixes[fixes.length - 2]!, lastFix));
}

function getMeanSpeedMps(from: LocationFix, to: LocationFix): number {
  return getDistanceM(from, to) / ((to.timestampMs - from.timestampMs) / 1000);
}
