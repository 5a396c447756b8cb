import { describe, expect, it } from 'vitest';
import { NO_COMPONENT } from '../../src/routing/graph/road-graph';
import { createAsciiMap } from '../support/ascii-map';
import { canDrive } from './graph-assertions';

const CARRIAGEWAY = { highway: 'primary', oneway: 'yes', name: 'Main Road' };

it('bans reversing at a mini-roundabout', async () => {
  const map = await createAsciiMap({
    diagram: 'a--b--c',
    ways: { abc: {} },
    nodes: { b: { highway: 'mini_roundabout' } },
  });

  expect(canDrive(map, 'aba')).toBe(false);
});

it('allows a hairpin bend that is mapped as several ways', async () => {
  const map = await createAsciiMap({
    diagram: `
      a----b
      d----c`,
    ways: { ab: {}, bc: {}, cd: {} },
  });

  expect(canDrive(map, 'abcd')).toBe(true);
});

describe('a gap in a 60 m median', () => {
  const diagram = `
    a---b---c
        |
        |
    f---e---d
        g`;

  it('bans turning back along the other carriageway', async () => {
    const map = await createAsciiMap({ diagram, ways: { abc: CARRIAGEWAY, def: CARRIAGEWAY, beg: {} } });

    expect(canDrive(map, 'abef')).toBe(false);
  });

  it('allows a right turn across the other carriageway', async () => {
    const map = await createAsciiMap({ diagram, ways: { abc: CARRIAGEWAY, def: CARRIAGEWAY, beg: {} } });

    expect(canDrive(map, 'abeg')).toBe(true);
  });

  it('allows two right turns between different one-way streets', async () => {
    const map = await createAsciiMap({
      diagram,
      ways: { abc: CARRIAGEWAY, def: { ...CARRIAGEWAY, name: 'South Quay' }, beg: {} },
    });

    expect(canDrive(map, 'abef')).toBe(true);
  });
});

describe('a splitter island with a blunt tip', () => {
  const createMap = () =>
    createAsciiMap({
      diagram: `
              c

        a---b

              d`,
      ways: { ab: { highway: 'primary' }, bc: CARRIAGEWAY, db: CARRIAGEWAY },
    });

  it('bans turning round the tip', async () => {
    expect(canDrive(await createMap(), 'dbc')).toBe(false);
  });

  it.each(['abc', 'dba'])('allows passing the island along %s', async (letters) => {
    expect(canDrive(await createMap(), letters)).toBe(true);
  });
});

describe('a small ring at the end of a street', () => {
  const createMap = (ringTags) =>
    createAsciiMap({
      diagram: `
        p-------q

                     c
        s-------a---b d-f
                     e
                     g`,
      ways: { aspqa: {}, ab: {}, bcdeb: ringTags, df: { highway: 'service' }, eg: { highway: 'service' } },
    });

  it('allows going all the way round a roundabout', async () => {
    expect(canDrive(await createMap({ junction: 'roundabout' }), 'abcdeba')).toBe(true);
  });

  it('bans going round a turning head', async () => {
    expect(canDrive(await createMap({}), 'abcdeba')).toBe(false);
  });

  it('leaves the street to a turning head out of every component', async () => {
    const map = await createMap({});

    expect(map.getEdges('abcdeb').map((edge) => map.graph.getComponentId(edge))).toEqual(Array(4).fill(NO_COMPONENT));
  });

  it('gives the component of a block the length of its perimeter', async () => {
    const { graph, getEdges } = await createMap({});

    expect(graph.getComponentLengthM(graph.getComponentId(getEdges('aspqa')[0]))).toBeCloseTo(440, 0);
  });
});

describe('a slip lane that leaves a two-way road', () => {
  const createMap = () =>
    createAsciiMap({
      diagram: `
        n
        |
        t
        |
        |
        |
        s--l--e`,
      gridSizeM: 10,
      ways: { nts: {}, sle: {}, tl: { highway: 'primary_link', oneway: 'yes' } },
    });

  it('is entered in the direction that it serves', async () => {
    expect(canDrive(await createMap(), 'ntle')).toBe(true);
  });

  it('is not entered round the tip of its island', async () => {
    expect(canDrive(await createMap(), 'stl')).toBe(false);
  });
});
