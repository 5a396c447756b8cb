import {
  getBearingDeg,
  getDistanceM,
  getTurnAngleDeg,
  interpolateCoordinate,
  type Coordinate,
} from '@third-exit/core/geo';
import {
  EdgeFlag,
  getAbsoluteTurnDeg,
  getNodeCoordinate,
  getReverseEdge,
  NO_EDGE,
  RoadClass,
  TrafficControl,
  type RoadGraph,
} from '../graph/road-graph';

/** A bearing is measured over this length, which evens out the curve at the mouth of a road. */
const BEARING_LENGTH_M = 20;
/** A road is followed through a junction only when it turns by less than this. */
const MAX_CONTINUATION_ANGLE_DEG = 50;
/** Two-way roads cannot diverge at a smaller angle than this, although a slip road can. */
const MAX_DUPLICATE_ANGLE_DEG = 3;

/** The results of `getArmBearingDeg` for each graph, indexed by edge. An element is 0 until it is computed. */
const armBearingCaches = new WeakMap<RoadGraph, Float64Array>();

/** The consecutive edges between two street junctions. */
export interface RoadSection {
  edges: number[];
  startNode: number;
  endNode: number;
  lengthM: number;
}

/** Returns true for a road that is neither a service road nor a driveway, whatever its access rules. */
function isStreet(graph: RoadGraph, edge: number): boolean {
  return graph.getRoadClass(edge) < RoadClass.Service;
}

export function getStreetEdges(graph: RoadGraph, node: number): number[] {
  return getArmEdgesAbove(graph, node, RoadClass.Service);
}

/** Returns the edges from `node` that a driver sees as roads. */
export function getVisibleEdges(graph: RoadGraph, node: number): number[] {
  return getArmEdgesAbove(graph, node, RoadClass.Driveway);
}

/** Returns the edges from `node` whose class is more important than `roadClass`, except `excludedEdge`. */
function getArmEdgesAbove(graph: RoadGraph, node: number, roadClass: RoadClass, excludedEdge = NO_EDGE): number[] {
  const edges: number[] = [];
  for (let armIndex = 0; armIndex < graph.getArmCount(node); armIndex += 1) {
    const edge = graph.getArmEdge(node, armIndex);
    if (edge !== excludedEdge && graph.getRoadClass(edge) < roadClass) edges.push(edge);
  }
  return edges;
}

/** Returns true when two edges start with the same segment, which happens where a road is mapped twice. */
export function isDuplicateEdge(graph: RoadGraph, first: number, second: number): boolean {
  return (
    graph.getStartNode(first) === graph.getStartNode(second) &&
    Math.abs(getTurnAngleDeg(graph.getStartBearingDeg(first), graph.getStartBearingDeg(second))) <=
      (graph.hasFlag(first, EdgeFlag.OneWay) || graph.hasFlag(second, EdgeFlag.OneWay) ? 0 : MAX_DUPLICATE_ANGLE_DEG)
  );
}

function isRingNode(graph: RoadGraph, node: number): boolean {
  for (let armIndex = 0; armIndex < graph.getArmCount(node); armIndex += 1) {
    if (graph.hasFlag(graph.getArmEdge(node, armIndex), EdgeFlag.Roundabout)) return true;
  }
  return false;
}

export function endsAtRoundabout(graph: RoadGraph, edge: number): boolean {
  return graph.getEndControl(edge) === TrafficControl.MiniRoundabout || isRingNode(graph, graph.getEndNode(edge));
}

/**
 * Returns the section that starts with `firstEdge`, or null when it is longer than `maxLengthM` or ends at a roundabout
 * or a dead end.
 */
export function findRoadSection(graph: RoadGraph, firstEdge: number, maxLengthM: number): RoadSection | null {
  const edges: number[] = [];
  let lengthM = 0;
  let edge: number | undefined = firstEdge;
  while (edge !== undefined) {
    edges.push(edge);
    lengthM += graph.getLengthM(edge);
    if (lengthM > maxLengthM || endsAtRoundabout(graph, edge)) return null;
    const onwardEdges = getOnwardStreetEdges(graph, edge);
    if (onwardEdges.length > 1) {
      return { edges, startNode: graph.getStartNode(firstEdge), endNode: graph.getEndNode(edge), lengthM };
    }
    edge = onwardEdges.find((onwardEdge) => onwardEdge !== firstEdge);
  }
  return null;
}

/** Returns the street edges from the end node of `edge`, except its reverse. */
export function getOnwardStreetEdges(graph: RoadGraph, edge: number): number[] {
  return getArmEdgesAbove(graph, graph.getEndNode(edge), RoadClass.Service, getReverseEdge(edge));
}

/** Returns the onward street edges that one-way rules allow. */
export function getLegalOnwardEdges(graph: RoadGraph, edge: number): number[] {
  return getOnwardStreetEdges(graph, edge).filter((toEdge) => graph.hasFlag(toEdge, EdgeFlag.LegalDirection));
}

/** Returns the direction in which the road of `edge` leaves its start node, as a driver sees it. */
export function getArmBearingDeg(graph: RoadGraph, edge: number): number {
  if (!armBearingCaches.has(graph)) armBearingCaches.set(graph, new Float64Array(graph.edgeCount));
  const bearingsDeg = armBearingCaches.get(graph)!;
  bearingsDeg[edge] ||= getBearingDeg(
    getNodeCoordinate(graph, graph.getStartNode(edge)),
    getCoordinateAlongRoad(graph, edge, BEARING_LENGTH_M),
  );
  return bearingsDeg[edge];
}

/** Returns the position `distanceM` along the road of `firstEdge`, or the end of the road when that is nearer. */
export function getCoordinateAlongRoad(graph: RoadGraph, firstEdge: number, distanceM: number): Coordinate {
  let position = getNodeCoordinate(graph, graph.getStartNode(firstEdge));
  let remainingM = distanceM;
  const visitedEdges: number[] = [];
  let edge: number | undefined = firstEdge;
  while (edge !== undefined && !visitedEdges.includes(edge)) {
    visitedEdges.push(edge);
    for (const vertex of graph.getCoordinates(edge)) {
      const segmentLengthM = getDistanceM(position, vertex);
      if (segmentLengthM > remainingM) return interpolateCoordinate(position, vertex, remainingM / segmentLengthM);
      remainingM -= segmentLengthM;
      position = vertex;
    }
    edge = findContinuationEdge(graph, edge);
  }
  return position;
}

/** Returns the edge along which the road of `edge` continues, if it does. */
export function findContinuationEdge(graph: RoadGraph, edge: number): number | undefined {
  if (endsAtRoundabout(graph, edge)) return undefined;
  const onwardEdges = getVisibleEdges(graph, graph.getEndNode(edge)).filter(
    (toEdge) => toEdge !== getReverseEdge(edge) && isStreet(graph, toEdge) === isStreet(graph, edge),
  );
  if (onwardEdges.length === 1) return onwardEdges[0];
  const aheadEdges = onwardEdges.filter(
    (toEdge) => getAbsoluteTurnDeg(graph, edge, toEdge) < MAX_CONTINUATION_ANGLE_DEG,
  );
  return findStraightestEdge(graph, edge, aheadEdges);
}

export function findStraightestEdge(
  graph: RoadGraph,
  fromEdge: number,
  toEdges: readonly number[],
): number | undefined {
  return toEdges.toSorted(
    (first, second) => getAbsoluteTurnDeg(graph, fromEdge, first) - getAbsoluteTurnDeg(graph, fromEdge, second),
  )[0];
}
