import { describe, expect, it } from 'vitest';
import { createAsciiMap } from '../../support/ascii-map';
import { buildPathThrough, getNodeLetters, TOWN_ROAD } from './search-support';

it('drives no extra lap of a roundabout for a waypoint on one of its entries', async () => {
  const map = await createAsciiMap({
    gridSizeM: 10,
    diagram: `
               n
      W-------w e1--------E
               s




               S`,
    ways: { swnes: { junction: 'roundabout' }, Ss: {}, wW: {}, Ee: { oneway: 'yes' } },
  });

  expect(getNodeLetters(map, buildPathThrough(map, 'S1W'))).toBe('sw');
});

describe('three turns that are too close to announce', () => {
  const diagram = `
    x-------------------y---------------N
    |                   |
    |                   |
    |                   |
    |                   |
    |                   |
    |                 C |
    |                 c-d-D
    s-----------------b-B
    |
    |
    |
    S`;
  const ways = { Ss: {}, sbB: TOWN_ROAD, bcC: TOWN_ROAD, cdD: TOWN_ROAD, dy: TOWN_ROAD, yN: {} };

  it('are avoided by a short detour', async () => {
    const map = await createAsciiMap({ diagram, gridSizeM: 28, ways: { ...ways, sxy: {} } });

    expect(getNodeLetters(map, buildPathThrough(map, 'SN'))).toBe('sxy');
  });

  it('are driven when there is no other road', async () => {
    const map = await createAsciiMap({ diagram, gridSizeM: 28, ways });

    expect(getNodeLetters(map, buildPathThrough(map, 'SN'))).toBe('sbcdy');
  });
});
