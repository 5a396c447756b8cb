import { townSchema } from '@third-exit/core/api';
import { getDistanceM } from '@third-exit/core/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { BUNDLED_TOWNS } from '../../src/places/bundled-towns';
import { createGeocoder } from '../../src/places/geocoder';

const CORK = { lat: 51.898, lon: -8.471 };
const DUNDALK = { lat: 54, lon: -6.41 };
const PLACES = [
  ['Blackrock', 'settlement', 51.897, -8.41],
  ['Main Street', 'road', 51.888, -8.59],
  ['Main Street', 'road', 51.914, -8.173],
  ["Saint Patrick's Street", 'road', 51.899, -8.473, 'Sráid Phádraig'],
  ['Kinsale', 'road', 51.9, -8.48],
  ['Kinsale Road Roundabout', 'roundabout', 51.874, -8.469],
  ['Wilton Road', 'road', 51.886, -8.507],
  ['Wilton Roundabout', 'roundabout', 51.883, -8.507],
  ['Togher Road', 'road', 51.874, -8.496],
  ['Grange Road', 'road', 51.868, -8.469],
  ['Airport Road', 'road', 51.86, -8.476],
  ['Mallow Road', 'road', 51.92, -8.48],
  ['The Lough', 'locality', 51.887, -8.486],
].map(([name, kind, lat, lon, ...alternateNames]) => ({ name, kind, lat, lon, alternateNames }));

function createCorkGeocoder(places = PLACES) {
  return createGeocoder(BUNDLED_TOWNS, {
    places,
    bounds: { south: 51.8, west: -8.6, north: 52, east: -8.3 },
    graph: { findEdgesNear: (centre) => (getDistanceM(centre, CORK) < 10_000 ? [0] : []) },
  });
}

const geocoder = createCorkGeocoder();

describe('bundled towns', () => {
  it('have distinct ids', () => {
    expect(new Set(BUNDLED_TOWNS.map(({ id }) => id)).size).toBe(BUNDLED_TOWNS.length);
  });

  it('cover the 26 counties', () => {
    expect(new Set(BUNDLED_TOWNS.map(({ county }) => county)).size).toBe(26);
  });

  it('satisfy the API schema', () => {
    expect(BUNDLED_TOWNS.filter(({ id }) => !townSchema.safeParse(geocoder.getTown(id)).success)).toEqual([]);
  });

  it('are each the first search result for their name and county', () => {
    const missedTowns = BUNDLED_TOWNS.filter(
      ({ id, name, county }) => geocoder.searchTowns(`${name}, Co. ${county}`)[0]?.id !== id,
    );

    expect(missedTowns).toEqual([]);
  });

  it('are each found as a place by their name and county', () => {
    const missedTowns = BUNDLED_TOWNS.filter(
      ({ lat, name, county }) => geocoder.findPlace(`${name}, Co. ${county}`, CORK)?.lat !== lat,
    );

    expect(missedTowns).toEqual([]);
  });
});

describe('searchTowns', () => {
  it.each([
    ['dun laoghaire', 'dun-laoghaire'],
    ['  DÚN  LAOGHAIRE ', 'dun-laoghaire'],
    ['Corcaigh', 'cork'],
    ['baile atha cliath', 'dublin'],
    ['balincollig', 'ballincollig'],
    ['Glaway', 'galway'],
    ['drogeda', 'drogheda'],
    ['Douglas, Co. Cork', 'douglas'],
    ['Douglas, Co', 'douglas'],
    ['blackrock louth', 'blackrock-louth'],
    ['Newport, County Tipp', 'newport-tipperary'],
    ['carrick on suir', 'carrick-on-suir'],
    ['Port Laoise', 'portlaoise'],
    ['Cork City', 'cork'],
    ['Sligo, Ireland', 'sligo'],
    ['letterk', 'letterkenny'],
    ['laoghaire', 'dun-laoghaire'],
    ['Co. Kerry', 'tralee'],
    ['kerry', 'tralee'],
    ['south dublin', 'dublin'],
    ['cork douglas', 'douglas'],
    ['Tallaght, D24', 'tallaght'],
    ['Athlone, Co. Roscommon', 'athlone'],
    ['Ballysadare', 'ballisodare'],
    ['Dromcolliher', 'dromcollogher'],
  ])('ranks the expected town first for "%s"', (query, townId) => {
    expect(geocoder.searchTowns(query)[0]?.id).toBe(townId);
  });

  it('shows the English name of a town that GeoNames lists in Irish', () => {
    expect(geocoder.searchTowns('Gaillimh')[0]).toMatchObject({ name: 'Galway', county: 'Galway' });
  });

  it.each(['Narnia', 'Douglas, Co. Kerry'])('returns nothing for "%s"', (query) => {
    expect(geocoder.searchTowns(query)).toEqual([]);
  });

  it('ranks the largest town with map data first for an empty query', () => {
    expect(geocoder.searchTowns('')[0].id).toBe('cork');
  });
});

