import {
  createPath,
  getBearingDeg,
  getCoordinateAt,
  getDistanceM,
  offsetCoordinate,
  type Coordinate,
  type Path,
} from '../../../src/geo';
import {
  createGuidanceState,
  getGuidanceView,
  isUtterance,
  replayFixes,
  type GuidanceSettings,
  type RouteInput,
} from '../../../src/guidance';
import type { LocationFix } from '../../../src/motion';
import { createRandomSource } from '../../../src/random';
import { getPosition } from './test-routes';

export const SPEED_MPS = 10;
export const SETTINGS: GuidanceSettings = { speechRate: 1, isReminderEnabled: false };

/** Returns one position a second between two offsets, in either direction. */
export function driveAlong(
  { path }: { path: Path },
  fromM = 0,
  toM = path.lengthM,
  speedMps = SPEED_MPS,
): Coordinate[] {
  const stepCount = Math.round(Math.abs(toM - fromM) / speedMps);
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    getCoordinateAt(path, fromM + Math.sign(toM - fromM) * step * speedMps),
  );
}

/** Returns one position a second through waypoints given as [eastM, northM]. */
export function driveThrough(...waypoints: [number, number][]): Coordinate[] {
  return driveAlong({ path: createPath(waypoints.map(([eastM, northM]) => getPosition(eastM, northM))) });
}

export function waitAt({ path }: { path: Path }, offsetM: number, durationS: number): Coordinate[] {
  return Array.from({ length: durationS }, () => getCoordinateAt(path, offsetM));
}

export function loseSignal(durationS: number): null[] {
  return Array.from({ length: durationS }, () => null);
}

/** Adds independent normal error with `deviationM` on each axis. */
export function addNoise(positions: Coordinate[], deviationM: number, seed: number): Coordinate[] {
  const random = createRandomSource(seed);
  return positions.map((position) =>
    offsetCoordinate(position, random() * 360, deviationM * Math.sqrt(-2 * Math.log(1 - random()))),
  );
}

export function createFix(position: Coordinate, timeS: number, fields: Partial<LocationFix> = {}): LocationFix {
  return { ...position, timestampMs: timeS * 1000, speedMps: null, headingDeg: null, accuracyM: null, ...fields };
}

/** Returns a position-only fix for each second. A null is a second without a fix. */
export function createFixes(positions: (Coordinate | null)[]): LocationFix[] {
  return positions.flatMap((position, timeS) => (position ? createFix(position, timeS) : []));
}

/** Returns a fix for each second, with the speed, heading and accuracy that a phone reports. */
export function createPhoneFixes(positions: Coordinate[]): LocationFix[] {
  return positions.map((position, timeS) => {
    const previousPosition = positions[timeS - 1] ?? position;
    return createFix(position, timeS, {
      speedMps: getDistanceM(previousPosition, position),
      headingDeg: getBearingDeg(previousPosition, position),
      accuracyM: 5,
    });
  });
}

export function runDrive(
  route: RouteInput,
  positions: (Coordinate | null)[],
  settings: Partial<GuidanceSettings> = {},
) {
  return runFixes(route, createFixes(positions), settings);
}

export function runFixes(route: RouteInput, fixes: LocationFix[], settings: Partial<GuidanceSettings> = {}) {
  const { state, events } = replayFixes(createGuidanceState(route, { ...SETTINGS, ...settings }), fixes);
  const utterances = events.filter(isUtterance);
  return {
    state,
    events,
    utterances,
    view: getGuidanceView(state),
    /** Everything spoken after the opening. */
    transcript: utterances.slice(1).map(({ text }) => text),
    listSeqs: (type: string) => events.filter((event) => event.type === type).map(({ seq }) => seq),
    listTimesS: (type: string) => events.filter((event) => event.type === type).map(({ timeMs }) => timeMs / 1000),
  };
}
