import type { RoadGraph } from './graph/road-graph';
import { findLoop } from './loop/find-loop';
import { getLoopWaypoints } from './loop/loop-waypoints';
import { MAX_START_DISTANCE_M } from './loop/search-scope';
import type { LoopRequest, RouteBuildResult } from './route-builder';
import { findRouteSkills } from './route-skills';

/** Builds a practice loop. The same graph and request always give the same result. */
export function buildLoop(graph: RoadGraph, request: LoopRequest): RouteBuildResult {
  const loop = findLoop(graph, request);
  if (!loop) {
    const hasRoads = graph.findEdgesNear(request.start, MAX_START_DISTANCE_M).length > 0;
    return { status: hasRoads ? 'route_not_built' : 'outside_map' };
  }
  const { path, description } = loop;
  const skills = findRouteSkills(description, request.skill);
  return { status: 'built', route: { ...description, skills, waypoints: getLoopWaypoints(graph, path) } };
}
