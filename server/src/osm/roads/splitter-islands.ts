import { findRoadSection, getStreetEdges, type RoadSection } from '../../routing/description/road-sections';
import {
  EdgeFlag,
  getArmEdges,
  getEdgeTurnAngleDeg,
  getReverseEdge,
  type RoadGraph,
} from '../../routing/graph/road-graph';
import type { RoadGraphArrays } from '../../routing/graph/road-graph-arrays';

const MAX_ISLAND_SIDE_LENGTH_M = 50;

/**
 * Makes both sides of each splitter island at a roundabout one-way. With a `oneway` tag missing, a route could pass the
 * island on the wrong side, and the arm would count as two exits.
 */
export function inferSplitterDirections(graph: RoadGraph, arrays: RoadGraphArrays): void {
  for (let edge = 0; edge < graph.edgeCount; edge += 1) {
    if (!isRingEdge(graph, edge)) continue;
    for (const exitSide of findArmSections(graph, graph.getStartNode(edge))) {
      const entrySide = findArmSections(graph, findNextArmNode(graph, edge)).find((section) =>
        enclosesIsland(graph, exitSide, section),
      );
      if (!entrySide) continue;
      const drivenEdges = [...exitSide.edges, ...entrySide.edges.map(getReverseEdge)];
      if (drivenEdges.every((drivenEdge) => graph.hasFlag(drivenEdge, EdgeFlag.LegalDirection))) {
        for (const drivenEdge of drivenEdges) makeOneWay(graph, arrays, drivenEdge);
      }
    }
  }
}

function isRingEdge(graph: RoadGraph, edge: number): boolean {
  return graph.hasFlag(edge, EdgeFlag.Roundabout) && graph.hasFlag(edge, EdgeFlag.Routable);
}

/** Returns true when the sections meet at a tip, with `entrySide` on the right of a car that leaves by `exitSide`. */
function enclosesIsland(graph: RoadGraph, exitSide: RoadSection, entrySide: RoadSection): boolean {
  return (
    exitSide.endNode === entrySide.endNode &&
    exitSide.startNode !== entrySide.startNode &&
    getEdgeTurnAngleDeg(graph, exitSide.edges.at(-1)!, getReverseEdge(entrySide.edges.at(-1)!)) > 0
  );
}

function findArmSections(graph: RoadGraph, ringNode: number): RoadSection[] {
  return getStreetEdges(graph, ringNode).flatMap(
    (edge) => findRoadSection(graph, edge, MAX_ISLAND_SIDE_LENGTH_M) ?? [],
  );
}

/** Returns the first node from the end of `ringEdge` onwards at which a street meets the ring. */
function findNextArmNode(graph: RoadGraph, ringEdge: number): number {
  const node = graph.getEndNode(ringEdge);
  const nextEdge = getArmEdges(graph, node).find((edge) => isRingEdge(graph, edge));
  return nextEdge === undefined || getStreetEdges(graph, node).length > 2 ? node : findNextArmNode(graph, nextEdge);
}

function makeOneWay(graph: RoadGraph, { edgeFlags }: RoadGraphArrays, edge: number): void {
  if (graph.hasFlag(edge, EdgeFlag.OneWay)) return;
  const reverseEdge = getReverseEdge(edge);
  edgeFlags[edge]! |= EdgeFlag.OneWay | EdgeFlag.InferredOneWay;
  edgeFlags[reverseEdge]! |= EdgeFlag.OneWay | EdgeFlag.InferredOneWay;
  edgeFlags[reverseEdge]! &= ~(EdgeFlag.LegalDirection | EdgeFlag.Routable);
}
