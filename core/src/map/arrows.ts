import { interpolatePoint } from './camera';
import type { Line, LineVertex } from './line';
import { getDirectionDeg, getPointDistance, isNearAny, isPointInRect, type Point, type Rect } from './plane';

const CANDIDATE_INTERVAL_PT = 12;
const ARROW_INTERVAL_PT = 48;
const MARKER_CLEARANCE_PT = 19;
/** Two passes of one road in the same direction would otherwise draw arrows that overlap. */
const ARROW_CLEARANCE_PT = 10;

export interface Arrow extends LineVertex {
  /** Clockwise from north. */
  directionDeg: number;
}

/** Returns the direction arrows inside `rect`. Their spacing starts at the route's start, so a pan moves none. */
export function layOutArrows(line: Line, rect: Rect, markerPositions: readonly Point[]): Arrow[] {
  const arrows: Arrow[] = [];
  let segmentStartPt = 0;
  let candidatePt = CANDIDATE_INTERVAL_PT;

  for (let index = 1; index < line.length; index += 1) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const lengthPt = getPointDistance(from, to);

    while (candidatePt < segmentStartPt + lengthPt) {
      const fraction = (candidatePt - segmentStartPt) / lengthPt;
      const position = interpolatePoint(from, to, fraction);
      if (isPointInRect(position, rect)) {
        if (
          isNearAny(position, markerPositions, MARKER_CLEARANCE_PT) ||
          isNearAny(position, arrows, ARROW_CLEARANCE_PT)
        ) {
          candidatePt += CANDIDATE_INTERVAL_PT;
          continue;
        }
        const offsetM = from.offsetM + (to.offsetM - from.offsetM) * fraction;
        arrows.push({ ...position, offsetM, directionDeg: getDirectionDeg(from, to) });
      }
      candidatePt += ARROW_INTERVAL_PT - (candidatePt % ARROW_INTERVAL_PT);
    }
    segmentStartPt += lengthPt;
  }
  return arrows;
}

export function getEndArrow(line: Line): Arrow {
  const end = line[line.length - 1]!;
  return { ...end, directionDeg: getDirectionDeg(line[line.length - 2]!, end) };
}
