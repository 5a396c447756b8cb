import { getTurnAngleDeg, type PathProjection } from '../geo';
import type { LocationFix } from '../motion';
import { getCourseDeg, type FixHistory } from './fix-history';
import { findProjections, OFF_ROUTE_DISTANCE_M, type GuidanceRoute } from './guidance-route';

/** A stretch of the route that the car has driven against the route's direction. */
export interface WrongWayRun {
  startOffsetM: number;
  /** The lowest offset reached. */
  endOffsetM: number;
  /** Whether the latest fix continues the run. It does not after the car has turned round. */
  isActive: boolean;
}

const MIN_OPPOSED_ANGLE_DEG = 120;
const MAX_ALIGNED_ANGLE_DEG = 45;
const MAX_START_DISTANCE_M = 25;
const MIN_CONFIRMED_LENGTH_M = 40;
const SEARCH_LENGTH_M = 250;

/** Applies `fix`, which is the latest fix of `history`. Returns null when the car is not on such a run. */
export function updateWrongWayRun(
  route: GuidanceRoute,
  run: WrongWayRun | null,
  history: FixHistory,
  fix: LocationFix,
): WrongWayRun | null {
  const courseDeg = getCourseDeg(history);
  if (courseDeg === null) return run;
  const getCourseErrorDeg = ({ bearingDeg }: PathProjection) => Math.abs(getTurnAngleDeg(bearingDeg, courseDeg));
  const isOpposed = (projection: PathProjection) => getCourseErrorDeg(projection) >= MIN_OPPOSED_ANGLE_DEG;
  const isAligned = (projection: PathProjection) => getCourseErrorDeg(projection) <= MAX_ALIGNED_ANGLE_DEG;

  const limits = { maxDistanceM: OFF_ROUTE_DISTANCE_M, minOffsetM: 0, maxOffsetM: Infinity };
  const projections = findProjections(route, fix, limits);
  const nearProjections = projections.filter(({ distanceM }) => distanceM <= MAX_START_DISTANCE_M);
  // A road that the route uses in both directions can continue a confirmed run, but is no evidence for a new one.
  if (!(run && isConfirmed(run)) && nearProjections.some(isAligned)) return null;

  const reachableProjections = projections.filter((projection) => run && isNearRunEnd(run, projection));
  if (run && reachableProjections.length > 0) {
    const match = reachableProjections.find(isOpposed);
    return { ...run, endOffsetM: Math.min(run.endOffsetM, match?.offsetM ?? Infinity), isActive: match !== undefined };
  }
  const start = nearProjections.find(isOpposed);
  return start ? { startOffsetM: start.offsetM, endOffsetM: start.offsetM, isActive: true } : null;
}

/** Returns whether the car is driving the route backwards, even if its road also matches a pass in its direction. */
export function isDrivingWrongWay(run: WrongWayRun | null): boolean {
  return run !== null && run.isActive && isConfirmed(run);
}

function isConfirmed({ startOffsetM, endOffsetM }: WrongWayRun): boolean {
  return startOffsetM - endOffsetM >= MIN_CONFIRMED_LENGTH_M;
}

function isNearRunEnd({ endOffsetM }: WrongWayRun, { offsetM }: PathProjection): boolean {
  return offsetM >= endOffsetM - SEARCH_LENGTH_M && offsetM <= endOffsetM + OFF_ROUTE_DISTANCE_M;
}
