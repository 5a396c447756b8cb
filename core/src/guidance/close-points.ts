import type { Manoeuvre } from '../api';
import { convertKmhToMps } from '../geo';

/** Distance in which noisy fixes confirm that the car has left a junction. */
const EXIT_CONFIRMATION_DISTANCE_M = 25;
/** One fix interval plus the shortest instruction. */
export const MIN_PROMPT_TIME_S = 2.5;

/** Returns the shortest distance from a junction's exit to the next point that leaves room for a separate prompt. */
export function getMinPromptGapM(speedLimitKmh: number): number {
  return EXIT_CONFIRMATION_DISTANCE_M + convertKmhToMps(speedLimitKmh) * MIN_PROMPT_TIME_S;
}

/** Returns whether `point` must be chained to the prompts of `previousPoint`. */
export function isTooCloseToAnnounce(
  previousPoint: Pick<Manoeuvre, 'exitOffsetM'>,
  point: Pick<Manoeuvre, 'offsetM' | 'approachSpeedLimitKmh'>,
): boolean {
  return point.offsetM - previousPoint.exitOffsetM < getMinPromptGapM(point.approachSpeedLimitKmh);
}

/**
 * Returns the points at which guidance runs out of time: a first point too close to the start, and the middle one of
 * three close points, since one prompt chains at most two.
 */
export function findUnannounceablePoints(points: readonly Manoeuvre[]): Manoeuvre[] {
  return points.filter((point, index) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous) return isTooCloseToAnnounce({ exitOffsetM: 0 }, point);
    return next !== undefined && isTooCloseToAnnounce(previous, point) && isTooCloseToAnnounce(point, next);
  });
}
