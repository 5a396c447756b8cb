import type { Manoeuvre } from '../api';
import type { LocationFix } from '../motion';
import type { FixHistory } from './fix-history';
import { findPointIndex, type GuidanceRoute } from './guidance-route';
import { hasClearedExit, hasMovedOff, MIN_DRIVING_SPEED_MPS } from './junction-exit';
import { findFollowedStretches, leadsToStart, matchStart, type FollowedStretch } from './route-joining';
import { advanceTrack, getHeadingErrorDeg, isNearRoute, type Track } from './track';
import { isDrivingWrongWay, updateWrongWayRun, type WrongWayRun } from './wrong-way';

const POINT_PASSED_DISTANCE_M = 25;
const OFF_ROUTE_DURATION_MS = 15_000;

export interface RouteProgress {
  /** `starting` means that the car is at the start but has not yet shown its direction of travel. */
  status: 'joining' | 'starting' | 'on_route' | 'off_route';
  /** Null while the status is `joining` or `off_route`. */
  track: Track | null;
  /** The offset at which the status became `starting`. */
  startOffsetM: number;
  /** The length of route that the car has followed, without the parts that it skipped. */
  followedLengthM: number;
  rejoinCount: number;
  /** The highest offset since the car last joined the route. */
  furthestOffsetM: number;
  /** The first point whose exit the car has not cleared. */
  nextPointIndex: number;
  /** The first point that is neither passed nor skipped. */
  nextUnpassedIndex: number;
  passedSeqs: readonly number[];
  /** The current run of fixes that do not follow the route. */
  deviation: { startTimestampMs: number; fixCount: number } | null;
  wrongWayRun: WrongWayRun | null;
}

/** Room for reversing or a turnabout. A car that goes further back is leaving the route. */
const MAX_BACKTRACK_M = 150;
/** A backward movement that position error can explain. */
const BACKTRACK_TOLERANCE_M = 25;
const MAX_FOLLOWING_HEADING_ERROR_DEG = 60;
/** Up to this many unmatched fixes are position errors; more are a detour, whose skipped points earn nothing. */
const MAX_OUTLIER_FIX_COUNT = 3;
/** POINT_PASSED_DISTANCE_M with an allowance for a track that lags the car. */
const JUNCTION_REACHED_DISTANCE_M = 45;
const EXIT_SEARCH_LENGTH_M = 120;
const BEND_SEARCH_LENGTH_M = 250;

export const INITIAL_PROGRESS: RouteProgress = {
  status: 'joining',
  track: null,
  startOffsetM: 0,
  followedLengthM: 0,
  rejoinCount: 0,
  furthestOffsetM: 0,
  nextPointIndex: 0,
  nextUnpassedIndex: 0,
  passedSeqs: [],
  deviation: null,
  wrongWayRun: null,
};

/** Applies `fix`, which is the latest fix of `history`. */
export function updateProgress(
  route: GuidanceRoute,
  progress: RouteProgress,
  history: FixHistory,
  fix: LocationFix,
): RouteProgress {
  const { status, track, deviation } = progress;
  const isFollowing = status === 'on_route' && track && !deviation && isFollowingRoute(progress, track);
  const wrongWayRun = isFollowing ? null : updateWrongWayRun(route, progress.wrongWayRun, history, fix);
  const nextProgress = matchRoute(route, { ...progress, wrongWayRun }, history, fix);
  return isApproachingStart(route, nextProgress) ? resetProgress(progress) : nextProgress;
}

function matchRoute(
  route: GuidanceRoute,
  progress: RouteProgress,
  history: FixHistory,
  fix: LocationFix,
): RouteProgress {
  if (!progress.track) return searchForRoute(route, progress, history, fix);

  const track = advanceTrack(route, progress.track, fix, progress.deviation?.fixCount ?? 0);
  if (progress.status === 'starting') {
    if (!track) return resetProgress(progress);
    return hasMovedOff(track, progress.startOffsetM) ? applyTrack(route, progress, track) : { ...progress, track };
  }

  const trackAhead = track && isFollowingRoute(progress, track) ? null : findTrackAhead(route, progress, history, fix);
  if (trackAhead) return applyTrack(route, progress, trackAhead);
  if (track && track.offsetM >= progress.furthestOffsetM - MAX_BACKTRACK_M) {
    return applyTrack(route, skipBypassedPoints(route, progress, track), track);
  }

  const { startTimestampMs = fix.timestampMs, fixCount = 0 } = progress.deviation ?? {};
  if (fix.timestampMs - startTimestampMs < OFF_ROUTE_DURATION_MS) {
    return { ...progress, track: track ?? progress.track, deviation: { startTimestampMs, fixCount: fixCount + 1 } };
  }
  return searchForRoute(route, { ...progress, status: 'off_route', track: null, deviation: null }, history, fix);
}

/** Returns false while the car is reversing, turning round or turning off the route. */
export function isFollowingRoute(progress: RouteProgress, track: Track): boolean {
  return (
    track.offsetM >= progress.furthestOffsetM - BACKTRACK_TOLERANCE_M &&
    (getHeadingErrorDeg(track.fix, track.projection) ?? 0) <= MAX_FOLLOWING_HEADING_ERROR_DEG &&
    (isNearRoute(track) || track.speedMps >= MIN_DRIVING_SPEED_MPS)
  );
}

/** Returns whether the car has left the route, though not yet for long enough to be told. */
export function isOnDetour({ deviation }: RouteProgress): boolean {
  return deviation !== null && deviation.fixCount > MAX_OUTLIER_FIX_COUNT;
}

