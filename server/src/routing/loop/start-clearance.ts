import { findUnannounceablePoints } from '@third-exit/core/guidance';
import { clampValue } from '@third-exit/core/math';
import { extractManoeuvres } from '../description/extract-manoeuvres';
import { createRouteTrace } from '../description/route-trace';
import { getArmEdges, getReverseEdge, RoadClass, type RoadGraph } from '../graph/road-graph';
import { getTotalLengthM } from '../search/edge-path';
import type { RoadPosition } from '../search/road-positions';
import { isOnCycle } from '../search/road-rules';
import { predictPoint } from './predict-point';

/** Road before the first point, in which the opening and the first prompt are spoken. */
export const START_CLEARANCE_M = 100;
/** Road after the last junction, in which the finish is announced. */
export const FINISH_CLEARANCE_M = 65;
export const NODE_CLEARANCE_M = 12;

/** Moves `position` along its edge, away from the route points before and after it. */
export function findClearOffset(
  graph: RoadGraph,
  position: RoadPosition,
): { offsetM: number; missingClearanceM: number } {
  const { edge } = position;
  const lengthM = graph.getLengthM(edge);
  const minOffsetM = FINISH_CLEARANCE_M - measureClearRoadM(graph, getReverseEdge(edge));
  const maxOffsetM = lengthM - START_CLEARANCE_M + measureClearRoadM(graph, edge);
  // Clearance on the edge itself leaves the loop free to turn at the next node.
  const preferredOffsetM = clampValue(position.offsetM, FINISH_CLEARANCE_M, lengthM - START_CLEARANCE_M);
  const clearOffsetM = clampValue(preferredOffsetM, minOffsetM, maxOffsetM);
  const offsetM = clampValue(clearOffsetM, NODE_CLEARANCE_M, lengthM - NODE_CLEARANCE_M);
  return { offsetM, missingClearanceM: Math.max(0, minOffsetM - offsetM) + Math.max(0, offsetM - maxOffsetM) };
}

/** Checks the real route points after `start`, which is too slow to do for every candidate. */
export function hasRoomForFirstPrompt(graph: RoadGraph, start: RoadPosition): boolean {
  const edges = followClearRoad(graph, start.edge);
  const path = { edges, startOffsetM: start.offsetM, endOffsetM: graph.getLengthM(edges.at(-1)!) };
  return findUnannounceablePoints(extractManoeuvres(createRouteTrace(graph, path)).slice(0, 1)).length === 0;
}

function measureClearRoadM(graph: RoadGraph, edge: number): number {
  return getTotalLengthM(graph, followClearRoad(graph, edge).slice(1));
}

/** Returns `edge` and the edges after it, up to the next predicted point or `START_CLEARANCE_M`. */
function followClearRoad(graph: RoadGraph, edge: number): number[] {
  const edges = [edge];
  let lengthM = 0;
  while (lengthM < START_CLEARANCE_M) {
    const lastEdge = edges.at(-1)!;
    const nextEdge = getArmEdges(graph, graph.getEndNode(lastEdge)).find(
      (arm) =>
        arm !== getReverseEdge(lastEdge) &&
        graph.getRoadClass(arm) < RoadClass.Service &&
        !edges.includes(arm) &&
        (isInDeadEnd(graph, edge) || !isInDeadEnd(graph, arm)) &&
        predictPoint(graph, edges, arm) === null,
    );
    if (nextEdge === undefined) break;
    edges.push(nextEdge);
    lengthM += graph.getLengthM(nextEdge);
  }
  return edges;
}

function isInDeadEnd(graph: RoadGraph, edge: number): boolean {
  return !isOnCycle(graph, edge) && !isOnCycle(graph, getReverseEdge(edge));
}
