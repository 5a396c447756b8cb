import { describe, expect, it } from 'vitest';
import { getPoints, getPrompts, ONE_WAY, PRIMARY, RING } from './route-fixture';

const LEFT_FIRST = 'At the roundabout, turn left, first exit.';
const AHEAD_FIRST = 'At the roundabout, go straight ahead, first exit.';
const AHEAD_SECOND = 'At the roundabout, go straight ahead, second exit.';
const RIGHT_THIRD = 'At the roundabout, turn right, third exit.';

describe('a four-arm roundabout', () => {
  const diagram = `
         N
         |
         |
         n
    W---wie---E
         s
         |
         |
         S`;
  const createMap = (ways = {}) => ({ diagram, ways: { swnes: RING, sS: {}, wW: {}, nN: {}, eE: {}, ...ways } });

  it.each([
    ...['SW', 'WN', 'NE', 'ES'].map((waypoints) => [waypoints, LEFT_FIRST]),
    ...['SN', 'WE', 'NS', 'EW'].map((waypoints) => [waypoints, AHEAD_SECOND]),
    ...['SE', 'WS', 'NW', 'EN'].map((waypoints) => [waypoints, RIGHT_THIRD]),
  ])('describes %s as "%s"', async (waypoints, expectedPrompt) => {
    expect(await getPrompts(createMap(), waypoints)).toEqual([expectedPrompt]);
  });

  it('does not count an entry-only arm', async () => {
    expect(await getPrompts(createMap({ wW: { oneway: '-1' } }), 'SN')).toEqual([AHEAD_FIRST]);
  });

  describe.each([{ highway: 'service' }, { access: 'private' }, { highway: 'motorway_link', oneway: 'yes' }])(
    'with a left arm tagged %o',
    (tags) => {
      it('counts the arm', async () => {
        expect(await getPrompts(createMap({ wW: tags }), 'SN')).toEqual([AHEAD_SECOND]);
      });

      it('never routes along the arm', async () => {
        const map = { ...createMap({ wW: tags }), gridSizeM: 100 };

        await expect(getPrompts(map, 'SW')).rejects.toThrow('waypoint_unreachable');
      });
    },
  );

  it.each([
    { highway: 'service', service: 'driveway' },
    { highway: 'service', service: 'parking_aisle' },
    { highway: 'track' },
  ])('does not count a left arm tagged %o', async (tags) => {
    expect(await getPrompts(createMap({ wW: tags }), 'SN')).toEqual([AHEAD_FIRST]);
  });

  it('does not count a stub into the island', async () => {
    expect(await getPrompts(createMap({ wi: { highway: 'service' } }), 'SN')).toEqual([AHEAD_SECOND]);
  });

  it('counts an arm that is mapped twice once', async () => {
    expect(await getPrompts(createMap({ Ww: {} }), 'SN')).toEqual([AHEAD_SECOND]);
  });

  it('treats junction=circular as a roundabout', async () => {
    expect(await getPrompts(createMap({ swnes: { junction: 'circular' } }), 'SE')).toEqual([RIGHT_THIRD]);
  });

  it('gives one point for a ring of several ways with different names', async () => {
    const ring = { sw: { ...RING, name: 'A' }, wn: { ...RING, name: 'B' }, nes: { ...RING, name: 'C' } };

    expect(await getPrompts({ diagram, ways: { ...ring, sS: {}, wW: {}, nN: {}, eE: {} } }, 'SE')).toEqual([
      RIGHT_THIRD,
    ]);
  });

  it('describes a return by the same arm as going all the way round', async () => {
    const privateRoad = { access: 'private' };
    const map = createMap({ wW: privateRoad, nN: privateRoad, eE: privateRoad });

    expect(await getPrompts(map, 'SnS')).toEqual(['At the roundabout, go all the way round, fourth exit.']);
  });

  it('spans from the entry to the exit', async () => {
    const [point] = await getPoints(createMap(), 'SN');

    expect(point).toMatchObject({
      offsetM: expect.closeTo(60, 0),
      exitOffsetM: expect.closeTo(60 + 40 * Math.SQRT2, 0),
    });
  });
});

describe('arms that share a ring node', () => {
  const sharedEntry = {
    diagram: `
            N
            |
            bc
      W-----ad
            |
            |
            S`,
    ways: { abcda: RING, Sa: {}, aW: {}, bN: {} },
  };

  it('gives exit 1 when the entry and the exit share a node', async () => {
    expect(await getPrompts(sharedEntry, 'SW')).toEqual([LEFT_FIRST]);
  });

  it('counts an exit on the entry node when the route passes it', async () => {
    expect(await getPrompts(sharedEntry, 'SN')).toEqual([AHEAD_SECOND]);
  });

  it.each([
    ['SX', 1],
    ['SY', 2],
    ['SN', 3],
  ])('counts both exits of one node on %s', async (waypoints, exitNumber) => {
    const diagram = `
           N
      Y    n
          w e
      X    s
           |
           S`;
    const map = { diagram, ways: { swnes: RING, Ss: {}, wX: {}, wY: {}, nN: {} } };

    expect(await getPoints(map, waypoints)).toMatchObject([{ exitNumber }]);
  });
});

