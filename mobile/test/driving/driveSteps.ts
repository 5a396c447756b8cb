import { act } from '@testing-library/react-native';
import type { Route } from '@third-exit/core/api';
import { convertKmhToMps, offsetCoordinate } from '@third-exit/core/geo';
import { createCarFix, createGuidanceRoute } from '@third-exit/core/guidance';
import type { LocationFix } from '@third-exit/core/motion';
import { AppState, type AppStateStatus } from 'react-native';
import type { LocationAccess } from '../../src/platform/location';
import type { FakeAdapters } from '../support/fakeAdapters';
import { createRoute, createUser } from '../support/fixtures';
import { openPreview } from '../support/openPreview';
import { createSignedInPhone, pressButton, renderApp } from '../support/renderApp';

export const PULL_OVER_TEXT = 'Pull over to change this.';

export type DrivingPhone = Awaited<ReturnType<typeof createDrivingPhone>>;

/** Returns a signed-in phone with one route, in a car that stands at the start of that route. */
export async function createDrivingPhone({ user = createUser(), access = 'granted' as LocationAccess } = {}) {
  const route = createRoute();
  const phone = await createSignedInPhone({ user, routes: [route] });
  phone.location.setAccess(access);
  return { ...phone, route, car: createCar(phone.location, route) };
}

export async function launchPreview(phone: DrivingPhone) {
  await renderApp(phone);
  await openPreview(phone.route);
}

export async function launchDrive(phone: DrivingPhone) {
  await launchPreview(phone);
  await phone.car.standFor(10);
  await pressButton('Start drive');
}

export async function launchSimulation(phone: DrivingPhone) {
  await launchPreview(phone);
  await pressButton('Simulate');
}

export async function advanceSeconds(durationS: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationS * 1000));
}

export async function advanceUntil(condition: () => boolean, stepS = 0.25, timeoutS = 600) {
  for (let elapsedS = 0; !condition(); elapsedS += stepS) {
    if (elapsedS > timeoutS) throw new Error(`condition was still false after ${timeoutS} s`);
    await advanceSeconds(stepS);
  }
}

/** Replaces the preset's inert AppState. Returns a function that reports a change to the current subscribers. */
export function mockAppState() {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState: AppStateStatus) => act(async () => listeners.forEach((listener) => listener(appState)));
}

/** Returns a car that reports one fix a second. */
function createCar(location: FakeAdapters['location'], route: Route) {
  const guidanceRoute = createGuidanceRoute(route);

  const car = {
    offsetM: 0,
    /** Moves for one second and returns the fix, which lies `sidewaysM` to the left of the route. */
    async moveOneSecond({ speedKmh = 36, sidewaysM = 0 } = {}) {
      await jest.advanceTimersByTimeAsync(1000);
      const speedMps = convertKmhToMps(speedKmh);
      car.offsetM += speedMps;
      const fix = createCarFix(guidanceRoute, { offsetM: car.offsetM, speedMps }, Date.now());
      return { ...fix, ...offsetCoordinate(fix, fix.headingDeg! - 90, sidewaysM) };
    },
    async driveFor(durationS: number, options?: { speedKmh?: number; sidewaysM?: number }) {
      await act(async () => {
        for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) location.emitFix(await car.moveOneSecond(options));
      });
    },
    /** Drives on and returns the fixes instead of reporting them. */
    async recordFixesTo(offsetM: number) {
      const fixes: LocationFix[] = [];
      await act(async () => {
        while (car.offsetM < offsetM) fixes.push(await car.moveOneSecond());
      });
      return fixes;
    },
    driveTo: (offsetM: number) => car.driveFor(Math.round((offsetM - car.offsetM) / convertKmhToMps(36))),
    standFor: (durationS: number) => car.driveFor(durationS, { speedKmh: 0 }),
  };
  return car;
}
