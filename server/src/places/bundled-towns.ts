import type { Town } from '@third-exit/core/api';
import townData from '../../data/towns.json';

export interface TownRecord extends Omit<Town, 'hasMapData'> {
  /** Irish names and other spellings. */
  alternateNames: string[];
  population: number;
}

/** The places of the Republic of Ireland with 500 or more inhabitants, from GeoNames (CC BY 4.0). */
export const BUNDLED_TOWNS: readonly TownRecord[] = townData.towns;
