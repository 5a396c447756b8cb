import { clampValue } from '@third-exit/core/math';
import type { OsmTags } from '../../osm/osm-elements';
import { readRoadClass } from '../../osm/tags/way-tags';
import { RoadClass } from '../../routing/graph/road-graph';
import type { AreaKind, FeatureKind, LabelKind, LineKind, RoadKind } from '../features/tile-feature';

const MAX_BRIDGE_LAYER = 5;

/** Maps each kind to its tag keys, and each key to its values, separated by spaces. */
type TagRules<Kind extends FeatureKind> = Partial<Record<Kind, Record<string, string>>>;

const matchAreaKind = compileTagRules<AreaKind>({
  water: { natural: 'water', waterway: 'riverbank dock', landuse: 'reservoir basin' },
  pitch: { leisure: 'pitch track playground' },
  park: {
    leisure: 'park garden golf_course common recreation_ground',
    landuse: 'recreation_ground village_green cemetery allotments',
    amenity: 'grave_yard',
  },
  wood: { natural: 'wood', landuse: 'forest' },
  grass: { natural: 'scrub', landuse: 'grass' },
  sand: { natural: 'beach sand' },
  campus: { amenity: 'school college university hospital', leisure: 'stadium sports_centre' },
  industrial: { landuse: 'industrial commercial retail railway port quarry', aeroway: 'aerodrome' },
  built_up: { landuse: 'residential' },
  paved: { amenity: 'parking', aeroway: 'apron' },
  pier: { man_made: 'pier breakwater bridge' },
});

const matchLineKind = compileTagRules<LineKind | RoadKind>({
  pedestrian: { highway: 'pedestrian' },
  footpath: { highway: 'footway path cycleway bridleway steps track' },
  river: { waterway: 'river canal' },
  stream: { waterway: 'stream' },
  railway: { railway: 'rail' },
  tramway: { railway: 'tram light_rail' },
  runway: { aeroway: 'runway' },
  taxiway: { aeroway: 'taxiway' },
});

export const readPointLabelKind = compileTagRules<LabelKind>({
  city_name: { place: 'city' },
  town_name: { place: 'town' },
  village_name: { place: 'village' },
  suburb_name: { place: 'suburb' },
  locality_name: { place: 'hamlet quarter neighbourhood' },
  landmark_name: { railway: 'station' },
});

export const readSymbolKind = compileTagRules<LabelKind>({
  mini_roundabout: { highway: 'mini_roundabout' },
  traffic_lights: { highway: 'traffic_signals' },
});

export const readAreaLabelKind = compileTagRules<LabelKind>({
  lake_name: { natural: 'water', waterway: 'dock', landuse: 'reservoir' },
  park_name: { leisure: 'park golf_course', landuse: 'cemetery forest', natural: 'wood' },
  landmark_name: {
    amenity: 'school college university hospital',
    leisure: 'stadium',
    aeroway: 'aerodrome',
    shop: 'mall',
  },
});

const ROAD_KINDS_BY_CLASS: Record<RoadClass, RoadKind> = {
  [RoadClass.Motorway]: 'motorway',
  [RoadClass.Trunk]: 'national',
  [RoadClass.Primary]: 'national',
  [RoadClass.Secondary]: 'regional',
  [RoadClass.Tertiary]: 'tertiary',
  [RoadClass.Unclassified]: 'local',
  [RoadClass.Residential]: 'street',
  [RoadClass.LivingStreet]: 'street',
  [RoadClass.Service]: 'service',
  [RoadClass.Driveway]: 'driveway',
};

export function readAreaKind(tags: OsmTags): AreaKind | null {
  if (tags.location === 'underground' || tags.parking === 'underground' || isTagSet(tags.tunnel)) return null;
  return isTagSet(tags.building) ? 'building' : matchAreaKind(tags);
}

export function readLineKind(tags: OsmTags): LineKind | RoadKind | null {
  const roadClass = readRoadClass(tags);
  if (roadClass !== null) {
    if (!tags.highway?.endsWith('_link') || roadClass > RoadClass.Secondary) return ROAD_KINDS_BY_CLASS[roadClass];
    return roadClass === RoadClass.Motorway ? 'motorway_link' : 'main_link';
  }
  const isBesideRoad = tags.footway !== undefined || tags.cycleway !== undefined;
  const isSiding = tags.railway !== undefined && tags.service !== undefined;
  return isBesideRoad || isSiding || tags.area === 'yes' || readLayer(tags) < 0 ? null : matchLineKind(tags);
}

export function readLayer(tags: OsmTags): number {
  if (isTagSet(tags.tunnel) && tags.tunnel !== 'building_passage') return -1;
  // A tramway shares its bridges with the street, and is drawn under that street as elsewhere.
  if (!isTagSet(tags.bridge) || tags.railway === 'tram') return 0;
  return clampValue(Number.parseInt(tags.layer ?? '') || 1, 1, MAX_BRIDGE_LAYER);
}

function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

/** Returns a function that gives the first kind whose rule the tags match. */
function compileTagRules<Kind extends FeatureKind>(rules: TagRules<Kind>): (tags: OsmTags) => Kind | null {
  const matchers = (Object.keys(rules) as Kind[]).flatMap((kind) =>
    Object.entries(rules[kind]!).map(([key, values]) => ({
      kind,
      key,
      values: new Set<string | undefined>(values.split(' ')),
    })),
  );
  return (tags) => matchers.find(({ key, values }) => values.has(tags[key]))?.kind ?? null;
}
