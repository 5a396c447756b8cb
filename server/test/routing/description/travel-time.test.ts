import { convertMpsToKmh } from '@third-exit/core/geo';
import { describe, expect, it } from 'vitest';
import { estimateTravelTime } from '../../../src/routing/description/estimate-travel-time';
import { extractManoeuvres } from '../../../src/routing/description/extract-manoeuvres';
import { createRouteTrace } from '../../../src/routing/description/route-trace';
import { createAsciiMap, type AsciiMapOptions } from '../../support/ascii-map';
import { PEDESTRIAN_LIGHTS, TRAFFIC_LIGHTS } from './route-fixture';

const TOWN_ROAD = { highway: 'secondary', maxspeed: '50' };
const REGIONAL_ROAD = { highway: 'secondary', maxspeed: '80' };

async function measureDrive(options: AsciiMapOptions, letters: string) {
  const { graph, getEdges } = await createAsciiMap(options);
  const edges = getEdges(letters);
  const trace = createRouteTrace(graph, { edges, startOffsetM: 0, endOffsetM: graph.getLengthM(edges.at(-1)!) });
  const timeS = estimateTravelTime(trace, extractManoeuvres(trace));
  return { timeS, speedKmh: convertMpsToKmh(trace.path.lengthM / timeS) };
}

async function getStraightRoadSpeedKmh(tags: Record<string, string>, lengthM: number) {
  return (await measureDrive({ diagram: 'ab', gridSizeM: lengthM, ways: { ab: tags } }, 'ab')).speedKmh;
}

describe('the speed between junctions', () => {
  it('is a little below the limit on a long straight road', async () => {
    const speedKmh = await getStraightRoadSpeedKmh(TOWN_ROAD, 5000);

    expect(speedKmh).toBeGreaterThan(40);
    expect(speedKmh).toBeLessThan(50);
  });

  it('is lower over a short distance, which is spent accelerating and braking', async () => {
    expect(await getStraightRoadSpeedKmh(TOWN_ROAD, 100)).toBeLessThan(25);
  });

  it('stays below 45 km/h on a country lane with a limit of 80', async () => {
    expect(await getStraightRoadSpeedKmh({ highway: 'unclassified', maxspeed: '80' }, 5000)).toBeLessThan(45);
  });

  it('is lower on a winding road than on a straight one', async () => {
    const diagram = `
      a c e g i k m o
       b d f h j l n`;
    const letters = 'abcdefghijklmno';

    const winding = await measureDrive({ diagram, gridSizeM: 100, ways: { [letters]: REGIONAL_ROAD } }, letters);

    expect(winding.speedKmh).toBeLessThan(0.7 * (await getStraightRoadSpeedKmh(REGIONAL_ROAD, 2000)));
  });
});

describe('delays', () => {
  const diagram = `
                        N
                        |
    W--------pq---------x-------------E
                        |
                        S`;

  async function getTimeS(letters: string, nodes = {}) {
    return (await measureDrive({ diagram, ways: { WpqxE: TOWN_ROAD, NxS: {} }, nodes }, letters)).timeS;
  }

  it.each([
    ['traffic lights', { x: TRAFFIC_LIGHTS }, 14],
    ['a toll booth', { p: { barrier: 'toll_booth' } }, 20],
    ['a speed ramp', { p: { traffic_calming: 'hump' } }, 2],
  ])('adds time for %s', async (_, nodes, minDelayS) => {
    expect((await getTimeS('WpqxE', nodes)) - (await getTimeS('WpqxE'))).toBeGreaterThan(minDelayS);
  });

  it('counts a crossing and its stop line once', async () => {
    const crossingTimeS = await getTimeS('WpqxE', { q: PEDESTRIAN_LIGHTS });

    expect(await getTimeS('WpqxE', { p: TRAFFIC_LIGHTS, q: PEDESTRIAN_LIGHTS })).toBeCloseTo(crossingTimeS);
  });

  it('takes longer to turn right than to turn left', async () => {
    expect(await getTimeS('WpqxS')).toBeGreaterThan((await getTimeS('WpqxN')) + 1);
  });
});
