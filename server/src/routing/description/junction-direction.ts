import type { Direction } from '@third-exit/core/api';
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
  type Arm,
} from './junction-arms';
import type { JunctionPassage } from './passage';
import { isObviousExit, joinsThroughRoad } from './road-continuity';

const MAX_FORK_EXIT_ANGLE_DEG = 55;
const MAX_FORK_SEPARATION_DEG = 100;

/** Returns the direction that tells the exit apart from the other arms. */
export function getJunctionDirection(junction: JunctionPassage): Direction {
  const { exit, otherArms } = junction;
  const side = getSide(exit);
  if (junction.usesSlipLane || getDeviationDeg(exit) > MAX_BEND_ANGLE_DEG || hasReverseCurve(exit)) return side;
  if (liesAhead(exit) && isStraightestExit(junction) && isObviousExit(junction)) return 'straight';

  const branches = otherArms.filter((arm) => isForkBranch(exit, arm) && !isHalfOfCrossRoad(junction, arm));
  const hasLeftBranch = branches.some((arm) => liesOnSide(arm, 'left', exit));
  const hasRightBranch = branches.some((arm) => liesOnSide(arm, 'right', exit));
  if (hasLeftBranch !== hasRightBranch) return hasLeftBranch ? 'keep_right' : 'keep_left';

  // A plain "turn" would send the driver into the sharper road on the same side.
  const hasSharperTurn = getSideArms(otherArms, side).some((arm) => arm.isOutbound && liesOnSide(arm, side, exit));
  if (hasSharperTurn && isStraightestExit(junction)) return 'straight';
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

function isStraightestExit({ exit, otherArms }: JunctionPassage): boolean {
  return !otherArms.some((arm) => arm.isOutbound && isStreetArm(arm) && getDeviationDeg(arm) < getDeviationDeg(exit));
}

/** Returns true when both arms lie ahead, or when they spread to either side with no road in line between them. */
function isForkBranch(exit: Arm, arm: Arm): boolean {
  if (!arm.isOutbound || !isStreetArm(arm)) return false;
  if (liesAhead(exit) && liesAhead(arm)) return true;
  return (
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
