import { describe, expect, it } from 'vitest';
import { createAsciiMap } from '../../support/ascii-map';
import { buildLoopOn, getNodeLetters, getRoute, TOWN_ROAD } from './search-support';

const SEEDS = [1, 2, 3, 4, 5];

describe('a choice between a western and an eastern loop of 4 km', () => {
  /** The eastern loop is the one through `e`. */
  const createMap = ({ ways = {}, nodes = {} } = {}) =>
    createAsciiMap({
      gridSizeM: 200,
      diagram: `
        w-----a-----e-g
        |     |     |
        |     S     |
        |     |     |
        x-----b-----f-h`,
      ways: { ab: TOWN_ROAD, awxb: TOWN_ROAD, aefb: TOWN_ROAD, eg: {}, fh: {}, ...ways },
      nodes,
    });
  const countEasternLoops = (map, overrides = {}) =>
    SEEDS.filter((seed) => getNodeLetters(map, buildLoopOn(map, 4000, { ...overrides, seed })).includes('e')).length;

  const miniRoundabout = { highway: 'mini_roundabout' };
  const lights = { highway: 'traffic_signals' };
  const junctions = { ways: { eg: TOWN_ROAD, fh: TOWN_ROAD } };
  const skillMaps = Object.entries({
    roundabouts: { nodes: { e: miniRoundabout, f: miniRoundabout } },
    traffic_lights: { nodes: { e: lights, f: lights } },
    junctions,
    left_turns: junctions,
    right_turns: junctions,
    dual_carriageways: {
      ways: { aefb: { highway: 'trunk', oneway: 'yes', dual_carriageway: 'yes', maxspeed: '100' } },
    },
    country_roads: { ways: { aefb: { highway: 'secondary', maxspeed: '80' } } },
    quiet_roads: { ways: { aefb: { highway: 'residential' } } },
  });

  it.each(skillMaps)('takes the side that has %s when that skill is requested', async (skill, options) => {
    const map = await createMap(options);

    expect(countEasternLoops(map, { skill })).toBe(SEEDS.length);
  });

  it.each(skillMaps)('lists %s first when it is requested and found', async (skill, options) => {
    const map = await createMap(options);

    expect(getRoute(buildLoopOn(map, 4000, { skill })).skills[0]).toBe(skill);
  });

  it('does not list a requested skill that the area lacks', async () => {
    const map = await createMap();

    expect(getRoute(buildLoopOn(map, 4000, { skill: 'roundabouts' })).skills).not.toContain('roundabouts');
  });

  it('keeps off a 100 km/h road that it does not need', async () => {
    const map = await createMap({ ways: { aefb: { highway: 'primary', maxspeed: '100' } } });

    expect(countEasternLoops(map)).toBe(0);
  });

  it('uses a 100 km/h road when there is no other loop', async () => {
    const map = await createMap({
      ways: { aefb: { highway: 'primary', maxspeed: '100' }, awxb: { access: 'private' } },
    });

    expect(countEasternLoops(map)).toBe(SEEDS.length);
  });

  it('prefers through roads to an estate', async () => {
    const map = await createMap({ ways: { aefb: { highway: 'residential' } } });

    expect(countEasternLoops(map)).toBe(0);
  });

  it('takes the other side when the user was given one side before', async () => {
    const map = await createMap();
    const first = buildLoopOn(map, 4000);

    const second = buildLoopOn(map, 4000, { previousGeometries: [getRoute(first).geometry] });

    expect(getNodeLetters(map, second).includes('e')).toBe(!getNodeLetters(map, first).includes('e'));
  });

  it('reverses the previous loop when the roads allow no other', async () => {
    const map = await createMap({ ways: { awxb: { access: 'private' } } });
    const first = buildLoopOn(map, 4000);

    const second = buildLoopOn(map, 4000, { previousGeometries: [getRoute(first).geometry] });

    expect([getNodeLetters(map, first), getNodeLetters(map, second)].sort()).toEqual(['aefb', 'bfea']);
  });
});

it('takes no tiny detour to add turns', async () => {
  const map = await createAsciiMap({
    gridSizeM: 110,
    diagram: `
      a-------S-------b
      |               |
      |               |
      |      gh       |
      d------ef-------c`,
    ways: { dabc: TOWN_ROAD, defc: TOWN_ROAD, eghf: TOWN_ROAD },
  });

  expect(getNodeLetters(map, buildLoopOn(map, 4500, { skill: 'left_turns' }))).not.toContain('g');
});

it('repeats a third of the road rather than miss the length by 8%', async () => {
  const map = await createAsciiMap({
    gridSizeM: 200,
    diagram: `
               g-f
               | |
      aS-------b-e
      |        |
      d--------c`,
    ways: { ab: TOWN_ROAD, bcda: TOWN_ROAD, bef: TOWN_ROAD, fgb: TOWN_ROAD },
  });

  expect(getNodeLetters(map, buildLoopOn(map, 4800))).toMatch(/^b(efg|gfe)b$/);
});

it('accepts a worse length to avoid three points that are too close to announce', async () => {
  const map = await createAsciiMap({
    gridSizeM: 45,
    diagram: `
      a---------S---------b--m
      |                   |  |
      |                   |  |
      |                 x |  |
      |                  fey |
      d------------------g   |
      |                  z   |
      o----------------------n`,
    ways: Object.fromEntries(['dab', 'be', 'fey', 'xf', 'fgz', 'gd', 'bmnod'].map((letters) => [letters, TOWN_ROAD])),
  });

  expect(getNodeLetters(map, buildLoopOn(map, 2300))).not.toContain('f');
});
