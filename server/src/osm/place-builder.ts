import { getBounds, getBoundsCentre, getTileAt, type Coordinate } from '@third-exit/core/geo';
import type { MapPlace } from '../map-data/map-data';
import { writePlaces } from '../map-data/map-files';
import type { ElementLookup, MapLayerBuilder, OsmTags } from './osm-elements';
import { isLearnerRoadClass, isRoundabout, readRoadClass } from './tags/way-tags';

const SETTLEMENT_TYPES = new Set<string | undefined>(['city', 'town', 'village', 'suburb']);
const LOCALITY_TYPES = new Set<string | undefined>(['hamlet', 'quarter', 'neighbourhood', 'locality']);
const ALTERNATE_NAME_KEYS = ['name:ga', 'name:en', 'alt_name', 'loc_name', 'short_name'];
/** A road consists of many ways. One entry is kept in each tile of this zoom, about 3 km wide in Ireland. */
const DEDUPLICATION_ZOOM = 13;

/** Collects the named places that a practice request can start from. */
export function createPlaceBuilder(lookup: ElementLookup): MapLayerBuilder {
  const places = new Map<string, MapPlace>();

  function addPlace(tags: OsmTags, findCoordinate: () => Coordinate | undefined): void {
    const { name } = tags;
    const kind = name === undefined ? null : readPlaceKind(tags);
    const coordinate = kind && findCoordinate();
    if (!name || !kind || !coordinate) return;
    const { x, y } = getTileAt(coordinate, DEDUPLICATION_ZOOM);
    const key = `${kind}/${x}/${y}/${name}`;
    const alternateNames = ALTERNATE_NAME_KEYS.flatMap((nameKey) => tags[nameKey]?.split(';') ?? []).filter(
      (alternateName) => alternateName !== name,
    );
    if (!places.has(key)) places.set(key, { name, alternateNames, kind, ...coordinate });
  }

  function findWayCoordinate(nodeIds: readonly number[], isRoad: boolean): Coordinate | undefined {
    const coordinates = nodeIds
      .map((nodeId) => lookup.getNodeCoordinate(nodeId))
      .filter((coordinate) => coordinate !== null);
    if (isRoad || coordinates.length === 0) return coordinates[Math.floor(coordinates.length / 2)];
    return getBoundsCentre(getBounds(coordinates));
  }

  return {
    addNode: ({ tags, lat, lon }) => addPlace(tags, () => ({ lat, lon })),
    addWay: ({ tags, refs }) => addPlace(tags, () => findWayCoordinate(refs, 'highway' in tags)),
    addRelation: ({ tags, members }) =>
      addPlace(tags, () => {
        const wayIds = members.filter(({ type }) => type === 'way').map(({ ref }) => ref);
        return findWayCoordinate(
          wayIds.flatMap((wayId) => lookup.getMemberWay(wayId)?.refs ?? []),
          false,
        );
      }),
    writeFiles: (outputDirectory) => writePlaces(outputDirectory, [...places.values()]),
  };
}

function readPlaceKind(tags: OsmTags): MapPlace['kind'] | null {
  if (SETTLEMENT_TYPES.has(tags.place)) return 'settlement';
  if (LOCALITY_TYPES.has(tags.place) || tags.landuse === 'residential' || tags.junction === 'yes') return 'locality';
  if (tags.highway === 'mini_roundabout') return 'roundabout';
  const roadClass = readRoadClass(tags);
  if (roadClass === null || !isLearnerRoadClass(roadClass)) return null;
  return isRoundabout(tags) ? 'roundabout' : 'road';
}
