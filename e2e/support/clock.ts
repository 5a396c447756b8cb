import type { Page } from 'playwright-core';
import { readTranscript } from './dev-panel';

/** A tick fires each due timer only once, so it must not be longer than a simulation step at 4x. */
const TICK_DURATION_MS = 250;
const MAX_TICK_COUNT = 2000;
/** The time of a pause must still be in the future when the page receives it. */
const PAUSE_MARGIN_MS = 60_000;

/**
 * Stops the page's clock, so that the load on the machine cannot change a result. The clock first jumps ahead,
 * which would time out a request in progress, so call this once the screen has loaded.
 */
export async function pauseClock(page: Page): Promise<void> {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_MARGIN_MS);
}

export async function advanceClock(page: Page, durationS: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationS * 1000; elapsedMs += TICK_DURATION_MS) {
    await page.clock.fastForward(TICK_DURATION_MS);
  }
}

export async function advanceClockUntil(page: Page, isSatisfied: () => Promise<boolean>): Promise<void> {
  for (let tickCount = 0; !(await isSatisfied()); tickCount += 1) {
    if (tickCount === MAX_TICK_COUNT) throw new Error(`isSatisfied is still false after ${tickCount} ticks`);
    await page.clock.fastForward(TICK_DURATION_MS);
  }
}

/** Advances the clock until the transcript has `occurrenceCount` texts that match `pattern`, and returns the last. */
export async function advanceClockUntilSpoken(page: Page, pattern: RegExp, occurrenceCount = 1): Promise<string> {
  const listMatches = async () => (await readTranscript(page)).filter((text) => pattern.test(text));
  await advanceClockUntil(page, async () => (await listMatches()).length >= occurrenceCount);
  return (await listMatches())[occurrenceCount - 1]!;
}
