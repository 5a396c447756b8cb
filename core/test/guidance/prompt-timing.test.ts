import { describe, expect, it } from 'vitest';
import { MESSAGES, MIN_SPEECH_RATE, SHORT_OPENING } from '../../src/guidance';
import { addNoise, driveAlong, runDrive, SPEED_MPS, waitAt } from './support/test-drives';
import { createTestRoute, LEFT, RIGHT, THIRD_EXIT } from './support/test-routes';

const ONE_TURN = createTestRoute([{ lengthM: 500, ...LEFT, landmark: 'end_of_road' }, { lengthM: 400 }]);
const ONE_ROUNDABOUT = createTestRoute([{ lengthM: 500, ...THIRD_EXIT }, { lengthM: 400 }]);

describe('a whole drive', () => {
  it('speaks an opening, each prompt once, and a finish', () => {
    const { utterances } = runDrive(ONE_TURN, driveAlong(ONE_TURN), { isReminderEnabled: true });

    expect(utterances.map(({ text }) => text)).toEqual([
      "Ready. Move off when it's safe.",
      'In 150 metres, at the end of the road, turn left.',
      'Mirrors, signal, position.',
      'Turn left.',
      'The route ends in 150 metres.',
      "That's the end of the route. Pull in when it's safe.",
    ]);
  });

  it('omits the reminder when it is switched off', () => {
    expect(runDrive(ONE_TURN, driveAlong(ONE_TURN), { isReminderEnabled: false }).listSeqs('reminder')).toEqual([]);
  });

  it('shortens the opening to announce a turn just after the start', () => {
    const route = createTestRoute([{ lengthM: 15, ...LEFT }, { lengthM: 400 }]);

    const { utterances } = runDrive(route, waitAt(route, 0, 10));

    expect(utterances.map(({ text }) => text)).toEqual([SHORT_OPENING, 'Take the next road on the left.']);
  });
});

describe('distances', () => {
  it.each([
    [50, 150],
    [60, 300],
  ])('starts the first prompt on a %i km/h road at %i m', (approachSpeedLimitKmh, expectedDistanceM) => {
    const route = createTestRoute([{ lengthM: 500, ...LEFT, approachSpeedLimitKmh }, { lengthM: 400 }]);

    const [timeS] = runDrive(route, driveAlong(route)).listTimesS('first_prompt');

    expect(500 - timeS * SPEED_MPS).toBe(expectedDistanceM);
  });

  it('starts the repeat at 60 m', () => {
    const [timeS] = runDrive(ONE_TURN, driveAlong(ONE_TURN)).listTimesS('repeat_prompt');

    expect(500 - timeS * SPEED_MPS).toBe(60);
  });

  it.each([
    [28, 0],
    [24, 1],
  ])('counts a point %i m ahead as %i passed', (distanceM, expectedCount) => {
    expect(runDrive(ONE_TURN, driveAlong(ONE_TURN, 0, 500 - distanceM, 4)).view.pointsPassed).toBe(expectedCount);
  });

  it('speaks the remaining distance when the previous junction delays the first prompt', () => {
    const route = createTestRoute([
      { lengthM: 300, ...LEFT },
      { lengthM: 220, ...RIGHT, approachSpeedLimitKmh: 80 },
      { lengthM: 400 },
    ]);

    expect(runDrive(route, driveAlong(route)).transcript).toContain('In 200 metres, take the next road on the right.');
  });
});

describe('when time is short', () => {
  function listApproachTexts(speedMps: number, speechRate = 1) {
    return runDrive(ONE_ROUNDABOUT, driveAlong(ONE_ROUNDABOUT, 0, 490, speedMps), {
      isReminderEnabled: true,
      speechRate,
    }).transcript;
  }

  it('drops the distance first', () => {
    expect(listApproachTexts(14)).toEqual([
      'At the roundabout, turn right, third exit.',
      MESSAGES.reminder,
      'Right, third exit.',
    ]);
  });

  it('drops the reminder second', () => {
    expect(listApproachTexts(20)).toEqual(['At the roundabout, turn right, third exit.', 'Right, third exit.']);
  });

  it('drops the distance of a late first prompt to leave time for the repeat', () => {
    const route = createTestRoute([{ lengthM: 300, ...LEFT }, { lengthM: 150, ...RIGHT }, { lengthM: 400 }]);

    const { utterances } = runDrive(route, driveAlong(route, 0, 450, 13), { isReminderEnabled: true });

    expect(utterances.filter(({ seq }) => seq === 2).map(({ text }) => text)).toEqual([
      'Take the next road on the right.',
      MESSAGES.reminder,
      'Turn right.',
    ]);
  });

  it('allows for a slower voice', () => {
    expect(listApproachTexts(11)[0]).toMatch(/^In 150 metres/);
    expect(listApproachTexts(11, MIN_SPEECH_RATE)[0]).toMatch(/^At the roundabout/);
  });
});

describe('at 100 km/h with one fix a second', () => {
  const speedMps = 100 / 3.6;
  const route = createTestRoute([{ lengthM: 1000, ...THIRD_EXIT, approachSpeedLimitKmh: 100 }, { lengthM: 900 }]);
  const { utterances, listSeqs, listTimesS } = runDrive(route, driveAlong(route, 0, 1300, speedMps), {
    isReminderEnabled: true,
  });

  it('ends the first prompt before the junction', () => {
    const { timeMs, durationMs } = utterances.find(({ type }) => type === 'first_prompt');

    expect(((timeMs + durationMs) / 1000) * speedMps).toBeLessThan(1000);
  });

  it('starts the repeat before the junction', () => {
    expect(listTimesS('repeat_prompt')[0] * speedMps).toBeLessThan(1000);
  });

  it('counts the point as passed', () => {
    expect(listSeqs('point_passed')).toEqual([1]);
  });
});

describe.each([1, 2, 3, 4, 5])('waiting 20 m before a turn for 90 s with 8 m of noise (seed %i)', (seed) => {
  const route = createTestRoute([{ lengthM: 300, ...LEFT }, { lengthM: 100, ...RIGHT }, { lengthM: 400 }]);
  const { transcript, view } = runDrive(route, [
    ...driveAlong(route, 0, 280, 5),
    ...addNoise(waitAt(route, 280, 90), 8, seed),
  ]);

  it('neither repeats nor announces the next point', () => {
    expect(transcript).toEqual(['In 150 metres, take the next road on the left.', 'Turn left.']);
  });

  it('keeps the icon', () => {
    expect(view.nextPoint.seq).toBe(1);
  });
});

describe('inside a roundabout', () => {
  const route = createTestRoute([{ lengthM: 300, ...THIRD_EXIT }, { lengthM: 90, ...LEFT }, { lengthM: 400 }]);
  const { exitOffsetM } = route.points[0];

  it('keeps the icon until the exit', () => {
    expect(runDrive(route, driveAlong(route, 0, exitOffsetM - 5)).view.nextPoint.seq).toBe(1);
    expect(runDrive(route, driveAlong(route, 0, exitOffsetM + 30)).view.nextPoint.seq).toBe(2);
  });

  it('holds the next prompt until the exit', () => {
    expect(runDrive(route, driveAlong(route, 0, exitOffsetM - 5)).listSeqs('first_prompt')).toEqual([1]);
    expect(runDrive(route, driveAlong(route, 0, exitOffsetM + 30)).listSeqs('first_prompt')).toEqual([1, 2]);
  });
});
