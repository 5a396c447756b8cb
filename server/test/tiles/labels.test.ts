import { TILE_SIZE_PX } from '@third-exit/core/geo';
import { getPointDistance } from '@third-exit/core/map';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { areBoxesIntersecting, padBox } from '../../src/tiles/features/geometry';
import { LABEL_STYLES } from '../../src/tiles/labels/label-styles';
import { createRing, createScene, getWorldPixel } from './tile-scene';

const STREET = { highway: 'residential', name: 'Sráid an Droichid' };

function getBoxAroundOrigin(zoom) {
  const { x, y } = getWorldPixel([0, 0], zoom);
  return padBox([x, y, x, y], 2 * TILE_SIZE_PX);
}

async function listLabels(description, zoom = 16) {
  return (await createScene(description)).placeLabels(getBoxAroundOrigin(zoom), zoom);
}

async function listTexts(description, zoom?) {
  return (await listLabels(description, zoom)).map(({ text }) => text);
}

describe('street names', () => {
  it('span ways that are each too short for the name', async () => {
    const ways = [0, 40, 80, 120].map((eastM) => [
      STREET,
      [
        [eastM, 50],
        [eastM + 40, 50],
      ],
    ]);

    expect(await listTexts({ ways })).toEqual([STREET.name]);
  });

  it('are omitted from a street that is too short', async () => {
    expect(
      await listTexts({
        ways: [
          [
            STREET,
            [
              [0, 50],
              [60, 50],
            ],
          ],
        ],
      }),
    ).toEqual([]);
  });

  it('are omitted from a sharp corner', async () => {
    expect(
      await listTexts({
        ways: [
          [
            STREET,
            [
              [0, 0],
              [80, 0],
              [80, 80],
            ],
          ],
        ],
      }),
    ).toEqual([]);
  });

  it('read from left to right on a way that runs west', async () => {
    const [{ glyphs }] = await listLabels({
      ways: [
        [
          STREET,
          [
            [200, 50],
            [0, 50],
          ],
        ],
      ],
    });

    expect(glyphs[0].x).toBeLessThan(glyphs.at(-1).x);
  });

  it.each([
    ["Saint Mary's Road Upper", "St Mary's Rd Upr"],
    ['The Square', 'The Square'],
    ['Main Street;High Street', 'Main St'],
  ])('shorten "%s" to "%s"', async (name, expected) => {
    expect(
      await listTexts({
        ways: [
          [
            { ...STREET, name },
            [
              [0, 50],
              [300, 50],
            ],
          ],
        ],
      }),
    ).toEqual([expected]);
  });

  it('are drawn on both sides of a tile edge', async () => {
    const scene = await createScene({
      ways: [
        [
          STREET,
          [
            [-100, 50],
            [100, 50],
          ],
        ],
      ],
    });

    const hasText = [
      [-10, 50],
      [10, 50],
    ].map((position) => scene.listTileColors(position).includes(LABEL_STYLES.street_name.color));

    expect(hasText).toEqual([true, true]);
  });

  it('are absent from the drive style', async () => {
    const renderStreet = async (tags) =>
      (
        await createScene({
          ways: [
            [
              tags,
              [
                [0, 50],
                [300, 50],
              ],
            ],
          ],
        })
      )
        .listTileColors([10, 50], { style: 'drive' })
        .join();

    expect((await renderStreet(STREET)) === (await renderStreet({ highway: 'residential' }))).toBe(true);
  });
});

it.each([
  ['yes', 1],
  ['-1', -1],
])('points the arrow of oneway=%s with the traffic', async (oneway, expectedEastComponent) => {
  const [{ glyphs }] = await listLabels({
    ways: [
      [
        { highway: 'residential', oneway },
        [
          [0, 50],
          [150, 50],
        ],
      ],
    ],
  });

  expect(Math.cos(glyphs[0].angleRad)).toBeCloseTo(expectedEastComponent);
});

it('keeps the name of a town over a colliding suburb', async () => {
  const nodes = [
    [{ place: 'suburb', name: 'Oldtown' }, [0, 0]],
    [{ place: 'town', name: 'Newtown' }, [100, 0]],
  ];

  expect(await listTexts({ nodes }, 13)).toEqual(['Newtown']);
});

it('names a park only once it is large enough on screen', async () => {
  const ways = [[{ leisure: 'park', name: 'Town Park' }, createRing(60)]];

  expect([await listTexts({ ways }, 13), await listTexts({ ways }, 16)]).toEqual([[], ['Town Park']]);
});

describe.each([14, 15, 17])('a dense street network at zoom %d', async (zoom) => {
  const offsetM = fc.noBias(fc.integer({ min: -700, max: 700 }));
  const position = fc.tuple(offsetM, offsetM);
  const ways = fc.sample(fc.tuple(position, position, position), { seed: 1, numRuns: 150 }).map((positions, index) => [
    {
      highway: index % 3 === 0 ? 'secondary' : 'residential',
      name: `Lane ${index % 100}`,
      ref: `R${index}`,
      oneway: index % 4 === 0 ? 'yes' : 'no',
    },
    positions,
  ]);
  const scene = await createScene({ ways });
  const [leftPx, topPx] = getBoxAroundOrigin(zoom);
  const labels = scene.placeLabels(getBoxAroundOrigin(zoom), zoom);

  it('has no overlapping glyphs', () => {
    const areOverlapping = (first, second) =>
      first.glyphs.some((glyph) => second.glyphs.some((other) => getPointDistance(glyph, other) < first.style.sizePx));

    expect(labels.length).toBeGreaterThan(10);
    expect(
      labels.filter((label) => labels.some((other) => other !== label && areOverlapping(label, other))).length,
    ).toBe(0);
  });

  it('gives each tile the labels that the whole area has there', () => {
    const listKeys = (shownLabels) => shownLabels.map(({ text, anchor }) => `${text} ${anchor.x} ${anchor.y}`).sort();

    for (let tileIndex = 0; tileIndex < 16; tileIndex += 1) {
      const [x, y] = [leftPx + (tileIndex % 4) * TILE_SIZE_PX, topPx + Math.floor(tileIndex / 4) * TILE_SIZE_PX];
      const tileBox = [x, y, x + TILE_SIZE_PX, y + TILE_SIZE_PX];

      expect(listKeys(scene.placeLabels(tileBox, zoom))).toEqual(
        listKeys(labels.filter(({ box }) => areBoxesIntersecting(box, tileBox))),
      );
    }
  });
});
