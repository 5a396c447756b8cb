import { describe, expect, it } from 'vitest';
import { getPoints, getPrompts, ONE_WAY, PRIMARY } from './route-fixture';

describe('a corner with a road straight ahead', () => {
  const diagram = `
         d
         |
         |
    a----b----c`;

  it.each(['residential', 'unclassified', 'service', 'track'])(
    'is silent on a main road where a %s road joins',
    async (highway) => {
      expect(await getPrompts({ diagram, ways: { abd: PRIMARY, bc: { highway } } }, 'ad')).toEqual([]);
    },
  );

  it('is a turn when the road ahead is nearly as important', async () => {
    const ways = { abd: PRIMARY, bc: { highway: 'secondary' } };

    expect(await getPrompts({ diagram, ways }, 'ad')).toEqual(['Take the next road on the left.']);
  });

  it('is a turn when the main road changes its name there', async () => {
    const ways = { ab: { ...PRIMARY, name: 'Main Street' }, bd: { ...PRIMARY, name: 'Mill Road' }, bc: {} };

    expect(await getPoints({ diagram, ways }, 'ad')).toMatchObject([{ kind: 'turn_left', roadName: 'Mill Road' }]);
  });

  it.each(['Oak Park', 'Elm Park'])('is a turn into a street of the same name when %s lies ahead', async (name) => {
    const ways = { abd: { name: 'Oak Park' }, bc: { name } };

    expect(await getPoints({ diagram, ways }, 'ad')).toMatchObject([{ kind: 'turn_left', turnAngleDeg: -90 }]);
  });

  it('is a turn when the road ahead is no entry', async () => {
    expect(await getPoints({ diagram, ways: { abd: {}, cb: ONE_WAY } }, 'ad')).toMatchObject([{ kind: 'turn_left' }]);
  });

  it('is a junction when the main road turns and the route carries on', async () => {
    expect(await getPrompts({ diagram, ways: { abd: PRIMARY, bc: {} } }, 'ac')).toEqual([
      'At the junction, go straight ahead.',
    ]);
  });

  it('is silent when the route passes a side road', async () => {
    expect(await getPrompts({ diagram, ways: { abc: {}, bd: {} } }, 'ac')).toEqual([]);
  });
});

describe('a road that swings right', () => {
  const diagram = `
    a----b----c

           d`;
  const ways = { abd: { name: 'Oak Road' }, bc: { name: 'Elm Road' } };

  it('gives a junction point when the route carries on into another road', async () => {
    expect(await getPoints({ diagram, ways }, 'ac')).toMatchObject([{ kind: 'junction', direction: 'straight' }]);
  });

  it('announces the swing when a motorway slip lies straight ahead', async () => {
    const motorwayWays = { abd: PRIMARY, bc: { highway: 'motorway_link', ...ONE_WAY } };

    expect(await getPoints({ diagram, ways: motorwayWays }, 'ad')).toMatchObject([{ direction: 'right' }]);
  });
});

describe('a crossroads', () => {
  const diagram = `
        N
        |
        |
    W---x---E
        |
        |
        S`;

  it('is announced on the minor road', async () => {
    expect(await getPrompts({ diagram, ways: { SxN: {}, WxE: PRIMARY } }, 'SN')).toEqual([
      'At the crossroads, go straight ahead.',
    ]);
  });

  it('is silent on the major road', async () => {
    expect(await getPrompts({ diagram, ways: { SxN: {}, WxE: PRIMARY } }, 'WE')).toEqual([]);
  });

  it('is announced when the roads are equal', async () => {
    expect(await getPrompts({ diagram, ways: { SxN: {}, WxE: {} } }, 'SN')).toEqual([
      'At the crossroads, go straight ahead.',
    ]);
  });

  it('is a side road for a turn off the major road', async () => {
    expect(await getPrompts({ diagram, ways: { SxN: {}, WxE: PRIMARY } }, 'WS')).toEqual([
      'Take the next road on the right.',
    ]);
  });

  it('is not a fork when the other road crosses obliquely', async () => {
    const obliqueDiagram = `
      W     N



          x



          S   E`;
    const map = { diagram: obliqueDiagram, ways: { SxN: {}, WxE: PRIMARY } };

    expect(await getPrompts(map, 'SN')).toEqual(['At the crossroads, go straight ahead.']);
  });
});

