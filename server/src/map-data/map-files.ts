import { readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { ROAD_GRAPH_LAYOUT, type RoadGraphArrays } from '../routing/graph/road-graph-arrays';
import { readArrayFiles, writeArrayFiles } from './array-files';
import type { MapPlace } from './map-data';

/** Increase this whenever the layout or the meaning of any map data file changes. */
export const MAP_FORMAT_VERSION = 1;

const MANIFEST_FILE_NAME = 'manifest.json';
const GRAPH_DIRECTORY_NAME = 'graph';
const PLACES_FILE_NAME = 'places.json';

const manifestSchema = z.object({ formatVersion: z.int(), version: z.string().regex(/^[0-9a-f]+$/) });
export type Manifest = z.infer<typeof manifestSchema>;

export function getManifestPath(mapDataDirectory: string): string {
  return path.join(mapDataDirectory, MANIFEST_FILE_NAME);
}

export function getImportDirectory(mapDataDirectory: string, version: string): string {
  return path.resolve(mapDataDirectory, `import-${version}`);
}

export async function readManifest(mapDataDirectory: string): Promise<Manifest> {
  return manifestSchema.parse(JSON.parse(await readFile(getManifestPath(mapDataDirectory), 'utf8')));
}

/** Makes `version` the current import with one atomic rename. */
export async function writeManifest(mapDataDirectory: string, version: string): Promise<void> {
  const manifest: Manifest = { formatVersion: MAP_FORMAT_VERSION, version };
  const temporaryPath = getManifestPath(getImportDirectory(mapDataDirectory, version));
  await writeFile(temporaryPath, JSON.stringify(manifest), { flush: true });
  await rename(temporaryPath, getManifestPath(mapDataDirectory));
}

export function writeRoadGraph(importDirectory: string, arrays: RoadGraphArrays): Promise<void> {
  return writeArrayFiles(path.join(importDirectory, GRAPH_DIRECTORY_NAME), arrays);
}

export function readRoadGraph(importDirectory: string): Promise<RoadGraphArrays> {
  return readArrayFiles(path.join(importDirectory, GRAPH_DIRECTORY_NAME), ROAD_GRAPH_LAYOUT);
}

export function writePlaces(importDirectory: string, places: readonly MapPlace[]): Promise<void> {
  return writeFile(path.join(importDirectory, PLACES_FILE_NAME), JSON.stringify(places), { flush: true });
}

export async function readPlaces(importDirectory: string): Promise<MapPlace[]> {
  return JSON.parse(await readFile(path.join(importDirectory, PLACES_FILE_NAME), 'utf8')) as MapPlace[];
}
