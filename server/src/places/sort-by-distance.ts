import { getDistanceM, type Coordinate } from '@third-exit/core/geo';

/** Returns `items` in ascending order of their distance from `origin` plus their penalty. */
export function sortByDistance<T extends Coordinate>(
  items: readonly T[],
  origin: Coordinate,
  getPenaltyM: (item: T) => number = () => 0,
): T[] {
  return items
    .map((item) => ({ item, costM: getDistanceM(origin, item) + getPenaltyM(item) }))
    .sort((first, second) => first.costM - second.costM)
    .map(({ item }) => item);
}
