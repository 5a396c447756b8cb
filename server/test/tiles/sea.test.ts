import { expect, it } from 'vitest';
import { MAP_STYLES } from '../../src/tiles/render/map-styles';
import { createRing, createScene } from './tile-scene';

const LAND = MAP_STYLES.preview.land;
const SEA = MAP_STYLES.preview.areas.sea;
const COASTLINE = { natural: 'coastline' };
const ROAD = { highway: 'residential' };
const NORTHERN_ROADS = [
  [
    ROAD,
    [
      [-2000, 100],
      [-2000, 2000],
    ],
  ],
  [
    ROAD,
    [
      [2000, 100],
      [2000, 2000],
    ],
  ],
];

async function getColors(ways, positions, zoom = 14) {
  const scene = await createScene({ ways });
  return positions.map((position) => scene.getColorAt(position, { zoom }));
}

it('fills the right-hand side of a coastline', async () => {
  const coast = [
    [
      COASTLINE,
      [
        [0, 0],
        [5000, 0],
      ],
    ],
    [
      COASTLINE,
      [
        [-5000, 0],
        [0, 0],
      ],
    ],
  ];

  expect(
    await getColors(
      [...NORTHERN_ROADS, ...coast],
      [
        [500, 100],
        [500, -100],
      ],
    ),
  ).toEqual([LAND, SEA]);
});

it('extends a coastline that stops short of the edge of the map', async () => {
  const coast = [
    COASTLINE,
    [
      [-1900, 500],
      [-1500, 0],
      [1500, 0],
      [1900, 500],
    ],
  ];
  const road = [
    ROAD,
    [
      [-2000, 2000],
      [0, 100],
    ],
  ];
  const otherRoad = [
    ROAD,
    [
      [2000, 2000],
      [0, 100],
    ],
  ];

  expect(
    await getColors(
      [road, otherRoad, coast],
      [
        [2200, 700],
        [2200, 300],
      ],
    ),
  ).toEqual([LAND, SEA]);
});

it('fills an estuary between two shores', async () => {
  const shores = [
    [
      COASTLINE,
      [
        [-5000, 0],
        [5000, 0],
      ],
    ],
    [
      COASTLINE,
      [
        [5000, -500],
        [-5000, -500],
      ],
    ],
  ];
  const southernRoad = [
    ROAD,
    [
      [0, -800],
      [0, -2000],
    ],
  ];

  expect(
    await getColors(
      [...NORTHERN_ROADS, southernRoad, ...shores],
      [
        [500, 200],
        [500, -200],
        [500, -700],
      ],
    ),
  ).toEqual([LAND, SEA, LAND]);
});

it('leaves an offshore island unfilled', async () => {
  const coast = [
    [
      COASTLINE,
      [
        [-5000, 0],
        [5000, 0],
      ],
    ],
    [COASTLINE, createRing(60, 8, [500, -130])],
  ];

  expect(
    await getColors(
      [...NORTHERN_ROADS, ...coast],
      [
        [500, -130],
        [700, -130],
      ],
    ),
  ).toEqual([LAND, SEA]);
});

it('surrounds a map of a whole island with sea', async () => {
  expect(
    await getColors(
      [...NORTHERN_ROADS, [COASTLINE, createRing(5000)]],
      [
        [500, 500],
        [900_000, 0],
      ],
    ),
  ).toEqual([LAND, SEA]);
});

it.each([8, 12, 16])('draws a detailed coastline without seams between its pieces at zoom %d', async (zoom) => {
  const ways = [
    [
      ROAD,
      [
        [50_000, 0],
        [50_100, 0],
      ],
    ],
    [COASTLINE, createRing(5000, 20_000, [50_000, 0])],
  ];
  const scene = await createScene({ ways: [...ways, [COASTLINE, createRing(5000, 20_000, [-170_000, 0])]] });

  expect(new Set(scene.listTileColors([-50_000, 10], { zoom }))).toEqual(new Set([SEA]));
});

it('draws no sea when a reversed coastline would submerge the roads', async () => {
  expect(
    await getColors(
      [
        ...NORTHERN_ROADS,
        [
          COASTLINE,
          [
            [5000, 0],
            [-5000, 0],
          ],
        ],
      ],
      [[500, 500]],
    ),
  ).toEqual([LAND]);
});

it('ignores a short fragment of coastline', async () => {
  expect(
    await getColors(
      [
        ...NORTHERN_ROADS,
        [
          COASTLINE,
          [
            [450, 900],
            [550, 900],
          ],
        ],
      ],
      [[500, 800]],
    ),
  ).toEqual([LAND]);
});
