import { projectOntoPath, type Path } from '@third-exit/core/geo';
import { DEFAULT_ACCURACY_M, type LocationFix } from '@third-exit/core/motion';

/** Several times the correlation time of position errors, at one fix a second. */
const WINDOW_RADIUS_FIX_COUNT = 60;
/** Only the error across the road can be measured, and the error along it may be larger. */
const ACCURACY_PER_DISTANCE = 1.5;

/**
 * A phone reports the accuracy of each fix, which sets the engine's margins, but a GPX file does not.
 * Returns `fixes` with an accuracy derived from the distances of their neighbours from `path`.
 */
export function estimateAccuracies(path: Path, fixes: readonly LocationFix[]): LocationFix[] {
  const distancesM = fixes.map((fix) => projectOntoPath(path, fix).distanceM);
  return fixes.map((fix, index) => {
    const startIndex = Math.max(0, index - WINDOW_RADIUS_FIX_COUNT);
    const maxDistanceM = Math.max(...distancesM.slice(startIndex, index + WINDOW_RADIUS_FIX_COUNT + 1));
    return { ...fix, accuracyM: Math.min(DEFAULT_ACCURACY_M, maxDistanceM * ACCURACY_PER_DISTANCE) };
  });
}
