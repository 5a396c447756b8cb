import { describe, expect, it } from 'vitest';
import { EdgeFlag } from '../../src/routing/graph/road-graph';
import { createAsciiMap } from '../support/ascii-map';
import { canDrive, hasFlagThroughout } from './graph-assertions';

describe('a one-way cycle with no junction tag', () => {
  const CIRCLE = `
           N

          ink
         h   b
      W--w   e--E
         g   c
          fsd

           S`;
  const OBLONG = `
           N
       hi  n  kb
     W-w       e-E
       gf  s  dc
           S`;
  const createMap = (diagram, gridSizeM) =>
    createAsciiMap({ diagram, gridSizeM, ways: { sfgwhinkbecds: { oneway: 'yes' }, Ss: {}, Ww: {}, Nn: {}, Ee: {} } });

  it('is a roundabout when it is a small circle', async () => {
    expect(hasFlagThroughout(await createMap(CIRCLE, 6), 'sfgw', EdgeFlag.Roundabout)).toBe(true);
  });

  it('is a street when it is a large circle', async () => {
    expect(hasFlagThroughout(await createMap(CIRCLE, 25), 'sfgw', EdgeFlag.Roundabout)).toBe(false);
  });

  it('is a street when it is oblong', async () => {
    expect(hasFlagThroughout(await createMap(OBLONG, 6), 'sfgw', EdgeFlag.Roundabout)).toBe(false);
  });

  it('cannot be used to turn round', async () => {
    expect(canDrive(await createMap(CIRCLE, 6), 'SsfgwhinkbecdsS')).toBe(false);
  });
});

describe('a splitter island with no one-way tags', () => {
  const createMap = () =>
    createAsciiMap({
      diagram: `
          n
        w   e
         a b

          t
          S`,
      gridSizeM: 8,
      ways: { awneba: { junction: 'roundabout' }, St: {}, ta: {}, tb: {} },
    });

  it.each(['Sta', 'btS'])('is passed on its left along %s', async (letters) => {
    expect(canDrive(await createMap(), letters)).toBe(true);
  });

  it.each(['Stb', 'atS'])('is not passed on its right along %s', async (letters) => {
    expect(canDrive(await createMap(), letters)).toBe(false);
  });
});
