import fc from 'fast-check';
import { encodePolyline, offsetCoordinate } from '../../src/geo';

export const START = { lat: 51.9, lon: -8.47 };
export const VIEW_SIZE = { width: 390, height: 400 };
export const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };

/** Returns the geometry that follows each `[bearingDeg, distanceM]` leg from START. */
export function createGeometry(...legs: [number, number][]): string {
  const coordinates = [START];
  for (const [bearingDeg, distanceM] of legs)
    coordinates.push(offsetCoordinate(coordinates.at(-1)!, bearingDeg, distanceM));
  return encodePolyline(coordinates);
}

export const SQUARE_GEOMETRY = createGeometry([0, 1000], [90, 1000], [180, 1000], [270, 1000]);

export const arbitraryGeometry = fc
  .array(fc.tuple(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 10, max: 2000 })), {
    minLength: 1,
    maxLength: 30,
  })
  .map((legs) => createGeometry(...legs));
