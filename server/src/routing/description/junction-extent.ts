import { getBearingDeg, getDistanceM, getTurnAngleDeg } from '@third-exit/core/geo';
import {
  EdgeFlag,
  getAbsoluteTurnDeg,
  getNodeCoordinate,
  getReverseEdge,
  getRoadIndex,
  type RoadGraph,
} from '../graph/road-graph';
import { endsAtSignalisedJunction } from './junction-control';
import {
  findRoadSection,
  getArmBearingDeg,
  getOnwardStreetEdges,
  getStreetEdges,
  type RoadSection,
} from './road-sections';

/** The longest road that can lie inside a junction, as a gap in a median or a side of a traffic island. */
const MAX_INTERNAL_LENGTH_M = 45;
const MAX_MEDIAN_WIDTH_M = 32;
const MAX_ISLAND_PERIMETER_M = 110;
const MIN_ISLAND_SIDE_COUNT = 3;
const MAX_ISLAND_SIDE_COUNT = 4;
/** Side roads that are staggered by less than this look like one crossroads. */
export const MAX_STAGGER_M = 12;
/** The same, when one set of lights controls both side roads. */
const MAX_SIGNALISED_STAGGER_M = 30;
const MAX_JUNCTION_RADIUS_M = 60;
const MIN_OPPOSING_ANGLE_DEG = 135;
const MIN_CROSSING_ANGLE_DEG = 35;

/** The nodes that a driver sees as one junction, and the roads between them. */
export interface JunctionExtent {
  nodes: Set<number>;
  internalRoadIndices: Set<number>;
}

export function createNodeExtent(node: number): JunctionExtent {
  return { nodes: new Set([node]), internalRoadIndices: new Set() };
}

/** Returns the junction between two route edges. It grows neither back along the route nor into `excludedNodes`. */
export function findJunctionExtent(
  graph: RoadGraph,
  approachEdge: number,
  nextEdge: number,
  excludedNodes: ReadonlySet<number>,
): JunctionExtent {
  const entryNode = graph.getEndNode(approachEdge);
  const entry = getNodeCoordinate(graph, entryNode);
  const extent = createNodeExtent(entryNode);
  // Iterating a Set also visits the elements that are added during the iteration.
  for (const node of extent.nodes) {
    const streetEdges = getStreetEdges(graph, node);
    if (streetEdges.length < 3) continue;
    for (const edge of streetEdges) {
      if (edge === getReverseEdge(approachEdge) || extent.internalRoadIndices.has(getRoadIndex(edge))) continue;
      const section = findRoadSection(graph, edge, MAX_INTERNAL_LENGTH_M);
      if (!section || excludedNodes.has(section.endNode)) continue;
      const isPassedBy = node === entryNode && edge !== nextEdge;
      const isInternal = isPassedBy
        ? leadsToFarSide(graph, section, approachEdge, nextEdge)
        : isInsideJunction(graph, section);
      if (!isInternal) continue;
      const isTooFar = getDistanceM(entry, getNodeCoordinate(graph, section.endNode)) > MAX_JUNCTION_RADIUS_M;
      if (isTooFar && section.lengthM > MAX_STAGGER_M) continue;
      for (const internalEdge of section.edges) {
        extent.internalRoadIndices.add(getRoadIndex(internalEdge));
        extent.nodes.add(graph.getEndNode(internalEdge));
      }
    }
  }
  return extent;
}

/**
 * A road that the route passes by is one arm, however it divides later. The exceptions lead to the far side of the
 * junction: a gap in a median, and the stagger of a crossroads at which the route turns.
 */
function leadsToFarSide(graph: RoadGraph, section: RoadSection, approachEdge: number, nextEdge: number): boolean {
  const isTurn = (edge: number) => getAbsoluteTurnDeg(graph, approachEdge, edge) >= MIN_CROSSING_ANGLE_DEG;
  return (
    (section.lengthM <= MAX_STAGGER_M && isTurn(section.edges[0]!) && isTurn(nextEdge)) || crossesMedian(graph, section)
  );
}

function isInsideJunction(graph: RoadGraph, section: RoadSection): boolean {
  return isStagger(graph, section) || crossesMedian(graph, section) || bordersIsland(graph, [section]);
}

function isStagger(graph: RoadGraph, { edges, lengthM }: RoadSection): boolean {
  if (lengthM <= MAX_STAGGER_M) return true;
  const arrivalEdges = [getReverseEdge(edges[0]!), edges.at(-1)!];
  return lengthM <= MAX_SIGNALISED_STAGGER_M && arrivalEdges.every((edge) => endsAtSignalisedJunction(graph, edge));
}

/** Returns true when one-way roads cross both ends of `section` in opposite directions. */
function crossesMedian(graph: RoadGraph, section: RoadSection): boolean {
  if (section.lengthM > MAX_MEDIAN_WIDTH_M) return false;
  const sectionBearingDeg = getBearingDeg(
    getNodeCoordinate(graph, section.startNode),
    getNodeCoordinate(graph, section.endNode),
  );
  const getCrossTrafficBearingsDeg = (arrivalEdge: number) =>
    getOnwardStreetEdges(graph, arrivalEdge)
      .filter((edge) => graph.hasFlag(edge, EdgeFlag.OneWay))
      .map((edge) => getArmBearingDeg(graph, edge) + (graph.hasFlag(edge, EdgeFlag.LegalDirection) ? 0 : 180))
      .filter((bearingDeg) => {
        const angleDeg = Math.abs(getTurnAngleDeg(sectionBearingDeg, bearingDeg));
        return angleDeg >= MIN_CROSSING_ANGLE_DEG && angleDeg <= 180 - MIN_CROSSING_ANGLE_DEG;
      });
  const endBearingsDeg = getCrossTrafficBearingsDeg(section.edges.at(-1)!);
  return getCrossTrafficBearingsDeg(getReverseEdge(section.edges[0]!)).some((startDeg) =>
    endBearingsDeg.some((endDeg) => Math.abs(getTurnAngleDeg(startDeg, endDeg)) >= MIN_OPPOSING_ANGLE_DEG),
  );
}

/** Returns true when the consecutive `sides` can be extended into a cycle that is too small to be a block. */
function bordersIsland(graph: RoadGraph, sides: readonly RoadSection[]): boolean {
  const lastSide = sides.at(-1)!;
  if (lastSide.endNode === sides[0]!.startNode) return sides.length >= MIN_ISLAND_SIDE_COUNT;
  if (sides.length === MAX_ISLAND_SIDE_COUNT || sides.some((side) => side.startNode === lastSide.endNode)) return false;
  const remainingM = sides.reduce((lengthM, side) => lengthM - side.lengthM, MAX_ISLAND_PERIMETER_M);
  return getOnwardStreetEdges(graph, lastSide.edges.at(-1)!).some((edge) => {
    const nextSide = findRoadSection(graph, edge, Math.min(MAX_INTERNAL_LENGTH_M, remainingM));
    return nextSide !== null && bordersIsland(graph, [...sides, nextSide]);
  });
}
