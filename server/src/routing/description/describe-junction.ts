import type { Direction, Landmark } from '@third-exit/core/api';
import { TrafficControl } from '../graph/road-graph';
import {
  getDeviationDeg,
  getSide,
  isStreetArm,
  liesAhead,
  liesOnSide,
  MAX_BEND_ANGLE_DEG,
  type Side,
} from './junction-arms';
import { getJunctionDirection } from './junction-direction';
import type { JunctionPassage, PassageInstruction } from './passage';
import { isObviousExit, joinsThroughRoad, meetsCrossRoad } from './road-continuity';

/** Returns true when a side road shortly before the junction, on `side`, has a similar landmark. */
export type LandmarkAmbiguityCheck = (landmark: Landmark, side: Side) => boolean;

/** Returns the instruction for a junction, or null where the driver only follows the road. */
export function describeJunction(
  junction: JunctionPassage,
  control: TrafficControl,
  isAmbiguous: LandmarkAmbiguityCheck,
): PassageInstruction | null {
  if (!needsInstruction(junction, control)) return null;
  const direction = getJunctionDirection(junction);
  const isTurn = direction === 'left' || direction === 'right';
  const landmarks = listLandmarks(junction, control, direction);
  return {
    kind: isTurn ? `turn_${direction}` : 'junction',
    direction,
    landmark: landmarks.find((landmark) => !isTurn || !isAmbiguous(landmark, direction)) ?? 'none',
    exitNumber: null,
    turnAngleDeg: Math.round(junction.exit.angleDeg),
  };
}

function needsInstruction(junction: JunctionPassage, control: TrafficControl): boolean {
  if (control === TrafficControl.TrafficLights || control === TrafficControl.StopSign) return true;
  if (junction.usesSlipLane || meetsCrossRoad(junction)) return true;
  return !isMerge(junction) && (control === TrafficControl.YieldSign || !isObviousExit(junction));
}

/** Returns true when the only way on lies ahead. */
function isMerge({ exit, otherArms }: JunctionPassage): boolean {
  return liesAhead(exit) && otherArms.every((arm) => !arm.isOutbound);
}

/** Returns the landmarks that are true of the junction, the most recognisable first. */
function listLandmarks(junction: JunctionPassage, control: TrafficControl, direction: Direction): Landmark[] {
  const { approach, exit, usesSlipLane } = junction;
  const isTurn = direction === 'left' || direction === 'right';
  const isFork = direction === 'keep_left' || direction === 'keep_right';
  const landmarks: Landmark[] = [];
  if (usesSlipLane && direction === 'left') landmarks.push('slip_road');
  if (control === TrafficControl.TrafficLights) landmarks.push('traffic_lights');
  if (isTurn && isEndOfRoad(junction)) landmarks.push('end_of_road');
  if (control === TrafficControl.StopSign) landmarks.push('stop_sign');
  if (meetsCrossRoad(junction)) landmarks.push('crossroads');
  if (isFork) landmarks.push(exit.isLink && exit.isOneWay && !approach.isLink ? 'slip_road' : 'fork');
  if (isTurn && isSideRoad(junction)) landmarks.push('side_road');
  return landmarks;
}

function isEndOfRoad(junction: JunctionPassage): boolean {
  const { exit, otherArms } = junction;
  const streetArms = otherArms.filter(isStreetArm);
  const oppositeArms = streetArms.filter((arm) => getSide(arm) !== getSide(exit));
  if (oppositeArms.length === 0 || streetArms.some(liesAhead)) return false;
  return joinsThroughRoad(junction) || oppositeArms.every((arm) => getDeviationDeg(arm) > MAX_BEND_ANGLE_DEG);
}

/** Returns true when the approach road continues past the exit. */
function isSideRoad(junction: JunctionPassage): boolean {
  const { exit, otherArms } = junction;
  return otherArms.some(
    (arm) => isStreetArm(arm) && getDeviationDeg(arm) <= MAX_BEND_ANGLE_DEG && liesOnSide(exit, getSide(exit), arm),
  );
}
