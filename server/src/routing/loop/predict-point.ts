import { MAX_STOP_LINE_DISTANCE_M } from '../description/junction-control';
import {
  EdgeFlag,
  getEdgeTurnAngleDeg,
  getReverseEdge,
  RoadClass,
  TrafficControl,
  type RoadGraph,
} from '../graph/road-graph';
import { MIN_TURN_ANGLE_DEG } from '../search/edge-search';

const MIN_SHARP_TURN_ANGLE_DEG = 130;
const ANNOUNCED_CONTROLS = [TrafficControl.TrafficLights, TrafficControl.StopSign, TrafficControl.YieldSign];

export interface PredictedPoint {
  kind: 'roundabout' | 'left' | 'right' | 'ahead';
  hasLights: boolean;
  isSharp: boolean;
  /** Both the approach and the exit are residential streets. */
  isInEstate: boolean;
}

const ROUNDABOUT: PredictedPoint = { kind: 'roundabout', hasLights: false, isSharp: false, isInEstate: false };

/**
 * Predicts the route point between the last of `approachEdges` and `exitEdge` from that one node, cheaply enough to
 * run on every turn of a town. `extractManoeuvres` decides the real points of the finished loop.
 */
export function predictPoint(
  graph: RoadGraph,
  approachEdges: readonly number[],
  exitEdge: number,
): PredictedPoint | null {
  const approachEdge = approachEdges[approachEdges.length - 1]!;
  if (graph.hasFlag(approachEdge, EdgeFlag.Roundabout)) return null;
  if (graph.hasFlag(exitEdge, EdgeFlag.Roundabout)) return ROUNDABOUT;
  if (graph.getEndControl(approachEdge) === TrafficControl.MiniRoundabout) return ROUNDABOUT;

  const sideClass = getSideRoadClass(graph, approachEdge, exitEdge);
  if (sideClass >= RoadClass.Service) return null;
  const approachClass = graph.getRoadClass(approachEdge);
  const exitClass = graph.getRoadClass(exitEdge);
  const lesserClass = Math.max(approachClass, exitClass);
  const angleDeg = getEdgeTurnAngleDeg(graph, approachEdge, exitEdge);
  const followsMainRoad = approachClass === exitClass && exitClass < Math.min(sideClass, RoadClass.Unclassified);
  const isTurn = Math.abs(angleDeg) >= MIN_TURN_ANGLE_DEG && !followsMainRoad;
  const meetsMainRoad = sideClass < Math.min(lesserClass, RoadClass.Unclassified);
  const control = findStopLineControl(graph, approachEdges);
  if (!isTurn && !meetsMainRoad && control === TrafficControl.None) return null;

  const side = angleDeg < 0 ? 'left' : 'right';
  return {
    kind: isTurn ? side : 'ahead',
    hasLights: control === TrafficControl.TrafficLights,
    isSharp: Math.abs(angleDeg) >= MIN_SHARP_TURN_ANGLE_DEG,
    isInEstate: Math.min(approachClass, exitClass) >= RoadClass.Residential,
  };
}

/** Returns the most important class among the arms that the path does not use. */
function getSideRoadClass(graph: RoadGraph, approachEdge: number, exitEdge: number): RoadClass {
  const node = graph.getEndNode(approachEdge);
  const armCount = graph.getArmCount(node);
  let sideClass = RoadClass.Driveway;
  for (let armIndex = 0; armIndex < armCount; armIndex += 1) {
    const arm = graph.getArmEdge(node, armIndex);
    if (arm !== exitEdge && arm !== getReverseEdge(approachEdge))
      sideClass = Math.min(sideClass, graph.getRoadClass(arm));
  }
  return sideClass;
}

function findStopLineControl(graph: RoadGraph, approachEdges: readonly number[]): TrafficControl {
  let distanceM = 0;
  for (let index = approachEdges.length - 1; index >= 0 && distanceM <= MAX_STOP_LINE_DISTANCE_M; index -= 1) {
    const control = graph.getEndControl(approachEdges[index]!);
    if (ANNOUNCED_CONTROLS.includes(control)) return control;
    distanceM += graph.getLengthM(approachEdges[index]!);
  }
  return TrafficControl.None;
}
