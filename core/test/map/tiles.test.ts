import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodePolyline, getTileAt, unprojectFromWorld } from '../../src/geo';
import {
  createWorldLine,
  fitCamera,
  getTileKey,
  listOfflineTiles,
  listVisibleTiles,
  unprojectFromScreen,
} from '../../src/map';
import { arbitraryGeometry, PROPERTY_OPTIONS, SQUARE_GEOMETRY, VIEW_SIZE } from './fixtures';

const overview = fitCamera(createWorldLine(SQUARE_GEOMETRY), VIEW_SIZE);

describe('listVisibleTiles', () => {
  it.each([0, 45, 200])('covers the corners of the view at bearing %i', (bearingDeg) => {
    const camera = { ...overview, zoom: 15.6, bearingDeg };
    const corners = [0, VIEW_SIZE.width].flatMap((x) => [0, VIEW_SIZE.height].map((y) => ({ x, y })));
    const expectedTiles = corners.map((corner) => ({
      style: 'preview',
      ...getTileAt(unprojectFromWorld(unprojectFromScreen(camera, corner)), 16),
    }));
    expect(listVisibleTiles('preview', camera, VIEW_SIZE)).toEqual(expect.arrayContaining(expectedTiles));
  });

  it('lists no tile beyond the edge of the world', () => {
    expect(listVisibleTiles('preview', { ...overview, target: { x: 0, y: 0 }, zoom: 5 }, VIEW_SIZE)).toEqual([
      { style: 'preview', z: 5, x: 0, y: 0 },
    ]);
  });
});

describe('listOfflineTiles', () => {
  it.each(['preview', 'drive'])('covers every vertex at street level in the %s style', (style) => {
    fc.assert(
      fc.property(arbitraryGeometry, (geometry) => {
        const expectedKeys = decodePolyline(geometry).map((vertex) => getTileKey({ style, ...getTileAt(vertex, 16) }));
        expect(listOfflineTiles(createWorldLine(geometry)).map(getTileKey)).toEqual(
          expect.arrayContaining(expectedKeys),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('lists each tile once', () => {
    const keys = listOfflineTiles(createWorldLine(SQUARE_GEOMETRY)).map(getTileKey);
    expect(new Set(keys).size).toBe(keys.length);
  });
});
