import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createRouteMarkers,
  createWorldLine,
  fitCamera,
  getLineMetrics,
  getPointDistance,
  getVertexAt,
  layOutLine,
  layOutScene,
  MARKER_SIZE_PT,
  splitIntoCells,
  splitSceneIntoCells,
} from '../../src/map';
import { arbitraryGeometry, createGeometry, PROPERTY_OPTIONS, SQUARE_GEOMETRY, VIEW_SIZE } from './fixtures';

function createScene(geometry, content = {}) {
  const worldLine = createWorldLine(geometry);
  const camera = fitCamera(worldLine, VIEW_SIZE);
  return layOutScene({ line: layOutLine(worldLine, camera.zoom, 'preview'), ...content }, camera, VIEW_SIZE);
}

describe('a road that is driven north and then south', () => {
  const scene = createScene(createGeometry([0, 1000], [330, 200], [90, 200], [210, 200], [180, 1000]));

  it('is drawn as two separate lines, each on its left side', () => {
    const northbound = getVertexAt(scene.mainLine, 500);
    const southbound = getVertexAt(scene.mainLine, 2100);
    expect(southbound.x - northbound.x).toBeGreaterThan(getLineMetrics('preview', scene.zoom).widthPt);
  });

  it('has arrows in both directions', () => {
    const directionsDeg = scene.arrows.map(({ directionDeg }) => Math.abs(Math.round(directionDeg)));
    expect(directionsDeg).toEqual(expect.arrayContaining([0, 180]));
  });
});

describe('layOutScene', () => {
  it('draws no arrow under a marker', () => {
    const markers = createRouteMarkers(createWorldLine(SQUARE_GEOMETRY), [], null);
    const scene = createScene(SQUARE_GEOMETRY, { markers });
    expect(Math.min(...scene.arrows.map((arrow) => getPointDistance(arrow, scene.markers[0])))).toBeGreaterThan(
      MARKER_SIZE_PT / 2,
    );
  });

  it('splits the line into the driven, next and later parts', () => {
    const { drivenLine, mainLine, laterLine } = createScene(SQUARE_GEOMETRY, { drivenOffsetM: 1500 });
    expect([drivenLine, mainLine, laterLine].map(([first]) => first.offsetM)).toEqual([0, 1500, 2100]);
  });

  it('draws arrows only just ahead of the car during a drive', () => {
    const offsetsM = createScene(SQUARE_GEOMETRY, { drivenOffsetM: 1500 }).arrows.map(({ offsetM }) => offsetM);
    expect(offsetsM.at(0)).toBeGreaterThan(1500);
    expect(offsetsM.at(-1)).toBeLessThan(2100);
  });

  it('draws nothing for a draft that has no line yet', () => {
    const camera = fitCamera(createWorldLine(SQUARE_GEOMETRY), VIEW_SIZE);
    const scene = layOutScene({ line: layOutLine([], camera.zoom, 'preview') }, camera, VIEW_SIZE);
    expect(splitSceneIntoCells(scene)).toEqual([]);
  });

  it('produces valid path data for any route and offsets', () => {
    const arbitraryOffsetM = fc.integer({ min: -100, max: 20_000 });
    fc.assert(
      fc.property(arbitraryGeometry, arbitraryOffsetM, (geometry, offsetM) => {
        const scene = createScene(geometry, {
          drivenOffsetM: offsetM,
          highlight: { startOffsetM: offsetM, endOffsetM: offsetM },
        });
        const pathData = splitSceneIntoCells(scene).flatMap((cell) => Object.values(cell.pathData));
        expect(pathData.join('')).toMatch(/^([ML]-?[\d.]+ -?[\d.]+)+$/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('splitIntoCells', () => {
  const rect = { left: 0, top: 0, right: 511, bottom: 511 };
  const getPathData = (polyline) =>
    Object.fromEntries(splitIntoCells({ line: [polyline] }, rect).map(({ key, pathData }) => [key, pathData.line]));

  it('gives each cell its segments, relative to its own corner', () => {
    expect(
      getPathData([
        { x: 100, y: 100 },
        { x: 300, y: 100 },
      ]),
    ).toEqual({ '0/0': 'M100 100L300 100', '1/0': 'M-156 100L44 100' });
  });

  it('includes a cell that only the width of the stroke reaches', () => {
    expect(
      Object.keys(
        getPathData([
          { x: 254, y: 50 },
          { x: 254, y: 100 },
        ]),
      ),
    ).toEqual(['0/0', '1/0']);
  });

  it('creates no cell outside the rectangle', () => {
    expect(
      Object.keys(
        getPathData([
          { x: -9000, y: 100 },
          { x: 9000, y: 100 },
        ]),
      ),
    ).toEqual(['0/0', '1/0']);
  });
});
