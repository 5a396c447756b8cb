import { getReverseEdge, TrafficControl, type RoadGraph } from '../graph/road-graph';
import { isStreetArm } from './junction-arms';
import type { JunctionPassage } from './passage';
import { getOnwardStreetEdges } from './road-sections';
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

function endsAtStreetJunction(graph: RoadGraph, edge: number): boolean {
  return getOnwardStreetEdges(graph, edge).length > 1;
}

/** Returns true when lights face the traffic that comes towards the junction along `armEdge`. */
function hasLightsOnArm(graph: RoadGraph, armEdge: number): boolean {
  let edge = armEdge;
  let distanceM = graph.getLengthM(edge);
  while (distanceM <= MAX_STOP_LINE_DISTANCE_M) {
    const [nextEdge, ...branchEdges] = getOnwardStreetEdges(graph, edge);
    if (nextEdge === undefined || branchEdges.length > 0) return false;
    if (endsAtLights(graph, getReverseEdge(nextEdge))) return true;
    edge = nextEdge;
    distanceM += graph.getLengthM(edge);
  }
  return false;
}
