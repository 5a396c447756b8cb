import { TILE_STYLES } from '@third-exit/core/api';
import { describe, expect, it } from 'vitest';
import { MAP_STYLES } from '../../src/tiles/render/map-styles';
import { createPalette } from '../../src/tiles/render/palette';
import { createRing, createScene } from './tile-scene';

const { land, areas, roads } = MAP_STYLES.preview;
const WATER = { natural: 'water' };
const EASTWARD = [
  [0, 100],
  [200, 100],
];
const NORTHWARD = [
  [100, 0],
  [100, 200],
];
const CROSSING = [100, 100];

describe('roads', () => {
  it.each([
    ['motorway', 'motorway'],
    ['primary', 'national'],
    ['secondary', 'regional'],
    ['residential', 'street'],
  ])('draws highway=%s as %s', async (highway, kind) => {
    const scene = await createScene({ ways: [[{ highway }, EASTWARD]] });

    expect(scene.getColorAt(CROSSING)).toBe(roads[kind].fill);
  });

  it('draws the main road over a side street at a junction', async () => {
    const scene = await createScene({
      ways: [
        [{ highway: 'primary' }, EASTWARD],
        [{ highway: 'residential' }, NORTHWARD],
      ],
    });

    expect(scene.getColorAt(CROSSING)).toBe(roads.national.fill);
  });

  it('draws a bridge over a more important road', async () => {
    const scene = await createScene({
      ways: [
        [{ highway: 'motorway' }, EASTWARD],
        [{ highway: 'residential', bridge: 'yes' }, NORTHWARD],
      ],
    });

    expect(scene.getColorAt(CROSSING)).toBe(roads.street.fill);
  });

  it('draws the edge of a road whose centre line is in the next tile', async () => {
    const scene = await createScene({
      ways: [
        [
          { highway: 'residential' },
          [
            [-1, 0],
            [-1, 200],
          ],
        ],
      ],
    });

    expect(scene.getColorAt([1, 100])).toBe(roads.street.fill);
  });

  it('draws no line across a node that the extract lacks', async () => {
    const scene = await createScene({
      ways: [[{ highway: 'primary' }, [[0, 100], [50, 100], null, [150, 100], [200, 100]]]],
    });

    expect([scene.getColorAt([25, 100]), scene.getColorAt(CROSSING)]).toEqual([roads.national.fill, land]);
  });
});

describe('areas', () => {
  it('shows a building only when close', async () => {
    const scene = await createScene({ ways: [[{ building: 'yes' }, createRing(50, 4, CROSSING)]] });

    expect([14, 16].map((zoom) => scene.getColorAt(CROSSING, { zoom }))).toEqual([land, areas.building]);
  });

  it('draws a pond over the park that contains it', async () => {
    const scene = await createScene({
      ways: [
        [WATER, createRing(50)],
        [{ leisure: 'park' }, createRing(200)],
      ],
    });

    expect([scene.getColorAt([10, 10]), scene.getColorAt(CROSSING)]).toEqual([areas.water, areas.park]);
  });

  it('joins multipolygon members in any order and direction', async () => {
    const ring = createRing(200);
    const outer = [ring.slice(10), ring.slice(0, 6).reverse(), ring.slice(5, 11)];
    const scene = await createScene({ multipolygons: [{ tags: WATER, outer }] });

    expect(scene.getColorAt([10, 10])).toBe(areas.water);
  });

  it('leaves an island in a lake unfilled', async () => {
    const scene = await createScene({
      multipolygons: [{ tags: WATER, outer: [createRing(200)], inner: [createRing(50)] }],
    });

    expect([scene.getColorAt([10, 10]), scene.getColorAt(CROSSING)]).toEqual([land, areas.water]);
  });

  it('leaves an island unfilled when the extract lacks its lake', async () => {
    const scene = await createScene({ multipolygons: [{ tags: WATER, inner: [createRing(50)] }] });

    expect(scene.getColorAt([10, 10])).toBe(land);
  });

  it('fills a river between two banks that the extract cuts', async () => {
    const scene = await createScene({
      multipolygons: [
        {
          tags: WATER,
          outer: [
            [
              [-900, 80],
              [900, 80],
            ],
            [
              [-900, 120],
              [900, 120],
            ],
          ],
        },
      ],
    });

    expect(scene.getColorAt(CROSSING)).toBe(areas.water);
  });

  it('does not fill an outline of which half is missing', async () => {
    const scene = await createScene({ multipolygons: [{ tags: WATER, outer: [createRing(200).slice(0, 9)] }] });

    expect(scene.getColorAt(CROSSING)).toBe(land);
  });
});

it.each(TILE_STYLES)('fits the palette of the %s style in the encoder’s lookup table', (style) => {
  expect(createPalette(MAP_STYLES[style]).length).toBeLessThan(256);
});
