import { describe, expect } from 'vitest';
import { logInToApi, TEST_LEARNER } from '../support/accounts';
import { advanceClockUntil, pauseClock } from '../support/clock';
import { readTranscript } from '../support/dev-panel';
import { it } from '../support/fixtures';
import { getNearestRoute } from '../support/routes';
import { expectVisible, getListItem, getText, readProgress, signIn, startSimulation } from '../support/screens';
import { listExpectedPrompts } from '../support/prompts';

describe('the main flow', () => {
  it('takes a learner from the disclaimer to the spoken prompts of a published route', async ({ page }) => {
    const route = await getNearestRoute(await logInToApi(TEST_LEARNER));
    const distanceKm = (Math.round(route.distanceM / 100) / 10).toFixed(1);
    const durationMinutes = route.durationS / 60;

    await signIn(page, TEST_LEARNER);
    const routeCard = getListItem(page, route.title);
    expect(await routeCard.innerText()).toContain(`${distanceKm} km · ${durationMinutes} min`);

    await routeCard.click();
    await expectVisible(page.getByLabel(`Map of ${route.title}`));
    await expectVisible(page.getByLabel(`${distanceKm} km`, { exact: true }));
    await expectVisible(page.getByLabel(`${durationMinutes} minutes`, { exact: true }));
    await expectVisible(getText(page, 'Available offline'));

    await pauseClock(page);
    await startSimulation(page);
    await advanceClockUntil(page, async () => (await readProgress(page)) === `3 of ${route.points.length}`);

    const transcript = await readTranscript(page);
    expect(transcript).toEqual(listExpectedPrompts(route, 3));
    expect(transcript).toContain('Mirrors, signal, position.');
    expect(transcript).toContainEqual(expect.stringMatching(/\b(left|right|straight)\b/));
  });
});
