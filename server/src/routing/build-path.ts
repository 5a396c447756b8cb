import { describeRoute } from './description/describe-route';
import type { RoadGraph } from './graph/road-graph';
import type { PathRequest, RouteBuildResult } from './route-builder';
import { findRouteSkills } from './route-skills';
import { findPath } from './search/find-path';

/** Builds the route through a reviewer's waypoints. */
export function buildPath(graph: RoadGraph, request: PathRequest): RouteBuildResult {
  const result = findPath(graph, request);
  if (result.status !== 'found') return result;
  const description = describeRoute(graph, result.path);
  const skills = findRouteSkills(description, null);
  return { status: 'built', route: { ...description, skills, waypoints: [...request.waypoints] } };
}
