import type { Landmark } from '@third-exit/core/api';
import { getTurnAngleDeg } from '@third-exit/core/geo';
import {
  getDeviationDeg,
  getSeparationDeg,
  getSide,
  getSideArms,
  isSquareCorner,
  isStreetArm,
  liesAhead,
  liesOnSide,
  MAX_AHEAD_ANGLE_DEG,
  MAX_BEND_ANGLE_DEG,
  MAX_IN_LINE_ANGLE_DEG,
  MAX_SIDE_ANGLE_DEG,
  type Arm,
  type Side,
} from './junction-arms';
import { endsAtLights, MAX_STOP_LINE_DISTANCE_M } from './junction-control';
import type { JunctionPassage } from './passage';
import type { RouteTrace } from './route-trace';

/** A driver takes a side road this near to pedestrian lights as being at the lights. */
const MAX_LIGHTS_DISTANCE_M = 25;
/** A one-way road that joins from further behind than this is a merging lane. */
const MAX_NO_ENTRY_ANGLE_DEG = 120;

/** Returns the roads on `side` that a driver who passes `junction` would count as turns. */
export function getPassedArms({ exit, otherArms }: JunctionPassage, side: Side): Arm[] {
  return otherArms.filter((arm) => liesOnSide(arm, side, exit) && looksLikeTurn(arm));
}

/** A no-entry street counts, because "next left" must never point at one. */
function looksLikeTurn(arm: Arm): boolean {
  if (!arm.isOneWay) return true;
  if (arm.isOutbound) return getDeviationDeg(arm) <= MAX_SIDE_ANGLE_DEG;
  return !arm.isLink && !liesAhead(arm) && getDeviationDeg(arm) <= MAX_NO_ENTRY_ANGLE_DEG;
}

/** Returns true when another street leaves the junction itself on the side of the exit, and is reached first. */
export function hasNearerTurn({ graph, edges }: RouteTrace, junction: JunctionPassage): boolean {
  const { approachIndex, exitIndex, exit, otherArms, usesSlipLane } = junction;
  const approachBearingDeg = graph.getEndBearingDeg(edges[approachIndex]!);
  const nodesBeforeTurn = edges
    .slice(approachIndex, exitIndex)
    .filter(
      (edge) => Math.abs(getTurnAngleDeg(approachBearingDeg, graph.getEndBearingDeg(edge))) <= MAX_AHEAD_ANGLE_DEG,
    )
    .map((edge) => graph.getEndNode(edge));
  return getSideArms(otherArms, getSide(exit)).some(
    (arm) =>
      arm.isOutbound &&
      !arm.isLink &&
      nodesBeforeTurn.includes(graph.getStartNode(arm.edge)) &&
      (usesSlipLane ? !arm.isOneWay && isSquareCorner(arm) : isSharperTurn(arm, exit)),
  );
}

/** Arms that are nearly parallel are the carriageways of one road, or a fork beyond the junction. */
function isSharperTurn(arm: Arm, exit: Arm): boolean {
  return liesOnSide(arm, getSide(exit), exit) && getSeparationDeg(arm, exit) > MAX_IN_LINE_ANGLE_DEG;
}

/** Returns true when a driver who is looking for the `landmark` of `junction` could find it at `passedJunction`. */
export function resemblesLandmark(
  trace: RouteTrace,
  passedJunction: JunctionPassage,
  junction: JunctionPassage,
  landmark: Landmark,
): boolean {
  if (!getPassedArms(passedJunction, getSide(junction.exit)).some(isStreetArm)) return false;
  if (landmark === 'end_of_road') return getDeviationDeg(passedJunction.exit) > MAX_BEND_ANGLE_DEG;
  if (landmark !== 'traffic_lights') return false;
  const { graph, edges, endOffsetsM } = trace;
  const ownLightsOffsetM = endOffsetsM[junction.approachIndex]! - MAX_STOP_LINE_DISTANCE_M;
  return endOffsetsM.some(
    (offsetM, edgeIndex) =>
      offsetM < ownLightsOffsetM &&
      Math.abs(offsetM - endOffsetsM[passedJunction.approachIndex]!) <= MAX_LIGHTS_DISTANCE_M &&
      endsAtLights(graph, edges[edgeIndex]!),
  );
}
