import type { Direction, Landmark } from '@third-exit/core/api';
import { TrafficControl } from '../graph/road-graph';
import type { JunctionPassage } from './find-passages';
import type { Instruction } from './instruction';
import { getDeviationDeg, getSeparationDeg, getSide, isStreetArm, type Arm } from './junction-arms';
import {
  isObviousExit,
  joinsThroughRoad,
  MAX_AHEAD_ANGLE_DEG,
  MAX_BEND_ANGLE_DEG,
  meetsCrossRoad,
} from './road-continuity';

/** Both branches of a fork lie within this angle of the approach direction. */
const MAX_FORK_ANGLE_DEG = 50;
/** An arm within this angle is in line with the approach. */
const MAX_IN_LINE_ANGLE_DEG = 15;

/** Returns the instruction for a junction, or null where the driver only follows the road. */
export function describeJunction(junction: JunctionPassage, control: TrafficControl): Instruction | null {
  if (!needsInstruction(junction, control)) return null;
  const direction = getDirection(junction);
  return {
    kind: direction === 'left' || direction === 'right' ? `turn_${direction}` : 'junction',
    direction,
    landmark: getLandmark(junction, control, direction),
    exitNumber: null,
    turnAngleDeg: junction.exit.angleDeg,
  };
}

function needsInstruction(junction: JunctionPassage, control: TrafficControl): boolean {
  if (junction.usesSlipLane || control === TrafficControl.TrafficLights || control === TrafficControl.StopSign) {
    return true;
  }
  if (meetsCrossRoad(junction)) return true;
  return !isMerge(junction) && (control === TrafficControl.YieldSign || !isObviousExit(junction));
}

/** Returns true when the only way on lies ahead. */
function isMerge({ exit, otherArms }: JunctionPassage): boolean {
  return getDeviationDeg(exit) <= MAX_AHEAD_ANGLE_DEG && otherArms.every((arm) => !arm.isOutbound);
}

function getDirection(junction: JunctionPassage): Direction {
  const { exit, otherArms } = junction;
  if (junction.usesSlipLane || getDeviationDeg(exit) > MAX_BEND_ANGLE_DEG) return getSide(exit);
  const branches = otherArms.filter((arm) => isForkBranch(exit, arm));
  const hasLeftBranch = branches.some((arm) => arm.angleDeg < exit.angleDeg);
  const hasRightBranch = branches.some((arm) => arm.angleDeg > exit.angleDeg);
  if (hasLeftBranch !== hasRightBranch) return hasLeftBranch ? 'keep_right' : 'keep_left';
  return getDeviationDeg(exit) <= MAX_AHEAD_ANGLE_DEG ? 'straight' : getSide(exit);
}

/** Returns true when both arms lead forward and neither is plainly the one straight ahead. */
function isForkBranch(exit: Arm, arm: Arm): boolean {
  const smallerDeg = Math.min(getDeviationDeg(exit), getDeviationDeg(arm));
  const largerDeg = Math.max(getDeviationDeg(exit), getDeviationDeg(arm));
  const maxAngleDeg = smallerDeg <= MAX_IN_LINE_ANGLE_DEG ? MAX_AHEAD_ANGLE_DEG : MAX_FORK_ANGLE_DEG;
  return arm.isOutbound && isStreetArm(arm) && largerDeg <= maxAngleDeg;
}

function getLandmark(junction: JunctionPassage, control: TrafficControl, direction: Direction): Landmark {
  const isTurn = direction === 'left' || direction === 'right';
  if (junction.usesSlipLane && direction === 'left') return 'slip_road';
  if (control === TrafficControl.TrafficLights) return 'traffic_lights';
  if (isTurn && isEndOfRoad(junction)) return 'end_of_road';
  if (control === TrafficControl.StopSign) return 'stop_sign';
  if (meetsCrossRoad(junction)) return 'crossroads';
  if (direction === 'straight') return 'none';
  if (!isTurn) return junction.exit.isLink && !junction.approach.isLink ? 'slip_road' : 'fork';
  return isSideRoad(junction) ? 'side_road' : 'none';
}

function isEndOfRoad(junction: JunctionPassage): boolean {
  const { exit, otherArms } = junction;
  if (otherArms.some((arm) => getDeviationDeg(arm) <= MAX_AHEAD_ANGLE_DEG)) return false;
  const oppositeArms = otherArms.filter((arm) => isStreetArm(arm) && getSide(arm) !== getSide(exit));
  if (oppositeArms.length === 0) return false;
  return joinsThroughRoad(junction) || oppositeArms.every((arm) => getDeviationDeg(arm) > MAX_BEND_ANGLE_DEG);
}

/** Returns true when the road continues past the exit. */
function isSideRoad({ exit, otherArms }: JunctionPassage): boolean {
  return otherArms.some(
    (arm) => isStreetArm(arm) && getDeviationDeg(arm) <= MAX_BEND_ANGLE_DEG && getSeparationDeg(arm, exit) > 0,
  );
}