describe('a roundabout with splitter islands', () => {
  const diagram = `
               N



               n


              d e
             c   f
      W   w         x   E
             b   g
              a h


               s



               S`;
  const ways = {
    abcdefgha: RING,
    hsa: ONE_WAY,
    bw: ONE_WAY,
    wc: ONE_WAY,
    dne: ONE_WAY,
    fxg: ONE_WAY,
    Ss: {},
    Ww: {},
    Nn: {},
    Ex: {},
  };

  it.each([
    ['SW', LEFT_FIRST],
    ['SN', AHEAD_SECOND],
    ['SE', RIGHT_THIRD],
  ])('describes %s as "%s"', async (waypoints, expectedPrompt) => {
    expect(await getPrompts({ diagram, ways, gridSizeM: 8 }, waypoints)).toEqual([expectedPrompt]);
  });

  it('counts an arm once when its entry side lacks the one-way tag', async () => {
    expect(await getPrompts({ diagram, ways: { ...ways, wc: {} }, gridSizeM: 8 }, 'SN')).toEqual([AHEAD_SECOND]);
  });
});

describe.each([{ highway: 'primary_link' }, PRIMARY])('a roundabout with a bypass lane tagged %o', (laneTags) => {
  const map = {
    diagram: `
                N
                |
                |
                n
      W---x----w e
             y  s
               z

                t
                |
                |
                S`,
    gridSizeM: 12,
    ways: {
      swnes: { ...PRIMARY, ...RING },
      Sts: PRIMARY,
      nN: PRIMARY,
      Wx: PRIMARY,
      xw: { ...PRIMARY, ...ONE_WAY },
      tzyx: { ...laneTags, ...ONE_WAY },
    },
  };

  it('describes the lane as one left turn', async () => {
    expect(await getPoints(map, 'SW')).toMatchObject([{ kind: 'turn_left' }]);
  });

  it('says only straight ahead when the route passes the lane', async () => {
    expect(await getPrompts(map, 'SN')).toEqual([AHEAD_FIRST]);
  });
});

describe('the direction at an irregular roundabout', () => {
  it('is straight ahead along a road that meets the ring at a tangent', async () => {
    const diagram = `
           N
           |
           |
           c d
      W---b   e
           a f
           |
           |
           S`;

    expect(await getPrompts({ diagram, ways: { abcdefa: RING, Sa: {}, bW: {}, cN: {} } }, 'SN')).toEqual([
      AHEAD_SECOND,
    ]);
  });

  it('is right for a shallow exit beyond the one straight ahead', async () => {
    const diagram = `
       N  R

       |
       nr
      w  e
       s
       |
       S`;
    const map = { diagram, ways: { swnres: RING, Ss: {}, nN: {}, rR: {} } };

    expect(await getPrompts(map, 'SR')).toEqual(['At the roundabout, turn right, second exit.']);
  });

  it('gives no exit number on a road through the central island', async () => {
    const diagram = `
         N
         |
         n

      w     e

         s
         |
         S`;

    expect(await getPrompts({ diagram, ways: { swnes: RING, SsnN: PRIMARY } }, 'SN')).toEqual([]);
  });
});

describe('mini-roundabouts', () => {
  const MINI = { highway: 'mini_roundabout' };

  it.each([
    ['SW', 'At the mini-roundabout, turn left, first exit.'],
    ['SN', 'At the mini-roundabout, go straight ahead, second exit.'],
    ['SE', 'At the mini-roundabout, turn right, third exit.'],
  ])('describes %s on a crossroads as "%s"', async (waypoints, expectedPrompt) => {
    const diagram = `
         N
         |
      W--m--E
         |
         S`;

    expect(await getPrompts({ diagram, ways: { SmN: {}, WmE: {} }, nodes: { m: MINI } }, waypoints)).toEqual([
      expectedPrompt,
    ]);
  });

  it('gives two points for two that are 30 m apart', async () => {
    const diagram = `
             N
             |
      W------a--b------E
                |
                S`;
    const map = { diagram, gridSizeM: 10, ways: { WabE: {}, aN: {}, bS: {} }, nodes: { a: MINI, b: MINI } };

    expect(await getPrompts(map, 'WE')).toEqual([
      'At the mini-roundabout, go straight ahead, second exit.',
      'At the mini-roundabout, go straight ahead, first exit.',
    ]);
  });
});
