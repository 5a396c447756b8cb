import { createPath, getDistanceM, type Coordinate } from '@third-exit/core/geo';
import { getNodeCoordinate, type RoadGraph } from '../graph/road-graph';
import type { EdgePath, PathRequest, RouteBuildResult } from '../route-builder';
import { getPathLengthM, trimPath } from './edge-path';
import {
  findCycleEntry,
  getAncestry,
  getRoadCost,
  searchEdges,
  type EdgeLabel,
  type TurnPenaltyFunction,
} from './edge-search';
import type { SnappedPosition } from './road-positions';
import { createEdgeFilter, isOnCycle, type EdgeFilter } from './road-rules';
import { snapWaypoints } from './snap-waypoints';

const MIN_PATH_LENGTH_M = 20;
const MAX_PATH_LENGTH_M = 60_000;
/** The cost of each metre between a waypoint and the position that stands for it. */
const SNAP_COST_PER_M = 30;
/** A candidate position is dropped when reaching it costs this much more than reaching the best one. */
const MAX_EXTRA_COST = 3000;
/** A waypoint up to this far inside a dead end moves to the road that passes the dead end. */
const MAX_DEAD_END_DEPTH_M = 1000;
/** Bounds the time and memory of one request, whatever the size of the graph. */
const MAX_LABEL_COUNT = 300_000;

type PathResult = { status: 'found'; path: EdgePath } | Exclude<RouteBuildResult, { status: 'built' }>;

/** A path from the first waypoint to `offsetM` along the edge of `label`. */
interface Arrival {
  label: EdgeLabel;
  offsetM: number;
}

interface PathSearch {
  graph: RoadGraph;
  isUsable: EdgeFilter;
  getTurnPenalty: TurnPenaltyFunction;
  remainingLabelCount: number;
}

/**
 * Returns the cheapest legal path through the waypoints in order. Each leg continues every arrival at the previous
 * waypoint, so the direction of travel there suits both legs and turn rules hold across it.
 */
export function findPath(
  graph: RoadGraph,
  { waypoints, avoid }: PathRequest,
  getTurnPenalty: TurnPenaltyFunction = () => 0,
): PathResult {
  const isUsable = createEdgeFilter(graph, avoid);
  const search = { graph, isUsable, getTurnPenalty, remainingLabelCount: MAX_LABEL_COUNT };
  const candidates = snapWaypoints(graph, waypoints, isUsable);
  const offRoadIndex = candidates.findIndex((positions) => positions.length === 0);
  if (offRoadIndex >= 0) return { status: 'waypoint_unreachable', waypointIndex: offRoadIndex };
  if (createPath(waypoints).lengthM > MAX_PATH_LENGTH_M) return { status: 'route_too_long' };

  const starts = candidates[0]!;
  let arrivals = starts.map((start) => {
    const cost = getRoadCost(graph, start.edge, graph.getLengthM(start.edge) - start.offsetM);
    return createArrival({ edge: start.edge, parent: null, cost }, start);
  });
  for (let index = 1; index < waypoints.length; index += 1) {
    let nextArrivals = findArrivals(search, arrivals, waypoints[index]!, candidates[index]!);
    const isInDeadEnd = arrivals.every(({ label }) => !isOnCycle(graph, label.edge));
    if (nextArrivals.length === 0 && isInDeadEnd && index > 1) {
      const approaches = arrivals.flatMap((arrival) => getDeadEndApproaches(graph, arrival));
      nextArrivals = findArrivals(search, approaches, waypoints[index]!, candidates[index]!);
      arrivals = approaches;
    }
    if (nextArrivals.length === 0) {
      const isTargetOnCycle = candidates[index]!.some(({ edge }) => isOnCycle(graph, edge));
      const isOriginEnclosed = isTargetOnCycle && !reachesCycle(search, arrivals);
      return { status: 'waypoint_unreachable', waypointIndex: isOriginEnclosed ? index - 1 : index };
    }
    arrivals = nextArrivals;
  }

  const [finish] = arrivals.sort((first, second) => getArrivalCost(graph, first) - getArrivalCost(graph, second));
  const edges = getAncestry(finish!.label)
    .map(({ edge }) => edge)
    .reverse();
  const start = starts.find(({ edge }) => edge === edges[0])!;
  const path = { edges, startOffsetM: start.offsetM, endOffsetM: finish!.offsetM };
  const lengthM = getPathLengthM(graph, path);
  if (lengthM < MIN_PATH_LENGTH_M) return { status: 'route_not_built' };
  if (lengthM > MAX_PATH_LENGTH_M) return { status: 'route_too_long' };
  return { status: 'found', path: trimPath(graph, path) };
}

function findArrivals(
  search: PathSearch,
  origins: readonly Arrival[],
  waypoint: Coordinate,
  targets: readonly SnappedPosition[],
): Arrival[] {
  const { graph, isUsable, getTurnPenalty } = search;
  const targetsByEdge = new Map(targets.map((target) => [target.edge, target]));
  const snapDistanceM = Math.max(...targets.map(({ distanceM }) => distanceM));
  const estimateRemainingCost = (node: number) =>
    Math.max(0, getDistanceM(getNodeCoordinate(graph, node), waypoint) - snapDistanceM);

  const arrivals = origins.flatMap(({ label, offsetM }) => {
    const target = targetsByEdge.get(label.edge);
    return target && target.offsetM >= offsetM ? [createArrival(label, target)] : [];
  });
  let lowestCost = Math.min(...arrivals.map((arrival) => getArrivalCost(graph, arrival)));
  const sources = origins.map(({ label }) => label);
  for (const label of searchEdges(graph, {
    sources,
    isUsable,
    getTurnPenalty,
    targetEdges: targetsByEdge.keys(),
    estimateRemainingCost,
  })) {
    search.remainingLabelCount -= 1;
    const estimatedCost = label.parent!.cost + estimateRemainingCost(graph.getStartNode(label.edge));
    if (search.remainingLabelCount < 0 || estimatedCost > lowestCost + MAX_EXTRA_COST) break;
    const target = targetsByEdge.get(label.edge);
    if (!target) continue;
    const arrival = createArrival(label, target);
    arrivals.push(arrival);
    lowestCost = Math.min(lowestCost, getArrivalCost(graph, arrival));
  }
  return arrivals;
}

function createArrival(label: EdgeLabel, { offsetM, distanceM }: Omit<SnappedPosition, 'edge'>): Arrival {
  return { label: { ...label, cost: label.cost + distanceM * SNAP_COST_PER_M }, offsetM };
}

function getArrivalCost(graph: RoadGraph, { label, offsetM }: Arrival): number {
  return label.cost - getRoadCost(graph, label.edge, graph.getLengthM(label.edge) - offsetM);
}

/** Returns the earlier positions on the path of `arrival`, back to the road from which it entered the dead end. */
function getDeadEndApproaches(graph: RoadGraph, arrival: Arrival): Arrival[] {
  const approaches: Arrival[] = [];
  let depthM = arrival.offsetM;
  for (let label = arrival.label.parent; label && depthM <= MAX_DEAD_END_DEPTH_M; label = label.parent) {
    const lengthM = graph.getLengthM(label.edge);
    approaches.push(createArrival(label, { offsetM: lengthM, distanceM: depthM }));
    if (isOnCycle(graph, label.edge)) break;
    depthM += lengthM;
  }
  return approaches;
}

function reachesCycle({ graph, isUsable }: PathSearch, origins: readonly Arrival[]): boolean {
  return origins.some(({ label }) => findCycleEntry(graph, label.edge, isUsable) !== null);
}
