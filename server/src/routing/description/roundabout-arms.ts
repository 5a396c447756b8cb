import { EdgeFlag, getArmEdges, getReverseEdge, type RoadGraph } from '../graph/road-graph';
import { findRoadSection, getLegalOnwardEdges, getVisibleEdges, isDuplicateEdge } from './road-sections';

const MAX_SPLITTER_LENGTH_M = 50;

/** Counts the roads that lead away on the driver's left, which is the outside of a clockwise ring. */
export function countPassedExits(graph: RoadGraph, drivenEdges: readonly number[]): number {
  return drivenEdges
    .slice(1)
    .flatMap((toEdge, index) => getEdgesOnLeft(graph, drivenEdges[index]!, toEdge))
    .filter((edge) => isRoundaboutExit(graph, edge))
    .filter((edge, index, exits) => exits.findIndex((exit) => isDuplicateEdge(graph, exit, edge)) === index).length;
}

export function isRoundaboutExit(graph: RoadGraph, edge: number): boolean {
  return (
    graph.hasFlag(edge, EdgeFlag.LegalDirection) &&
    !graph.hasFlag(edge, EdgeFlag.Roundabout) &&
    !isUntaggedEntry(graph, edge)
  );
}

/**
 * Returns true when `edge` leaves a ring along the entry side of a splitter island whose one-way tag is missing. The
 * map then shows two exits where a driver sees one.
 */
export function isUntaggedEntry(graph: RoadGraph, edge: number): boolean {
  const isRingEdge = (armEdge: number) => graph.hasFlag(armEdge, EdgeFlag.Roundabout);
  if (graph.hasFlag(edge, EdgeFlag.OneWay)) return false;
  const upstreamEdge = getArmEdges(graph, graph.getStartNode(edge)).find(
    (armEdge) => isRingEdge(armEdge) && !graph.hasFlag(armEdge, EdgeFlag.LegalDirection),
  );
  if (upstreamEdge === undefined) return false;
  const tipNode = findRoadSection(graph, edge, MAX_SPLITTER_LENGTH_M)?.endNode;
  return (
    tipNode !== undefined &&
    getLegalOnwardEdges(graph, upstreamEdge).some(
      (exitEdge) =>
        !isRingEdge(exitEdge) && findRoadSection(graph, exitEdge, MAX_SPLITTER_LENGTH_M)?.endNode === tipNode,
    )
  );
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