describe('a T-junction', () => {
  const diagram = `
    W---x---E
        |
        |
        S`;

  it.each([
    ['SW', 'At the end of the road, turn left.'],
    ['SE', 'At the end of the road, turn right.'],
  ])('describes %s as "%s"', async (waypoints, expectedPrompt) => {
    expect(await getPrompts({ diagram, ways: { Sx: {}, WxE: {} } }, waypoints)).toEqual([expectedPrompt]);
  });

  it('is announced when only one turn is legal', async () => {
    expect(await getPrompts({ diagram, ways: { Sx: {}, ExW: ONE_WAY } }, 'SW')).toEqual([
      'At the end of the road, turn left.',
    ]);
  });

  it('is announced when the exit keeps the name and at once bends back into line', async () => {
    const reverseCurveDiagram = `
             N
             |
             |
      W-----xy
            |
            |
            |
            S`;
    const map = { diagram: reverseCurveDiagram, gridSizeM: 10, ways: { SxyN: { name: 'Oak Road' }, xW: {} } };

    expect(await getPrompts(map, 'SN')).toEqual(['At the end of the road, turn right.']);
  });

  it('is a turn when the minor road joins at an acute angle', async () => {
    const acuteDiagram = `
      W-----x-----E

        S`;

    expect(await getPrompts({ diagram: acuteDiagram, ways: { Sx: {}, WxE: PRIMARY } }, 'SE')).toEqual([
      'At the end of the road, turn right.',
    ]);
  });
});

describe('a fork', () => {
  const diagram = `
              l
    a----b
              r`;

  it.each([
    ['al', 'At the fork, keep left.'],
    ['ar', 'At the fork, keep right.'],
  ])('describes %s between equal branches as "%s"', async (waypoints, expectedPrompt) => {
    expect(await getPrompts({ diagram, ways: { ab: {}, bl: {}, br: {} } }, waypoints)).toEqual([expectedPrompt]);
  });

  it('is silent when the other branch is a minor road', async () => {
    expect(await getPrompts({ diagram, ways: { abr: PRIMARY, bl: {} } }, 'ar')).toEqual([]);
  });

  it('is announced when the other branch leads to a motorway', async () => {
    const ways = { abr: PRIMARY, bl: { highway: 'motorway_link', ...ONE_WAY } };

    expect(await getPrompts({ diagram, ways }, 'ar')).toEqual(['At the fork, keep right.']);
  });

  it('is a turn when the branch leaves at a right angle and then runs beside the road', async () => {
    const parallelDiagram = `
              c-------d
      a-------b-------e`;
    const map = { diagram: parallelDiagram, gridSizeM: 8, ways: { abe: PRIMARY, bcd: {} } };

    expect(await getPrompts(map, 'ad')).toEqual(['Take the next road on the left.']);
  });

  it('names a slip road', async () => {
    const ways = { abr: PRIMARY, bl: { highway: 'primary_link', ...ONE_WAY } };

    expect(await getPrompts({ diagram, ways }, 'al')).toEqual(['Take the slip road on the left.']);
  });
});

describe('a road with no choice', () => {
  it('is silent at a name change and a bridge', async () => {
    const ways = { ab: { name: 'Oak Road' }, bc: { name: 'Oak Bridge', bridge: 'yes' }, cd: { name: 'Elm Road' } };

    expect(await getPrompts({ diagram: 'a---b--c---d', ways }, 'ad')).toEqual([]);
  });

  it('is silent at a sharp bend between two ways', async () => {
    const diagram = `
      a---b
          |
          c`;

    expect(await getPrompts({ diagram, ways: { ab: { name: 'Oak Road' }, bc: { name: 'Elm Road' } } }, 'ac')).toEqual(
      [],
    );
  });

  it('is silent where it divides into carriageways and where they rejoin', async () => {
    const diagram = `
           c------d
      a---b        e---f
           h------g`;

    expect(await getPrompts({ diagram, ways: { ab: {}, bcde: ONE_WAY, eghb: ONE_WAY, ef: {} } }, 'af')).toEqual([]);
  });
});
