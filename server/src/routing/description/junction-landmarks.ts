import type { Direction, Landmark } from '@third-exit/core/api';
import { TrafficControl } from '../graph/road-graph';
import {
  getDeviationDeg,
  getSide,
  isStreetArm,
  liesAhead,
  liesOnSide,
  MAX_BEND_ANGLE_DEG,
  startsInFront,
  type Arm,
} from './junction-arms';
import type { JunctionPassage } from './passage';
import { isEvenYJunction, joinsThroughRoad, meetsCrossRoad } from './road-continuity';

/** Returns the landmarks that are true of the junction, the most recognisable first. */
export function listLandmarks(junction: JunctionPassage, control: TrafficControl, direction: Direction): Landmark[] {
  const { approach, exit, usesSlipLane } = junction;
  const isTurn = direction === 'left' || direction === 'right';
  const isFork = (direction === 'keep_left' || direction === 'keep_right') && !isEvenYJunction(junction);
  const outline = { ...junction, otherArms: junction.otherArms.filter(definesJunctionShape) };
  const landmarks: Landmark[] = [];
  if (usesSlipLane && direction === 'left') landmarks.push('slip_road');
  if (control === TrafficControl.TrafficLights) landmarks.push('traffic_lights');
  if (isTurn && isEndOfRoad(outline)) landmarks.push('end_of_road');
  if (control === TrafficControl.StopSign) landmarks.push('stop_sign');
  if (meetsCrossRoad(outline)) landmarks.push('crossroads');
  if (isFork) landmarks.push(exit.isLink && exit.isOneWay && !approach.isLink ? 'slip_road' : 'fork');
  if (isTurn && isSideRoad(junction)) landmarks.push('side_road');
  return landmarks;
}

/** Returns false for a road that branches off the left or right arm of a wide junction. */
function definesJunctionShape(arm: Arm): boolean {
  return startsInFront(arm) || (!liesAhead(arm) && Math.sign(arm.angleDeg) === Math.sign(arm.lateralOffsetM));
}

function isEndOfRoad(junction: JunctionPassage): boolean {
  const { exit, otherArms } = junction;
  const streetArms = otherArms.filter(isStreetArm);
  const oppositeArms = streetArms.filter((arm) => getSide(arm) !== getSide(exit));
  const hasRoadAhead = streetArms.some((arm) => liesAhead(arm) && (arm.isOutbound || !arm.isLink));
  if (oppositeArms.length === 0 || hasRoadAhead) return false;
  return joinsThroughRoad(junction) || oppositeArms.every((arm) => getDeviationDeg(arm) > MAX_BEND_ANGLE_DEG);
}

/** Returns true when the approach road continues past the exit. */
function isSideRoad(junction: JunctionPassage): boolean {
  const { exit, otherArms } = junction;
  return otherArms.some(
    (arm) => isStreetArm(arm) && getDeviationDeg(arm) <= MAX_BEND_ANGLE_DEG && liesOnSide(exit, getSide(exit), arm),
  );
}
