import { existsSync } from 'node:fs';
import { OperatorError } from '../operator-error';
import { createRoadGraph } from '../routing/graph/create-road-graph';
import type { MapData } from './map-data';
import {
  getImportDirectory,
  getManifestPath,
  MAP_FORMAT_VERSION,
  readManifest,
  readPlaces,
  readRoadGraph,
} from './map-files';

const IMPORT_INSTRUCTION = 'Run "npm run map:import -- FILE.osm.pbf".';

export async function loadMapData(mapDataDirectory: string): Promise<MapData> {
  if (!existsSync(getManifestPath(mapDataDirectory))) {
    throw new OperatorError(`MAP_DATA_DIRECTORY (${mapDataDirectory}) holds no map data. ${IMPORT_INSTRUCTION}`);
  }
  try {
    return await readMapData(mapDataDirectory);
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    throw new OperatorError(`The map data in ${mapDataDirectory} cannot be loaded: ${reason}. ${IMPORT_INSTRUCTION}`, {
      cause,
    });
  }
}

async function readMapData(mapDataDirectory: string): Promise<MapData> {
  const { formatVersion, version } = await readManifest(mapDataDirectory);
  if (formatVersion !== MAP_FORMAT_VERSION) {
    throw new Error(`its format version is ${formatVersion}, and this server reads version ${MAP_FORMAT_VERSION}`);
  }
  const importDirectory = getImportDirectory(mapDataDirectory, version);
  const [graphArrays, places] = await Promise.all([readRoadGraph(importDirectory), readPlaces(importDirectory)]);
  const graph = createRoadGraph(graphArrays);
  return { version, importDirectory, bounds: graph.getBounds(), graphArrays, graph, places };
}
