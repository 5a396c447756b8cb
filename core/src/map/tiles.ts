import type { TileStyle } from '../api';
import { MAX_TILE_ZOOM, type TileAddress } from '../geo';
import type { Camera } from './camera';
import { getVisibleRect, type Size } from './camera-fit';
import { expandRect, getPlaneSizePt, listGridCells } from './plane';

/** The drive map stops at the level that is stored for offline use, so a drive downloads few tiles. */
export const MAX_TILE_ZOOM_BY_STYLE: Record<TileStyle, number> = { preview: MAX_TILE_ZOOM, drive: 16 };

export interface StyledTile extends TileAddress {
  style: TileStyle;
}

/** Returns an identifier that is also a valid file name. */
export function getTileKey({ style, z, x, y }: StyledTile): string {
  return `${style}-${z}-${x}-${y}`;
}

export function getParentTile({ style, z, x, y }: StyledTile): StyledTile {
  return { style, z: z - 1, x: Math.floor(x / 2), y: Math.floor(y / 2) };
}

/** Returns the tiles of the level nearest to the camera's zoom that cover the view and `marginPt` around it. */
export function listVisibleTiles(style: TileStyle, camera: Camera, size: Size, marginPt = 0): StyledTile[] {
  const z = Math.min(Math.round(camera.zoom), MAX_TILE_ZOOM_BY_STYLE[style]);
  const columnCount = 2 ** z;
  return listGridCells(expandRect(getVisibleRect(camera, size), marginPt), getPlaneSizePt(camera.zoom) / columnCount)
    .filter(({ x, y }) => x >= 0 && y >= 0 && x < columnCount && y < columnCount)
    .map(({ x, y }) => ({ style, z, x, y }));
}
