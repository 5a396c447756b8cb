import type { LabelKind } from '../features/tile-feature';
import type { FontWeight } from './glyphs';

export interface LabelStyle {
  /** `point`: horizontal text; `line`: text that follows a line; `shield`: a number on a plate; `arrow`: no text. */
  placement: 'point' | 'line' | 'shield' | 'arrow';
  sizePx: number;
  weight: FontWeight;
  colour: string;
  /** The colour of the halo, or of a shield's plate. */
  background: string;
  /** The space that is kept free round the label. */
  marginPx: number;
}

const HALO = '#FCFAF4';
const PLACE_TEXT = '#3F3A33';
const ROAD_TEXT = '#5E564A';
const QUIET_TEXT = '#75695A';
const WATER_TEXT = '#356781';
const PARK_TEXT = '#456B3B';

const PLACE = { placement: 'point', weight: 600, background: HALO } as const;
const LINE = { placement: 'line', weight: 500, background: HALO, marginPx: 4 } as const;
const SHIELD = { placement: 'shield', sizePx: 18, weight: 700, marginPx: 18 } as const;

/** Shields follow Irish direction signs: blue for motorways, green for national roads, white for regional roads. */
export const LABEL_STYLES: Record<LabelKind, LabelStyle> = {
  city_name: { ...PLACE, sizePx: 32, weight: 700, colour: PLACE_TEXT, marginPx: 18 },
  town_name: { ...PLACE, sizePx: 26, colour: PLACE_TEXT, marginPx: 18 },
  village_name: { ...PLACE, sizePx: 22, colour: ROAD_TEXT, marginPx: 18 },
  suburb_name: { ...PLACE, sizePx: 23, colour: QUIET_TEXT, marginPx: 16 },
  motorway_number: { ...SHIELD, colour: '#FFFFFF', background: '#4B76AB' },
  national_number: { ...SHIELD, colour: '#FFFFFF', background: '#4E8163' },
  main_road_name: { ...LINE, sizePx: 21, weight: 600, colour: ROAD_TEXT },
  regional_number: { ...SHIELD, colour: QUIET_TEXT, background: '#FFFFFF' },
  river_name: { ...LINE, sizePx: 21, colour: WATER_TEXT },
  street_name: { ...LINE, sizePx: 20, colour: ROAD_TEXT },
  locality_name: { ...PLACE, sizePx: 21, colour: QUIET_TEXT, marginPx: 12 },
  lake_name: { ...PLACE, sizePx: 21, weight: 500, colour: WATER_TEXT, marginPx: 6 },
  park_name: { ...PLACE, sizePx: 20, weight: 500, colour: PARK_TEXT, marginPx: 6 },
  landmark_name: { ...PLACE, sizePx: 20, weight: 500, colour: QUIET_TEXT, marginPx: 6 },
  one_way_arrow: { ...LINE, placement: 'arrow', sizePx: 20, colour: '#B3A791' },
};
