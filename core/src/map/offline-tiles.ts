import type { TileStyle } from '../api';
import { getBoundsAround, unprojectFromWorld } from '../geo';
import { fitCamera } from './camera-fit';
import { sampleLine, type Line } from './line';
import { listGridCells } from './plane';
import { getTileKey, listVisibleTiles, MAX_TILE_ZOOM_BY_STYLE, type StyledTile } from './tiles';

export const THUMBNAIL_HEIGHT_PT = 168;
/** Typical sizes of the views that show a whole route. */
const THUMBNAIL_SIZE = { width: 400, height: THUMBNAIL_HEIGHT_PT };
const PREVIEW_SIZE = { width: 430, height: 330 };

interface Corridor {
  style: TileStyle;
  z: number;
  radiusM: number;
}

/** The tiles within `radiusM` of the route are stored at level `z`. A view scales them up to fill the other levels. */
const CORRIDORS: Corridor[] = [
  { style: 'drive', z: 14, radiusM: 600 },
  { style: 'drive', z: MAX_TILE_ZOOM_BY_STYLE.drive, radiusM: 150 },
  { style: 'preview', z: 12, radiusM: 1500 },
  { style: 'preview', z: 13, radiusM: 800 },
  { style: 'preview', z: 14, radiusM: 300 },
  { style: 'preview', z: 15, radiusM: 120 },
  { style: 'preview', z: 16, radiusM: 45 },
];

/** Returns the tiles that Preview, Simulation and Drive need for a route without a network, in download order. */
export function listOfflineTiles(worldLine: Line): StyledTile[] {
  const tiles = [
    ...[THUMBNAIL_SIZE, PREVIEW_SIZE].flatMap((size) => listVisibleTiles('preview', fitCamera(worldLine, size), size)),
    ...CORRIDORS.flatMap((corridor) => listCorridorTiles(worldLine, corridor)),
  ];
  return [...new Map(tiles.map((tile) => [getTileKey(tile), tile])).values()];
}

/** Returns the tiles that touch a square around each sample of the line. */
function listCorridorTiles(worldLine: Line, { style, z, radiusM }: Corridor): StyledTile[] {
  const { west, east } = getBoundsAround(unprojectFromWorld(worldLine[0]!), radiusM);
  const radius = (east - west) / 2 / 360;
  const columnCount = 2 ** z;
  const tilesByIndex = new Map<number, StyledTile>();
  for (const { x, y } of sampleLine(worldLine, radiusM)) {
    const square = { left: x - radius, top: y - radius, right: x + radius, bottom: y + radius };
    for (const cell of listGridCells(square, 1 / columnCount)) {
      tilesByIndex.set(cell.y * columnCount + cell.x, { style, z, x: cell.x, y: cell.y });
    }
  }
  return [...tilesByIndex.values()];
}
