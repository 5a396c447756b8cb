import { EdgeFlag, getReverseEdge, type RoadGraph } from '../graph/road-graph';
import { getVisibleEdges, isDuplicateEdge } from './road-sections';

/** Counts the roads that lead away on the driver's left, which is the outside of a clockwise ring. */
export function countPassedExits(graph: RoadGraph, drivenEdges: readonly number[]): number {
  return drivenEdges
    .slice(1)
    .flatMap((toEdge, index) => getEdgesOnLeft(graph, drivenEdges[index]!, toEdge))
    .filter((edge) => isRoundaboutExit(graph, edge))
    .filter((edge, index, exits) => exits.findIndex((exit) => isDuplicateEdge(graph, exit, edge)) === index).length;
}

export function isRoundaboutExit(graph: RoadGraph, edge: number): boolean {
  return graph.hasFlag(edge, EdgeFlag.LegalDirection) && !graph.hasFlag(edge, EdgeFlag.Roundabout);
}

/** Returns true when the tags of `edge` make it an exit, but it is the entry side of a splitter island. */
export function isUntaggedEntry(graph: RoadGraph, edge: number): boolean {
  return graph.hasFlag(edge, EdgeFlag.InferredOneWay) && !graph.hasFlag(edge, EdgeFlag.LegalDirection);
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
    (edge) =>
      !isDuplicateEdge(graph, edge, backEdge) &&
      !isDuplicateEdge(graph, edge, toEdge) &&
      getClockwiseAngleDeg(edge) < getClockwiseAngleDeg(toEdge),
  );
}
