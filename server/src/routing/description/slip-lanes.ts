import { getReverseEdge, RoadClass, type RoadGraph } from '../graph/road-graph';
import {
  createJunctionArms,
  getDeviationDeg,
  getSeparationDeg,
  getSide,
  isSameRoad,
  isStreetArm,
  liesOnSide,
  MAX_BEND_ANGLE_DEG,
  MAX_SIDE_ANGLE_DEG,
  type Arm,
  type JunctionArms,
  type Side,
} from './junction-arms';
import type { JunctionPassage } from './passage';
import { findRoadSection, findStraightestEdge, getLegalOnwardEdges, type RoadSection } from './road-sections';
import type { RouteTrace } from './route-trace';

const MAX_LANE_LENGTH_M = 120;
const MIN_LANE_TURN_DEG = 45;
/** A one-way street that runs in line with the road after it is the start of that road, not a lane into it. */
const MIN_LANE_BEND_DEG = 10;
const MAX_MERGE_ANGLE_DEG = 80;

/** Joins the two ends of a short slip lane into one turn. Returns null when the exit is not such a lane. */
export function extendOverSlipLane({ graph, edges }: RouteTrace, passage: JunctionPassage): JunctionPassage | null {
  const { approach, exit: lane, otherArms } = passage;
  const section = findLaneSection(graph, lane);
  if (!section) return null;
  const exitIndex = passage.exitIndex + section.edges.length;
  const exitEdge = edges[exitIndex];
  if (exitEdge === undefined) return null;
  const exit = findLaneDestination(graph, approach, lane, exitEdge);
  if (!exit || (!lane.isLink && getSeparationDeg(lane, exit) < MIN_LANE_BEND_DEG)) return null;

  const leavesCarriageway = otherArms.some(
    (arm) =>
      arm.isOutbound &&
      isStreetArm(arm) &&
      (lane.isLink || (!arm.isLink && arm.rank <= lane.rank)) &&
      getDeviationDeg(arm) <= MAX_BEND_ANGLE_DEG &&
      liesOnSide(lane, getSide(exit), arm),
  );
  if (!leavesCarriageway || !isPlainMerge(graph, section.edges.at(-1)!, exitEdge, getSide(exit))) return null;
  return { ...passage, exit, exitIndex, usesSlipLane: true };
}

/** Returns true when the end of a slip lane needs no point of its own. */
function isPlainMerge(graph: RoadGraph, laneEdge: number, exitEdge: number, side: Side): boolean {
  const otherEdges = getLegalOnwardEdges(graph, laneEdge).filter((edge) => edge !== exitEdge);
  const { exit, otherArms } = createJunctionArms(graph, laneEdge, exitEdge, otherEdges);
  // Any choice at the end of a lane on the right involves crossing traffic.
  const hasChoice = otherArms.some((arm) => side === 'right' || liesOnSide(arm, 'left', exit));
  return !hasChoice && getDeviationDeg(exit) <= MAX_MERGE_ANGLE_DEG;
}

/** Gives a turn lane that the route passes the angle of the road it leads to, so that it is not taken for a fork. */
export function resolveTurnLane(graph: RoadGraph, { approach, exit }: JunctionArms, arm: Arm): Arm {
  const leavesRoute = !exit.isLink && (arm.isLink || getDeviationDeg(arm) > getDeviationDeg(exit));
  const section = leavesRoute && arm.roadClass !== RoadClass.Motorway ? findLaneSection(graph, arm) : null;
  if (!section) return arm;
  const lastEdge = section.edges.at(-1)!;
  const mergeEdge = findStraightestEdge(graph, lastEdge, getLegalOnwardEdges(graph, lastEdge));
  const destination = mergeEdge === undefined ? null : findLaneDestination(graph, approach, arm, mergeEdge);
  return destination && liesOnSide(arm, getSide(destination), exit) ? { ...arm, angleDeg: destination.angleDeg } : arm;
}

function findLaneSection(graph: RoadGraph, lane: Arm): RoadSection | null {
  const leadsForward = lane.isOneWay && lane.isOutbound && getDeviationDeg(lane) <= MAX_BEND_ANGLE_DEG;
  return leadsForward ? findRoadSection(graph, lane.edge, MAX_LANE_LENGTH_M) : null;
}

/** Returns `mergeEdge` as seen from the approach, or null when `lane` is a street of its own or makes no turn. */
function findLaneDestination(graph: RoadGraph, approach: Arm, lane: Arm, mergeEdge: number): Arm | null {
  const destination = createJunctionArms(graph, getReverseEdge(approach.edge), mergeEdge, []).exit;
  const isLane = lane.isLink || lane.name === null || isSameRoad(lane, approach) || isSameRoad(lane, destination);
  const turnDeg = getDeviationDeg(destination);
  return isLane && turnDeg >= MIN_LANE_TURN_DEG && turnDeg <= MAX_SIDE_ANGLE_DEG ? destination : null;
}
