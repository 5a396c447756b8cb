import { getDistanceM, type Coordinate } from '@third-exit/core/geo';
import { EdgeFlag, getReverseEdge, RoadClass, type RoadGraph } from '../graph/road-graph';
import type { LoopRequest } from '../route-builder';
import { getTotalLengthM } from '../search/edge-path';
import { findCycleEntry, getAncestry } from '../search/edge-search';
import {
  findRoadPositions,
  getPositionCoordinate,
  type RoadPosition,
  type SnappedPosition,
} from '../search/road-positions';
import { createEdgeFilter, type EdgeFilter } from '../search/road-rules';
import type { SearchScope } from './search-scope';
import { findClearOffset, hasRoomForFirstPrompt, NODE_CLEARANCE_M } from './start-clearance';
import { selectStartsOnSameSide } from './start-side';

const MAX_START_SPEED_LIMIT_KMH = 50;
/** A dead end whose way out has more one-way road than a splitter island has no way back in. */
const MAX_DEAD_END_ONE_WAY_M = 80;

/** Each cost is the extra distance from the requested position that is worth going to avoid such a start. */
const ONE_WAY_COST = 400;
const FAST_ROAD_COST = 500;
const MAIN_ROAD_COST = 60;
const DEAD_END_COST = 60;
const COST_PER_MISSING_CLEARANCE_M = 8;

export interface LoopStart extends RoadPosition {
  /** The distance from the requested position. */
  distanceM: number;
  /** `distanceM` plus the costs of the road's drawbacks. */
  cost: number;
  /** For a start in a dead end, the radius around the requested position that contains the way out; otherwise 0. */
  deadEndRadiusM: number;
  /** The first edge on a cycle, which is `edge` itself outside a dead end. */
  cycleEdge: number;
}

/** Returns alternative positions from which to start the loop, best first. */
export function findLoopStarts(graph: RoadGraph, request: LoopRequest, scope: SearchScope): LoopStart[] {
  const isUsable = createEdgeFilter(graph, request.avoid);
  const isStartRoad = (edge: number) =>
    isUsable(edge) &&
    !graph.hasFlag(edge, EdgeFlag.Roundabout | EdgeFlag.DualCarriageway | EdgeFlag.Link) &&
    graph.getLengthM(edge) >= 2 * NODE_CLEARANCE_M;

  let starts: LoopStart[] = [];
  for (const radiusM of scope.startRadiiM) {
    const positions = findRoadPositions(graph, request.start, radiusM, createEdgeFilter(graph, []));
    if (positions.length === 0) continue;
    const startsByDistance = positions
      .filter(({ edge }) => isStartRoad(edge))
      .flatMap((position) => createStart(graph, position, request.distanceM, isUsable) ?? []);
    const candidates = selectStartsOnSameSide(graph, positions[0]!.edge, startsByDistance);
    candidates.sort((first, second) => first.cost - second.cost);
    starts = selectSeparateStarts(graph, candidates, scope);
    // A start costs at least its distance, so none beyond the radius can be better.
    if (starts.length > 0 && starts[0]!.cost <= radiusM) break;
  }
  return starts;
}

/** Returns null when no loop of `loopLengthM` can leave `position` and return to it. */
function createStart(
  graph: RoadGraph,
  position: SnappedPosition,
  loopLengthM: number,
  isUsable: EdgeFilter,
): LoopStart | null {
  const { edge } = position;
  const cycleEntry = findCycleEntry(graph, edge, isUsable);
  if (!cycleEntry) return null;
  const deadEndEdges = getAncestry(cycleEntry)
    .slice(1)
    .map((label) => label.edge);
  const oneWayEdges = deadEndEdges.filter((deadEndEdge) => graph.hasFlag(deadEndEdge, EdgeFlag.OneWay));
  if (getTotalLengthM(graph, oneWayEdges) > MAX_DEAD_END_ONE_WAY_M) return null;
  const deadEndLengthM = getTotalLengthM(graph, deadEndEdges);
  const componentId = graph.getComponentId(cycleEntry.edge);
  const reachableLengthM = graph.getComponentLengthM(componentId) + 2 * deadEndLengthM;
  if (reachableLengthM < loopLengthM / 2) return null;

  const { offsetM, missingClearanceM } = findClearOffset(graph, position);
  const distanceM = Math.hypot(position.distanceM, offsetM - position.offsetM);
  let cost = distanceM + missingClearanceM * COST_PER_MISSING_CLEARANCE_M;
  if (graph.hasFlag(edge, EdgeFlag.OneWay)) cost += ONE_WAY_COST;
  if (graph.getSpeedLimitKmh(edge) > MAX_START_SPEED_LIMIT_KMH) cost += FAST_ROAD_COST;
  if (graph.getRoadClass(edge) <= RoadClass.Primary) cost += MAIN_ROAD_COST;
  if (deadEndLengthM > 0) cost += DEAD_END_COST;
  const deadEndRadiusM = deadEndLengthM > 0 ? position.distanceM + deadEndLengthM : 0;
  return { edge, offsetM, distanceM, cost, deadEndRadiusM, cycleEdge: cycleEntry.edge };
}

/**
 * Keeps both directions of a road, but no other start near a better one, which would lead to the same loops. A start
 * with no room for the first prompt is kept only when every candidate lacks it.
 */
function selectSeparateStarts(graph: RoadGraph, candidates: readonly LoopStart[], scope: SearchScope): LoopStart[] {
  const selected = new Map<LoopStart, Coordinate>();
  for (const candidate of candidates) {
    const [bestStart] = selected.keys();
    if (bestStart && candidate.distanceM > bestStart.distanceM + scope.maxExtraStartDistanceM) continue;
    const coordinate = getPositionCoordinate(graph, candidate);
    const isSeparate = [...selected].every(
      ([start, startCoordinate]) =>
        start.edge === getReverseEdge(candidate.edge) ||
        getDistanceM(coordinate, startCoordinate) >= scope.startSeparationM,
    );
    if (isSeparate && hasRoomForFirstPrompt(graph, candidate)) selected.set(candidate, coordinate);
    if (selected.size === scope.startCount) break;
  }
  return selected.size > 0 ? [...selected.keys()] : candidates.slice(0, scope.startCount);
}
