import { describe, expect, it } from 'vitest';
import { convertKmhToMps } from '../../src/geo';
import { createMotionState, getMotionStatus, updateMotion } from '../../src/motion';
import { addNoise, createFix, createFixes } from '../guidance/support/test-drives';
import { getPosition, ORIGIN } from '../guidance/support/test-routes';

/** Returns one fix a second for consecutive [speedKmh, durationS] phases. */
function createPhaseFixes(...phases: [number, number][]) {
  let northM = 0;
  return phases
    .flatMap(([speedKmh, durationS]) => Array(durationS).fill(convertKmhToMps(speedKmh)))
    .map((speedMps, timeS) => {
      northM += speedMps;
      return createFix(getPosition(0, northM), timeS, { speedMps, accuracyM: 5 });
    });
}

/** Returns the status `silenceS` after the last fix. */
function getStatusAfter(fixes, silenceS = 0, context = {}) {
  const state = fixes.reduce((current, fix) => updateMotion(current, fix, fix.timestampMs), createMotionState(0));
  const nowMs = (fixes.at(-1)?.timestampMs ?? 0) + silenceS * 1000;
  return getMotionStatus(state, { nowMs, isLocationOn: true, isDriveActive: false, ...context });
}

describe('reported speed', () => {
  it('locks on the first fix above 10 km/h', () => {
    expect(getStatusAfter(createPhaseFixes([0, 20], [11, 1]))).toBe('moving');
  });

  it('neither locks nor counts as parked between 5 and 10 km/h', () => {
    expect(getStatusAfter(createPhaseFixes([0, 20], [8, 20]))).toBe('settling');
  });

  it('stays locked in traffic that crawls between 5 and 10 km/h', () => {
    expect(getStatusAfter(createPhaseFixes([30, 5], [8, 60]))).toBe('moving');
  });

  it('stays locked after 9 s below 5 km/h', () => {
    expect(getStatusAfter(createPhaseFixes([30, 5], [4, 10]))).toBe('moving');
  });

  it('is parked after 10 s below 5 km/h', () => {
    expect(getStatusAfter(createPhaseFixes([30, 5], [4, 11]))).toBe('parked');
  });

  it('restarts the 10 s when the car creeps forward', () => {
    expect(getStatusAfter(createPhaseFixes([30, 5], [0, 8], [6, 1], [0, 8]))).toBe('moving');
  });
});

describe('unknown speed', () => {
  it.each([-1, 0, null])('locks when the speed is %s while the position moves at 40 km/h', (speedMps) => {
    const fixes = createPhaseFixes([0, 20], [40, 2]).map((fix) => ({ ...fix, speedMps }));

    expect(getStatusAfter(fixes)).toBe('moving');
  });

  it('locks when fixes arrive only every 10 s', () => {
    const fixes = [0, 10, 20].map((timeS) => createFix(getPosition(0, timeS * 11), timeS));

    expect(getStatusAfter(fixes)).toBe('moving');
  });

  it.each([1, 2, 3])('stays locked at 20 km/h with 8 m of noise (seed %i)', (seed) => {
    const fixes = createFixes(addNoise(createPhaseFixes([20, 120]), 8, seed));

    const statuses = fixes.map((_, index) => getStatusAfter(fixes.slice(0, index + 1)));

    expect(new Set(statuses.slice(20))).toEqual(new Set(['moving']));
  });

  it.each([1, 2, 3])('does not lock a stationary phone with 8 m of noise (seed %i)', (seed) => {
    const fixes = createFixes(addNoise(Array(120).fill(ORIGIN), 8, seed));

    const statuses = fixes.map((_, index) => getStatusAfter(fixes.slice(0, index + 1)));

    expect(statuses).not.toContain('moving');
  });

  it('does not lock when the position jumps once', () => {
    const fixes = createFixes([...Array(15).fill(ORIGIN), getPosition(0, 300), getPosition(0, 302)]);

    expect(getStatusAfter(fixes)).toBe('parked');
  });
});

describe('when fixes stop', () => {
  it('is parked 10 s after the car stopped', () => {
    expect(getStatusAfter(createPhaseFixes([30, 5], [0, 1]), 10)).toBe('parked');
  });

  it('stays locked if the car was last seen moving', () => {
    expect(getStatusAfter(createPhaseFixes([30, 5]), 600)).toBe('moving');
  });

  it('stays locked when a tunnel leaves only a network position', () => {
    const networkFix = createFix(getPosition(0, 100), 10, { speedMps: 0, accuracyM: 800 });

    expect(getStatusAfter([...createPhaseFixes([50, 5]), networkFix], 60)).toBe('moving');
  });

  it.each([
    [9, 'settling'],
    [10, 'parked'],
  ])('with no fix %i s after launch is %s', (silenceS, expectedStatus) => {
    expect(getStatusAfter([], silenceS)).toBe(expectedStatus);
  });

  it('ignores an old stationary fix that is delivered late', () => {
    const fixes = createPhaseFixes([0, 1], [30, 5]);

    expect(getStatusAfter([...fixes, fixes[0]], 60)).toBe('moving');
  });
});

describe('context', () => {
  it('is parked when location is off', () => {
    expect(getStatusAfter(createPhaseFixes([30, 5]), 0, { isLocationOn: false })).toBe('parked');
  });

  it('is never parked during a drive', () => {
    expect(getStatusAfter(createPhaseFixes([0, 90]), 0, { isDriveActive: true })).toBe('moving');
  });
});
