import { findUnannounceablePoints } from '@third-exit/core/guidance';
import { describeRoute } from './description/describe-route';
import { createRouteTrace } from './description/route-trace';
import type { RoadGraph } from './graph/road-graph';
import type { EdgePath, PathRequest, RouteBuildResult, RouteDescription } from './route-builder';
import { findRouteSkills } from './route-skills';
import { findPath } from './search/find-path';

const MAX_RETRY_COUNT = 2;
/** About the longest detour, in metres, that is driven to avoid one point that cannot be announced in time. */
const UNANNOUNCEABLE_TURN_PENALTY = 400;

interface Turn {
  fromEdge: number;
  toEdge: number;
}

interface DescribedPath {
  description: RouteDescription;
  unannounceableTurns: Turn[];
}

/** Builds the route through a reviewer's waypoints, with a short detour around each run of points that is too dense. */
export function buildPath(graph: RoadGraph, request: PathRequest): RouteBuildResult {
  const result = findPath(graph, request);
  if (result.status !== 'found') return result;
  const description = avoidUnannounceableTurns(graph, request, describePath(graph, result.path));
  const skills = findRouteSkills(description, null);
  return { status: 'built', route: { ...description, skills, waypoints: [...request.waypoints] } };
}

/** Repeats the search with a penalty on the unannounceable turns. Returns the first route with the fewest of them. */
function avoidUnannounceableTurns(graph: RoadGraph, request: PathRequest, initial: DescribedPath): RouteDescription {
  const penalisedTurns: Turn[] = [];
  const getTurnPenalty = (fromEdge: number, toEdge: number) =>
    penalisedTurns.some((turn) => turn.fromEdge === fromEdge && turn.toEdge === toEdge)
      ? UNANNOUNCEABLE_TURN_PENALTY
      : 0;
  let latest = initial;
  let best = initial;
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT && latest.unannounceableTurns.length > 0; retryCount += 1) {
    penalisedTurns.push(...latest.unannounceableTurns);
    const result = findPath(graph, request, getTurnPenalty);
    if (result.status !== 'found') break;
    latest = describePath(graph, result.path);
    if (latest.unannounceableTurns.length < best.unannounceableTurns.length) best = latest;
  }
  return best.description;
}

function describePath(graph: RoadGraph, path: EdgePath): DescribedPath {
  const description = describeRoute(graph, path);
  const { edges, endOffsetsM } = createRouteTrace(graph, path);
  const unannounceableTurns = findUnannounceablePoints(description.points)
    // The reviewer's first waypoint fixes the distance to the first point.
    .filter((point) => point !== description.points[0])
    .map((point) => endOffsetsM.indexOf(point.exitOffsetM))
    .map((edgeIndex) => ({ fromEdge: edges[edgeIndex]!, toEdge: edges[edgeIndex + 1]! }));
  return { description, unannounceableTurns };
}
