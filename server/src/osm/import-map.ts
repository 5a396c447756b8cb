import { randomBytes } from 'node:crypto';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { getImportDirectory, writeManifest } from '../map-data/map-files';
import { createTileFeatureBuilder } from '../tiles/tile-feature-builder';
import { ElementReader, type ProgressListener } from './element-reader';
import type { OsmSource } from './osm-elements';
import { createPlaceBuilder } from './place-builder';
import { RoadGraphBuilder } from './road-graph-builder';

const VERSION_BYTE_COUNT = 6;
const IMPORT_DIRECTORY_NAME = /^import-[0-9a-f]{12}$/;

interface ImportOptions {
  source: OsmSource;
  mapDataDirectory: string;
  onProgress?: ProgressListener;
}

/** Builds map data in a new subdirectory. The previous import stays current until the new one is complete. */
export async function importMap({ source, mapDataDirectory, onProgress }: ImportOptions): Promise<void> {
  const version = randomBytes(VERSION_BYTE_COUNT).toString('hex');
  const importDirectory = getImportDirectory(mapDataDirectory, version);
  await mkdir(importDirectory, { recursive: true });
  try {
    await buildLayers(source, importDirectory, onProgress);
    await writeManifest(mapDataDirectory, version);
  } catch (error) {
    await rm(importDirectory, { recursive: true, force: true });
    throw error;
  }
  await removeOtherImports(mapDataDirectory, importDirectory);
}

async function buildLayers(source: OsmSource, outputDirectory: string, onProgress?: ProgressListener): Promise<void> {
  const reader = new ElementReader(source, onProgress);
  const builders = {
    // Written first, because that frees its buffers before the graph is built.
    'tile features': createTileFeatureBuilder(reader),
    'road graph': new RoadGraphBuilder(reader),
    'place index': createPlaceBuilder(reader),
  };
  await reader.readElements(Object.values(builders));
  for (const [layerName, builder] of Object.entries(builders)) {
    onProgress?.(`Building the ${layerName}`);
    await builder.writeFiles(outputDirectory);
  }
}

async function removeOtherImports(mapDataDirectory: string, currentImportDirectory: string): Promise<void> {
  for (const name of await readdir(mapDataDirectory)) {
    if (IMPORT_DIRECTORY_NAME.test(name) && name !== path.basename(currentImportDirectory)) {
      await rm(path.join(mapDataDirectory, name), { recursive: true, force: true, maxRetries: 3 });
    }
  }
}
