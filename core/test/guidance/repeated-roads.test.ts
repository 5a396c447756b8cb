import { describe, expect, it } from 'vitest';
import { offsetCoordinate } from '../../src/geo';
import { MESSAGES } from '../../src/guidance';
import {
  addNoise,
  createPhoneFixes,
  driveAlong,
  driveThrough,
  runDrive,
  runFixes,
  waitAt,
} from './support/test-drives';
import { createTestRoute, LEFT, RIGHT, SQUARE_LOOP, THIRD_EXIT } from './support/test-routes';

/** The fourth leg runs west across the first, 300 m north of the start. */
const CROSSING_ROUTE = createTestRoute([
  { lengthM: 600, ...RIGHT },
  { lengthM: 300, ...RIGHT },
  { lengthM: 300, ...RIGHT },
  { lengthM: 900, ...LEFT },
  { lengthM: 300 },
]);

describe('a route that meets itself', () => {
  it('announces each point in order when it crosses itself', () => {
    expect(runDrive(CROSSING_ROUTE, driveAlong(CROSSING_ROUTE)).listSeqs('first_prompt')).toEqual([1, 2, 3, 4, 5]);
  });

  it('gives each pass its own prompts when a road is driven twice in one direction', () => {
    const blockSide = { lengthM: 300, ...RIGHT };
    const route = createTestRoute([
      blockSide,
      blockSide,
      blockSide,
      blockSide,
      { lengthM: 300, ...LEFT },
      { lengthM: 300 },
    ]);

    const { utterances } = runDrive(route, driveAlong(route));

    const repeats = utterances.filter(({ type }) => type === 'repeat_prompt').map(({ text }) => text);
    expect(repeats).toEqual(['Turn right.', 'Turn right.', 'Turn right.', 'Turn right.', 'Turn left.']);
  });

  it.each([1, 2, 3, 4, 5])(
    'follows a noisy car round a small roundabout and back along the same road (seed %i)',
    (seed) => {
      const route = createTestRoute([
        { lengthM: 500, ...THIRD_EXIT, direction: 'back', turnAngleDeg: 180, ringRadiusM: 10 },
        { lengthM: 300, ...LEFT },
        { lengthM: 300 },
      ]);
      const positions = [
        ...driveAlong(route, 0, 490),
        ...waitAt(route, 495, 10),
        ...driveAlong(route, 495, undefined, 5),
      ];

      expect(runDrive(route, addNoise(positions, 8, seed)).listSeqs('first_prompt')).toEqual([1, 2, 3]);
    },
  );
});

describe('a hairpin turn', () => {
  it('counts as passed when the fixes turn back 35 m short of it', () => {
    const route = createTestRoute([
      { lengthM: 500, ...RIGHT, turnAngleDeg: 175 },
      { lengthM: 400, ...LEFT },
      { lengthM: 300 },
    ]);

    const { listSeqs } = runDrive(route, [...driveAlong(route, 0, 465, 5), ...driveAlong(route, 535)]);

    expect(listSeqs('point_passed')).toEqual([1, 2, 3]);
  });
});

describe('a hairpin bend', () => {
  it('is followed to the junction after it when the fixes lie 20 m to its inside', () => {
    const route = createTestRoute([{ lengthM: 500, turnAngleDeg: -140 }, { lengthM: 50, ...RIGHT }, { lengthM: 300 }]);
    const positions = driveAlong(route, 0, 590).map((position) => offsetCoordinate(position, 180, 20));

    expect(runDrive(route, positions).view.pointsPassed).toBe(1);
  });

  it('does not delay the next prompt when the fixes turn back 35 m short of it', () => {
    const route = createTestRoute([{ lengthM: 500, turnAngleDeg: 175 }, { lengthM: 250, ...LEFT }, { lengthM: 300 }]);

    const { transcript } = runDrive(route, [...driveAlong(route, 0, 465, 5), ...driveAlong(route, 535)]);

    expect(transcript[0]).toBe('In 150 metres, take the next road on the left.');
  });
});

describe('turning onto the later leg at a crossing', () => {
  it('does not jump at once', () => {
    const { view } = runDrive(CROSSING_ROUTE, driveThrough([0, 0], [0, 300], [-120, 300]));

    expect(view.offsetM).toBeLessThan(350);
  });

  it('gives no progress for the skipped points', () => {
    const { listSeqs } = runDrive(CROSSING_ROUTE, driveThrough([0, 0], [0, 300], [-600, 300], [-600, 0]));

    expect(listSeqs('point_passed')).toEqual([4, 5]);
  });

  it('resumes without saying that the car has left the route', () => {
    const { transcript } = runDrive(CROSSING_ROUTE, driveThrough([0, 0], [0, 300], [-500, 300]));

    expect(transcript).toEqual(['In 150 metres, take the next road on the left.']);
  });
});

describe('practising a manoeuvre on the way', () => {
  const plainDrive = runDrive(SQUARE_LOOP, driveAlong(SQUARE_LOOP));

  describe.each([
    ['pulling in', 450, 450, 1],
    ['reversing 30 m before a turn', 480, 450, 1],
    ['reversing round the corner', 520, 485, 1],
    ['a turnabout', 460, 340, 6],
  ])('%s', (_name, stopOffsetM, backOffsetM, backSpeedMps) => {
    const { transcript, view } = runDrive(SQUARE_LOOP, [
      ...driveAlong(SQUARE_LOOP, 0, stopOffsetM),
      ...waitAt(SQUARE_LOOP, stopOffsetM, 40),
      ...driveAlong(SQUARE_LOOP, stopOffsetM, backOffsetM, backSpeedMps),
      ...driveAlong(SQUARE_LOOP, backOffsetM),
    ]);

    it('repeats nothing', () => {
      expect(transcript).toEqual(plainDrive.transcript);
    });

    it('loses no progress', () => {
      expect(view.pointsPassed).toBe(5);
    });
  });

  it('does not match a turnabout to the exit road of a sharp turn ahead', () => {
    const route = createTestRoute([
      { lengthM: 500, ...LEFT, turnAngleDeg: -135 },
      { lengthM: 100, ...RIGHT },
      { lengthM: 300 },
    ]);
    const positions = [...driveAlong(route, 0, 480), ...waitAt(route, 480, 20), ...driveAlong(route, 480, 400, 5)];

    expect(runFixes(route, createPhoneFixes(positions)).view.offsetM).toBeCloseTo(400, -1);
  });

  it('says that the car has left the route when it keeps going the other way', () => {
    const { transcript } = runDrive(SQUARE_LOOP, [
      ...driveAlong(SQUARE_LOOP, 0, 1000),
      ...driveAlong(SQUARE_LOOP, 1000, 100),
    ]);

    expect(transcript.slice(2)).toEqual([MESSAGES.off_route]);
  });
});
