import { EdgeFlag, getReverseEdge, type RoadGraph } from '../graph/road-graph';
import { getVisibleEdges } from './road-sections';

/** Counts the roads that lead away on the driver's left, which is the outside of a clockwise ring. */
export function countPassedExits(graph: RoadGraph, drivenEdges: readonly number[]): number {
  return drivenEdges
    .slice(1)
    .flatMap((toEdge, index) => getEdgesOnLeft(graph, drivenEdges[index]!, toEdge))
    .filter((edge) => graph.hasFlag(edge, EdgeFlag.LegalDirection) && !graph.hasFlag(edge, EdgeFlag.Roundabout)).length;
}

/** Returns true when the two edges cut across a ring, as a road through the central island does. */
export function crossesRing(graph: RoadGraph, fromEdge: number, toEdge: number): boolean {
  if (graph.hasFlag(toEdge, EdgeFlag.Roundabout)) return false;
  return getEdgesOnLeft(graph, fromEdge, toEdge).some((edge) => graph.hasFlag(edge, EdgeFlag.Roundabout));
}

function getEdgesOnLeft(graph: RoadGraph, fromEdge: number, toEdge: number): number[] {
  const backEdge = getReverseEdge(fromEdge);
  const getClockwiseAngleDeg = (edge: number) =>
    (graph.getStartBearingDeg(edge) - graph.getStartBearingDeg(backEdge) + 360) % 360;
  return getVisibleEdges(graph, graph.getEndNode(fromEdge)).filter(
    (edge) => edge !== backEdge && getClockwiseAngleDeg(edge) < getClockwiseAngleDeg(toEdge),
  );
}
