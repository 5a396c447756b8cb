import { describe, expect, it } from 'vitest';
import { createGuidanceState, isUtterance, MESSAGES, tickGuidance, updateGuidance } from '../../src/guidance';
import { createFixes, driveAlong, loseSignal, runDrive, runFixes, SETTINGS, waitAt } from './support/test-drives';
import { createTestRoute, SQUARE_LOOP } from './support/test-routes';

const DISTANT_POSITION = { lat: 7, lon: -8 };
const FIXES = createFixes(driveAlong(SQUARE_LOOP));
const PLAIN_TRANSCRIPT = runFixes(SQUARE_LOOP, FIXES).transcript;

/** Delivers each fix at the device time that `getNowMs` gives, and returns what is spoken after the opening. */
function deliverFixes(fixes, getNowMs) {
  let state = createGuidanceState(SQUARE_LOOP, SETTINGS);
  const utterances = fixes.flatMap((fix) => {
    const update = updateGuidance(state, fix, { nowMs: getNowMs(fix.timestampMs), isSpeaking: false });
    state = update.state;
    return update.events.filter(isUtterance);
  });
  return utterances.slice(1).map(({ text }) => text);
}

describe('a 30 s gap across a turn, then one fix 5,000 km away', () => {
  const positions = [...driveAlong(SQUARE_LOOP, 0, 210), ...loseSignal(30), DISTANT_POSITION];
  const { transcript, listSeqs } = runDrive(SQUARE_LOOP, [...positions, ...driveAlong(SQUARE_LOOP, 530, 800)]);

  it('ignores the outlier', () => {
    expect(runDrive(SQUARE_LOOP, positions).view.position.lat).toBeCloseTo(52, 1);
  });

  it('speaks nothing for the point that is behind', () => {
    expect(transcript).toEqual([MESSAGES.gps_lost, MESSAGES.gps_restored]);
  });

  it('counts that point as passed', () => {
    expect(listSeqs('point_passed')).toEqual([1]);
  });
});

describe('loss of signal', () => {
  it('speaks a prompt that falls due in a short gap', () => {
    const positions = [...driveAlong(SQUARE_LOOP, 0, 320), ...loseSignal(6), ...driveAlong(SQUARE_LOOP, 390, 400)];

    expect(runDrive(SQUARE_LOOP, positions).listTimesS('first_prompt')).toEqual([35]);
  });

  it('gives no last-second turn when fixes resume at speed beside the junction', () => {
    const positions = [...driveAlong(SQUARE_LOOP, 0, 140, 14), ...loseSignal(24), ...driveAlong(SQUARE_LOOP, 490, 490)];

    expect(runDrive(SQUARE_LOOP, positions).listSeqs('first_prompt')).toEqual([]);
  });

  it('gives no last-second lane change when fixes resume at speed beside a fork', () => {
    const route = createTestRoute([
      { lengthM: 500, kind: 'junction', direction: 'keep_left', landmark: 'fork', turnAngleDeg: -15 },
      { lengthM: 400 },
    ]);
    const positions = [...driveAlong(route, 0, 140, 14), ...loseSignal(24), ...driveAlong(route, 490, 490)];

    expect(runDrive(route, positions).listSeqs('first_prompt')).toEqual([]);
  });

  it('announces a long loss once', () => {
    const { transcript } = runDrive(SQUARE_LOOP, [
      ...driveAlong(SQUARE_LOOP, 0, 100),
      ...loseSignal(280),
      ...waitAt(SQUARE_LOOP, 200, 2),
    ]);

    expect(transcript).toEqual([MESSAGES.gps_lost, MESSAGES.gps_restored]);
  });

  it('announces an intermittent signal once', () => {
    const fixes = FIXES.slice(0, 130).filter((_, timeS) => timeS < 10 || timeS % 25 === 0);

    expect(runFixes(SQUARE_LOOP, fixes).listTimesS('gps_lost')).toHaveLength(1);
  });

  it('is silent when fixes stop at a red light', () => {
    const positions = [...driveAlong(SQUARE_LOOP, 0, 100), ...waitAt(SQUARE_LOOP, 100, 10), ...loseSignal(90)];

    expect(runDrive(SQUARE_LOOP, [...positions, ...driveAlong(SQUARE_LOOP, 100, 200)]).transcript).toEqual([]);
  });

  it('announces that no fix has arrived since the start', () => {
    const { state } = tickGuidance(createGuidanceState(SQUARE_LOOP, SETTINGS), { nowMs: 0, isSpeaking: false });

    expect(tickGuidance(state, { nowMs: 20_000, isSpeaking: false }).events).toMatchObject([{ type: 'gps_lost' }]);
  });

  it('treats a run of inaccurate fixes as a loss', () => {
    const fixes = FIXES.slice(0, 60).map((fix, index) => (index > 10 ? { ...fix, accuracyM: 400 } : fix));

    expect(runFixes(SQUARE_LOOP, fixes).transcript).toEqual([MESSAGES.gps_lost]);
  });
});

describe('delivery of fixes', () => {
  it('speaks no old prompt from a batch', () => {
    const texts = deliverFixes(FIXES.slice(0, 60), (timestampMs) => (timestampMs > 30_000 ? 59_000 : timestampMs));

    expect(texts).toEqual([]);
  });

  it('words a prompt for the newest fix of a batch', () => {
    const texts = deliverFixes(FIXES.slice(0, 39), (timestampMs) => (timestampMs > 30_000 ? 38_000 : timestampMs));

    expect(texts).toEqual(['In 120 metres, take the next road on the right.']);
  });

  it('ignores duplicates', () => {
    expect(
      runFixes(
        SQUARE_LOOP,
        FIXES.flatMap((fix) => [fix, fix]),
      ).transcript,
    ).toEqual(PLAIN_TRANSCRIPT);
  });

  it('ignores fixes that arrive out of order', () => {
    const fixes = FIXES.flatMap((fix, index) => [fix, FIXES[Math.max(0, index - 20)]]);

    expect(runFixes(SQUARE_LOOP, fixes).transcript).toEqual(PLAIN_TRANSCRIPT);
  });

  it.each([-1, 0, NaN])('derives the speed when it is reported as %d', (speedMps) => {
    const fixes = FIXES.map((fix) => ({ ...fix, speedMps, headingDeg: speedMps }));

    expect(runFixes(SQUARE_LOOP, fixes).events).toEqual(runFixes(SQUARE_LOOP, FIXES).events);
  });

  it('does not depend on the device clock agreeing with the fixes', () => {
    expect(deliverFixes(FIXES, (timestampMs) => timestampMs + 3_600_000)).toEqual(PLAIN_TRANSCRIPT);
  });

  it.each([3_600_000, -3_600_000])('carries on when the device clock changes by %i ms', (changeMs) => {
    expect(deliverFixes(FIXES, (timestampMs) => timestampMs + (timestampMs > 80_000 ? changeMs : 0))).toEqual(
      PLAIN_TRANSCRIPT,
    );
  });
});
