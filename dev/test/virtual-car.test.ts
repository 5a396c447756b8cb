import { createPath, encodePolyline, getDistanceM, offsetCoordinate, projectOntoPath } from '@third-exit/core/geo';
import { expect, it } from 'vitest';
import { createVirtualCar } from '../app/standIns/virtualCar';

const START = { lat: 51.9, lon: -8.47 };
const FINISH = offsetCoordinate(START, 0, 1000);
const PATH = createPath([START, FINISH]);

/** Returns a function that drives on a straight 1 km route and returns the last fix. */
function createCar() {
  const finishPoint = {
    ...FINISH,
    seq: 1,
    kind: 'finish',
    offsetM: 1000,
    exitOffsetM: 1000,
    approachSpeedLimitKmh: 50,
    sideRoadOffsetsM: [],
  };
  const driveOneSecond = createVirtualCar({
    geometry: encodePolyline([START, FINISH]),
    points: [finishPoint as never],
  });
  return (durationS: number, { speedKmh = 36, isLeavingRoute = false } = {}) =>
    Array.from({ length: durationS }, () => driveOneSecond({ speedKmh, isLeavingRoute }, 0)).at(-1)!;
}

it('follows the route at the selected speed', () => {
  const fix = createCar()(30);

  expect(fix.speedMps).toBeCloseTo(10);
  expect(projectOntoPath(PATH, fix).distanceM).toBeLessThan(1);
});

it('stops at the finish', () => {
  const fix = createCar()(200);

  expect(fix.speedMps).toBe(0);
  expect(getDistanceM(fix, FINISH)).toBeLessThan(1);
});

it('waits 120 m from the route after leaving it', () => {
  const fix = createCar()(30, { isLeavingRoute: true });

  expect(projectOntoPath(PATH, fix).distanceM).toBeCloseTo(120, 0);
});

it('returns to the position at which it left the route', () => {
  const driveFor = createCar();
  const departureFix = driveFor(30);
  driveFor(30, { isLeavingRoute: true });

  const returnFix = driveFor(30, { speedKmh: 0 });

  expect(getDistanceM(returnFix, departureFix)).toBeLessThan(1);
});
