import type { Manoeuvre } from '../api';
import {
  createPath,
  decodePolyline,
  projectOntoSegment,
  type Coordinate,
  type Path,
  type PathProjection,
} from '../geo';
import { createSegmentGrid, findNearbySegmentIndexes, type SegmentGrid } from './segment-grid';

export const OFF_ROUTE_DISTANCE_M = 50;

/** The fields of a route that guidance reads. The last point is the finish. */
export interface RouteInput {
  geometry: string;
  points: readonly Manoeuvre[];
}

export interface GuidanceRoute {
  path: Path;
  points: readonly Manoeuvre[];
  grid: SegmentGrid;
}

interface ProjectionLimits {
  /** At most OFF_ROUTE_DISTANCE_M. */
  maxDistanceM: number;
  minOffsetM: number;
  maxOffsetM: number;
}

export function createGuidanceRoute({ geometry, points }: RouteInput): GuidanceRoute {
  if (points.length === 0) throw new RangeError('points must have at least 1 element, received 0');
  const path = createPath(decodePolyline(geometry));
  return { path, points, grid: createSegmentGrid(path, OFF_ROUTE_DISTANCE_M) };
}

/** Returns the projection of `target` onto each segment within `limits`, nearest first. */
export function findProjections(route: GuidanceRoute, target: Coordinate, limits: ProjectionLimits): PathProjection[] {
  const { maxDistanceM, minOffsetM, maxOffsetM } = limits;
  const { offsetsM } = route.path;
  return [...findNearbySegmentIndexes(route.grid, target)]
    .filter((index) => offsetsM[index + 1]! >= minOffsetM && offsetsM[index]! <= maxOffsetM)
    .map((index) => projectOntoSegment(route.path, index, target))
    .filter(({ distanceM, offsetM }) => distanceM <= maxDistanceM && offsetM >= minOffsetM && offsetM <= maxOffsetM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns the index of the first point from `startIndex` that satisfies `predicate`, or else of the finish. */
export function findPointIndex(
  { points }: GuidanceRoute,
  startIndex: number,
  predicate: (point: Manoeuvre, followingPoint: Manoeuvre) => boolean,
): number {
  let index = startIndex;
  while (index < points.length - 1 && !predicate(points[index]!, points[index + 1]!)) index += 1;
  return index;
}
