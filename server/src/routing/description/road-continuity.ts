import { RoadClass } from '../graph/road-graph';
import {
  getDeviationDeg,
  getSeparationDeg,
  getSide,
  getSideArms,
  isSameRoad,
  isSquareCorner,
  isStreetArm,
  liesAhead,
  liesOnSide,
  MAX_BEND_ANGLE_DEG,
  MAX_IN_LINE_ANGLE_DEG,
  type Arm,
  type JunctionArms,
} from './junction-arms';

/** A driver sees one arm as straighter than another only when their deviations differ by this much. */
const CLEAR_DIFFERENCE_DEG = 25;
/** The same, when the name or the class of the roads already favours one of them. */
const SLIGHT_DIFFERENCE_DEG = 10;
const MAX_CORNER_ANGLE_DEG = 110;
/** Roads of adjacent classes look alike on the ground. */
const MIN_VISIBLE_CLASS_DIFFERENCE = 2;

/** Returns true when a driver who hears no prompt leaves by the route's exit. */
export function isObviousExit(junction: JunctionArms): boolean {
  if (joinsThroughRoad(junction) || leavesThroughRoad(junction)) return false;
  if (crossesOncomingCarriageway(junction) || isEvenYJunction(junction)) return false;
  if (getDeviationDeg(junction.exit) > MAX_BEND_ANGLE_DEG || isSquareCorner(junction.exit)) {
    return isMainRoadCorner(junction);
  }
  return !junction.otherArms.some((arm) => isCompetingArm(junction, arm));
}

/** Returns true when the approach ends, and the exit is one half of the road that it meets. */
export function joinsThroughRoad({ approach, exit, otherArms }: JunctionArms): boolean {
  return otherArms.some((arm) => {
    const throughDeviationDeg = 180 - getSeparationDeg(arm, exit);
    const carriesTrafficIn = !arm.isOneWay || !arm.isOutbound;
    if (!carriesTrafficIn || arm.rank > approach.rank || throughDeviationDeg > MAX_CORNER_ANGLE_DEG) return false;
    if (arm.isLink && !approach.isLink) return false;
    if (arm.rank < approach.rank && exit.rank < approach.rank) return true;
    if (isSameRoad(approach, exit) !== isSameRoad(arm, exit)) {
      return isSameRoad(arm, exit) && throughDeviationDeg <= MAX_BEND_ANGLE_DEG;
    }
    return throughDeviationDeg + CLEAR_DIFFERENCE_DEG < getDeviationDeg(exit);
  });
}

/** Returns true where three two-way streets meet, and no class, name or angle shows which two are the through road. */
export function isEvenYJunction({ approach, exit, otherArms }: JunctionArms): boolean {
  const [arm, ...remainingArms] = otherArms.filter(isStreetArm);
  if (!arm || remainingArms.length > 0 || getSide(arm) === getSide(exit)) return false;
  const throughDeviationDeg = 180 - getSeparationDeg(arm, exit);
  const extraTurnDeg = throughDeviationDeg - getDeviationDeg(exit);
  return (
    Math.min(getDeviationDeg(exit), Math.abs(exit.vertexAngleDeg)) > CLEAR_DIFFERENCE_DEG &&
    getDeviationDeg(arm) <= MAX_CORNER_ANGLE_DEG &&
    extraTurnDeg >= -CLEAR_DIFFERENCE_DEG &&
    extraTurnDeg < SLIGHT_DIFFERENCE_DEG &&
    [approach, exit, arm].every(({ rank, isOneWay }) => rank === exit.rank && !isOneWay) &&
    isSameRoad(approach, exit) === isSameRoad(arm, exit)
  );
}

