import { describe, expect, it } from 'vitest';
import { EdgeFlag, TrafficControl } from '../../src/routing/graph/road-graph';
import { createAsciiMap } from '../support/ascii-map';
import { hasFlagThroughout } from './graph-assertions';

describe('speed limits', () => {
  const getLimitKmh = ({ graph, getEdges }, letters) => graph.getSpeedLimitKmh(getEdges(letters)[0]);
  const createRoad = (tags) => createAsciiMap({ diagram: 'a----b', ways: { ab: { highway: 'secondary', ...tags } } });

  it.each([
    [{ maxspeed: '30' }, 30],
    [{ maxspeed: '30 mph' }, 48],
    [{ maxspeed: '50;60' }, 60],
    [{ maxspeed: 'IE:urban' }, 50],
    [{ 'zone:maxspeed': 'IE:30' }, 30],
    [{ 'maxspeed:type': 'GB:nsl_single' }, 97],
    [{ maxspeed: 'signals' }, 80],
    [{ highway: 'residential' }, 50],
    [{ highway: 'unclassified' }, 60],
    [{ highway: 'secondary' }, 80],
    [{ highway: 'trunk' }, 100],
  ])('reads %o as %i km/h', async (tags, expectedKmh) => {
    expect(getLimitKmh(await createRoad(tags), 'ab')).toBe(expectedKmh);
  });

  it('reads a limit for each direction', async () => {
    const map = await createRoad({ maxspeed: '60', 'maxspeed:backward': '50' });

    expect([getLimitKmh(map, 'ab'), getLimitKmh(map, 'ba')]).toEqual([60, 50]);
  });

  it('gives an untagged main road among streets the built-up limit', async () => {
    const map = await createAsciiMap({
      diagram: `
        c-------d
        e-------f
        a-------b
        g-------h
        i-------j`,
      gridSizeM: 40,
      ways: { ab: { highway: 'primary' }, cd: {}, ef: {}, gh: {}, ij: {} },
    });

    expect(getLimitKmh(map, 'ab')).toBe(50);
  });
});

describe('dual carriageways', () => {
  const CARRIAGEWAY = { highway: 'primary', oneway: 'yes', name: 'Ring Road' };
  const LONG_PAIR = `
    a--------------b
    d--------------c`;

  it('flags opposing one-way ways of one road', async () => {
    const map = await createAsciiMap({ diagram: LONG_PAIR, ways: { ab: CARRIAGEWAY, cd: CARRIAGEWAY } });

    expect(hasFlagThroughout(map, 'ab', EdgeFlag.DualCarriageway)).toBe(true);
  });

  it('flags a tagged carriageway whose pair is outside the extract', async () => {
    const map = await createAsciiMap({ diagram: LONG_PAIR, ways: { ab: { ...CARRIAGEWAY, dual_carriageway: 'yes' } } });

    expect(hasFlagThroughout(map, 'ab', EdgeFlag.DualCarriageway)).toBe(true);
  });

  it('flags a one-way road with a tagged limit of 80 km/h, although no pair is near', async () => {
    const map = await createAsciiMap({ diagram: LONG_PAIR, ways: { ab: { ...CARRIAGEWAY, maxspeed: '80' } } });

    expect(hasFlagThroughout(map, 'ab', EdgeFlag.DualCarriageway)).toBe(true);
  });

  it('flags a section where the carriageways move apart', async () => {
    const map = await createAsciiMap({
      diagram: `
                   c---d

        a------b           e------f
        h-------------------------g`,
      gridSizeM: 30,
      ways: { ab: CARRIAGEWAY, bc: CARRIAGEWAY, cd: CARRIAGEWAY, de: CARRIAGEWAY, ef: CARRIAGEWAY, gh: CARRIAGEWAY },
    });

    expect(hasFlagThroughout(map, 'abcdef', EdgeFlag.DualCarriageway)).toBe(true);
  });

  it('does not flag opposing one-way streets with different names', async () => {
    const map = await createAsciiMap({
      diagram: LONG_PAIR,
      ways: { ab: CARRIAGEWAY, cd: { ...CARRIAGEWAY, name: 'Back Street' } },
    });

    expect(hasFlagThroughout(map, 'ab', EdgeFlag.DualCarriageway)).toBe(false);
  });

  it('does not flag a splitter island', async () => {
    const map = await createAsciiMap({ diagram: LONG_PAIR, gridSizeM: 4, ways: { ab: CARRIAGEWAY, cd: CARRIAGEWAY } });

    expect(hasFlagThroughout(map, 'ab', EdgeFlag.DualCarriageway)).toBe(false);
  });
});

describe('traffic controls', () => {
  async function getControls(nodes, approaches) {
    const { graph, getEdges } = await createAsciiMap({
      diagram: `
               n
        a-----bx
               s`,
      ways: { abx: {}, nxs: { highway: 'secondary' } },
      nodes,
    });
    return approaches.map((letters) => graph.getEndControl(getEdges(letters)[0]));
  }

  it('applies an undirected stop sign only towards the nearby junction', async () => {
    expect(await getControls({ b: { highway: 'stop' } }, ['ab', 'xb'])).toEqual([
      TrafficControl.StopSign,
      TrafficControl.None,
    ]);
  });

  it('applies a directed signal only in its direction', async () => {
    const b = { highway: 'traffic_signals', 'traffic_signals:direction': 'backward' };

    expect(await getControls({ b }, ['ab', 'xb'])).toEqual([TrafficControl.None, TrafficControl.TrafficLights]);
  });

  it('applies a sign on the junction node only to the minor road', async () => {
    expect(await getControls({ x: { highway: 'give_way' } }, ['abx', 'nx'])).toEqual([
      TrafficControl.YieldSign,
      TrafficControl.None,
    ]);
  });

  it('applies lights on the junction node to every approach', async () => {
    expect(await getControls({ x: { highway: 'traffic_signals' } }, ['abx', 'nx'])).toEqual([
      TrafficControl.TrafficLights,
      TrafficControl.TrafficLights,
    ]);
  });

  it('distinguishes pedestrian lights', async () => {
    expect(await getControls({ b: { highway: 'crossing', crossing: 'traffic_signals' } }, ['ab'])).toEqual([
      TrafficControl.PedestrianLights,
    ]);
  });
});
