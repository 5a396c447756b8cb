import type { Manoeuvre } from '../api';
import { getBearingDeg, getCoordinateAt, type Coordinate, type Path } from '../geo';
import { clampValue } from '../math';
import { getCourseDeg } from './fix-history';
import type { GuidanceState } from './guidance-state';
import { isFollowingRoute, isOnDetour } from './route-progress';

export type GuidanceStatus = 'joining' | 'on_route' | 'off_route' | 'finished';

/** What the Drive and Simulation screens show. */
export interface GuidanceView {
  status: GuidanceStatus;
  /** On the route's line while the car follows it, otherwise the latest fix. Null before the first fix. */
  position: Coordinate | null;
  headingDeg: number;
  /** The end of the part of the route that has been driven. */
  offsetM: number;
  /** The point for the manoeuvre icon. It stays until its exit is cleared, and is null away from the route. */
  nextPoint: Manoeuvre | null;
  pointsPassed: number;
  pointsTotal: number;
}

/** Half the length of the chord whose bearing is the heading, which turns the map gradually at a corner. */
const HEADING_CHORD_RADIUS_M = 8;

export function getGuidanceView(state: GuidanceState): GuidanceView {
  const { route, history, progress } = state;
  const { track, deviation } = progress;
  const status = getStatus(state);
  const offsetM = clampValue(track?.offsetM ?? progress.furthestOffsetM, 0, route.path.lengthM);
  const isSnapped = track !== null && !deviation && isFollowingRoute(progress, track);
  const fixPosition = history.latestFix && { lat: history.latestFix.lat, lon: history.latestFix.lon };
  const routeHeadingDeg = getChordBearingDeg(route.path, offsetM);
  return {
    status,
    position: isSnapped ? getCoordinateAt(route.path, offsetM) : fixPosition,
    headingDeg: isSnapped ? routeHeadingDeg : (getCourseDeg(history) ?? routeHeadingDeg),
    offsetM,
    nextPoint: status === 'on_route' && !isOnDetour(progress) ? route.points[progress.nextPointIndex]! : null,
    pointsPassed: progress.passedSeqs.length,
    pointsTotal: route.points.length,
  };
}

function getStatus({ messages, progress }: GuidanceState): GuidanceStatus {
  if (messages.isFinishAnnounced) return 'finished';
  return progress.status === 'starting' ? 'on_route' : progress.status;
}

function getChordBearingDeg(path: Path, offsetM: number): number {
  return getBearingDeg(
    getCoordinateAt(path, offsetM - HEADING_CHORD_RADIUS_M),
    getCoordinateAt(path, offsetM + HEADING_CHORD_RADIUS_M),
  );
}
