import type { Manoeuvre } from '../api';
import { getHeadingErrorDeg, type Track } from './track';

/** Below this speed, a change of offset may be the drift of a car that is waiting at the line. */
export const MIN_DRIVING_SPEED_MPS = 4;

const MAX_ALIGNED_HEADING_ERROR_DEG = 25;
const MAX_EXIT_HEADING_ERROR_DEG = 45;
/** From this angle, the heading alone tells a junction's exit from its approach. */
const MIN_DISTINCT_TURN_ANGLE_DEG = 60;
const SLOW_MARGIN_FACTOR = 2;
/** A car that missed the exit moves away from it sideways, so the margin grows with the lateral distance. */
const LATERAL_MARGIN_FACTOR = 1.5;

/** Returns whether the reported heading shows that the car is driving in the direction of the route. */
export function isHeadingAligned({ fix, projection }: Track): boolean {
  return (getHeadingErrorDeg(fix, projection) ?? Infinity) <= MAX_ALIGNED_HEADING_ERROR_DEG;
}

/** Returns whether the car is beyond `offsetM` by more than position error can explain. */
export function isBeyondOffset(track: Track, offsetM: number): boolean {
  const errorMarginM = track.errorM * (track.speedMps >= MIN_DRIVING_SPEED_MPS ? 1 : SLOW_MARGIN_FACTOR);
  const marginM = Math.max(errorMarginM, track.projection.distanceM * LATERAL_MARGIN_FACTOR);
  return getLowerOffsetM(track) >= offsetM + marginM;
}

/** Returns whether the car has left the junction at `point` by the route's exit. */
export function hasClearedExit(track: Track, point: Manoeuvre): boolean {
  if ((getHeadingErrorDeg(track.fix, track.projection) ?? 0) > MAX_EXIT_HEADING_ERROR_DEG) return false;
  const isDistinctTurn = point.kind !== 'roundabout' && Math.abs(point.turnAngleDeg) >= MIN_DISTINCT_TURN_ANGLE_DEG;
  if (isDistinctTurn && isHeadingAligned(track)) return getLowerOffsetM(track) > point.exitOffsetM;
  return isBeyondOffset(track, point.exitOffsetM);
}

function getLowerOffsetM(track: Track): number {
  return Math.min(track.offsetM, track.projection.offsetM);
}
