import { existsSync } from 'node:fs';
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { loadMapData } from '@third-exit/server/map-data/load-map-data';
import type { MapData } from '@third-exit/server/map-data/map-data';
import {
  getImportDirectory,
  getManifestPath,
  MAP_FORMAT_VERSION,
  readManifest,
} from '@third-exit/server/map-data/map-files';
import { importMap } from '@third-exit/server/osm/import-map';
import type { OsmSource } from '@third-exit/server/osm/osm-elements';
import { createPbfSource } from '@third-exit/server/osm/pbf-source';
import { generateSampleTown } from '../sample-town';

const SAMPLE_SOURCE_ID = 'sample-town';
/** Written into the import directory. An import made by `npm run map:import` has none. */
const SOURCE_ID_FILE_NAME = 'source-id.txt';

interface MapOptions {
  mapDataDirectory: string;
  osmExtractPath?: string;
  onProgress?: (message: string) => void;
}

/** Loads the map, after importing the extract if it is new, or the sample town if there is no map at all. */
export async function prepareMap(options: MapOptions): Promise<{ mapData: MapData; isSample: boolean }> {
  const { mapDataDirectory, osmExtractPath, onProgress } = options;
  const currentImport = await readCurrentImport(mapDataDirectory);
  if (osmExtractPath === undefined && currentImport && currentImport.sourceId !== SAMPLE_SOURCE_ID) {
    onProgress?.(`Using the imported map. Delete ${mapDataDirectory} to return to the sample town.`);
    return { mapData: await loadMapData(mapDataDirectory), isSample: false };
  }

  const { source, sourceId } = await selectSource(osmExtractPath);
  const isImported = currentImport?.sourceId === sourceId && currentImport.formatVersion === MAP_FORMAT_VERSION;
  if (!isImported) {
    onProgress?.(`Importing ${osmExtractPath ?? 'the sample town'}`);
    await importMap({ source, mapDataDirectory, onProgress: (message) => onProgress?.(`  ${message}`) });
  }
  const mapData = await loadMapData(mapDataDirectory);
  if (!isImported) await writeFile(path.join(mapData.importDirectory, SOURCE_ID_FILE_NAME), sourceId);
  return { mapData, isSample: sourceId === SAMPLE_SOURCE_ID };
}

async function selectSource(osmExtractPath: string | undefined): Promise<{ source: OsmSource; sourceId: string }> {
  if (osmExtractPath === undefined) return { source: () => [generateSampleTown()], sourceId: SAMPLE_SOURCE_ID };
  const source = createPbfSource(osmExtractPath);
  const { size, mtimeMs } = await stat(osmExtractPath);
  return { source, sourceId: `${path.resolve(osmExtractPath)} ${size} ${mtimeMs}` };
}

async function readCurrentImport(
  mapDataDirectory: string,
): Promise<{ formatVersion: number; sourceId: string | null } | null> {
  if (!existsSync(getManifestPath(mapDataDirectory))) return null;
  const { formatVersion, version } = await readManifest(mapDataDirectory);
  const sourceIdPath = path.join(getImportDirectory(mapDataDirectory, version), SOURCE_ID_FILE_NAME);
  return { formatVersion, sourceId: existsSync(sourceIdPath) ? await readFile(sourceIdPath, 'utf8') : null };
}
