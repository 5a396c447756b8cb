import { describe, expect } from 'vitest';
import { advanceClock, advanceClockUntil, pauseClock } from '../support/clock';
import { readCarOffsetM, readTranscript, setCondition } from '../support/dev-panel';
import { it } from '../support/fixtures';
import { createSavedRoute } from '../support/routes';
import { expectVisible, getButton, getText, previewSavedRoute, signIn, tapButton } from '../support/screens';

const OFF_ROUTE_MESSAGE = "You've left the route. Continue safely; the app will rejoin when you can.";

describe('Settings', () => {
  it('cannot be opened at 30 km/h', async ({ page, learner }) => {
    await signIn(page, learner);

    await setCondition(page, 'Simulated speed', '30');

    await expectVisible(getText(page, 'Pull over to change this.'));
    expect(await getButton(page, 'Settings').count()).toBe(0);
  });

  it('is replaced by "Pull over to change this." at 30 km/h', async ({ page, learner }) => {
    await signIn(page, learner);
    await tapButton(page, 'Settings');
    await expectVisible(page.getByRole('switch', { name: 'One-touch sign-in' }));

    await setCondition(page, 'Simulated speed', '30');

    await expectVisible(getText(page, 'Pull over to change this.'));
    expect(await page.getByRole('switch').count()).toBe(0);
  });
});

describe('Drive', () => {
  it('speaks the off-route message exactly once', async ({ page, learner }) => {
    const route = await createSavedRoute(learner);
    const countMessages = async () => (await readTranscript(page)).filter((text) => text === OFF_ROUTE_MESSAGE).length;
    await signIn(page, learner);
    await previewSavedRoute(page, route.title);
    await pauseClock(page);
    await tapButton(page, 'Start drive');
    await advanceClockUntil(page, () => getButton(page, 'End').isVisible());
    await setCondition(page, 'Simulated speed', '30');
    await advanceClock(page, 15);
    expect(await readCarOffsetM(page)).toBeGreaterThan(50);

    // The virtual car leaves at 10 m/s, so it is 60 m from the path after 6 s.
    await setCondition(page, 'Leave the route', true);
    await advanceClock(page, 6);
    expect(await countMessages()).toBe(0);
    await advanceClock(page, 20);
    expect(await countMessages()).toBe(1);
    await advanceClock(page, 40);
    expect(await countMessages()).toBe(1);
  });
});
