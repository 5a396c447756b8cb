import type { AvoidOption, Manoeuvre, RouteFacts, Skill } from '@third-exit/core/api';
import type { Coordinate } from '@third-exit/core/geo';

/** Consecutive edges. The route starts and ends part of the way along the first and last. */
export interface EdgePath {
  edges: readonly number[];
  /** Distance along the first edge to the start of the route. */
  startOffsetM: number;
  /** Distance along the last edge to the end of the route. */
  endOffsetM: number;
}

export interface RouteDescription {
  geometry: string;
  distanceM: number;
  durationS: number;
  points: Manoeuvre[];
  facts: RouteFacts;
}

export interface BuiltRoute extends RouteDescription {
  /** The skills that the route measurably contains, with the requested skill first. */
  skills: Skill[];
  /** Positions on the route, start and finish included, from which a draft can be built. */
  waypoints: Coordinate[];
}

export interface LoopRequest {
  start: Coordinate;
  distanceM: number;
  skill: Skill | null;
  avoid: readonly AvoidOption[];
  seed: number;
  /** Geometries of the user's recent loops. The result differs from them where the roads allow. */
  previousGeometries?: readonly string[];
}

export interface PathRequest {
  waypoints: readonly Coordinate[];
  avoid: readonly AvoidOption[];
}

export type RouteBuildResult =
  | { status: 'built'; route: BuiltRoute }
  | { status: 'outside_map' }
  | { status: 'route_not_built' }
  | { status: 'route_too_long' }
  | { status: 'waypoint_unreachable'; waypointIndex: number };

export interface RouteBuilder {
  buildLoop(request: LoopRequest): Promise<RouteBuildResult>;
  buildPath(request: PathRequest): Promise<RouteBuildResult>;
  close(): Promise<void>;
}
