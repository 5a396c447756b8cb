import type { Direction } from '@third-exit/core/api';
import {
  createJunctionArms,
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
  startsInFront,
  type Arm,
} from './junction-arms';
import type { JunctionPassage } from './passage';
import { isEvenYJunction, isObviousExit, isVisiblyLesser, joinsThroughRoad } from './road-continuity';
import { getLegalOnwardEdges } from './road-sections';
import type { RouteTrace } from './route-trace';

const MAX_FORK_EXIT_ANGLE_DEG = 55;
const MAX_FORK_SEPARATION_DEG = 100;

/** Returns the direction that tells the exit apart from the other arms. */
export function getJunctionDirection(trace: RouteTrace, junction: JunctionPassage): Direction {
  const { exit, otherArms } = junction;
  const side = getSide(exit);
  if (junction.usesSlipLane || getDeviationDeg(exit) > MAX_BEND_ANGLE_DEG || hasReverseCurve(exit)) return side;
  // "Keep right" would not tell the driver to signal and give way to the oncoming traffic.
  if (turnsAcrossMainRoad(junction)) return 'right';
  if (isEvenYJunction(junction)) return `keep_${side}`;
  if (liesAhead(exit) && isStraightestExit(junction) && isObviousExit(junction)) return 'straight';

  const branches = otherArms.filter((arm) => isForkBranch(junction, arm) && !isHalfOfCrossRoad(junction, arm));
  const hasLeftBranch = branches.some((arm) => liesOnSide(arm, 'left', exit));
  const hasRightBranch = branches.some((arm) => liesOnSide(arm, 'right', exit));
  if (hasLeftBranch !== hasRightBranch) return hasLeftBranch ? 'keep_right' : 'keep_left';

  // A plain "turn" would send the driver into the sharper road on the same side.
  if (isStraightestExit(junction) && hasSharperTurn(trace, junction)) return 'straight';
  return liesAhead(exit) && !joinsAtAcuteAngle(junction) ? 'straight' : side;
}

/** Returns true for a road that leaves at a right angle and at once bends back towards the approach direction. */
function hasReverseCurve(exit: Arm): boolean {
  return (
    isSquareCorner(exit) &&
    Math.sign(exit.vertexAngleDeg) === Math.sign(exit.angleDeg) &&
    getDeviationDeg(exit) > MAX_IN_LINE_ANGLE_DEG
  );
}

/** Returns true when the route leaves a two-way main road for a clearly lesser road on its right. */
function turnsAcrossMainRoad(junction: JunctionPassage): boolean {
  const { approach, exit, otherArms } = junction;
  if (exit.angleDeg <= MAX_IN_LINE_ANGLE_DEG || isStraightestExit(junction)) return false;
  const isMainRoad = (arm: Arm) => !arm.isOneWay && isVisiblyLesser(exit, arm);
  return (
    isMainRoad(approach) && otherArms.some((arm) => isMainRoad(arm) && liesAhead(arm) && liesOnSide(arm, 'left', exit))
  );
}

/** Returns true when the driver faces a road that turns further to the side of the exit, even one inside the junction. */
function hasSharperTurn({ graph, edges }: RouteTrace, { approachIndex, exit, otherArms }: JunctionPassage): boolean {
  const side = getSide(exit);
  const approachEdge = edges[approachIndex]!;
  const passedEdges = getLegalOnwardEdges(graph, approachEdge).filter((edge) => edge !== edges[approachIndex + 1]);
  const passedArms = createJunctionArms(graph, approachEdge, exit.edge, passedEdges).otherArms;
  return getSideArms([...passedArms, ...otherArms.filter(startsInFront)], side).some(
    // A no-entry arm beside the exit is the other carriageway of the same road.
    (arm) => liesOnSide(arm, side, exit) && (arm.isOutbound || getSeparationDeg(arm, exit) > MAX_AHEAD_ANGLE_DEG),
  );
}

function isStraightestExit({ exit, otherArms }: JunctionPassage): boolean {
  return !otherArms.some((arm) => arm.isOutbound && isStreetArm(arm) && getDeviationDeg(arm) < getDeviationDeg(exit));
}

/** Returns true when the exit and `arm` lie ahead, part gradually, or spread to either side with no road between them. */
function isForkBranch({ exit, otherArms }: JunctionPassage, arm: Arm): boolean {
  if (!arm.isOutbound || !isStreetArm(arm)) return false;
  if (liesAhead(exit) && liesAhead(arm)) return true;
  if (liesAhead(arm) && startsInFront(arm) && getSeparationDeg(exit, arm) <= MAX_IN_LINE_ANGLE_DEG) return true;
  const hasRoadInLine = otherArms.some(
    (other) =>
      other.isOutbound && isStreetArm(other) && startsInFront(other) && getDeviationDeg(other) <= MAX_IN_LINE_ANGLE_DEG,
  );
  return (
    !hasRoadInLine &&
    getSide(arm) !== getSide(exit) &&
    Math.min(getDeviationDeg(exit), getDeviationDeg(arm)) > MAX_IN_LINE_ANGLE_DEG &&
    getDeviationDeg(exit) <= MAX_FORK_EXIT_ANGLE_DEG &&
    getSeparationDeg(exit, arm) <= MAX_FORK_SEPARATION_DEG
  );
}

/** Returns true when `arm` belongs to a road that the route crosses at an oblique angle. */
function isHalfOfCrossRoad({ exit, otherArms }: JunctionPassage, arm: Arm): boolean {
  return (
    getDeviationDeg(arm) > getDeviationDeg(exit) &&
    getSideArms(otherArms, getSide(arm) === 'left' ? 'right' : 'left').some(
      (other) => other.name === arm.name && getSeparationDeg(other, arm) >= 180 - MAX_AHEAD_ANGLE_DEG,
    )
  );
}

/** Returns true at a skewed T-junction, where the driver chooses between left and right however small the angle is. */
function joinsAtAcuteAngle(junction: JunctionPassage): boolean {
  const { exit, otherArms } = junction;
  return (
    getDeviationDeg(exit) > MAX_IN_LINE_ANGLE_DEG &&
    joinsThroughRoad(junction) &&
    otherArms.filter(isStreetArm).every((arm) => getSeparationDeg(arm, exit) >= 180 - MAX_AHEAD_ANGLE_DEG)
  );
}
