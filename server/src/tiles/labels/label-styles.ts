import type { LabelKind } from '../features/tile-feature';
import type { FontWeight } from './glyphs';

export interface LabelStyle {
  /** `point`: upright at a point; `line`: following a line; `shield`: upright on a line; `arrow`: pointing along one. */
  placement: 'point' | 'line' | 'shield' | 'arrow';
  /** SVG path data, centred on the origin, that is drawn in place of text. */
  symbolPath?: string;
  sizePx: number;
  weight: FontWeight;
  color: string;
  /** The color of the halo, or of a shield's plate. */
  background: string;
  /** The space that is kept free round the label. */
  marginPx: number;
  maxZoom?: number;
}

export const SHIELD_BORDER_COLOR = '#D9CDB8';
const HALO = '#FCFAF4';
const PLACE_TEXT = '#3F3A33';
const ROAD_TEXT = '#5E564A';
const SECONDARY_TEXT = '#75695A';
const WATER_TEXT = '#356781';
const PARK_TEXT = '#456B3B';

const ARROW_PATH = 'M-10 -1.1H3V-4.5L11 0L3 4.5V1.1H-10Z';
const RING_PATH = 'M-9 0a9 9 0 0 1 18 0a9 9 0 0 1 -18 0Z' + createHolePath(0, 5.5);
const TRAFFIC_LIGHTS_PATH =
  'M-6.5 -8.5a6.5 6.5 0 0 1 13 0v17a6.5 6.5 0 0 1 -13 0Z' + [-8, 0, 8].map((y) => createHolePath(y, 3)).join('');

const PLACE = { placement: 'point', weight: 600, background: HALO } as const;
const LINE = { placement: 'line', weight: 500, background: HALO, marginPx: 4 } as const;
const SHIELD = { placement: 'shield', sizePx: 18, weight: 700, marginPx: 18 } as const;

/** Shields follow Irish direction signs: blue for motorways, green for national roads, white for regional roads. */
export const LABEL_STYLES: Record<LabelKind, LabelStyle> = {
  city_name: { ...PLACE, sizePx: 32, weight: 700, color: PLACE_TEXT, marginPx: 18, maxZoom: 14 },
  town_name: { ...PLACE, sizePx: 26, color: PLACE_TEXT, marginPx: 18, maxZoom: 15 },
  village_name: { ...PLACE, sizePx: 22, color: ROAD_TEXT, marginPx: 18, maxZoom: 16 },
  suburb_name: { ...PLACE, sizePx: 23, color: SECONDARY_TEXT, marginPx: 16, maxZoom: 16 },
  mini_roundabout: { ...PLACE, sizePx: 20, color: SECONDARY_TEXT, marginPx: 3, symbolPath: RING_PATH },
  traffic_lights: { ...PLACE, sizePx: 30, color: SECONDARY_TEXT, marginPx: 24, symbolPath: TRAFFIC_LIGHTS_PATH },
  motorway_number: { ...SHIELD, color: '#FFFFFF', background: '#4B76AB' },
  national_number: { ...SHIELD, color: '#FFFFFF', background: '#4E8163' },
  main_road_name: { ...LINE, sizePx: 21, weight: 600, color: ROAD_TEXT },
  regional_number: { ...SHIELD, color: SECONDARY_TEXT, background: '#FFFFFF' },
  river_name: { ...LINE, sizePx: 21, color: WATER_TEXT },
  street_name: { ...LINE, sizePx: 20, color: ROAD_TEXT },
  locality_name: { ...PLACE, sizePx: 21, color: SECONDARY_TEXT, marginPx: 12, maxZoom: 17 },
  lake_name: { ...PLACE, sizePx: 21, weight: 500, color: WATER_TEXT, marginPx: 6 },
  park_name: { ...PLACE, sizePx: 20, weight: 500, color: PARK_TEXT, marginPx: 6 },
  landmark_name: { ...PLACE, sizePx: 20, weight: 500, color: SECONDARY_TEXT, marginPx: 6 },
  one_way_arrow: { ...LINE, placement: 'arrow', sizePx: 20, color: '#B3A791', symbolPath: ARROW_PATH },
};

/** Returns an anticlockwise circle, which cuts a hole in a clockwise outline. */
function createHolePath(y: number, radius: number): string {
  return `M${-radius} ${y}a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0Z`;
}
