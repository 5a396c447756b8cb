import { offsetCoordinate } from '@third-exit/core/geo';
import { describe, expect, it } from 'vitest';
import { createAsciiMap } from '../../support/ascii-map';
import { buildLoopOn, getNodeLetters, getRoute, TOWN_ROAD } from './search-support';

describe('a 3.6 km block with an extension that makes 4 km', () => {
  const createMap = (extension: Record<string, string>, ways = {}) =>
    createAsciiMap({
      gridSizeM: 100,
      diagram: `
                      X
        a-----S------b-e
        |            | |
        |            | |
        |            | |
        |            | |
        d------------c-f
                      Y`,
      ways: { ab: TOWN_ROAD, bc: TOWN_ROAD, cda: TOWN_ROAD, be: TOWN_ROAD, fc: TOWN_ROAD, ef: extension, ...ways },
    });

  it('takes the extension when it is open', async () => {
    const map = await createMap({ ...TOWN_ROAD, toll: 'yes' });

    expect(getNodeLetters(map, buildLoopOn(map, 4000))).toMatch(/^(befcda|adcfeb)$/);
  });

  it('never enters a road that leads only to a motorway', async () => {
    const map = await createMap({ highway: 'motorway' });

    expect(getNodeLetters(map, buildLoopOn(map, 4000))).toMatch(/^(bcda|adcb)$/);
  });

  it('accepts a worse length to avoid a toll', async () => {
    const map = await createMap({ ...TOWN_ROAD, toll: 'yes' });

    expect(getNodeLetters(map, buildLoopOn(map, 4000, { avoid: ['tolls'] }))).toMatch(/^(bcda|adcb)$/);
  });

  it('fails when only a tolled loop is within 20% of the length and tolls are avoided', async () => {
    const map = await createMap({ ...TOWN_ROAD, toll: 'yes' });

    expect(buildLoopOn(map, 4900, { avoid: ['tolls'] })).toEqual({ status: 'route_not_built' });
  });

  it("stays on the start's side of a national border", async () => {
    const map = await createMap(TOWN_ROAD, { XY: { boundary: 'administrative', admin_level: '2' } });

    expect(getNodeLetters(map, buildLoopOn(map, 4000))).toMatch(/^(bcda|adcb)$/);
  });

  it('adds no out-and-back spur into a dead end to reach the length', async () => {
    const map = await createMap({ highway: 'footway' });

    expect(getNodeLetters(map, buildLoopOn(map, 4000))).toMatch(/^(bcda|adcb)$/);
  });

  it('fails instead of driving two laps', async () => {
    const map = await createMap({ highway: 'footway' });

    expect(buildLoopOn(map, 7200)).toEqual({ status: 'route_not_built' });
  });

  it('fails when the shortest loop is more than 20% too long', async () => {
    const map = await createMap(TOWN_ROAD);

    expect(buildLoopOn(map, 1000)).toEqual({ status: 'route_not_built' });
  });

  it('reports a start that is far from every road', async () => {
    const map = await createMap(TOWN_ROAD);
    const start = offsetCoordinate(map.getCoordinate('S'), 0, 10_000);

    expect(buildLoopOn(map, 4000, { start })).toEqual({ status: 'outside_map' });
  });
});

it('crosses the only bridge twice when one bank is too small for the length', async () => {
  const map = await createAsciiMap({
    gridSizeM: 250,
    diagram: `
      a-S-b  e------f
      |   |  |      |
      |   c--h      |
      d---k  i------g`,
    ways: { abc: TOWN_ROAD, ckda: TOWN_ROAD, ch: { ...TOWN_ROAD, bridge: 'yes' }, hef: TOWN_ROAD, fgih: TOWN_ROAD },
  });

  const result = buildLoopOn(map, 10_000);

  expect(getNodeLetters(map, result)).toMatch(/ch(efgi|igfe)hc/);
  expect(Math.abs(getRoute(result).distanceM - 10_000)).toBeLessThanOrEqual(500);
});

describe('a divided road with a median gap', () => {
  const carriageway = { ...TOWN_ROAD, oneway: 'yes', name: 'Ring Road' };
  const createMap = () =>
    createAsciiMap({
      gridSizeM: 25,
      diagram: `
        m-------S-------n                                       h---i
        |               |                                       |   |
        |               |                                       |   |
        |               a-----------------------------------b---c   |
        |               f-----------------------------------e---d   |
        |               |                                       |   |
        |               |                                       |   |
        p---------------o                                       k---j`,
      ways: { abc: carriageway, def: carriageway, be: TOWN_ROAD, chijkd: TOWN_ROAD, fopmna: TOWN_ROAD },
    });
  /** Within 5% of the loop through the gap, and 18% short of the loop round the block. */
  const DISTANCE_M = 3080;

  it('goes round the block instead of turning twice through the gap', async () => {
    const map = await createMap();

    expect(getNodeLetters(map, buildLoopOn(map, DISTANCE_M))).toBe('nabchijkdefopm');
  });

  it('fails when dual carriageways are avoided', async () => {
    const map = await createMap();

    expect(buildLoopOn(map, DISTANCE_M, { avoid: ['dual_carriageways'] })).toEqual({ status: 'route_not_built' });
  });
});

it('does not add a lap of a roundabout to reach the length', async () => {
  const map = await createAsciiMap({
    gridSizeM: 50,
    diagram: `
                      q
      a------S-------p r
      |               s
      |               |
      |               |
      |               |
      d---------------c`,
    ways: { ap: TOWN_ROAD, pqrsp: { ...TOWN_ROAD, junction: 'roundabout' }, scda: { ...TOWN_ROAD, oneway: '-1' } },
  });

  expect(getNodeLetters(map, buildLoopOn(map, 2350))).toBe('adcsp');
});
