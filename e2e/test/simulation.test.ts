import { describe, expect } from 'vitest';
import { advanceClockUntil, advanceClockUntilSpoken, pauseClock } from '../support/clock';
import { readCarOffsetM, readTranscript, setCondition } from '../support/dev-panel';
import { it } from '../support/fixtures';
import { listExpectedPrompts } from '../support/prompts';
import { createSavedRoute, getNearestRoute } from '../support/routes';
import {
  expectVisible,
  getListItem,
  getText,
  previewSavedRoute,
  readProgress,
  signIn,
  startSimulation,
  tapButton,
} from '../support/screens';

/** A prompt starts at the fix nearest to its distance, and fixes are at most 28 m apart. */
const PROMPT_TOLERANCE_M = 15;
const POINT_PASSED_DISTANCE_M = 25;

describe('Simulation', () => {
  it('announces a roundabout exit at 300 m, repeats it at 60 m, then counts the point', async ({ page, learner }) => {
    const route = await createSavedRoute(learner);
    const roundabout = route.points[0]!;
    const exitText = `${['first', 'second', 'third', 'fourth'][roundabout.exitNumber! - 1]} exit`;
    const readRemainingM = async () => roundabout.offsetM - (await readCarOffsetM(page));
    await signIn(page, learner);
    await previewSavedRoute(page, route.title);
    await pauseClock(page);
    await startSimulation(page);

    const firstPrompt = await advanceClockUntilSpoken(page, / exit/);
    expect(firstPrompt).toMatch(new RegExp(`^In 300 metres, at the roundabout, .+, ${exitText}\\.$`));
    expect(Math.abs((await readRemainingM()) - 300)).toBeLessThanOrEqual(PROMPT_TOLERANCE_M);

    const repeatPrompt = await advanceClockUntilSpoken(page, / exit/, 2);
    expect(repeatPrompt).toMatch(new RegExp(`^\\w+, ${exitText}\\.$`));
    expect(Math.abs((await readRemainingM()) - 60)).toBeLessThanOrEqual(PROMPT_TOLERANCE_M);
    expect(await readProgress(page)).toBe('0 of 2');

    await advanceClockUntil(page, async () => (await readProgress(page)) === '1 of 2');
    expect(Math.abs(await readRemainingM())).toBeLessThanOrEqual(POINT_PASSED_DISTANCE_M + 1);
  });

  it('lists a completed route in History as simulated and 100%', async ({ page, learner }) => {
    const route = await createSavedRoute(learner);
    await signIn(page, learner);
    await previewSavedRoute(page, route.title);
    await startSimulation(page);

    await advanceClockUntil(page, () => getText(page, 'Route complete').isVisible());
    await page.reload();
    await tapButton(page, 'History');

    const sessionRow = getListItem(page, route.title).filter({ hasText: 'Simulated' });
    expect(await sessionRow.innerText()).toContain('100%');
  });

  it('speaks the prompts of a viewed route after a restart with no network', async ({ page, learner }) => {
    const route = await getNearestRoute(learner);
    await signIn(page, learner);
    await getListItem(page, route.title).click();
    await expectVisible(getText(page, 'Available offline'));
    await setCondition(page, 'Offline', true);
    await page.reload();

    await getListItem(page, route.title).click();
    await expectVisible(getText(page, 'Checked by 2 reviewers'));
    await pauseClock(page);
    await startSimulation(page);
    await advanceClockUntil(page, async () => (await readProgress(page)) === `1 of ${route.points.length}`);

    expect(await readTranscript(page)).toEqual(listExpectedPrompts(route, 1));
  });
});
