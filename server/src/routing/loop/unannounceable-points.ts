import type { Manoeuvre } from '@third-exit/core/api';
import { isTooCloseToAnnounce } from '@third-exit/core/guidance';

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
