import {
  getDeviationDeg,
  getSeparationDeg,
  getSide,
  isSameRoad,
  isStreetArm,
  type Arm,
  type JunctionArms,
} from './junction-arms';

/** An arm within this angle of the approach direction lies ahead. */
export const MAX_AHEAD_ANGLE_DEG = 40;
/** A road that turns by more than this at a junction has a corner, not a bend. */
export const MAX_BEND_ANGLE_DEG = 60;
/** An arm beyond this angle points back along the approach. */
export const MAX_SIDE_ANGLE_DEG = 145;
/** A driver sees one arm as straighter than another only when their deviations differ by this much. */
const MIN_DISTINCT_ANGLE_DEG = 25;
const MIN_DISTINCT_NAMED_ANGLE_DEG = 10;
const MAX_CORNER_ANGLE_DEG = 110;

/** Returns true when a driver who hears no prompt leaves by the route's exit. */
export function isObviousExit(junction: JunctionArms): boolean {
  const { exit, otherArms } = junction;
  if (joinsThroughRoad(junction) || findDivergingRoad(junction)) return false;
  if (getDeviationDeg(exit) > MAX_BEND_ANGLE_DEG) return isMainRoadCorner(junction);
  return !otherArms.some((arm) => isCompetingArm(junction, arm));
}

/** Returns true when the approach ends, and the exit is one half of the road that it meets. */
export function joinsThroughRoad({ approach, exit, otherArms }: JunctionArms): boolean {
  return otherArms.some((arm) => {
    const throughDeviationDeg = 180 - getSeparationDeg(arm, exit);
    const isInbound = !arm.isOneWay || !arm.isOutbound;
    if (!isInbound || arm.rank > approach.rank || throughDeviationDeg > MAX_CORNER_ANGLE_DEG) return false;
    if (arm.rank < approach.rank && exit.rank < approach.rank) return true;
    if (isSameRoad(approach, exit) !== isSameRoad(arm, exit)) return isSameRoad(arm, exit);
    return throughDeviationDeg + MIN_DISTINCT_ANGLE_DEG < getDeviationDeg(exit);
  });
}

/** Returns the arm along which the approach road continues, when its class or name shows that the route leaves it. */
export function findDivergingRoad({ approach, exit, otherArms }: JunctionArms): Arm | undefined {
  return otherArms.find((arm) => {
    if (!arm.isOutbound || arm.isLink || getDeviationDeg(arm) > MAX_CORNER_ANGLE_DEG) return false;
    if (arm.rank !== exit.rank) return arm.rank < exit.rank && approach.rank < exit.rank;
    return isSameRoad(approach, arm) && !isSameRoad(approach, exit);
  });
}

/** Returns true when a driver could take `arm` for the road ahead. */
function isCompetingArm({ approach, exit }: JunctionArms, arm: Arm): boolean {
  if (!arm.isOutbound || arm.rank > Math.max(approach.rank, exit.rank)) return false;
  if (arm.isLink && !exit.isLink) return false;
  const keepsName = isSameRoad(approach, exit) && !isSameRoad(approach, arm);
  const marginDeg = keepsName ? MIN_DISTINCT_NAMED_ANGLE_DEG : MIN_DISTINCT_ANGLE_DEG;
  return getDeviationDeg(arm) < getDeviationDeg(exit) + marginDeg;
}

/** Returns true where one road turns a corner and only a lesser road joins it. */
function isMainRoadCorner({ approach, exit, otherArms }: JunctionArms): boolean {
  const isRenamed = approach.name !== null && exit.name !== null && approach.name !== exit.name;
  return (
    approach.rank === exit.rank &&
    !isRenamed &&
    getDeviationDeg(exit) <= MAX_CORNER_ANGLE_DEG &&
    otherArms.every((arm) => arm.rank > exit.rank) &&
    otherArms.filter(isStreetArm).length <= 1
  );
}

/** Returns the street arms on one side that neither lie ahead nor point back. */
export function getSideArms(arms: readonly Arm[], side: 'left' | 'right'): Arm[] {
  return arms.filter(
    (arm) =>
      isStreetArm(arm) &&
      getSide(arm) === side &&
      getDeviationDeg(arm) > MAX_AHEAD_ANGLE_DEG &&
      getDeviationDeg(arm) <= MAX_SIDE_ANGLE_DEG,
  );
}

/** Returns true when a road runs across the approach, and nothing shows that the approach has priority over it. */
export function meetsCrossRoad({ approach, exit, otherArms }: JunctionArms): boolean {
  const arms = [exit, ...otherArms];
  const continuesAhead = arms.some((arm) => getDeviationDeg(arm) <= MAX_AHEAD_ANGLE_DEG && isSameRoad(approach, arm));
  return getSideArms(arms, 'left').some((left) =>
    getSideArms(arms, 'right').some((right) => {
      const crossRank = Math.max(left.rank, right.rank);
      if (crossRank !== approach.rank) return crossRank < approach.rank;
      return !continuesAhead || (isSameRoad(left, right) && !isSameRoad(approach, left));
    }),
  );
}
