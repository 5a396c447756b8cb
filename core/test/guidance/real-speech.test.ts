import { describe, expect, it } from 'vitest';
import { createGuidanceState, isUtterance, isUtteranceOutdated, updateGuidance } from '../../src/guidance';
import { createFixes, driveAlong, runDrive, SETTINGS } from './support/test-drives';
import { SQUARE_LOOP } from './support/test-routes';

/** Drives past the turn at 50 s while the opening is still playing until `speechEndS`. */
function listTextsAfterOverrun(speechEndS: number) {
  let state = createGuidanceState(SQUARE_LOOP, SETTINGS);
  const utterances = createFixes(driveAlong(SQUARE_LOOP, 0, 700)).flatMap((fix, timeS) => {
    const update = updateGuidance(state, fix, { nowMs: fix.timestampMs, isSpeaking: timeS > 0 && timeS < speechEndS });
    state = update.state;
    return update.events.filter(isUtterance);
  });
  return utterances.slice(1).map(({ text }) => text);
}

describe('speech that outlasts its estimate', () => {
  it('delays the next prompt and words it for the new position', () => {
    expect(listTextsAfterOverrun(38)[0]).toBe('In 120 metres, take the next road on the right.');
  });

  it('drops the prompts of a point that is behind by then', () => {
    expect(listTextsAfterOverrun(52)).toEqual([]);
  });
});

describe('isUtteranceOutdated', () => {
  const [, firstPrompt, reminder, repeat] = runDrive(SQUARE_LOOP, driveAlong(SQUARE_LOOP), {
    isReminderEnabled: true,
  }).utterances;

  it('keeps a reminder that has waited only for its first prompt', () => {
    expect(isUtteranceOutdated(reminder, firstPrompt.durationMs)).toBe(false);
  });

  it('drops a reminder that would delay the repeat', () => {
    expect(isUtteranceOutdated(reminder, repeat.timeMs - firstPrompt.timeMs)).toBe(true);
  });

  it('drops a prompt that could not start where it was worded', () => {
    expect(isUtteranceOutdated(firstPrompt, 3000)).toBe(true);
  });
});
