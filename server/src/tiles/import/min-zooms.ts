import { getUnitsPerPixel, type FeatureKind } from '../features/tile-feature';

/** The lowest zoom at which each kind shows. */
export const MIN_ZOOMS: Record<FeatureKind, number> = {
  built_up: 8,
  industrial: 10,
  campus: 12,
  sand: 11,
  sea: 0,
  park: 9,
  grass: 13,
  wood: 8,
  pitch: 13,
  paved: 15,
  water: 4,
  pier: 13,
  building: 15,

  stream: 13,
  river: 9,
  taxiway: 13,
  runway: 10,
  footpath: 15,
  tramway: 14,
  railway: 10,

  driveway: 16,
  pedestrian: 14,
  service: 15,
  street: 12,
  local: 11,
  tertiary: 10,
  main_link: 12,
  motorway_link: 11,
  regional: 8,
  national: 6,
  motorway: 5,

  city_name: 5,
  town_name: 8,
  village_name: 10,
  suburb_name: 12,
  mini_roundabout: 16,
  traffic_lights: 17,
  motorway_number: 9,
  national_number: 10,
  main_road_name: 13,
  regional_number: 12,
  river_name: 12,
  street_name: 15,
  locality_name: 14,
  lake_name: 8,
  park_name: 12,
  landmark_name: 14,
  one_way_arrow: 16,
};

/** Returns the lowest zoom at which `kind` shows and `sizeUnits` spans at least `minSizePx`. */
export function getMinZoomForSize(kind: FeatureKind, sizeUnits: number, minSizePx: number): number {
  return Math.max(MIN_ZOOMS[kind], Math.ceil(Math.log2((minSizePx * getUnitsPerPixel(0)) / sizeUnits)));
}
