import type { JunctionPassage } from './find-passages';
import { getDeviationDeg, type Side } from './junction-arms';
import { MAX_SIDE_ANGLE_DEG } from './road-continuity';

/** Returns true when the route passes, on `side`, a road that a driver could take for a turn. */
export function hasSideRoad({ exit, otherArms }: JunctionPassage, side: Side): boolean {
  return otherArms.some((arm) => {
    const isOnSide = side === 'left' ? arm.angleDeg < exit.angleDeg : arm.angleDeg > exit.angleDeg;
    const isMergingLane = !arm.isOutbound && (arm.isLink || getDeviationDeg(arm) > MAX_SIDE_ANGLE_DEG);
    return isOnSide && !isMergingLane;
  });
}
