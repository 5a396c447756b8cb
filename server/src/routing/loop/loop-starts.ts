import { getDistanceM, type Coordinate } from '@third-exit/core/geo';
import { EdgeFlag, getArmEdges, getReverseEdge, RoadClass, type RoadGraph } from '../graph/road-graph';
import type { LoopRequest } from '../route-builder';
import { findCycleEntry } from '../search/edge-search';
import {
  findRoadPositions,
  getPositionCoordinate,
  type RoadPosition,
  type SnappedPosition,
} from '../search/road-positions';
import { createEdgeFilter, type EdgeFilter } from '../search/road-rules';
import { predictPoint } from './predict-point';

export const MAX_START_DISTANCE_M = 2000;
/** Road before the first point, in which the opening and the first prompt are spoken. */
export const START_CLEARANCE_M = 100;
/** Road after the last junction, in which the finish is announced. */
export const FINISH_CLEARANCE_M = 65;

const SEARCH_RADII_M = [200, 500, MAX_START_DISTANCE_M];
const NODE_CLEARANCE_M = 12;
const MAX_START_SPEED_LIMIT_KMH = 50;
const MAX_START_COUNT = 6;
const MIN_START_SEPARATION_M = 120;

/** Each cost is the extra distance from the requested position that is worth going to avoid such a start. */
const ONE_WAY_COST = 400;
const FAST_ROAD_COST = 500;
const MAIN_ROAD_COST = 60;
const DEAD_END_COST = 60;
const COST_PER_MISSING_CLEARANCE_M = 5;

export interface LoopStart extends RoadPosition {
  /** The distance from the requested position, plus the costs of the road's drawbacks. */
  cost: number;
  /** For a start in a dead end, the radius around the requested position that contains the way out; otherwise 0. */
  deadEndRadiusM: number;
}

/** Returns alternative positions from which to start the loop, best first. */
export function findLoopStarts(graph: RoadGraph, request: LoopRequest): LoopStart[] {
  const isUsable = createEdgeFilter(graph, request.avoid);
  const isAccepted = (edge: number) =>
    isUsable(edge) &&
    !graph.hasFlag(edge, EdgeFlag.Roundabout | EdgeFlag.DualCarriageway | EdgeFlag.Link) &&
    graph.getLengthM(edge) >= 2 * NODE_CLEARANCE_M;

  let starts: LoopStart[] = [];
  for (const radiusM of SEARCH_RADII_M) {
    const candidates = findRoadPositions(graph, request.start, radiusM, isAccepted)
      .flatMap((position) => createStart(graph, position, request.distanceM, isUsable) ?? [])
      .sort((first, second) => first.cost - second.cost);
    starts = selectSeparateStarts(graph, candidates);
    // A start beyond the radius costs more than the radius.
    if (starts.length > 2 && starts[0]!.cost <= radiusM) break;
  }
  return starts;
}

/** Returns null when the roads that `position` leads to are too short for the loop. */
function createStart(
  graph: RoadGraph,
  position: SnappedPosition,
  loopLengthM: number,
  isUsable: EdgeFilter,
): LoopStart | null {
  const { edge } = position;
  const lengthM = graph.getLengthM(edge);
  const cycleEntry = findCycleEntry(graph, edge, isUsable);
  if (!cycleEntry) return null;
  const deadEndLengthM = cycleEntry.parent ? lengthM + cycleEntry.parent.cost : 0;
  const reachableLengthM = graph.getComponentLengthM(graph.getComponentId(cycleEntry.edge)) + 2 * deadEndLengthM;
  if (reachableLengthM < loopLengthM / 2) return null;

  const minOffsetM = FINISH_CLEARANCE_M - measureClearRoadM(graph, getReverseEdge(edge), FINISH_CLEARANCE_M);
  const maxOffsetM = lengthM - START_CLEARANCE_M + measureClearRoadM(graph, edge, START_CLEARANCE_M);
  const clearOffsetM = Math.min(Math.max(position.offsetM, minOffsetM), maxOffsetM);
  const offsetM = Math.min(Math.max(clearOffsetM, NODE_CLEARANCE_M), lengthM - NODE_CLEARANCE_M);
  const missingClearanceM = Math.max(0, minOffsetM - offsetM) + Math.max(0, offsetM - maxOffsetM);

  let cost =
    Math.hypot(position.distanceM, offsetM - position.offsetM) + missingClearanceM * COST_PER_MISSING_CLEARANCE_M;
  if (graph.hasFlag(edge, EdgeFlag.OneWay)) cost += ONE_WAY_COST;
  if (graph.getSpeedLimitKmh(edge) > MAX_START_SPEED_LIMIT_KMH) cost += FAST_ROAD_COST;
  if (graph.getRoadClass(edge) <= RoadClass.Primary) cost += MAIN_ROAD_COST;
  if (deadEndLengthM > 0) cost += DEAD_END_COST;
  return { edge, offsetM, cost, deadEndRadiusM: deadEndLengthM > 0 ? position.distanceM + deadEndLengthM : 0 };
}

/** Returns how far the road continues after `edge` with no route point, up to `limitM`. */
function measureClearRoadM(graph: RoadGraph, edge: number, limitM: number): number {
  const edges = [edge];
  let lengthM = 0;
  while (lengthM < limitM) {
    const lastEdge = edges.at(-1)!;
    const nextEdge = getArmEdges(graph, graph.getEndNode(lastEdge)).find(
      (arm) =>
        arm !== getReverseEdge(lastEdge) &&
        graph.getRoadClass(arm) < RoadClass.Service &&
        !edges.includes(arm) &&
        predictPoint(graph, edges, arm) === null,
    );
    if (nextEdge === undefined) return lengthM;
    edges.push(nextEdge);
    lengthM += graph.getLengthM(nextEdge);
  }
  return limitM;
}

/** Keeps both directions of a road, but no other start near a better one, which would lead to the same loops. */
function selectSeparateStarts(graph: RoadGraph, candidates: readonly LoopStart[]): LoopStart[] {
  const selected = new Map<LoopStart, Coordinate>();
  for (const candidate of candidates) {
    const coordinate = getPositionCoordinate(graph, candidate);
    const isSeparate = [...selected].every(
      ([start, startCoordinate]) =>
        start.edge === getReverseEdge(candidate.edge) ||
        getDistanceM(coordinate, startCoordinate) >= MIN_START_SEPARATION_M,
    );
    if (isSeparate) selected.set(candidate, coordinate);
    if (selected.size === MAX_START_COUNT) break;
  }
  return [...selected.keys()];
}
