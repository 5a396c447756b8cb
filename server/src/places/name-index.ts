import type { MapPlace } from '../map-data/map-data';
import { listNameKeys } from './name-keys';

const BATCH_SIZE = 1000;

/**
 * Returns a function that lists the places with a name key. A country's names are indexed in batches between other
 * events, so that neither the server's start nor a request waits. An earlier lookup completes the index itself.
 */
export function createNameIndex<T extends Pick<MapPlace, 'name' | 'alternateNames'>>(
  places: readonly T[],
): (nameKey: string) => readonly T[] {
  const placesByKey = new Map<string, T[]>();
  let indexedCount = 0;

  function indexNextPlaces(count: number): void {
    for (const place of places.slice(indexedCount, indexedCount + count)) {
      for (const key of listNameKeys(place)) {
        const namesakes = placesByKey.get(key);
        if (namesakes) namesakes.push(place);
        else placesByKey.set(key, [place]);
      }
      indexedCount += 1;
    }
  }

  function indexInBatches(): void {
    indexNextPlaces(BATCH_SIZE);
    if (indexedCount < places.length) setImmediate(indexInBatches);
  }

  indexInBatches();
  return (nameKey) => {
    indexNextPlaces(Infinity);
    return placesByKey.get(nameKey) ?? [];
  };
}