describe('getTown', () => {
  it('reports map data only for a town beside a road', () => {
    expect([geocoder.getTown('douglas').hasMapData, geocoder.getTown('galway').hasMapData]).toEqual([true, false]);
  });

  it('returns null for an unknown id', () => {
    expect(geocoder.getTown('narnia')).toBeNull();
  });
});

describe('findNearestTowns', () => {
  it('ranks the nearest town first', () => {
    expect(geocoder.findNearestTowns({ lat: 51.877, lon: -8.436 })[0].id).toBe('douglas');
  });

  it('returns towns for a position outside Ireland', () => {
    expect(geocoder.findNearestTowns({ lat: 51.58, lon: -3 })[0].county).toBe('Wexford');
  });
});

describe('findPlace', () => {
  it.each([
    ['douglas', 'Douglas'],
    ['Douglas village', 'Douglas'],
    ['Douglas, Co. Cork', 'Douglas'],
    ['Cork city centre', 'Cork'],
    ['balincolig', 'Ballincollig'],
    ['Dougals', 'Douglas'],
    ['Killarny', 'Killarney'],
    ['patrick st', "Saint Patrick's Street"],
    ['sraid phadraig', "Saint Patrick's Street"],
    ['the Kinsale Rd roundabout', 'Kinsale Road Roundabout'],
    ['lough', 'The Lough'],
    ['Douglas shopping centre', 'Douglas'],
    ['Tallaght, Dublin 24', 'Tallaght'],
    ['Gaillimh', 'Galway'],
  ])('resolves "%s" to %s', (text, name) => {
    expect(geocoder.findPlace(text, CORK)?.name).toBe(name);
  });

  it.each([
    'Narnia',
    'Belfast',
    'London',
    'Ballymore',
    'Doug',
    'Dublin Road',
    'Cork Airport',
    'the hospital',
    'Douglas, Co. Kerry',
    'Main Street, Tralee',
    '',
    '?!',
  ])('returns null for "%s"', (text) => {
    expect(geocoder.findPlace(text, CORK)).toBeNull();
  });

  it('chooses the namesake nearest to the origin', () => {
    expect(geocoder.findPlace('Blackrock', CORK).lat).toBeCloseTo(51.9, 1);
    expect(geocoder.findPlace('Blackrock', DUNDALK).lat).toBeCloseTo(53.96, 1);
  });

  it('uses the centre of the map when there is no origin', () => {
    expect(geocoder.findPlace('Blackrock', null).lat).toBeCloseTo(51.9, 1);
  });

  it('chooses the namesake in the town that the text names', () => {
    expect(geocoder.findPlace('Main Street, Midleton', CORK).lon).toBe(-8.173);
  });

  it('prefers a town to a nearer road of the same name', () => {
    expect(geocoder.findPlace('Kinsale', CORK).lat).toBe(geocoder.getTown('kinsale').lat);
  });

  it('approximates an unmapped suburb by the junction that is named after it', () => {
    expect(geocoder.findPlace('Wilton', CORK)).toMatchObject({ name: 'Wilton Roundabout', isApproximate: true });
  });

  it('marks a road with a similar spelling as approximate', () => {
    expect(geocoder.findPlace('Walton Road', CORK)).toMatchObject({ name: 'Wilton Road', isApproximate: true });
  });

  it('does not approximate a suburb by a distant road', () => {
    expect(geocoder.findPlace('Wilton', DUNDALK)).toBeNull();
  });

  it('prefers a town to a nearer road that leads to it', () => {
    expect(geocoder.findPlace('Mallow', CORK)).toMatchObject({ name: 'Mallow', isApproximate: false });
  });

  it("prefers a nearby suburb to a distant town's former name", () => {
    expect(geocoder.findPlace('Togher', CORK)?.name).toBe('Togher Road');
  });

  it('prefers a nearby suburb to a remote village outside the map', () => {
    expect(geocoder.findPlace('Grange', CORK)?.name).toBe('Grange Road');
  });

  it('finds a place that the background indexing has not reached', () => {
    const places = Array.from({ length: 5000 }, (_, index) => ({ ...PLACES[1], name: `Road ${index}` }));

    expect(createCorkGeocoder(places).findPlace('Road 4999', CORK)?.name).toBe('Road 4999');
  });
});

it('accepts any text without throwing', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 100 }), (text) => {
      expect(() => [geocoder.searchTowns(text), geocoder.findPlace(text, CORK)]).not.toThrow();
    }),
    { seed: 1 },
  );
});
