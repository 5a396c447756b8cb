import { convertDegToRad, convertRadToDeg } from '../math';
import type { Coordinate } from './coordinate';

/** A tile image has two pixels per point. */
export const TILE_SIZE_PX = 512;
export const TILE_SIZE_PT = 256;
export const MAX_TILE_ZOOM = 19;

/** A Web Mercator position in the unit square: x grows eastwards and y southwards. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** The XYZ address of a tile. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export function projectToWorld({ lat, lon }: Coordinate): WorldPoint {
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(convertDegToRad(lat))) / (2 * Math.PI) };
}

export function unprojectFromWorld({ x, y }: WorldPoint): Coordinate {
  return { lat: convertRadToDeg(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))), lon: (x - 0.5) * 360 };
}

export function getTileAt(coordinate: Coordinate, z: number): TileAddress {
  const { x, y } = projectToWorld(coordinate);
  return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
}
