import { getTurnAngleDeg } from '@third-exit/core/geo';
import { EdgeFlag, getEdgeTurnAngleDeg, getReverseEdge, RoadClass, type RoadGraph } from '../graph/road-graph';
import { getArmBearingDeg } from './road-sections';

/** An arm within this angle of the approach direction is in line with it. */
export const MAX_IN_LINE_ANGLE_DEG = 20;
/** An arm within this angle lies ahead. */
export const MAX_AHEAD_ANGLE_DEG = 40;
/** A road that turns by more than this at a junction has a corner, not a bend. */
export const MAX_BEND_ANGLE_DEG = 60;
/** An arm beyond this angle points back along the approach. */
export const MAX_SIDE_ANGLE_DEG = 145;

export type Side = 'left' | 'right';

/** A road that meets a junction, as the approaching driver sees it. */
export interface Arm {
  /** Starts at the junction and leads away from it. */
  edge: number;
  /** The turn that leads into the arm: negative to the left, positive to the right. */
  angleDeg: number;
  /** The same turn, measured between the two segments that touch the junction. It is smaller on a curve. */
  vertexAngleDeg: number;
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
  const createArm = (edge: number): Arm => ({
    edge,
    angleDeg: getTurnAngleDeg(approachBearingDeg, getArmBearingDeg(graph, edge)),
    vertexAngleDeg: getEdgeTurnAngleDeg(graph, approachEdge, edge),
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

/** Returns true when the turn into `arm` happens at the junction itself and not along a curve. */
export function isSquareCorner(arm: Arm): boolean {
  return Math.abs(arm.vertexAngleDeg) > MAX_BEND_ANGLE_DEG;
}
