import { getBearingDeg, getDistanceM, getTurnAngleDeg } from '@third-exit/core/geo';
import { convertDegToRad } from '@third-exit/core/math';
import {
  EdgeFlag,
  getEdgeTurnAngleDeg,
  getNodeCoordinate,
  getReverseEdge,
  RoadClass,
  type RoadGraph,
} from '../graph/road-graph';
import { getArmBearingDeg } from './road-sections';

/** An arm within this angle of the approach direction is in line with it. */
export const MAX_IN_LINE_ANGLE_DEG = 20;
/** An arm within this angle lies ahead. */
export const MAX_AHEAD_ANGLE_DEG = 40;
/** A road that turns by more than this at a junction has a corner, not a bend. */
export const MAX_BEND_ANGLE_DEG = 60;
/** An arm beyond this angle points back along the approach. */
export const MAX_SIDE_ANGLE_DEG = 145;

/** An arm that starts further than this to one side of the approach is not in front of the driver. */
const MAX_FACING_OFFSET_M = 18;

export type Side = 'left' | 'right';

/** A road that meets a junction, as the approaching driver sees it. */
export interface Arm {
  /** Starts at the junction and leads away from it. */
  edge: number;
  /** The turn that leads into the arm: negative to the left, positive to the right. */
  angleDeg: number;
  /** The same turn, measured between the two segments that touch the junction. It is smaller on a curve. */
  vertexAngleDeg: number;
  /** The distance of the arm's first node from the line of the approach: negative to the left, positive to the right. */
  lateralOffsetM: number;
  roadClass: RoadClass;
  /** The road class, with the minor classes merged because they look alike. A lower rank is a more important road. */
  rank: RoadClass;
  name: string | null;
  ref: string | null;
  /** False when one-way traffic only comes out of the arm. */
  isOutbound: boolean;
  isOneWay: boolean;
  isLink: boolean;
}

export interface JunctionArms {
  approach: Arm;
  exit: Arm;
  /** The arms that the route neither arrives nor leaves by. */
  otherArms: Arm[];
}

export function createJunctionArms(
  graph: RoadGraph,
  approachEdge: number,
  exitEdge: number,
  otherEdges: readonly number[],
): JunctionArms {
  const approachBearingDeg = getArmBearingDeg(graph, getReverseEdge(approachEdge)) + 180;
  const entryNode = graph.getEndNode(approachEdge);
  const createArm = (edge: number): Arm => ({
    edge,
    angleDeg: getTurnAngleDeg(approachBearingDeg, getArmBearingDeg(graph, edge)),
    vertexAngleDeg: getEdgeTurnAngleDeg(graph, approachEdge, edge),
    lateralOffsetM: getLateralOffsetM(graph, entryNode, approachBearingDeg, graph.getStartNode(edge)),
    roadClass: graph.getRoadClass(edge),
    rank: getRank(graph.getRoadClass(edge)),
    name: graph.getRoadName(edge),
    ref: graph.getRoadRef(edge),
    isOutbound: graph.hasFlag(edge, EdgeFlag.LegalDirection),
    isOneWay: graph.hasFlag(edge, EdgeFlag.OneWay),
    isLink: graph.hasFlag(edge, EdgeFlag.Link),
  });
  return {
    approach: createArm(getReverseEdge(approachEdge)),
    exit: createArm(exitEdge),
    otherArms: otherEdges.map(createArm),
  };
}

function getLateralOffsetM(graph: RoadGraph, entryNode: number, approachBearingDeg: number, node: number): number {
  if (node === entryNode) return 0;
  const entry = getNodeCoordinate(graph, entryNode);
  const position = getNodeCoordinate(graph, node);
  const angleDeg = getBearingDeg(entry, position) - approachBearingDeg;
  return getDistanceM(entry, position) * Math.sin(convertDegToRad(angleDeg));
}

function getRank(roadClass: RoadClass): RoadClass {
  const isMinor = roadClass === RoadClass.Residential || roadClass === RoadClass.LivingStreet;
  return isMinor ? RoadClass.Unclassified : roadClass;
}

export function isStreetArm(arm: Arm): boolean {
  return arm.rank < RoadClass.Service;
}

export function getSide(arm: Arm): Side {
  return arm.angleDeg < 0 ? 'left' : 'right';
}

/** Returns the size of the turn that leads into `arm`. */
export function getDeviationDeg(arm: Arm): number {
  return Math.abs(arm.angleDeg);
}

/** Returns the angle between two arms: 180 when they are in line. */
export function getSeparationDeg(first: Arm, second: Arm): number {
  return Math.abs(getTurnAngleDeg(first.angleDeg, second.angleDeg));
}

/** Compares names when both arms have one, and route numbers otherwise. */
export function isSameRoad(first: Arm, second: Arm): boolean {
  if (first.name !== null && second.name !== null) return first.name === second.name;
  return first.ref !== null && first.ref === second.ref;
}

/** Returns true when `arm` lies further towards `side` than `reference` does. */
export function liesOnSide(arm: Arm, side: Side, reference: Arm): boolean {
  return side === 'left' ? arm.angleDeg < reference.angleDeg : arm.angleDeg > reference.angleDeg;
}

/** Returns the street arms on `side` that neither lie ahead nor point back. */
export function getSideArms(arms: readonly Arm[], side: Side): Arm[] {
  return arms.filter(
    (arm) => isStreetArm(arm) && getSide(arm) === side && !liesAhead(arm) && getDeviationDeg(arm) <= MAX_SIDE_ANGLE_DEG,
  );
}

export function liesAhead(arm: Arm): boolean {
  return getDeviationDeg(arm) <= MAX_AHEAD_ANGLE_DEG;
}

/** Returns false for an arm of a wide junction that the driver reaches only after turning. */
export function startsInFront(arm: Arm): boolean {
  return Math.abs(arm.lateralOffsetM) <= MAX_FACING_OFFSET_M;
}

/** Returns true when the turn into `arm` happens at the junction itself and not along a curve. */
export function isSquareCorner(arm: Arm): boolean {
  return Math.abs(arm.vertexAngleDeg) > MAX_BEND_ANGLE_DEG;
}
