import type { Manoeuvre } from '../api';
import { clampValue } from '../math';
import { getHeadingErrorDeg, getLateralMarginM, type Track } from './track';

/** Below this speed, a change of offset may be the drift of a car that is waiting at the line. */
export const MIN_DRIVING_SPEED_MPS = 4;
/** Above this speed it cannot be. */
const MAX_DRIFT_SPEED_MPS = 9;

const MAX_START_HEADING_ERROR_DEG = 25;
const MAX_EXIT_HEADING_ERROR_DEG = 45;
/** The share of the road to the next point that may be spent on confirming an exit, up to MAX_MARGIN_FACTOR errors. */
const MAX_MARGIN_GAP_FRACTION = 0.3;
const MAX_MARGIN_FACTOR = 1.75;

/** Returns whether a car that stood at `startOffsetM` is now driving in the direction of the route. */
export function hasMovedOff(track: Track, startOffsetM: number): boolean {
  const headingErrorDeg = getHeadingErrorDeg(track.fix, track.projection) ?? Infinity;
  return headingErrorDeg <= MAX_START_HEADING_ERROR_DEG || isBeyondOffset(track, startOffsetM, track.errorM);
}

/** Returns whether the car has left the junction at `point` by the route's exit. */
export function hasClearedExit(track: Track, point: Manoeuvre, followingPoint: Manoeuvre): boolean {
  const headingErrorDeg = getHeadingErrorDeg(track.fix, track.projection) ?? 0;
  if (headingErrorDeg > MAX_EXIT_HEADING_ERROR_DEG) return false;
  const availableM = (followingPoint.offsetM - point.exitOffsetM) * MAX_MARGIN_GAP_FRACTION;
  const marginM = clampValue(availableM, track.errorM, track.errorM * MAX_MARGIN_FACTOR);
  return isBeyondOffset(track, point.exitOffsetM, marginM);
}

function isBeyondOffset(track: Track, offsetM: number, drivingMarginM: number): boolean {
  const driftLikelihood = (MAX_DRIFT_SPEED_MPS - track.speedMps) / (MAX_DRIFT_SPEED_MPS - MIN_DRIVING_SPEED_MPS);
  const marginM = drivingMarginM + track.errorM * clampValue(driftLikelihood, 0, 1);
  const excessM = Math.min(track.offsetM, track.projection.offsetM) - offsetM;
  return excessM >= Math.max(marginM, getLateralMarginM(track));
}
