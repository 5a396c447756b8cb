import { offsetCoordinate } from '@third-exit/core/geo';
import { describe, expect, it } from 'vitest';
import { buildPath } from '../../../src/routing/build-path';
import { createAsciiMap } from '../../support/ascii-map';
import { buildPathThrough, getNodeLetters, getRoute, TOWN_ROAD } from './search-support';

describe('waypoints', () => {
  const createBlock = (ways = {}) =>
    createAsciiMap({
      gridSizeM: 100,
      diagram: `
        a-1-2-b--5-e
        |     |
        4     3
        |     |
        d-----c`,
      ways: { ab: {}, bc: {}, cd: {}, da: {}, be: {}, ...ways },
    });

  it('measures the distance between two waypoints on one edge', async () => {
    const map = await createBlock();

    expect(getRoute(buildPathThrough(map, '12')).distanceM).toBe(200);
  });

  it('goes round the block to a waypoint behind it on a one-way road', async () => {
    const map = await createBlock({ ab: { oneway: 'yes' } });

    expect(getNodeLetters(map, buildPathThrough(map, '21'))).toBe('bcda');
  });

  it('does not reverse at a waypoint', async () => {
    const map = await createBlock({ ab: { oneway: 'yes' } });

    expect(getNodeLetters(map, buildPathThrough(map, '135'))).toBe('bcdab');
  });

  it('closes a path whose last waypoint is its first', async () => {
    const map = await createBlock();

    expect(getNodeLetters(map, buildPathThrough(map, '1341'))).toBe('bcda');
  });

  it('passes a dead end that holds a waypoint without entering it', async () => {
    const map = await createBlock();

    expect(getNodeLetters(map, buildPathThrough(map, '153'))).toBe('b');
  });

  it('leaves and returns by the same street when a closed path starts in a dead end', async () => {
    const map = await createBlock();

    expect(getNodeLetters(map, buildPathThrough(map, '5345'))).toBe('bcdab');
  });

  it('ignores a waypoint that is placed twice', async () => {
    const map = await createBlock();

    expect(getNodeLetters(map, buildPathThrough(map, '1223'))).toBe('b');
  });

  it('announces no turn at the junctions on which it starts and finishes', async () => {
    const map = await createBlock();

    expect(getRoute(buildPathThrough(map, 'bc')).points).toMatchObject([{ kind: 'finish' }]);
  });

  it('builds no route between two identical waypoints', async () => {
    const map = await createBlock();

    expect(buildPathThrough(map, '11')).toEqual({ status: 'route_not_built' });
  });

  it('drives no extra lap for a waypoint on the far side of a roundabout', async () => {
    const map = await createAsciiMap({
      diagram: `
                 b

        w------a   c

                 d
                 |
                 |
                 s`,
      ways: { abcda: { junction: 'roundabout' }, wa: {}, sd: {} },
    });

    expect(getNodeLetters(map, buildPathThrough(map, 'scw'))).toBe('sdaw');
  });
});

describe('legality', () => {
  const createCrossings = (shortCrossing: Record<string, string>, longCrossing = {}) =>
    createAsciiMap({
      gridSizeM: 100,
      diagram: `
        a--b------c
           |      |
           |      |
        d--e------f`,
      ways: { abc: {}, def: {}, be: shortCrossing, cf: longCrossing },
    });

  it('takes a tolled crossing when tolls are allowed', async () => {
    const map = await createCrossings({ toll: 'yes' });

    expect(getNodeLetters(map, buildPathThrough(map, 'ad'))).toBe('abed');
  });

  it('takes the long way when the short crossing is tolled and tolls are avoided', async () => {
    const map = await createCrossings({ toll: 'yes' });

    expect(getNodeLetters(map, buildPathThrough(map, 'ad', ['tolls']))).toBe('abcfed');
  });

  it('fails when every crossing is tolled and tolls are avoided', async () => {
    const map = await createCrossings({ toll: 'yes' }, { toll: 'yes' });

    expect(buildPathThrough(map, 'ad', ['tolls'])).toEqual({ status: 'waypoint_unreachable', waypointIndex: 1 });
  });

  it('takes no motorway, even when motorways are not in avoid', async () => {
    const map = await createCrossings({ highway: 'motorway' });

    expect(getNodeLetters(map, buildPathThrough(map, 'ad'))).toBe('abcfed');
  });

  it('goes round the block instead of turning twice through a median', async () => {
    const carriageway = { ...TOWN_ROAD, oneway: 'yes', name: 'Ring Road' };
    const map = await createAsciiMap({
      gridSizeM: 28,
      diagram: `
                          h-----i
                          |     |
                          |     |
        a-1-----b-------c-g     |
        f-2-----e-------d-k     |
                          |     |
                          |     |
                          l-----j`,
      ways: { abcg: carriageway, kdef: carriageway, be: {}, ghijlk: TOWN_ROAD },
    });

    expect(getNodeLetters(map, buildPathThrough(map, '12'))).toBe('bcghijlkde');
  });

  const createRestrictedMap = () =>
    createAsciiMap({
      gridSizeM: 100,
      diagram: `
        z--a--b-1-c--d
           |  |   |
           f--g   e`,
      ways: { za: {}, ab: {}, bc: {}, cd: {}, ce: {}, afgb: {} },
      restrictions: [{ from: 'ab', via: ['bc'], to: 'ce', tags: { restriction: 'no_right_turn' } }],
    });

  it('approaches a via-way restriction by a road that it does not apply to', async () => {
    const map = await createRestrictedMap();

    expect(getNodeLetters(map, buildPathThrough(map, 'ze'))).toBe('zafgbce');
  });

  it('obeys a via-way restriction that has a waypoint inside it', async () => {
    const map = await createRestrictedMap();

    expect(getNodeLetters(map, buildPathThrough(map, 'z1e'))).toBe('zafgbce');
  });
});

describe('errors', () => {
  const createIslandMap = () =>
    createAsciiMap({
      gridSizeM: 100,
      diagram: `
        a-1-b      x-3-y
        |   |
        d-2-c`,
      ways: { ab: {}, bcda: {}, xy: {} },
    });

  it.each([
    ['312', 0],
    ['132', 1],
    ['123', 2],
  ])('names the waypoint on a disconnected road in the order %s', async (letters, waypointIndex) => {
    const map = await createIslandMap();

    expect(buildPathThrough(map, letters)).toEqual({ status: 'waypoint_unreachable', waypointIndex });
  });

  it('names a waypoint that is far from every road', async () => {
    const { graph, getCoordinate } = await createIslandMap();
    const waypoints = [getCoordinate('1'), offsetCoordinate(getCoordinate('1'), 0, 1000), getCoordinate('2')];

    expect(buildPath(graph, { waypoints, avoid: [] })).toEqual({ status: 'waypoint_unreachable', waypointIndex: 1 });
  });

  it('names a waypoint that is too deep in a dead end to pass by', async () => {
    const map = await createAsciiMap({
      gridSizeM: 200,
      diagram: `
        a-1-b---------3-e
        |   |
        d-2-c`,
      ways: { ab: {}, bcda: {}, be: {} },
    });

    expect(buildPathThrough(map, '132')).toEqual({ status: 'waypoint_unreachable', waypointIndex: 1 });
  });

  it('refuses a route of more than 60 km', async () => {
    const map = await createAsciiMap({ gridSizeM: 10_000, diagram: 'a------b', ways: { ab: {} } });

    expect(buildPathThrough(map, 'ab')).toEqual({ status: 'route_too_long' });
  });
});
