import { describe, expect, it } from 'vitest';
import { getPoints, getPrompts, ONE_WAY, PEDESTRIAN_LIGHTS, PRIMARY, TRAFFIC_LIGHTS } from './route-fixture';

describe('traffic controls', () => {
  const diagram = `
              N
              |
              |
              n
    W------ab-x--------E`;
  const createMap = (nodes = {}, sideRoadTags = {}) => ({
    diagram,
    gridSizeM: 8,
    ways: { WabxE: {}, xnN: sideRoadTags },
    nodes,
  });
  const AHEAD_AT_LIGHTS = 'At the traffic lights, go straight ahead.';

  it('announces lights on the junction node', async () => {
    expect(await getPrompts(createMap({ x: TRAFFIC_LIGHTS }), 'WE')).toEqual([AHEAD_AT_LIGHTS]);
  });

  it('announces lights on the stop line', async () => {
    expect(await getPrompts(createMap({ b: TRAFFIC_LIGHTS }), 'WN')).toEqual(['At the traffic lights, turn left.']);
  });

  it('announces a stop sign when going ahead', async () => {
    expect(await getPrompts(createMap({ b: { highway: 'stop' } }), 'WE')).toEqual([
      'At the stop sign, go straight ahead.',
    ]);
  });

  it("ignores the side road's stop sign", async () => {
    expect(await getPrompts(createMap({ n: { highway: 'stop' } }), 'WE')).toEqual([]);
  });

  it('ignores a pedestrian crossing next to a side road', async () => {
    expect(await getPrompts(createMap({ a: TRAFFIC_LIGHTS, b: PEDESTRIAN_LIGHTS }), 'WE')).toEqual([]);
  });

  it('takes signalled crossings on two arms as the lights of the junction', async () => {
    expect(await getPrompts(createMap({ b: PEDESTRIAN_LIGHTS, n: PEDESTRIAN_LIGHTS }), 'WE')).toEqual([
      AHEAD_AT_LIGHTS,
    ]);
  });

  it('announces lights at the entrance of a service road', async () => {
    const map = createMap({ b: TRAFFIC_LIGHTS, n: TRAFFIC_LIGHTS }, { highway: 'service' });

    expect(await getPrompts(map, 'WE')).toEqual([AHEAD_AT_LIGHTS]);
  });
});

describe('side roads before a turn', () => {
  const diagram = `
              L   N
              |   |
              |   |
    W--------pa---x-----E
              |
              R`;
  const createMap = (ways = {}) => ({ diagram, gridSizeM: 10, ways: { WpaxE: PRIMARY, xN: {}, ...ways } });

  it.each([
    ['a street', { aL: {} }],
    ['a no-entry street', { La: ONE_WAY }],
    ['a service road', { aL: { highway: 'service' } }],
  ])('records %s on the same side, 40 m before', async (_, ways) => {
    expect(await getPoints(createMap(ways), 'WN')).toMatchObject([
      { promptText: 'Take the next road on the left.', sideRoadOffsetsM: [expect.closeTo(100, 0)] },
    ]);
  });

  it.each([
    ['a street on the other side', { aR: {} }],
    ['a driveway', { aL: { highway: 'service', service: 'driveway' } }],
  ])('does not record %s', async (_, ways) => {
    expect(await getPoints(createMap(ways), 'WN')).toMatchObject([{ sideRoadOffsetsM: [] }]);
  });

  it('does not record a road at the previous point', async () => {
    const points = await getPoints({ ...createMap({ aL: {} }), nodes: { a: TRAFFIC_LIGHTS } }, 'WN');

    expect(points[1]).toMatchObject({ kind: 'turn_left', sideRoadOffsetsM: [] });
  });

  it('does not name the lights when an earlier side road has pedestrian lights', async () => {
    const map = { ...createMap({ aL: {} }), gridSizeM: 20, nodes: { p: PEDESTRIAN_LIGHTS, x: TRAFFIC_LIGHTS } };

    expect(await getPoints(map, 'WN')).toMatchObject([{ landmark: 'side_road' }]);
  });

  it('records a divided side road once', async () => {
    const dividedDiagram = `
           KL    N
           ||    |
      W----ab----x---E`;
    const map = { diagram: dividedDiagram, ways: { WabxE: PRIMARY, aK: ONE_WAY, Lb: ONE_WAY, xN: {} } };

    expect(await getPoints(map, 'WN')).toMatchObject([{ sideRoadOffsetsM: [expect.closeTo(100, 0)] }]);
  });

  it('says "second road" when a nearer street leaves the same junction', async () => {
    const fanDiagram = `
           L  N

           |
      W----x-----E`;

    expect(await getPrompts({ diagram: fanDiagram, ways: { WxE: PRIMARY, xL: {}, xN: {} } }, 'WN')).toEqual([
      'Take the second road on the left.',
    ]);
  });

  it('does not count a street that branches off just after the turn', async () => {
    const branchDiagram = `
        L  N
           |
           |
           y
      W----x-----E`;
    const map = { diagram: branchDiagram, gridSizeM: 10, ways: { WxE: PRIMARY, xyN: {}, yL: {} } };

    expect(await getPrompts(map, 'WN')).toEqual(['Take the next road on the left.']);
  });

  it('does not say "end of the road" when an earlier corner looks like one', async () => {
    const cornerDiagram = `
      N
      |
      x---a---R
      |   |
      M   S`;
    const map = { diagram: cornerDiagram, ways: { Sax: PRIMARY, aR: {}, NxM: PRIMARY } };

    expect(await getPoints(map, 'SN')).toMatchObject([{ kind: 'turn_right', landmark: 'none' }]);
  });
});
