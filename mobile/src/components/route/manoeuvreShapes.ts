import type { Manoeuvre } from '@third-exit/core/api';
import { formatPathData, rotatePoint, transformShape, type Point } from '@third-exit/core/map';
import { clampValue } from '@third-exit/core/math';

export const ICON_VIEW_BOX = '-24 -24 48 48';
const RING_RADIUS = 9.5;
const ARROWHEAD_BASE_RADIUS = 15.5;
/** An exit closer to the entry than this would be drawn over it. */
const MAX_EXIT_ANGLE_DEG = 140;
const ARROWHEAD = [
  { x: -6, y: 0 },
  { x: 0, y: -7.5 },
  { x: 6, y: 0 },
];

export type IconPoint = Pick<Manoeuvre, 'kind' | 'direction' | 'landmark' | 'turnAngleDeg'>;

/** SVG path data in `ICON_VIEW_BOX`. The car approaches from the bottom. */
export interface ManoeuvreShape {
  /** The roads that the route does not take. */
  otherRoads?: string;
  route: string;
  /** The filled part: an arrowhead, or the squares of the finish flag. */
  solid: string;
}

const FINISH_SHAPE: ManoeuvreShape = {
  route: 'M-14 20V-18',
  solid: 'M-12-19h7v7h-7zM2-19h7v7H2zM-5-12h7v7h-7zM9-12h7v7H9zM-12-5h7v7h-7zM2-5h7v7H2z',
};

export function getManoeuvreShape(point: IconPoint): ManoeuvreShape {
  if (point.kind === 'finish') return FINISH_SHAPE;
  if (point.kind === 'roundabout') return getRoundaboutShape(getExitAngleDeg(point));
  switch (point.direction) {
    case 'left':
      return getTurnShape(-1, point);
    case 'right':
      return getTurnShape(1, point);
    case 'keep_left':
      return getForkShape(-1);
    case 'keep_right':
      return getForkShape(1);
    default:
      return {
        otherRoads: point.landmark === 'crossroads' ? 'M-15 3H15' : undefined,
        route: 'M0 20V-12',
        solid: getArrowhead({ x: 0, y: -12 }, 0),
      };
  }
}

/** Returns the direction of the exit, clockwise from straight ahead. */
export function getExitAngleDeg({ direction, turnAngleDeg }: IconPoint): number {
  // The turn angle wraps at 180 degrees, so an exit just before the entry can have a negative angle.
  const isFullCircle = direction === 'back' || (direction === 'right' && turnAngleDeg < 0);
  return isFullCircle ? MAX_EXIT_ANGLE_DEG : clampValue(turnAngleDeg, -MAX_EXIT_ANGLE_DEG, MAX_EXIT_ANGLE_DEG);
}

function getRoundaboutShape(exitAngleDeg: number): ManoeuvreShape {
  const ringExit = rotatePoint({ x: 0, y: -RING_RADIUS }, exitAngleDeg);
  const armEnd = rotatePoint({ x: 0, y: -ARROWHEAD_BASE_RADIUS }, exitAngleDeg);
  const arc = `A${RING_RADIUS} ${RING_RADIUS} 0`;
  const largeArcFlag = exitAngleDeg > 0 ? 1 : 0;
  const clockwiseFlag = 1;
  return {
    otherRoads: `M0 ${RING_RADIUS}${arc} 0 1 0 ${-RING_RADIUS}${arc} 0 1 0 ${RING_RADIUS}`,
    route: `M0 21V${RING_RADIUS}${arc} ${largeArcFlag} ${clockwiseFlag} ${formatPoint(ringExit)}L${formatPoint(armEnd)}`,
    solid: getArrowhead(armEnd, exitAngleDeg),
  };
}

/** `side` is -1 for left and 1 for right. */
function getTurnShape(side: number, { landmark }: IconPoint): ManoeuvreShape {
  const stemX = -7 * side;
  const roadAhead = `M${stemX} 4V-20`;
  const roadOpposite = `M${2 * side} -6H${-20 * side}`;
  const otherRoadsByLandmark: Partial<Record<IconPoint['landmark'], string>> = {
    side_road: roadAhead,
    end_of_road: `M${stemX} 4V-6${roadOpposite}`,
    crossroads: roadAhead + roadOpposite,
  };
  return {
    otherRoads: otherRoadsByLandmark[landmark],
    route: `M${stemX} 20V2Q${stemX} -6 ${side} -6H${12 * side}`,
    solid: getArrowhead({ x: 12 * side, y: -6 }, 90 * side),
  };
}

function getForkShape(side: number): ManoeuvreShape {
  return {
    otherRoads: `M0 8Q0 2 ${-3 * side} -2L${-12 * side} -15`,
    route: `M0 20V8Q0 2 ${3 * side} -2L${9 * side} -11`,
    solid: getArrowhead({ x: 9 * side, y: -11 }, 34 * side),
  };
}

function getArrowhead(base: Point, directionDeg: number): string {
  return `${formatPathData(transformShape(ARROWHEAD, { ...base, directionDeg }))}z`;
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}
