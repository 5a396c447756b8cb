import type { Route, TileStyle } from '@third-exit/core/api';
import { getTileKey } from '@third-exit/core/map';
import type { TileStore } from '../../platform/tileStore';
import { getOfflineTiles } from '../../utils/routeGeometry';

const PACK_ID_SEPARATOR = '_';

/** The position in a tile URL: numbers for one tile, or placeholders for a URL template. */
interface TilePath {
  style: TileStyle;
  z: number | string;
  x: number | string;
  y: number | string;
}

/** The version in the query makes a new import miss every HTTP and image cache. */
export function getTileUrl(apiUrl: string, mapVersion: string, { style, z, x, y }: TilePath): string {
  return `${apiUrl}/tiles/${style}/${z}/${x}/${y}.png?v=${encodeURIComponent(mapVersion)}`;
}

/** Returns an identifier that is also a valid directory name. */
export function getPackId(routeId: string, mapVersion: string): string {
  return `${routeId}${PACK_ID_SEPARATOR}${mapVersion.replace(/[^a-z0-9]/gi, '-')}`;
}

export function getPackRouteId(packId: string): string {
  return packId.slice(0, packId.indexOf(PACK_ID_SEPARATOR));
}

/** A route has more than one pack while the tiles of a new map version download. */
export function listRoutePackIds(tileStore: TileStore, routeId: string): string[] {
  return tileStore.listPackIds().filter((packId) => getPackRouteId(packId) === routeId);
}

/** Returns true when one pack, of any map version, holds every tile along the route. */
export function hasCompletePack(tileStore: TileStore, route: Pick<Route, 'id' | 'geometry'>): boolean {
  return listRoutePackIds(tileStore, route.id).some((packId) => {
    const storedKeys = new Set(tileStore.listTileKeys(packId));
    return getOfflineTiles(route.geometry).every((tile) => storedKeys.has(getTileKey(tile)));
  });
}
