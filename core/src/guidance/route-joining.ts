import { getBearingDeg, getCoordinateAt, getDistanceM, getTurnAngleDeg, type PathProjection } from '../geo';
import type { LocationFix } from '../motion';
import { findEarlierFix, getCourseDeg, type FixHistory } from './fix-history';
import { findProjections, type GuidanceRoute } from './guidance-route';
import { createTrack, getHeadingErrorDeg, type Track } from './track';

/** A stretch of the route that the car has just driven in the right direction. */
export interface FollowedStretch {
  startOffsetM: number;
  /** The car's position at the end of the stretch. */
  track: Track;
}

/** Half of the off-route distance, so that a car near that limit does not alternate between the two states. */
const JOIN_DISTANCE_M = 25;
const MIN_STRETCH_LENGTH_M = 35;
const MAX_STRETCH_DETOUR_RATIO = 2;
const MAX_STRETCH_ANGLE_DEG = 25;
const MAX_HEADING_ERROR_DEG = 45;
export const START_ZONE_LENGTH_M = 50;
/** Projections that are closer than this along the route belong to one pass. */
const MIN_PASS_SEPARATION_M = 60;
const MAX_LOOP_GAP_M = 100;
const MIN_LAST_LEG_LENGTH_M = 300;
const MAX_LAST_LEG_FRACTION = 0.4;
// A loop can finish once the car has followed either this fraction or this length of it.
const MIN_FINISH_FRACTION = 0.25;
const MIN_FINISH_LENGTH_M = 2000;

/** Returns a track if the car is at the start of the route and is not known to face another way. */
export function matchStart(route: GuidanceRoute, history: FixHistory, fix: LocationFix): Track | null {
  const limits = { maxDistanceM: JOIN_DISTANCE_M, minOffsetM: 0, maxOffsetM: START_ZONE_LENGTH_M };
  const [projection] = findProjections(route, fix, limits);
  if (!projection) return null;
  const courseDeg = getCourseDeg(history) ?? projection.bearingDeg;
  const courseErrorDeg = Math.abs(getTurnAngleDeg(projection.bearingDeg, courseDeg));
  return courseErrorDeg <= MAX_HEADING_ERROR_DEG ? createTrack(fix, projection, 0) : null;
}

/** Returns one stretch for each pass of the route that the car is following, in route order. */
export function findFollowedStretches(route: GuidanceRoute, history: FixHistory, fix: LocationFix): FollowedStretch[] {
  const earlierFix = findEarlierFix(history, MIN_STRETCH_LENGTH_M);
  if (!earlierFix) return [];
  return findPasses(route, fix)
    .flatMap((projection) => matchStretch(route, earlierFix, fix, projection) ?? [])
    .sort((first, second) => first.startOffsetM - second.startOffsetM);
}

/** Returns whether a car at `offsetM` is on the last leg of a loop, having followed too little of it to finish. */
export function leadsToStart(route: GuidanceRoute, offsetM: number, followedLengthM: number): boolean {
  const minLengthM = Math.min(MIN_FINISH_LENGTH_M, route.path.lengthM * MIN_FINISH_FRACTION);
  return followedLengthM < minLengthM && offsetM >= getLastLegOffsetM(route);
}

/** Returns the offset at which the last leg of a loop begins, or Infinity if the route is not a loop. */
function getLastLegOffsetM({ path, points }: GuidanceRoute): number {
  if (getDistanceM(getCoordinateAt(path, 0), getCoordinateAt(path, path.lengthM)) > MAX_LOOP_GAP_M) return Infinity;
  const lastJunctionOffsetM = points[points.length - 2]?.offsetM ?? 0;
  const lengthM = Math.max(path.lengthM - lastJunctionOffsetM, MIN_LAST_LEG_LENGTH_M);
  return path.lengthM - Math.min(lengthM, path.lengthM * MAX_LAST_LEG_FRACTION);
}

/** Returns the nearest projection on each pass of the route by `fix`. */
function findPasses(route: GuidanceRoute, fix: LocationFix): PathProjection[] {
  const passes: PathProjection[] = [];
  const limits = { maxDistanceM: JOIN_DISTANCE_M, minOffsetM: 0, maxOffsetM: Infinity };
  for (const projection of findProjections(route, fix, limits)) {
    const isNewPass = passes.every(({ offsetM }) => Math.abs(offsetM - projection.offsetM) >= MIN_PASS_SEPARATION_M);
    if (isNewPass) passes.push(projection);
  }
  return passes;
}

function matchStretch(
  route: GuidanceRoute,
  earlierFix: LocationFix,
  fix: LocationFix,
  end: PathProjection,
): FollowedStretch | null {
  if ((getHeadingErrorDeg(fix, end) ?? 0) > MAX_HEADING_ERROR_DEG) return null;
  const displacementM = getDistanceM(earlierFix, fix);
  const [start] = findProjections(route, earlierFix, {
    maxDistanceM: JOIN_DISTANCE_M,
    minOffsetM: end.offsetM - displacementM * MAX_STRETCH_DETOUR_RATIO,
    maxOffsetM: end.offsetM - displacementM / MAX_STRETCH_DETOUR_RATIO,
  });
  if (!start) return null;

  const routeBearingDeg = getBearingDeg(
    getCoordinateAt(route.path, start.offsetM),
    getCoordinateAt(route.path, end.offsetM),
  );
  if (Math.abs(getTurnAngleDeg(routeBearingDeg, getBearingDeg(earlierFix, fix))) > MAX_STRETCH_ANGLE_DEG) return null;
  const speedMps = (end.offsetM - start.offsetM) / ((fix.timestampMs - earlierFix.timestampMs) / 1000);
  return { startOffsetM: start.offsetM, track: createTrack(fix, end, speedMps) };
}
