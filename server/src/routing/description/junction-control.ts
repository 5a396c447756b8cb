import { EdgeFlag, getReverseEdge, TrafficControl, type RoadGraph } from '../graph/road-graph';
import { isStreetArm } from './junction-arms';
import type { JunctionPassage } from './passage';
import { findContinuationEdge, getOnwardStreetEdges } from './road-sections';
import type { RouteTrace } from './route-trace';

/** The greatest distance from a stop line to the junction that it controls. */
export const MAX_STOP_LINE_DISTANCE_M = 45;

/** Returns the lights or sign that the driver meets at `junction`. Edges before `minEdgeIndex` are not examined. */
export function findJunctionControl(
  trace: RouteTrace,
  junction: JunctionPassage,
  minEdgeIndex: number,
): TrafficControl {
  const { graph, edges, endOffsetsM } = trace;
  const { approachIndex, exitIndex, otherArms } = junction;
  const minOffsetM = endOffsetsM[approachIndex]! - MAX_STOP_LINE_DISTANCE_M;
  let firstIndex = approachIndex;
  while (firstIndex > minEdgeIndex && endOffsetsM[firstIndex - 1]! >= minOffsetM) firstIndex -= 1;
  const approachEdges = edges.slice(firstIndex, approachIndex);
  const junctionEdges = edges.slice(approachIndex, exitIndex);

  const meetsLights = [...approachEdges, ...junctionEdges].some((edge) => endsAtLights(graph, edge));
  if (meetsLights && otherArms.some((arm) => hasLightsOnArm(graph, arm.edge))) return TrafficControl.TrafficLights;
  if (!otherArms.some(isStreetArm)) return TrafficControl.None;

  // With no evidence from another arm, only the controls after the previous side street belong to this junction.
  const ownEdges = approachEdges.slice(approachEdges.findLastIndex((edge) => endsAtStreetJunction(graph, edge)) + 1);
  const controls = [...ownEdges, ...junctionEdges].map((edge) => graph.getEndControl(edge));
  const hasLightsOnNode = junctionEdges.some((edge) => endsAtLights(graph, edge) && endsAtStreetJunction(graph, edge));
  // A stop line that is followed by pedestrian lights belongs to that crossing.
  const hasStopLine =
    controls.includes(TrafficControl.TrafficLights) && !controls.includes(TrafficControl.PedestrianLights);
  if (hasLightsOnNode || hasStopLine) return TrafficControl.TrafficLights;
  return (
    [TrafficControl.StopSign, TrafficControl.YieldSign].find((sign) => controls.includes(sign)) ?? TrafficControl.None
  );
}

/** Returns true for junction lights and pedestrian lights alike. */
export function endsAtLights(graph: RoadGraph, edge: number): boolean {
  const control = graph.getEndControl(edge);
  return control === TrafficControl.TrafficLights || control === TrafficControl.PedestrianLights;
}

/** Returns true when the end node of `edge` has lights, or when all the other roads into it have. */
export function endsAtSignalisedJunction(graph: RoadGraph, edge: number): boolean {
  if (endsAtLights(graph, edge)) return true;
  const armEdges = getOnwardStreetEdges(graph, edge);
  const unsignalisedEdges = armEdges.filter((armEdge) => !hasLightsOnArm(graph, armEdge));
  return (
    unsignalisedEdges.length < armEdges.length &&
    !unsignalisedEdges.some((armEdge) => graph.hasFlag(getReverseEdge(armEdge), EdgeFlag.LegalDirection))
  );
}

function endsAtStreetJunction(graph: RoadGraph, edge: number): boolean {
  return getOnwardStreetEdges(graph, edge).length > 1;
}

/** Returns true when lights face the traffic that comes towards the junction along `armEdge`. */
function hasLightsOnArm(graph: RoadGraph, armEdge: number): boolean {
  let edge = armEdge;
  let distanceM = graph.getLengthM(edge);
  while (distanceM <= MAX_STOP_LINE_DISTANCE_M) {
    const nextEdge = findContinuationEdge(graph, edge);
    if (nextEdge === undefined || nextEdge === armEdge) return false;
    if (endsAtLights(graph, getReverseEdge(nextEdge))) return true;
    edge = nextEdge;
    distanceM += graph.getLengthM(edge);
  }
  return false;
}
