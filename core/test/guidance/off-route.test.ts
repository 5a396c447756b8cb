import { describe, expect, it } from 'vitest';
import { MESSAGES } from '../../src/guidance';
import { createFixes, driveAlong, driveThrough, runDrive, runFixes } from './support/test-drives';
import { createTestRoute, getPosition, LEFT, RIGHT, SQUARE_LOOP, THIRD_EXIT } from './support/test-routes';

const LONG_ROAD = createTestRoute([{ lengthM: 3000, ...LEFT }, { lengthM: 400 }]);

/** Drives the first 200 m of LONG_ROAD, then continues beside it at the given distance in each second. */
function runBesideRoad(distancesM: number[]) {
  const positions = distancesM.map((distanceM, index) => getPosition(distanceM, 210 + index * 10));
  return runDrive(LONG_ROAD, [...driveAlong(LONG_ROAD, 0, 200), ...positions]);
}

describe('leaving the route', () => {
  it('speaks the message once after 20 s at 60 m', () => {
    expect(runBesideRoad(Array(20).fill(60)).transcript).toEqual([
      "You've left the route. Continue safely; the app will rejoin when you can.",
    ]);
  });

  it('is silent after 14 s at 60 m', () => {
    expect(runBesideRoad([...Array(14).fill(60), ...Array(20).fill(0)]).transcript).toEqual([]);
  });

  it('is silent at 45 m', () => {
    expect(runBesideRoad(Array(60).fill(45)).transcript).toEqual([]);
  });

  it('gives no second message while the distance alternates between 48 and 52 m', () => {
    const alternatingM = [48, 52, 48, 52].flatMap((distanceM) => Array(20).fill(distanceM));

    expect(runBesideRoad([...Array(20).fill(60), ...alternatingM]).transcript).toEqual([MESSAGES.off_route]);
  });

  it('shows the measured position and no icon', () => {
    expect(runBesideRoad(Array(20).fill(60)).view).toMatchObject({
      status: 'off_route',
      position: getPosition(60, 400),
      nextPoint: null,
    });
  });
});

describe('missing a junction', () => {
  const route = createTestRoute([{ lengthM: 300, ...LEFT }, { lengthM: 70, ...RIGHT }, { lengthM: 400 }]);
  const fixes = createFixes(driveThrough([0, 0], [0, 600]));

  it('does not announce the point after a missed turn', () => {
    expect(runFixes(route, fixes).transcript.slice(2)).toEqual([MESSAGES.off_route]);
  });

  it('does not let a reported speed carry the car round a missed turn', () => {
    const phoneFixes = fixes.map((fix) => ({ ...fix, speedMps: 10, headingDeg: 0, accuracyM: 5 }));

    expect(runFixes(route, phoneFixes).transcript.slice(2)).toEqual([MESSAGES.off_route]);
  });

  it('does not announce the point after a roundabout that is left by the wrong exit', () => {
    const roundaboutRoute = createTestRoute([
      { lengthM: 300, ...THIRD_EXIT },
      { lengthM: 100, ...LEFT },
      { lengthM: 400 },
    ]);

    expect(runFixes(roundaboutRoute, fixes).transcript.slice(2)).toEqual([MESSAGES.off_route]);
  });

  it('gives no prompts on a street that runs 40 m beside the route after a missed turn', () => {
    const staggeredRoute = createTestRoute([
      { lengthM: 300, ...LEFT },
      { lengthM: 40, ...RIGHT },
      { lengthM: 250, ...LEFT },
      { lengthM: 400 },
    ]);

    expect(runFixes(staggeredRoute, fixes).listSeqs('first_prompt')).toEqual([1]);
  });

  it('does not count a point that the car passes on a street 40 m away', () => {
    expect(runDrive(route, driveThrough([0, 0], [0, 100], [40, 100], [40, 600])).view.pointsPassed).toBe(0);
  });

  it('does not speak the repeat after the car has turned one road early', () => {
    const { transcript } = runDrive(route, driveThrough([0, 0], [0, 225], [-400, 225]));

    expect(transcript.slice(1)).toEqual([MESSAGES.off_route]);
  });
});

describe('rejoining', () => {
  it('resumes at 2.5 km after leaving at 2.0 km', () => {
    const { transcript } = runDrive(
      LONG_ROAD,
      driveThrough([0, 0], [0, 2000], [200, 2000], [200, 2500], [0, 2500], [0, 2990]),
    );

    expect(transcript).toEqual([
      MESSAGES.off_route,
      MESSAGES.back_on_route,
      'In 150 metres, take the next road on the left.',
      'Turn left.',
    ]);
  });

  it('gives the instruction instead of the rejoin message when a point is near', () => {
    const { transcript } = runDrive(
      LONG_ROAD,
      driveThrough([0, 0], [0, 2000], [200, 2000], [200, 2900], [0, 2900], [0, 2990]),
    );

    expect(transcript).toEqual([MESSAGES.off_route, 'Take the next road on the left.']);
  });

  it('gives no progress for a point that the detour bypassed', () => {
    const detour = driveThrough([0, 0], [0, 200], [400, 200], [400, 490]);

    expect(runDrive(SQUARE_LOOP, [...detour, ...driveAlong(SQUARE_LOOP, 900)]).listSeqs('point_passed')).toEqual([
      2, 3, 4, 5,
    ]);
  });

  it('does not rejoin against the direction of the route', () => {
    const { view } = runDrive(LONG_ROAD, driveThrough([0, 0], [0, 200], [200, 200], [200, 900], [0, 900], [0, 500]));

    expect(view.status).toBe('off_route');
  });

  describe('round the block after a missed turn', () => {
    const { listSeqs } = runDrive(
      SQUARE_LOOP,
      driveThrough([0, 0], [0, 700], [-200, 700], [-200, 200], [0, 200], [0, 500], [100, 500]),
    );

    it('announces the turn on the new approach', () => {
      expect(listSeqs('first_prompt')).toEqual([1, 1]);
    });

    it('counts the turn once', () => {
      expect(listSeqs('point_passed')).toEqual([1]);
    });
  });
});
