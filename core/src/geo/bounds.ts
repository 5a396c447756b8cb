import { offsetCoordinate, type Coordinate } from './coordinate';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function getBounds(coordinates: readonly Coordinate[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of coordinates) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

export function getBoundsCentre({ south, west, north, east }: Bounds): Coordinate {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Returns the smallest bounds that contain the circle of `radiusM` around `centre`. */
export function getBoundsAround(centre: Coordinate, radiusM: number): Bounds {
  return getBounds([0, 90, 180, 270].map((bearingDeg) => offsetCoordinate(centre, bearingDeg, radiusM)));
}
