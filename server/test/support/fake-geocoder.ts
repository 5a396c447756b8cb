import type { Town } from '@third-exit/core/api';
import { getDistanceM } from '@third-exit/core/geo';
import type { Geocoder } from '../../src/places/geocoder';

export const CORK: Town = { id: 'cork', name: 'Cork', county: 'Cork', lat: 51.898, lon: -8.471, hasMapData: true };
export const DOUGLAS: Town = { ...CORK, id: 'douglas', name: 'Douglas', lat: 51.874, lon: -8.435 };
export const MALLOW: Town = { ...CORK, id: 'mallow', name: 'Mallow', lat: 52.133, lon: -8.633 };
const SLIGO: Town = { id: 'sligo', name: 'Sligo', county: 'Sligo', lat: 54.27, lon: -8.469, hasMapData: false };
export const FAKE_TOWNS = [CORK, DOUGLAS, MALLOW, SLIGO];

export const fakeGeocoder: Geocoder = {
  getTown: (townId) => FAKE_TOWNS.find(({ id }) => id === townId) ?? null,
  searchTowns: (query) => FAKE_TOWNS.filter(({ id }) => id.startsWith(query.toLowerCase())),
  findNearestTowns: (position) =>
    FAKE_TOWNS.toSorted((first, second) => getDistanceM(first, position) - getDistanceM(second, position)),
  findPlace(text) {
    const town = FAKE_TOWNS.find(({ id }) => id === text.toLowerCase());
    return town ? { ...town, isApproximate: false } : null;
  },
};
