import { describe, expect, it } from 'vitest';
import { createAsciiMap } from '../support/ascii-map';
import { canDrive } from './graph-assertions';

describe('a restriction via a node', () => {
  async function getAllowedMovements(tags, to = 'xe') {
    const map = await createAsciiMap({
      diagram: `
          n
        w-x-e
          s`,
      ways: { sx: {}, xn: {}, xw: {}, xe: {} },
      restrictions: [{ from: 'sx', via: 'x', to, tags }],
    });
    return ['sxw', 'sxn', 'sxe', 'wxe'].filter((letters) => canDrive(map, letters));
  }

  it('bans only the named turn for no_right_turn', async () => {
    expect(await getAllowedMovements({ restriction: 'no_right_turn' })).toEqual(['sxw', 'sxn', 'wxe']);
  });

  it('bans every other turn from that approach for only_right_turn', async () => {
    expect(await getAllowedMovements({ restriction: 'only_right_turn' })).toEqual(['sxe', 'wxe']);
  });

  it('treats a conditional restriction as always in force', async () => {
    expect(
      await getAllowedMovements({ 'restriction:conditional': 'no_right_turn @ (Mo-Fr 07:00-10:00)' }),
    ).not.toContain('sxe');
  });

  it('applies a restriction that exempts only buses', async () => {
    expect(await getAllowedMovements({ restriction: 'no_right_turn', except: 'psv;bicycle' })).not.toContain('sxe');
  });

  it('ignores a restriction that exempts cars', async () => {
    expect(await getAllowedMovements({ restriction: 'no_right_turn', except: 'motorcar' })).toContain('sxe');
  });

  it('ignores a restriction for goods vehicles', async () => {
    expect(await getAllowedMovements({ 'restriction:hgv': 'no_right_turn' })).toContain('sxe');
  });

  it('bans every turn when the mandatory way is missing from the extract', async () => {
    expect(await getAllowedMovements({ restriction: 'only_right_turn' }, 'missing')).toEqual(['wxe']);
  });
});

describe('a restriction via ways', () => {
  async function getAllowedMovements(restriction) {
    const map = await createAsciiMap({
      diagram: `
              h  f
        g--b--c--d--e
           a`,
      ways: { ab: {}, gb: {}, bc: {}, cd: {}, ch: {}, de: {}, df: {} },
      restrictions: [{ from: 'ab', via: ['bc', 'cd'], to: 'df', tags: { restriction } }],
    });
    return ['abcdf', 'abcde', 'abch', 'gbcdf', 'gbcde'].filter((letters) => canDrive(map, letters));
  }

  it('bans only the complete sequence for no_left_turn', async () => {
    expect(await getAllowedMovements('no_left_turn')).toEqual(['abcde', 'abch', 'gbcdf', 'gbcde']);
  });

  it('bans leaving the sequence for only_left_turn', async () => {
    expect(await getAllowedMovements('only_left_turn')).toEqual(['abcdf', 'gbcdf', 'gbcde']);
  });
});

it('allows continuing along a way that has no_u_turn at one of its middle nodes', async () => {
  const map = await createAsciiMap({
    diagram: `
      a-b-c
        d`,
    ways: { abc: {}, bd: {} },
    restrictions: [{ from: 'abc', via: 'b', to: 'abc', tags: { restriction: 'no_u_turn' } }],
  });

  expect(canDrive(map, 'abc')).toBe(true);
});
