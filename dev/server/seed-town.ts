import type { Coordinate } from '@third-exit/core/geo';
import type { MapData } from '@third-exit/server/map-data/map-data';
import { BUNDLED_TOWNS, type TownRecord } from '@third-exit/server/places/bundled-towns';
import { createGeocoder } from '@third-exit/server/places/geocoder';
import { getNodeCoordinate } from '@third-exit/server/routing/graph/road-graph';
import { SAMPLE_TOWN } from '../sample-town';

const ROAD_DENSITY_RADIUS_M = 1_000;

/** Returns the town of the test logins and seeded routes: the sample town, or the largest town on the map. */
export function selectSeedTown(mapData: MapData, isSample: boolean): TownRecord {
  if (isSample) return { ...SAMPLE_TOWN, alternateNames: [], population: 0 };
  const [largestTown] = createGeocoder(BUNDLED_TOWNS, mapData).searchTowns('');
  const bundledTown = BUNDLED_TOWNS.find(({ id }) => largestTown?.hasMapData && id === largestTown.id);
  return bundledTown ?? createTownFromMap(mapData);
}

/** Gives an extract from outside Ireland a town: its settlement with the most roads, or else a position on a road. */
function createTownFromMap({ graph, places }: MapData): TownRecord {
  const countRoads = (coordinate: Coordinate) => graph.findEdgesNear(coordinate, ROAD_DENSITY_RADIUS_M).length;
  const [settlement] = places
    .filter(({ kind }) => kind === 'settlement')
    .map((place) => ({ ...place, roadCount: countRoads(place) }))
    .sort((first, second) => second.roadCount - first.roadCount);
  const { lat, lon } = settlement ?? getNodeCoordinate(graph, Math.floor(graph.nodeCount / 2));
  return {
    id: `imported-${Math.round(lat * 100)}-${Math.round(lon * 100)}`,
    name: settlement?.name ?? 'Imported map',
    county: 'Unknown',
    lat,
    lon,
    alternateNames: [],
    population: 0,
  };
}