/** Returns whether the car rejoined behind the position at which it left, so that it approaches points again. */
export function hasRejoinedBehind(previous: RouteProgress, current: RouteProgress): boolean {
  return (
    current.rejoinCount > previous.rejoinCount &&
    current.furthestOffsetM < previous.furthestOffsetM - BACKTRACK_TOLERANCE_M
  );
}

function searchForRoute(
  route: GuidanceRoute,
  progress: RouteProgress,
  history: FixHistory,
  fix: LocationFix,
): RouteProgress {
  if (isDrivingWrongWay(progress.wrongWayRun)) return progress;
  const stretches = findFollowedStretches(route, history, fix).filter(
    ({ track }) => !leadsToStart(route, track.offsetM, progress.followedLengthM),
  );
  const upcomingStretch = stretches.find(({ track }) => track.offsetM >= progress.furthestOffsetM - MAX_BACKTRACK_M);
  const stretch = upcomingStretch ?? stretches[stretches.length - 1];
  if (stretch) return joinRoute(route, progress, stretch);

  const track = progress.status === 'joining' ? matchStart(route, history, fix) : null;
  return track ? { ...progress, status: 'starting', track, startOffsetM: track.offsetM } : progress;
}

/** Returns whether a car that joined a loop near its end has been guided through the last junction. */
function isApproachingStart(route: GuidanceRoute, progress: RouteProgress): boolean {
  const { track, nextPointIndex, nextUnpassedIndex, followedLengthM } = progress;
  const isFinishNext = nextPointIndex === route.points.length - 1 || nextUnpassedIndex === route.points.length;
  if (!track || !isFinishNext) return false;
  return leadsToStart(route, track.offsetM, followedLengthM + route.path.lengthM - track.offsetM);
}

/** Returns to `joining`. The points that the car has passed still count. */
function resetProgress({ passedSeqs, rejoinCount, wrongWayRun }: RouteProgress): RouteProgress {
  return { ...INITIAL_PROGRESS, passedSeqs, rejoinCount, wrongWayRun };
}

function joinRoute(
  route: GuidanceRoute,
  progress: RouteProgress,
  { startOffsetM, track }: FollowedStretch,
): RouteProgress {
  const isRejoining = progress.status === 'off_route';
  const joinedProgress = {
    ...progress,
    rejoinCount: progress.rejoinCount + (isRejoining ? 1 : 0),
    furthestOffsetM: track.offsetM,
    nextPointIndex: findPointIndex(route, 0, (point) => point.exitOffsetM >= startOffsetM),
    nextUnpassedIndex: findPointIndex(route, 0, (point) => point.offsetM >= track.offsetM - POINT_PASSED_DISTANCE_M),
  };
  return applyTrack(route, joinedProgress, track);
}

/**
 * Where the route doubles back at a junction or bend, the track can slide back along the approach.
 * Returns a track just ahead if the car is following the route there. It passes no point that the car has not reached.
 */
function findTrackAhead(
  route: GuidanceRoute,
  progress: RouteProgress,
  history: FixHistory,
  fix: LocationFix,
): Track | null {
  const reachedOffsetM = progress.furthestOffsetM + JUNCTION_REACHED_DISTANCE_M;
  const unreachedIndex = findPointIndex(route, progress.nextPointIndex, ({ offsetM }) => offsetM > reachedOffsetM);
  const lastReachedPoint = unreachedIndex > progress.nextPointIndex ? route.points[unreachedIndex - 1] : undefined;
  const maxOffsetM = lastReachedPoint
    ? lastReachedPoint.exitOffsetM + EXIT_SEARCH_LENGTH_M
    : Math.min(progress.furthestOffsetM + BEND_SEARCH_LENGTH_M, route.points[unreachedIndex]!.offsetM);
  const stretch = findFollowedStretches(route, history, fix).find(
    ({ track }) => track.offsetM > progress.furthestOffsetM && track.offsetM <= maxOffsetM,
  );
  return stretch?.track ?? null;
}

function skipBypassedPoints(route: GuidanceRoute, progress: RouteProgress, track: Track): RouteProgress {
  if (!isOnDetour(progress)) return progress;
  const isWithinReach = (point: Manoeuvre) => point.exitOffsetM >= track.offsetM - POINT_PASSED_DISTANCE_M;
  return { ...progress, nextUnpassedIndex: findPointIndex(route, progress.nextUnpassedIndex, isWithinReach) };
}

function applyTrack(route: GuidanceRoute, progress: RouteProgress, track: Track): RouteProgress {
  // From further away the match may be another road, such as the exit of a sharp turn, and progress cannot be undone.
  if (!isNearRoute(track)) return { ...progress, track, deviation: null };

  let { nextUnpassedIndex, passedSeqs } = progress;
  for (; nextUnpassedIndex < route.points.length; nextUnpassedIndex += 1) {
    const { seq, offsetM } = route.points[nextUnpassedIndex]!;
    if (offsetM - track.offsetM > POINT_PASSED_DISTANCE_M) break;
    if (!passedSeqs.includes(seq)) passedSeqs = [...passedSeqs, seq];
  }
  return {
    ...progress,
    status: 'on_route',
    track,
    followedLengthM: progress.followedLengthM + Math.max(0, track.offsetM - progress.furthestOffsetM),
    furthestOffsetM: Math.max(progress.furthestOffsetM, track.offsetM),
    nextPointIndex: findPointIndex(
      route,
      progress.nextPointIndex,
      (point, followingPoint) => !hasClearedExit(track, point, followingPoint),
    ),
    nextUnpassedIndex,
    passedSeqs,
    deviation: null,
  };
}
