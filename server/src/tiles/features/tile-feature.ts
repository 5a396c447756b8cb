import { projectToWorld, TILE_SIZE_PX, type Coordinate, type TileAddress } from '@third-exit/core/geo';
import type { Point } from '@third-exit/core/map';
import type { Box } from './geometry';

/** Features are stored in Web Mercator, in whole map units. A unit is about 2 cm in Ireland. */
export const WORLD_SIZE_UNITS = 2 ** 30;

// Areas, lines and roads are listed in drawing order, and labels in descending priority.
export const AREA_KINDS = [
  'built_up',
  'industrial',
  'campus',
  'sand',
  'sea',
  'park',
  'grass',
  'wood',
  'pitch',
  'paved',
  'water',
  'pier',
  'building',
] as const;
export const LINE_KINDS = ['stream', 'river', 'taxiway', 'runway', 'footpath', 'tramway', 'railway'] as const;
export const ROAD_KINDS = [
  'driveway',
  'pedestrian',
  'service',
  'street',
  'local',
  'tertiary',
  'main_link',
  'motorway_link',
  'regional',
  'national',
  'motorway',
] as const;
export const LABEL_KINDS = [
  'city_name',
  'town_name',
  'village_name',
  'suburb_name',
  'mini_roundabout',
  'traffic_lights',
  'motorway_number',
  'national_number',
  'main_road_name',
  'regional_number',
  'river_name',
  'street_name',
  'locality_name',
  'lake_name',
  'park_name',
  'landmark_name',
  'one_way_arrow',
] as const;
export const FEATURE_KINDS = [...AREA_KINDS, ...LINE_KINDS, ...ROAD_KINDS, ...LABEL_KINDS];

export type AreaKind = (typeof AREA_KINDS)[number];
export type LineKind = (typeof LINE_KINDS)[number];
export type RoadKind = (typeof ROAD_KINDS)[number];
export type LabelKind = (typeof LABEL_KINDS)[number];
export type ShapeKind = AreaKind | LineKind | RoadKind;
export type FeatureKind = ShapeKind | LabelKind;

export interface TileFeature<Kind extends FeatureKind = FeatureKind> {
  kind: Kind;
  /** The rings of an area, which are filled by the even-odd rule; one line; or one point. */
  parts: Point[][];
  /** Negative for a tunnel, and positive for a bridge. */
  layer?: number;
  text?: string;
}

export function projectToMapUnits(coordinate: Coordinate): Point {
  const { x, y } = projectToWorld(coordinate);
  return { x: Math.round(x * WORLD_SIZE_UNITS), y: Math.round(y * WORLD_SIZE_UNITS) };
}

export function getUnitsPerPixel(zoom: number): number {
  return WORLD_SIZE_UNITS / 2 ** zoom / TILE_SIZE_PX;
}

/** Returns the box of a tile in pixels from the north-west corner of the world. */
export function getTileBoxPx({ x, y }: TileAddress): Box {
  return [x * TILE_SIZE_PX, y * TILE_SIZE_PX, (x + 1) * TILE_SIZE_PX, (y + 1) * TILE_SIZE_PX];
}
