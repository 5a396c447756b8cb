import { describe, expect, it } from 'vitest';
import { selectSeedTown } from '../server/seed-town';

/** Returns map data whose roads lie within `radiusDeg` of `centre`. */
function createMapData(centre, radiusDeg, places = []) {
  const isCovered = ({ lat, lon }) => Math.hypot(lat - centre.lat, lon - centre.lon) < radiusDeg;
  const bounds = { south: centre.lat, north: centre.lat, west: centre.lon, east: centre.lon };
  return { places, bounds, graph: { findEdgesNear: (position) => (isCovered(position) ? [0] : []) } };
}

describe('selectSeedTown', () => {
  it('selects the largest Irish town on the map', () => {
    expect(selectSeedTown(createMapData({ lat: 51.88, lon: -8.44 }, 0.2), false).id).toBe('cork');
  });

  it('creates a town from the settlement with the most roads when the map has no Irish town', () => {
    const settlement = { name: 'Newport', kind: 'settlement', alternateNames: [], lat: 51.59, lon: -3 };
    const mapData = createMapData(settlement, 0.01, [{ ...settlement, name: 'Nash', lat: 51.55 }, settlement]);

    expect(selectSeedTown(mapData, false)).toMatchObject({ name: 'Newport', lat: 51.59, lon: -3 });
  });
});
