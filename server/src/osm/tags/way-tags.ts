import { EdgeFlag, RoadClass } from '../../routing/graph/road-graph';
import type { OsmTags } from '../osm-elements';
import { CAR_MODES, getPossibleValues, isOpenToCars, type WayDirection } from './access-tags';

const CLASSES_BY_HIGHWAY = new Map([
  ['motorway', RoadClass.Motorway],
  ['trunk', RoadClass.Trunk],
  ['primary', RoadClass.Primary],
  ['secondary', RoadClass.Secondary],
  ['tertiary', RoadClass.Tertiary],
  ['unclassified', RoadClass.Unclassified],
  ['residential', RoadClass.Residential],
  ['living_street', RoadClass.LivingStreet],
  ['service', RoadClass.Service],
  ['busway', RoadClass.Service],
  ['road', RoadClass.Service],
  ['track', RoadClass.Driveway],
]);
const LINK_HIGHWAY = /^(motorway|trunk|primary|secondary|tertiary)_link$/;
const DRIVEWAY_SERVICES = new Set<string | undefined>([
  'driveway',
  'parking_aisle',
  'drive-through',
  'emergency_access',
]);
const UNDRIVABLE_SURFACES = new Set<string | undefined>(['ground', 'dirt', 'earth', 'grass', 'mud', 'sand']);
const UNDRIVABLE_SMOOTHNESS = new Set<string | undefined>(['very_bad', 'horrible', 'very_horrible', 'impassable']);
const ONE_WAY_KEYS = ['oneway', ...CAR_MODES.map((mode) => `oneway:${mode}`)];
const TOLL_KEYS = ['toll', ...CAR_MODES.map((mode) => `toll:${mode}`)];
const ONE_WAY_VALUES_THAT_BAN: Record<WayDirection, string[]> = {
  forward: ['-1', 'reverse', 'reversible'],
  backward: ['yes', 'true', '1', 'reversible'],
};

/** Returns null for a way that is not a road for motor vehicles. */
export function readRoadClass(tags: OsmTags): RoadClass | null {
  if (tags.highway === undefined || tags.area === 'yes') return null;
  if (tags.highway === 'service' && DRIVEWAY_SERVICES.has(tags.service)) return RoadClass.Driveway;
  return CLASSES_BY_HIGHWAY.get(tags.highway.replace(LINK_HIGHWAY, '$1')) ?? null;
}

/** Returns true for the classes that a learner may be routed on. */
export function isLearnerRoadClass(roadClass: RoadClass): boolean {
  return roadClass >= RoadClass.Trunk && roadClass <= RoadClass.LivingStreet;
}

export function isRoundabout(tags: OsmTags): boolean {
  return tags.junction === 'roundabout' || tags.junction === 'circular';
}

export function readEdgeFlags(tags: OsmTags, roadClass: RoadClass, direction: WayDirection): EdgeFlag {
  const legalDirections = readLegalDirections(tags);
  let flags = 0;
  if (legalDirections.includes(direction)) {
    flags |= EdgeFlag.LegalDirection;
    // A two-way ring has no defined exit count, so no prompt for it can be trusted.
    const isTwoWayRing = isRoundabout(tags) && legalDirections.length === 2;
    if (isLearnerRoadClass(roadClass) && isDrivable(tags, direction) && !isTwoWayRing) flags |= EdgeFlag.Routable;
  }
  if (legalDirections.length < 2) flags |= EdgeFlag.OneWay;
  if (isRoundabout(tags)) flags |= EdgeFlag.Roundabout;
  if (tags.highway?.endsWith('_link')) flags |= EdgeFlag.Link;
  if (isTolled(tags, direction)) flags |= EdgeFlag.Toll;
  if (isTaggedDualCarriageway(tags) && !isRoundabout(tags)) flags |= EdgeFlag.DualCarriageway;
  return flags;
}

function readLegalDirections(tags: OsmTags): WayDirection[] {
  const values = getPossibleValues(tags, ONE_WAY_KEYS);
  if (tags.oneway === undefined && (isRoundabout(tags) || tags.highway === 'motorway')) values.push('yes');
  return (['forward', 'backward'] as const).filter(
    (direction) => !values.some((value) => ONE_WAY_VALUES_THAT_BAN[direction].includes(value)),
  );
}

function isDrivable(tags: OsmTags, direction: WayDirection): boolean {
  return (
    isOpenToCars(tags) &&
    isOpenToCars(tags, `:${direction}`) &&
    tags.ford !== 'yes' &&
    !UNDRIVABLE_SURFACES.has(tags.surface) &&
    !UNDRIVABLE_SMOOTHNESS.has(tags.smoothness)
  );
}

function isTolled(tags: OsmTags, direction: WayDirection): boolean {
  return getPossibleValues(tags, [...TOLL_KEYS, `toll:${direction}`]).includes('yes');
}

function isTaggedDualCarriageway(tags: OsmTags): boolean {
  return tags.dual_carriageway === 'yes' || [tags['maxspeed:type'], tags['source:maxspeed']].includes('GB:nsl_dual');
}
