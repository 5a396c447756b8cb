import type { Town } from '@third-exit/core/api';
import type { Coordinate } from '@third-exit/core/geo';
import type { MapData } from '../map-data/map-data';
import type { TownRecord } from './bundled-towns';
import { createPlaceFinder } from './place-finder';
import { sortByDistance } from './sort-by-distance';
import { createTownSearch } from './town-search';

const MAX_SEARCH_RESULT_COUNT = 20;
const NEAREST_TOWN_COUNT = 5;
/** A town has map data when a routable road lies within this distance of its centre. */
const MAP_COVERAGE_RADIUS_M = 1500;

export interface NamedPlace extends Coordinate {
  name: string;
}

interface PlaceMatch extends NamedPlace {
  /** True for a road that is named after the requested area, and for a minor place with a similar spelling. */
  isApproximate: boolean;
}

export interface Geocoder {
  getTown(id: string): Town | null;
  /** Returns the best matches first. An empty query matches every town, and towns with map data lead. */
  searchTowns(query: string): Town[];
  /** Returns the nearest towns first, however far away they are. */
  findNearestTowns(coordinate: Coordinate): Town[];
  /** Returns the place called `text` that is nearest to `near`, or to the map's centre when `near` is null. */
  findPlace(text: string, near: Coordinate | null): PlaceMatch | null;
}

export function createGeocoder(
  records: readonly TownRecord[],
  { graph, places, bounds }: Pick<MapData, 'places' | 'bounds'> & { graph: Pick<MapData['graph'], 'findEdgesNear'> },
): Geocoder {
  const towns = records.map(({ id, name, county, lat, lon }): Town => {
    const hasMapData = graph.findEdgesNear({ lat, lon }, MAP_COVERAGE_RADIUS_M).length > 0;
    return { id, name, county, lat, lon, hasMapData };
  });
  const townsById = new Map(towns.map((town) => [town.id, town]));
  const mapCentre = { lat: (bounds.south + bounds.north) / 2, lon: (bounds.west + bounds.east) / 2 };
  const matchTowns = createTownSearch(records);
  const findNearestPlace = createPlaceFinder(
    records.map((record) => ({ ...record, ...townsById.get(record.id)! })),
    places,
  );

  return {
    getTown: (id) => townsById.get(id) ?? null,

    searchTowns: (query) =>
      matchTowns(query)
        .map(({ town, rank }) => ({ town: townsById.get(town.id)!, rank, population: town.population }))
        .sort(
          (first, second) =>
            first.rank - second.rank ||
            Number(second.town.hasMapData) - Number(first.town.hasMapData) ||
            second.population - first.population,
        )
        .slice(0, MAX_SEARCH_RESULT_COUNT)
        .map(({ town }) => town),

    findNearestTowns: (coordinate) => sortByDistance(towns, coordinate).slice(0, NEAREST_TOWN_COUNT),

    findPlace(text, near) {
      const place = findNearestPlace(text, near ?? mapCentre);
      return place && { name: place.name, lat: place.lat, lon: place.lon, isApproximate: place.isApproximate ?? false };
    },
  };
}
