import { describe, expect, it } from 'vitest';
import { isTooCloseToAnnounce, MESSAGES } from '../../src/guidance';
import { driveAlong, loseSignal, runDrive } from './support/test-drives';
import { createTestRoute, LEFT, RIGHT, THIRD_EXIT, type Leg } from './support/test-routes';

function runLegs(legs: Leg[]) {
  const route = createTestRoute([...legs, { lengthM: 400 }]);
  return runDrive(route, driveAlong(route, 0, route.path.lengthM - 300, 8));
}

describe('isTooCloseToAnnounce', () => {
  it.each([
    [40, 50, true],
    [80, 50, false],
    [80, 100, true],
  ])('for a gap of %i m at %i km/h is %s', (gapM, approachSpeedLimitKmh, expected) => {
    expect(isTooCloseToAnnounce({ exitOffsetM: 1000 }, { offsetM: 1000 + gapM, approachSpeedLimitKmh })).toBe(expected);
  });
});

describe('chains', () => {
  it('announces two turns 40 m apart in one utterance', () => {
    const { utterances } = runLegs([
      { lengthM: 300, ...LEFT },
      { lengthM: 40, ...RIGHT },
    ]);

    expect(utterances.slice(1)).toMatchObject([
      {
        type: 'first_prompt',
        seq: 1,
        chainedSeqs: [2],
        text: 'In 150 metres, take the next road on the left, then turn right.',
      },
      { type: 'repeat_prompt', seq: 1, chainedSeqs: [2], text: 'Turn left, then turn right.' },
    ]);
  });

  it('repeats the second turn on its own when there is time', () => {
    const { transcript } = runLegs([
      { lengthM: 300, ...LEFT },
      { lengthM: 70, ...RIGHT, approachSpeedLimitKmh: 80 },
    ]);

    expect(transcript.slice(1)).toEqual(['Turn left, then turn right.', 'Turn right.']);
  });

  it('counts the side roads between the two turns', () => {
    const { transcript } = runLegs([
      { lengthM: 300, ...LEFT },
      { lengthM: 40, ...RIGHT, sideRoadsM: [20] },
    ]);

    expect(transcript[1]).toBe('Turn left, then take the second right.');
  });

  it('gives the direction and exit of a chained roundabout', () => {
    const { transcript } = runLegs([
      { lengthM: 300, ...LEFT },
      { lengthM: 30, ...THIRD_EXIT },
    ]);

    expect(transcript[0]).toBe('Take the next road on the left, then turn right at the next roundabout, third exit.');
  });

  it('announces a run of three as two overlapping pairs', () => {
    const { transcript } = runLegs([
      { lengthM: 300, ...LEFT },
      { lengthM: 50, ...RIGHT },
      { lengthM: 40, ...LEFT },
    ]);

    expect(transcript.slice(1)).toEqual(['Turn left, then turn right.', 'Turn right, then turn left.']);
  });

  it('starts with "Then" when a run is too dense to confirm the previous exit', () => {
    const { transcript } = runLegs([
      { lengthM: 300, ...LEFT },
      { lengthM: 15, ...RIGHT },
      { lengthM: 20, ...LEFT },
    ]);

    expect(transcript.slice(1)).toEqual(['Turn left, then turn right.', 'Then turn right, then turn left.']);
  });

  it('refers to the previous junction when fixes stop there', () => {
    const route = createTestRoute([{ lengthM: 300, ...LEFT }, { lengthM: 70, ...RIGHT }, { lengthM: 400 }]);

    const { transcript } = runDrive(route, [
      ...driveAlong(route, 0, 290),
      ...loseSignal(8),
      ...driveAlong(route, 380, 400),
    ]);

    expect(transcript.slice(1)).toEqual(['Turn left.', 'After this turn, turn right.']);
  });

  it('shortens the longest chain to stay under 8 s at the slowest voice speed', () => {
    const roundabout = {
      ...THIRD_EXIT,
      direction: 'straight',
      turnAngleDeg: 0,
      exitNumber: 7,
      ringRadiusM: 10,
    } as const;
    const route = createTestRoute([
      { lengthM: 300, ...roundabout },
      { lengthM: 70, ...roundabout },
      { lengthM: 30, ...roundabout },
      { lengthM: 400 },
    ]);

    const { transcript } = runDrive(route, [
      ...driveAlong(route, 0, 320),
      ...loseSignal(8),
      ...driveAlong(route, 410, 410),
    ]);

    expect(transcript[2]).toBe(
      'After this roundabout, straight, seventh exit, then straight ahead at the roundabout, seventh exit.',
    );
  });

  it('finishes only after a turn that lies just before the finish', () => {
    const route = createTestRoute([{ lengthM: 300, ...LEFT }, { lengthM: 10 }]);

    expect(runDrive(route, driveAlong(route, 0, 310, 5)).utterances.slice(2)).toMatchObject([
      { text: 'Turn left, then the route ends.' },
      { text: MESSAGES.finished, timeMs: expect.toSatisfy((timeMs) => timeMs >= 60_000) },
    ]);
  });
});
