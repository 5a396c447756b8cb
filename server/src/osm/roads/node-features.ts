import {
  EdgeFlag,
  getAbsoluteTurnDeg,
  getArmEdges,
  getReverseEdge,
  RoadClass,
  TrafficControl,
  type RoadGraph,
} from '../../routing/graph/road-graph';
import type { RoadGraphArrays } from '../../routing/graph/road-graph-arrays';
import type { NodeFeature } from '../tags/node-tags';

/** A sign or signal within this distance of a junction controls the entry to that junction. */
const MAX_STOP_LINE_DISTANCE_M = 40;
const MAX_THROUGH_ROAD_TURN_DEG = 40;

/** Applies a node's barrier, toll and traffic control to the edges that meet there. */
export function applyNodeFeature(graph: RoadGraph, arrays: RoadGraphArrays, node: number, feature: NodeFeature): void {
  for (const armEdge of getArmEdges(graph, node)) {
    const approachEdge = getReverseEdge(armEdge);
    for (const edge of [armEdge, approachEdge]) {
      if (feature.isBlocked) arrays.edgeFlags[edge]! &= ~EdgeFlag.Routable;
      if (feature.isTolled) arrays.edgeFlags[edge]! |= EdgeFlag.Toll;
    }
    if (isControlledApproach(graph, approachEdge, feature)) arrays.edgeEndControls[approachEdge] = feature.control;
  }
}

function isControlledApproach(graph: RoadGraph, edge: number, { control, direction }: NodeFeature): boolean {
  const isSign = control === TrafficControl.StopSign || control === TrafficControl.YieldSign;
  if (direction === 'both' || (!isSign && control !== TrafficControl.TrafficLights)) return true;

  const onwardEdges = getOnwardEdges(graph, edge);
  if (onwardEdges.length > 1) return !isSign || isMinorApproach(graph, edge);
  if (direction !== null) return direction === (edge % 2 === 0 ? 'forward' : 'backward');
  // Without a direction tag, the control faces the traffic that is heading for the nearer junction.
  return onwardEdges.every(
    (onwardEdge) => getJunctionDistanceM(graph, edge) <= getJunctionDistanceM(graph, getReverseEdge(onwardEdge)),
  );
}

/** Decides whether a sign that is mapped on the junction node itself applies to `edge`. */
function isMinorApproach(graph: RoadGraph, edge: number): boolean {
  const onwardEdges = getOnwardEdges(graph, edge);
  const roadClass = graph.getRoadClass(edge);
  const crossingEdges = onwardEdges.filter(
    (onwardEdge) => getAbsoluteTurnDeg(graph, edge, onwardEdge) > MAX_THROUGH_ROAD_TURN_DEG,
  );
  return crossingEdges.filter((crossingEdge) => graph.getRoadClass(crossingEdge) <= roadClass).length >= 2;
}

/** Returns the distance from the end of `edge` to the next junction, or Infinity beyond the stop line distance. */
function getJunctionDistanceM(graph: RoadGraph, edge: number): number {
  let distanceM = 0;
  let onwardEdges = getOnwardEdges(graph, edge);
  while (onwardEdges.length === 1 && onwardEdges[0] !== edge && distanceM <= MAX_STOP_LINE_DISTANCE_M) {
    distanceM += graph.getLengthM(onwardEdges[0]!);
    onwardEdges = getOnwardEdges(graph, onwardEdges[0]!);
  }
  return onwardEdges.length > 1 && distanceM <= MAX_STOP_LINE_DISTANCE_M ? distanceM : Infinity;
}

function getOnwardEdges(graph: RoadGraph, edge: number): number[] {
  return getArmEdges(graph, graph.getEndNode(edge)).filter(
    (armEdge) => armEdge !== getReverseEdge(edge) && graph.getRoadClass(armEdge) !== RoadClass.Driveway,
  );
}
