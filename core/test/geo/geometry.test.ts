import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createPath,
  decodePolyline,
  encodePolyline,
  getCoordinateAt,
  getDistanceM,
  getTileAt,
  getTurnAngleDeg,
  offsetCoordinate,
  projectOntoPath,
  projectToWorld,
  simplifyCoordinates,
  unprojectFromWorld,
} from '../../src/geo';

const START = { lat: 52, lon: -8 };
const CORNER = offsetCoordinate(START, 0, 100);
const END = offsetCoordinate(CORNER, 90, 200);
const irishCoordinate = fc.record({
  lat: fc.double({ min: 51, max: 56, noNaN: true }),
  lon: fc.double({ min: -11, max: -5, noNaN: true }),
});

it('measures a tenth of a degree of latitude on the WGS84 ellipsoid', () => {
  expect(getDistanceM(START, { lat: 52.1, lon: -8 })).toBeCloseTo(11_127, 0);
});

it.each([
  [350, 10, 20],
  [10, 350, -20],
  [90, 0, -90],
])('turns from bearing %i to %i by %i degrees', (fromDeg, toDeg, expectedDeg) => {
  expect(getTurnAngleDeg(fromDeg, toDeg)).toBe(expectedDeg);
});

it('keeps a coordinate within 10 cm through polyline encoding', () => {
  fc.assert(
    fc.property(
      irishCoordinate,
      (coordinate) => getDistanceM(coordinate, decodePolyline(encodePolyline([coordinate]))[0]) < 0.1,
    ),
    { seed: 1 },
  );
});

it('inverts the Web Mercator projection', () => {
  fc.assert(
    fc.property(
      irishCoordinate,
      (coordinate) => getDistanceM(coordinate, unprojectFromWorld(projectToWorld(coordinate))) < 0.001,
    ),
    { seed: 1 },
  );
});

it('finds the tile that contains a coordinate', () => {
  expect(getTileAt({ lat: 53.35, lon: -6.26 }, 10)).toEqual({ z: 10, x: 494, y: 331 });
});

it('removes only the vertices within the tolerance when simplifying', () => {
  expect(simplifyCoordinates([START, offsetCoordinate(START, 2, 50), CORNER, END], 5)).toHaveLength(3);
});

describe('a path', () => {
  const path = createPath([START, CORNER, END]);

  it('has the length of its segments', () => {
    expect(path.lengthM).toBeCloseTo(300, 1);
  });

  it('clamps an offset beyond its end', () => {
    expect(getCoordinateAt(path, 500)).toEqual(END);
  });

  it('projects a coordinate onto its nearest segment', () => {
    const projection = projectOntoPath(path, offsetCoordinate(getCoordinateAt(path, 220), 0, 15));

    expect(projection).toEqual({
      offsetM: expect.closeTo(220, 1),
      distanceM: expect.closeTo(15, 1),
      bearingDeg: expect.closeTo(90, 1),
    });
  });

  it('needs two coordinates', () => {
    expect(() => createPath([START])).toThrow('received 1');
  });
});
