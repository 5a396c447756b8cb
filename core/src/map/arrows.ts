import { interpolatePoint } from './camera';
import type { Line, LineVertex } from './line';
import { getDirectionDeg, getPointDistance, isNearAny, isPointInRect, type Point, type Rect } from './plane';

const CANDIDATE_INTERVAL_PT = 8;
const ARROW_INTERVAL_PT = 64;
const MARKER_CLEARANCE_PT = 21;
/** Two passes of one road would otherwise draw arrows that overlap. */
const ARROW_CLEARANCE_PT = 18;

export interface Arrow extends LineVertex {
  /** Clockwise from north. */
  directionDeg: number;
}

/**
 * Returns the direction arrows inside `rect`: at most one for each interval of the line, at the first free position in
 * the interval's first half. The intervals count from the route's start, so a pan moves no arrow.
 */
export function layOutArrows(line: Line, rect: Rect, markerPositions: readonly Point[]): Arrow[] {
  const arrows: Arrow[] = [];
  let segmentStartPt = 0;
  let intervalStartPt = ARROW_INTERVAL_PT / 2;
  let candidatePt = intervalStartPt;

  const isFree = (position: Point) =>
    !isNearAny(position, markerPositions, MARKER_CLEARANCE_PT) && !isNearAny(position, arrows, ARROW_CLEARANCE_PT);

  for (let index = 1; index < line.length; index += 1) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const lengthPt = getPointDistance(from, to);

    while (candidatePt < segmentStartPt + lengthPt) {
      const fraction = (candidatePt - segmentStartPt) / lengthPt;
      const position = interpolatePoint(from, to, fraction);
      const isVisible = isPointInRect(position, rect);
      const isAccepted = isVisible && isFree(position);
      if (isAccepted) {
        const offsetM = from.offsetM + (to.offsetM - from.offsetM) * fraction;
        arrows.push({ ...position, offsetM, directionDeg: getDirectionDeg(from, to) });
      }

      candidatePt += CANDIDATE_INTERVAL_PT;
      if (isAccepted || !isVisible || candidatePt > intervalStartPt + ARROW_INTERVAL_PT / 2) {
        intervalStartPt += ARROW_INTERVAL_PT;
        candidatePt = intervalStartPt;
      }
    }
    segmentStartPt += lengthPt;
  }
  return arrows;
}

export function getEndArrow(line: Line): Arrow {
  const end = line[line.length - 1]!;
  return { ...end, directionDeg: getDirectionDeg(line[line.length - 2]!, end) };
}
