import { decodePolyline, getDistanceM } from '@third-exit/core/geo';
import { describe, expect, it } from 'vitest';
import { FINISH_CLEARANCE_M, START_CLEARANCE_M } from '../../../src/routing/loop/start-clearance';
import { createAsciiMap } from '../../support/ascii-map';
import { buildLoopOn, getNodeLetters, getRoute, TOWN_ROAD } from './search-support';

/** A 2 km block with a crossroads at `b`. */
const createBlock = (ways = {}) =>
  createAsciiMap({
    gridSizeM: 50,
    diagram: `
                    f
                    |
      a------------Sb---------T--e
      |             |
      |             |
      |             |
      |             |
      |             |
      d-------------c`,
    ways: { ab: TOWN_ROAD, bc: TOWN_ROAD, cda: TOWN_ROAD, be: TOWN_ROAD, bf: TOWN_ROAD, ...ways },
  });

it('finishes where it starts', async () => {
  const map = await createBlock();

  const vertices = decodePolyline(getRoute(buildLoopOn(map, 2000)).geometry);

  expect(getDistanceM(vertices[0], vertices.at(-1))).toBeLessThan(1);
});

it('leaves room for the first prompt when the requested start is next to a junction', async () => {
  const map = await createBlock({ cda: { ...TOWN_ROAD, oneway: 'yes' }, bc: { ...TOWN_ROAD, oneway: 'yes' } });

  const { points } = getRoute(buildLoopOn(map, 2000));

  expect(points[0].offsetM).toBeCloseTo(START_CLEARANCE_M, 0);
});

it('leaves room to announce the finish after the last junction', async () => {
  const map = await createBlock({ cda: { ...TOWN_ROAD, oneway: '-1' }, bc: { ...TOWN_ROAD, oneway: '-1' } });

  const { points } = getRoute(buildLoopOn(map, 2000));

  expect(points.at(-1).offsetM - points.at(-2).exitOffsetM).toBeCloseTo(FINISH_CLEARANCE_M, 0);
});

it('leaves and returns by the same street from a start in a dead end', async () => {
  const map = await createBlock();

  const result = buildLoopOn(map, 3000, { start: map.getCoordinate('T') });

  expect(getDistanceM(getRoute(result).waypoints[0], map.getCoordinate('T'))).toBeLessThan(1);
  expect(getNodeLetters(map, result)).toMatch(/^b(adc|cda)b$/);
});

it.each([
  ['an 80 km/h road', { maxspeed: '80' }],
  ['a one-way road', { oneway: 'yes' }],
  ['a dual carriageway', { oneway: 'yes', dual_carriageway: 'yes' }],
])('moves the start from %s to a nearby two-way town road', async (_, tags) => {
  const map = await createBlock({ ab: { ...TOWN_ROAD, ...tags } });

  const [start] = getRoute(buildLoopOn(map, 2000)).waypoints;

  expect(start.lon).toBeCloseTo(map.getCoordinate('c').lon, 5);
});

describe('a start 400 m from a residential block of 3.2 km', () => {
  const createMap = (ways = {}) =>
    createAsciiMap({
      gridSizeM: 200,
      diagram: `
            g---f
            |   |
            |   |
            |   |
        a-S-b---e
        |   |
        |   |
        |   |
        d---c`,
      ways: {
        ab: TOWN_ROAD,
        bcda: TOWN_ROAD,
        bef: { highway: 'residential' },
        fgb: { highway: 'residential' },
        ...ways,
      },
    });
  const getStartDistanceM = (map, result) => getDistanceM(getRoute(result).waypoints[0], map.getCoordinate('S'));

  it('does not move there to gain the skill', async () => {
    const map = await createMap();

    const result = buildLoopOn(map, 3200, { skill: 'quiet_roads' });

    expect(getStartDistanceM(map, result)).toBeLessThan(1);
  });

  it('moves there when no loop from its own road has the length', async () => {
    const map = await createMap({ bcda: { access: 'private' } });

    const result = buildLoopOn(map, 3200);

    expect(getStartDistanceM(map, result)).toBeGreaterThan(400);
  });
});

describe('a start on a short road beside a separate 2 km block', () => {
  const createMap = (ways) =>
    createAsciiMap({
      gridSizeM: 100,
      diagram: `
              X
        x-S-y---a-----b
                |     |
                |     |
                |     |
                d-----c
              Y`,
      ways: { xy: {}, ya: {}, ab: {}, bcda: {}, ...ways },
    });

  it('moves to the block when only a private road separates them', async () => {
    const map = await createMap({ ya: { access: 'private' } });

    expect(buildLoopOn(map, 2000).status).toBe('built');
  });

  it('fails when a national border separates them', async () => {
    const map = await createMap({ XY: { boundary: 'administrative', admin_level: '2' } });

    expect(buildLoopOn(map, 2000)).toEqual({ status: 'route_not_built' });
  });
});
