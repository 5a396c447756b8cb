import { describe, expect, it } from 'vitest';
import { getPoints, getPrompts, ONE_WAY, PRIMARY, TRAFFIC_LIGHTS } from './route-fixture';

const CARRIAGEWAY = { ...PRIMARY, ...ONE_WAY, name: 'Ring Road' };

describe('a junction with a divided road', () => {
  const diagram = `
          N
          |
          |
    a-----b-----c
    f-----e-----d
          |
          |
          S`;
  const ways = { abc: CARRIAGEWAY, def: CARRIAGEWAY, Seb: {} };

  it.each([
    ['Sc', 'At the crossroads, turn right.'],
    ['SN', 'At the crossroads, go straight ahead.'],
    ['aS', 'Take the next road on the right.'],
  ])('describes %s as one point: "%s"', async (waypoints, expectedPrompt) => {
    expect(await getPrompts({ diagram, ways: { ...ways, bN: {} } }, waypoints)).toEqual([expectedPrompt]);
  });

  it('is the end of the road when only the gap in the median lies ahead', async () => {
    expect(await getPrompts({ diagram, ways }, 'Sf')).toEqual(['At the end of the road, turn left.']);
  });

  it('spans both carriageways', async () => {
    expect(await getPoints({ diagram, ways }, 'Sc')).toMatchObject([
      { offsetM: expect.closeTo(60, 0), exitOffsetM: expect.closeTo(80, 0) },
    ]);
  });
});

describe('a junction with a left slip lane', () => {
  const diagram = `
              N
              |
              |
    W---d-----x-----E
           c

     L       b


              a
              |
              |
              S`;
  const ways = { SaxN: PRIMARY, WdxE: PRIMARY, abcd: { highway: 'primary_link', ...ONE_WAY } };

  it.each([3, 6, 12])('is one left turn at a grid size of %d m', async (gridSizeM) => {
    expect(await getPoints({ diagram, ways, gridSizeM }, 'SbW')).toMatchObject([
      { kind: 'turn_left', turnAngleDeg: -90 },
    ]);
  });

  it('is two points when another street leaves the end of the lane on the left', async () => {
    const map = { diagram, ways: { ...ways, dL: {} }, nodes: { d: TRAFFIC_LIGHTS }, gridSizeM: 12 };

    expect(await getPoints(map, 'SbW')).toMatchObject([{ landmark: 'slip_road' }, { direction: 'straight' }]);
  });

  it('gives no fork when the route passes a lane that is not tagged as a link', async () => {
    const map = { diagram, ways: { ...ways, abcd: { ...PRIMARY, ...ONE_WAY } }, gridSizeM: 12 };

    expect(await getPrompts(map, 'SN')).toEqual(['At the crossroads, go straight ahead.']);
  });
});

describe('a T-junction with a grass triangle', () => {
  it('is one turn at the end of the road', async () => {
    const diagram = `
      W-----a---b-----E

              c
              |
              |
              |
              S`;
    const map = { diagram, gridSizeM: 8, ways: { WabE: PRIMARY, Sca: {}, cb: {} } };

    expect(await getPrompts(map, 'SE')).toEqual(['At the end of the road, turn right.']);
  });

  it('is not the end of the road for a side road that leaves before the triangle', async () => {
    const diagram = `
      W-----a---b-----E


              c-------R
              |
              |
              |
              S`;
    const map = { diagram, gridSizeM: 8, ways: { WabE: PRIMARY, Sca: {}, cb: {}, cR: {} } };

    expect(await getPrompts(map, 'SR')).toEqual(['Take the next road on the right.']);
  });
});

describe('staggered side roads', () => {
  const diagram = `
           N
           |
           |
           |
    W-----ab-----E
          |
          |
          |
          S`;
  const ways = { WabE: PRIMARY, Sa: {}, bN: {} };
  const nodes = { a: TRAFFIC_LIGHTS, b: TRAFFIC_LIGHTS };

  it('are one crossroads when 8 m apart', async () => {
    expect(await getPrompts({ diagram, ways, gridSizeM: 8 }, 'SN')).toEqual(['At the crossroads, go straight ahead.']);
  });

  it('are two turns when 25 m apart', async () => {
    expect(await getPrompts({ diagram, ways, gridSizeM: 25 }, 'SN')).toEqual([
      'At the end of the road, turn right.',
      'Take the next road on the left.',
    ]);
  });

  it('are one set of lights along the main road', async () => {
    expect(await getPrompts({ diagram, ways, nodes, gridSizeM: 25 }, 'WE')).toEqual([
      'At the traffic lights, go straight ahead.',
    ]);
  });

  it('stay two turns under one set of lights, although the turns cancel out', async () => {
    expect(await getPoints({ diagram, ways, nodes, gridSizeM: 25 }, 'SN')).toMatchObject([
      { kind: 'turn_right' },
      { kind: 'turn_left' },
    ]);
  });
});
