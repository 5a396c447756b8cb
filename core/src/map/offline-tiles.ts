import type { TileStyle } from '../api';
import { createPath, decodePolyline, getBoundsAround, getCoordinateAt, projectToWorld } from '../geo';
import { fitCamera } from './camera-fit';
import { expandRect, getBoundingRect, listGridCells } from './plane';
import { getTileKey, listVisibleTiles, MAX_TILE_ZOOM_BY_STYLE, type StyledTile } from './tiles';

const SAMPLE_INTERVAL_M = 80;
export const THUMBNAIL_HEIGHT_PT = 168;
/** Typical sizes of the views that show a whole route. */
const THUMBNAIL_SIZE = { width: 400, height: THUMBNAIL_HEIGHT_PT };
const PREVIEW_SIZE = { width: 430, height: 330 };

/** The tiles within `radiusM` of the route are stored at level `z`. A view scales them up to fill the other levels. */
const CORRIDORS: { style: TileStyle; z: number; radiusM: number }[] = [
  { style: 'drive', z: 14, radiusM: 600 },
  { style: 'drive', z: MAX_TILE_ZOOM_BY_STYLE.drive, radiusM: 150 },
  { style: 'preview', z: 12, radiusM: 1500 },
  { style: 'preview', z: 13, radiusM: 800 },
  { style: 'preview', z: 14, radiusM: 300 },
  { style: 'preview', z: 15, radiusM: 120 },
  { style: 'preview', z: 16, radiusM: 45 },
];

/** Returns the tiles that Preview, Simulation and Drive need for a route without a network, in download order. */
export function listOfflineTiles(geometry: string): StyledTile[] {
  const path = createPath(decodePolyline(geometry));
  const sampleCount = Math.ceil(path.lengthM / SAMPLE_INTERVAL_M) + 1;
  const samples = Array.from({ length: sampleCount }, (_, index) =>
    projectToWorld(getCoordinateAt(path, index * SAMPLE_INTERVAL_M)),
  );
  const { west, east } = getBoundsAround(path.coordinates[0]!, 0.5);
  const worldUnitsPerM = (east - west) / 360;

  const overviewTiles = [THUMBNAIL_SIZE, PREVIEW_SIZE].flatMap((size) =>
    listVisibleTiles('preview', fitCamera(samples, size), size),
  );
  const corridorTiles = CORRIDORS.flatMap(({ style, z, radiusM }) =>
    samples
      .flatMap((sample) => listGridCells(expandRect(getBoundingRect([sample]), radiusM * worldUnitsPerM), 2 ** -z))
      .map(({ x, y }) => ({ style, z, x, y })),
  );
  return [...new Map([...overviewTiles, ...corridorTiles].map((tile) => [getTileKey(tile), tile])).values()];
}
