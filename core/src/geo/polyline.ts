import polyline from '@mapbox/polyline';
import type { Coordinate } from './coordinate';

const POLYLINE_PRECISION = 6;

export function encodePolyline(coordinates: readonly Coordinate[]): string {
  return polyline.encode(
    coordinates.map(({ lat, lon }) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}

export function decodePolyline(geometry: string): Coordinate[] {
  return polyline.decode(geometry, POLYLINE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}
