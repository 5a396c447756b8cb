import CheapRuler from 'cheap-ruler';

export interface Coordinate {
  lat: number;
  lon: number;
}

/** Returns the WGS84 distance. The error is below 0.1% for distances up to 500 km. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return createRuler((from.lat + to.lat) / 2).distance([from.lon, from.lat], [to.lon, to.lat]);
}

/** Returns the bearing clockwise from north, in [0, 360). */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  return (createRuler((from.lat + to.lat) / 2).bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

/** Returns the change of bearing in [-180, 180): negative to the left, positive to the right. */
export function getTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return ((((toBearingDeg - fromBearingDeg) % 360) + 540) % 360) - 180;
}

export function offsetCoordinate(origin: Coordinate, bearingDeg: number, distanceM: number): Coordinate {
  const [lon, lat] = createRuler(origin.lat).destination([origin.lon, origin.lat], distanceM, bearingDeg);
  return { lat, lon };
}

export function interpolateCoordinate(from: Coordinate, to: Coordinate, fraction: number): Coordinate {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lon: from.lon + (to.lon - from.lon) * fraction };
}

/** Returns the position on the segment that is nearest to `target`, as a fraction in [0, 1]. */
export function getNearestFraction(from: Coordinate, to: Coordinate, target: Coordinate): number {
  const segment: [number, number][] = [
    [from.lon, from.lat],
    [to.lon, to.lat],
  ];
  return createRuler(target.lat).pointOnLine(segment, [target.lon, target.lat]).t;
}

function createRuler(lat: number): CheapRuler {
  return new CheapRuler(lat, 'meters');
}
