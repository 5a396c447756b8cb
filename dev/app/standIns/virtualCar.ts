import { convertKmhToMps, type Coordinate, offsetCoordinate, type Path, projectOntoPath } from '@third-exit/core/geo';
import {
  advanceCar,
  createCarFix,
  createGuidanceRoute,
  type RouteInput,
  type SimulatedCar,
} from '@third-exit/core/guidance';
import type { LocationFix } from '@third-exit/core/motion';

const DETOUR_LENGTH_M = 120;
const DETOUR_SPEED_MPS = 10;
const DETOUR_BEARINGS_DEG = Array.from({ length: 12 }, (_, index) => index * 30);

interface CarControls {
  /** The top speed. The car also keeps to the speed limits and slows for each point. */
  speedKmh: number;
  /** True drives the car away from the route, at any `speedKmh`. False brings it back the same way. */
  isLeavingRoute: boolean;
}

/** Returns the fix of the car one second later. */
export type DriveOneSecond = (controls: CarControls, timestampMs: number) => LocationFix;

/** Creates a car at the start of the route. */
export function createVirtualCar(routeInput: RouteInput): DriveOneSecond {
  const route = createGuidanceRoute(routeInput);
  let car: SimulatedCar = { offsetM: 0, speedMps: 0 };
  let detourM = 0;
  let detourBearingDeg = 0;

  function followRoute(speedKmh: number, timestampMs: number): LocationFix {
    const speedMps = Math.min(convertKmhToMps(speedKmh), advanceCar(route, car).speedMps);
    car = { offsetM: Math.min(route.path.lengthM, car.offsetM + speedMps), speedMps };
    return createCarFix(route, car, timestampMs);
  }

  function followDetour(isOutbound: boolean, timestampMs: number): LocationFix {
    const origin = createCarFix(route, car, timestampMs);
    if (detourM === 0) detourBearingDeg = findClearestBearingDeg(route.path, origin);
    const previousDetourM = detourM;
    detourM = isOutbound ? Math.min(DETOUR_LENGTH_M, detourM + DETOUR_SPEED_MPS) : detourM - DETOUR_SPEED_MPS;
    return {
      ...origin,
      ...offsetCoordinate(origin, detourBearingDeg, detourM),
      speedMps: Math.abs(detourM - previousDetourM),
      headingDeg: isOutbound ? detourBearingDeg : (detourBearingDeg + 180) % 360,
    };
  }

  return ({ speedKmh, isLeavingRoute }, timestampMs) =>
    isLeavingRoute || detourM > 0 ? followDetour(isLeavingRoute, timestampMs) : followRoute(speedKmh, timestampMs);
}

/** Returns the bearing on which a detour ends furthest from every part of the path. */
function findClearestBearingDeg(path: Path, origin: Coordinate): number {
  const clearancesM = DETOUR_BEARINGS_DEG.map(
    (bearingDeg) => projectOntoPath(path, offsetCoordinate(origin, bearingDeg, DETOUR_LENGTH_M)).distanceM,
  );
  return DETOUR_BEARINGS_DEG[clearancesM.indexOf(Math.max(...clearancesM))]!;
}
