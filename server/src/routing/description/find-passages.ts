import { EdgeFlag, getReverseEdge, getRoadIndex } from '../graph/road-graph';
import {
  createJunctionArms,
  getDeviationDeg,
  getSeparationDeg,
  isSameRoad,
  isStreetArm,
  type JunctionArms,
} from './junction-arms';
import { findJunctionExtent } from './junction-extent';
import { endsAtRoundabout, findRoadSection, getOnwardStreetEdges, getVisibleEdges } from './road-sections';
import type { JunctionSpan, RouteTrace } from './route-trace';

const MAX_SLIP_LANE_LENGTH_M = 120;
const MAX_SLIP_LANE_END_ANGLE_DEG = 60;
const MIN_SLIP_LANE_TURN_DEG = 50;
const MAX_CARRIAGEWAY_SEPARATION_DEG = 60;
const MAX_NAMED_CARRIAGEWAY_SEPARATION_DEG = 100;

export interface RoundaboutPassage extends JunctionSpan {
  type: 'roundabout';
}

export interface JunctionPassage extends JunctionSpan, JunctionArms {
  type: 'junction';
  /** The route leaves by a slip lane, and `exit` is the road that the slip lane joins. */
  usesSlipLane: boolean;
}

export type Passage = RoundaboutPassage | JunctionPassage;

/** Returns every roundabout and junction that the route passes through, in order, announced or not. */
export function findPassages(trace: RouteTrace): Passage[] {
  const passages: Passage[] = [];
  let edgeIndex = 0;
  while (edgeIndex < trace.edges.length - 1) {
    const passage = endsAtRoundabout(trace.graph, trace.edges[edgeIndex]!)
      ? findRoundaboutPassage(trace, edgeIndex)
      : findJunctionPassage(trace, edgeIndex);
    if (passage) passages.push(passage);
    edgeIndex = passage?.exitIndex ?? edgeIndex + 1;
  }
  return passages;
}

/** Returns null when the route starts or finishes on the ring, where it has no entry or no exit to count from. */
function findRoundaboutPassage({ graph, edges }: RouteTrace, approachIndex: number): RoundaboutPassage | null {
  if (graph.hasFlag(edges[approachIndex]!, EdgeFlag.Roundabout)) return null;
  let exitIndex = approachIndex + 1;
  while (exitIndex < edges.length && graph.hasFlag(edges[exitIndex]!, EdgeFlag.Roundabout)) exitIndex += 1;
  return exitIndex < edges.length ? { type: 'roundabout', approachIndex, exitIndex } : null;
}

function findJunctionPassage(trace: RouteTrace, approachIndex: number): JunctionPassage | null {
  const { graph, edges } = trace;
  const approachEdge = edges[approachIndex]!;
  const entryNode = graph.getEndNode(approachEdge);
  if (getVisibleEdges(graph, entryNode).length < 3) return null;

  const { nodes, internalRoadIndices } = findJunctionExtent(graph, entryNode);
  const isInternal = (edge: number) => internalRoadIndices.has(getRoadIndex(edge));
  let exitIndex = approachIndex + 1;
  while (exitIndex < edges.length - 1 && isInternal(edges[exitIndex]!)) exitIndex += 1;
  const exitEdge = edges[exitIndex]!;
  const otherEdges = [...nodes]
    .flatMap((node) => getVisibleEdges(graph, node))
    .filter((edge) => !isInternal(edge) && edge !== exitEdge && edge !== getReverseEdge(approachEdge));

  const arms = createJunctionArms(graph, approachEdge, exitEdge, otherEdges);
  if (isCarriagewaySplit(arms)) return null;
  const passage: JunctionPassage = { type: 'junction', approachIndex, exitIndex, ...arms, usesSlipLane: false };
  return extendOverSlipLane(trace, passage) ?? passage;
}

/** Returns true where a two-way road divides into two carriageways, or where they rejoin. */
function isCarriagewaySplit({ approach, exit, otherArms }: JunctionArms): boolean {
  const [opposite, ...remainingArms] = otherArms;
  if (!opposite?.isOneWay || remainingArms.length > 0 || approach.isOneWay === exit.isOneWay) return false;
  const own = approach.isOneWay ? approach : exit;
  const maxSeparationDeg =
    own.name === opposite.name ? MAX_NAMED_CARRIAGEWAY_SEPARATION_DEG : MAX_CARRIAGEWAY_SEPARATION_DEG;
  return own.isOutbound !== opposite.isOutbound && getSeparationDeg(own, opposite) <= maxSeparationDeg;
}

/** Joins the two ends of a short slip lane into one turn. Returns null when the exit is not such a lane. */
function extendOverSlipLane({ graph, edges }: RouteTrace, passage: JunctionPassage): JunctionPassage | null {
  const { approach, exit: lane, otherArms } = passage;
  const isDiverging = otherArms.some((arm) => arm.isOutbound && isStreetArm(arm));
  if (!lane.isOneWay || !isDiverging || getDeviationDeg(lane) > MAX_SLIP_LANE_END_ANGLE_DEG) return null;
  const section = findRoadSection(graph, lane.edge, MAX_SLIP_LANE_LENGTH_M);
  if (!section) return null;
  const exitIndex = passage.exitIndex + section.edges.length;
  const exitEdge = edges[exitIndex];
  if (exitEdge === undefined) return null;

  const lastLaneEdge = section.edges.at(-1)!;
  const mergeEdges = getOnwardStreetEdges(graph, lastLaneEdge).filter((edge) => edge !== exitEdge);
  const merge = createJunctionArms(graph, lastLaneEdge, exitEdge, mergeEdges);
  const isLane = lane.isLink || lane.name === null || isSameRoad(lane, approach) || isSameRoad(lane, merge.exit);
  const hasChoice = merge.otherArms.some((arm) => arm.isOutbound && getDeviationDeg(arm) < 110);
  if (!isLane || hasChoice || getDeviationDeg(merge.exit) > MAX_SLIP_LANE_END_ANGLE_DEG) return null;

  const otherEdges = otherArms.map((arm) => arm.edge);
  const arms = createJunctionArms(graph, edges[passage.approachIndex]!, exitEdge, otherEdges);
  if (getDeviationDeg(arms.exit) < MIN_SLIP_LANE_TURN_DEG) return null;
  return { ...passage, ...arms, exitIndex, usesSlipLane: true };
}
