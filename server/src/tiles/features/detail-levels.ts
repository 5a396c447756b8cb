import path from 'node:path';
import { MAX_TILE_ZOOM } from '@third-exit/core/geo';
import { readArrayFiles, writeArrayFiles } from '../../map-data/array-files';
import { FEATURE_ARRAY_LAYOUT, type FeatureArrays } from './feature-store';

/**
 * Each level holds the features that show up to its zoom, simplified for that zoom. A tile of a whole county therefore
 * reads about as many vertices as a tile of a few streets.
 */
export const LEVEL_MAX_ZOOMS = [7, 9, 11, 13, MAX_TILE_ZOOM];

export interface DetailLevel {
  maxZoom: number;
  shapes: FeatureArrays;
  labels: FeatureArrays;
}

export async function writeDetailLevel(
  importDirectory: string,
  { maxZoom, shapes, labels }: DetailLevel,
): Promise<void> {
  await writeArrayFiles(getLayerDirectory(importDirectory, 'shapes', maxZoom), shapes);
  await writeArrayFiles(getLayerDirectory(importDirectory, 'labels', maxZoom), labels);
}

export async function readDetailLevels(importDirectory: string): Promise<DetailLevel[]> {
  return Promise.all(
    LEVEL_MAX_ZOOMS.map(async (maxZoom) => ({
      maxZoom,
      shapes: await readArrayFiles(getLayerDirectory(importDirectory, 'shapes', maxZoom), FEATURE_ARRAY_LAYOUT),
      labels: await readArrayFiles(getLayerDirectory(importDirectory, 'labels', maxZoom), FEATURE_ARRAY_LAYOUT),
    })),
  );
}

function getLayerDirectory(importDirectory: string, layerName: string, maxZoom: number): string {
  return path.join(importDirectory, 'tile-features', `${layerName}-${maxZoom}`);
}
