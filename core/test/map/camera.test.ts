import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { offsetCoordinate, projectToWorld } from '../../src/geo';
import {
  createWorldLine,
  fitCamera,
  getFollowCamera,
  interpolateCamera,
  isPointInRect,
  MAX_CAMERA_ZOOM,
  panCamera,
  projectToScreen,
  unprojectFromScreen,
  zoomCamera,
} from '../../src/map';
import { arbitraryGeometry, PROPERTY_OPTIONS, SQUARE_GEOMETRY, START, VIEW_SIZE } from './fixtures';

const VIEW_RECT = { left: 0, top: 0, right: VIEW_SIZE.width, bottom: VIEW_SIZE.height };
const square = createWorldLine(SQUARE_GEOMETRY);
const overview = fitCamera(square, VIEW_SIZE);

describe('fitCamera', () => {
  it('keeps every vertex clear of the padding', () => {
    const uncoveredRect = { ...VIEW_RECT, top: 100, bottom: 340 };
    fc.assert(
      fc.property(arbitraryGeometry, (geometry) => {
        const line = createWorldLine(geometry);
        const camera = fitCamera(line, VIEW_SIZE, { top: 100, bottom: 60 });
        expect(line.filter((vertex) => !isPointInRect(projectToScreen(camera, vertex), uncoveredRect))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('fills the narrower side of the view', () => {
    expect(projectToScreen(overview, square[2]).x - projectToScreen(overview, square[0]).x).toBeCloseTo(350, 0);
  });

  it('uses maxZoom for a single position', () => {
    expect(fitCamera([square[0]], VIEW_SIZE, {}, 15).zoom).toBe(15);
  });

  it('returns a finite zoom when the padding exceeds the view', () => {
    expect(Number.isFinite(fitCamera(square, VIEW_SIZE, { top: 900 }).zoom)).toBe(true);
  });
});

describe('gestures', () => {
  it('moves the map with the finger', () => {
    const position = projectToScreen(panCamera(overview, { x: 30, y: -20 }), overview.target);
    expect(position).toEqual({ x: expect.closeTo(225), y: expect.closeTo(180) });
  });

  it('keeps the position under the focal point fixed during a pinch', () => {
    const focalPoint = { x: 40, y: 300 };
    const position = projectToScreen(zoomCamera(overview, 3, focalPoint), unprojectFromScreen(overview, focalPoint));
    expect(position).toEqual({ x: expect.closeTo(40), y: expect.closeTo(300) });
  });

  it('limits the zoom', () => {
    expect(zoomCamera(overview, 1e6, overview.anchor).zoom).toBe(MAX_CAMERA_ZOOM);
  });
});

describe('interpolateCamera', () => {
  it('rotates through north by the shorter angle', () => {
    expect(interpolateCamera({ ...overview, bearingDeg: 350 }, { ...overview, bearingDeg: 10 }, 0.25).bearingDeg).toBe(
      355,
    );
  });

  it.each([0.25, 0.5, 0.75])('keeps the destination in view at fraction %f of a zoom in', (fraction) => {
    const camera = interpolateCamera(overview, fitCamera([square[1]], VIEW_SIZE, {}, 19), fraction);
    expect(isPointInRect(projectToScreen(camera, square[1]), VIEW_RECT)).toBe(true);
  });
});

describe('getFollowCamera', () => {
  it('draws the road ahead straight above the car', () => {
    const camera = getFollowCamera(
      { coordinate: START, bearingDeg: 70, offsetM: 0, isOnRoute: true },
      square,
      VIEW_SIZE,
    );
    const ahead = projectToScreen(camera, projectToWorld(offsetCoordinate(START, 70, 100)));
    expect(ahead.x).toBeCloseTo(camera.anchor.x, 0);
    expect(ahead.y).toBeLessThan(camera.anchor.y);
  });

  it.each([0, 90, 200])('keeps the route in view when the car is 3 km away with bearing %i', (bearingDeg) => {
    const car = { coordinate: offsetCoordinate(START, 250, 3000), bearingDeg, offsetM: 0, isOnRoute: false };
    expect(isPointInRect(projectToScreen(getFollowCamera(car, square, VIEW_SIZE), square[0]), VIEW_RECT)).toBe(true);
  });
});