/** Returns true when class or name shows that the approach road continues along another arm than the exit. */
function leavesThroughRoad({ approach, exit, otherArms }: JunctionArms): boolean {
  return otherArms.some((arm) => {
    if (!arm.isOutbound || arm.isLink || getDeviationDeg(arm) > MAX_CORNER_ANGLE_DEG) return false;
    if (arm.rank !== exit.rank) return arm.rank < exit.rank && approach.rank < exit.rank;
    // In an estate, a name often continues round a square corner into what is plainly a side street.
    return isSameRoad(approach, arm) && !isSameRoad(approach, exit) && !isSquareCorner(arm);
  });
}

/** Returns true when the route turns right across one-way traffic that comes from ahead, as at the end of a turn lane. */
function crossesOncomingCarriageway({ approach, exit, otherArms }: JunctionArms): boolean {
  if (!approach.isOneWay || getSide(exit) === 'left' || liesAhead(exit)) return false;
  const carriageways = otherArms.filter((arm) => arm.isOneWay && isStreetArm(arm));
  return (
    carriageways.some((arm) => !arm.isOutbound && liesAhead(arm)) &&
    carriageways.some((arm) => arm.isOutbound && liesOnSide(arm, 'right', exit))
  );
}

/** Returns true when a driver could take `arm` for the road ahead. */
function isCompetingArm({ approach, exit }: JunctionArms, arm: Arm): boolean {
  if (!arm.isOutbound || (isVisiblyLesser(arm, approach) && isVisiblyLesser(arm, exit))) return false;
  const extraTurnDeg = getDeviationDeg(arm) - getDeviationDeg(exit);
  // Drifting onto a motorway breaks the learner permit, so neither name nor class excuses silence.
  if (arm.roadClass === RoadClass.Motorway) return extraTurnDeg < CLEAR_DIFFERENCE_DEG;
  const isSubordinate = arm.rank > Math.max(approach.rank, exit.rank) || (arm.isLink && !exit.isLink);
  if (isSubordinate) return extraTurnDeg < -SLIGHT_DIFFERENCE_DEG;
  const keepsName = isSameRoad(approach, exit) && !isSameRoad(approach, arm);
  const isFavoured = keepsName && getDeviationDeg(exit) <= MAX_IN_LINE_ANGLE_DEG;
  return extraTurnDeg < (isFavoured ? SLIGHT_DIFFERENCE_DEG : CLEAR_DIFFERENCE_DEG);
}

/** Returns true where one road turns a corner and only a lesser road joins it. */
function isMainRoadCorner({ approach, exit, otherArms }: JunctionArms): boolean {
  const isRenamed = approach.name !== null && exit.name !== null && approach.name !== exit.name;
  const isOneRoad = approach.rank === exit.rank && approach.isLink === exit.isLink && !isRenamed;
  return (
    isOneRoad &&
    getDeviationDeg(exit) <= MAX_CORNER_ANGLE_DEG &&
    otherArms.filter(isStreetArm).length <= 1 &&
    otherArms.every((arm) => (isSquareCorner(exit) ? isVisiblyLesser(arm, exit) : arm.rank > exit.rank))
  );
}

export function isVisiblyLesser(arm: Arm, road: Arm): boolean {
  return arm.rank > road.rank && arm.roadClass - road.roadClass >= MIN_VISIBLE_CLASS_DIFFERENCE;
}

/** Returns true at a crossroads where nothing shows that the approach has priority. */
export function meetsCrossRoad({ approach, exit, otherArms }: JunctionArms): boolean {
  const arms = [exit, ...otherArms];
  const aheadArms = arms.filter((arm) => isStreetArm(arm) && liesAhead(arm));
  if (aheadArms.length === 0) return false;
  const keepsName = aheadArms.some((arm) => isSameRoad(approach, arm));
  return getSideArms(arms, 'left').some((left) =>
    getSideArms(arms, 'right').some((right) => {
      // Slip roads have the class of the road that they serve, not its priority.
      if (left.isLink && right.isLink) return false;
      const crossRank = Math.max(left.rank, right.rank);
      if (crossRank !== approach.rank) return crossRank < approach.rank;
      return !keepsName || (isSameRoad(left, right) && !isSameRoad(approach, left));
    }),
  );
}
