import { describe, expect } from 'vitest';
import { it } from '../support/fixtures';
import { listHighwayTags } from '../support/highways';
import { expectVisible, fillField, getButton, getText, selectTown, signIn, tapButton } from '../support/screens';

describe('Home', () => {
  it('shows the empty message and Ask for a practice in a town with no routes', async ({ page, learner }) => {
    await signIn(page, learner);

    await tapButton(page, /Change town/);
    await selectTown(page, 'listowel', 'Listowel');

    await expectVisible(getText(page, 'No routes in this town yet. Ask for a practice.'));
    await expectVisible(getButton(page, 'Ask for a practice'));
  });
});

describe('the request "junctions, about 10 km, avoid motorways"', () => {
  it.beforeEach(async ({ page, learner }) => {
    await signIn(page, learner);
    await tapButton(page, 'Ask for a practice');
    await fillField(page, 'What do you want to practise?', 'junctions, about 10 km, avoid motorways');
    await tapButton(page, 'Build my route');
  });

  it('previews 8 to 12 km without motorways, which Accept saves as private', async ({ page, learner }) => {
    const distanceKm = parseFloat(await page.getByLabel(/^[\d.]+ km$/).innerText());
    await tapButton(page, 'Accept');
    await expectVisible(getText(page, 'Added to your saved routes.'));

    const [savedRoute] = await learner.api.getSavedRoutes();
    const route = await learner.api.getRoute(savedRoute!.id);
    const highwayTags = listHighwayTags(route);
    expect(distanceKm).toBeGreaterThanOrEqual(8);
    expect(distanceKm).toBeLessThanOrEqual(12);
    expect(route).toMatchObject({ visibility: 'private', skills: expect.arrayContaining(['junctions']) });
    expect(highwayTags).not.toHaveLength(0);
    expect(highwayTags).not.toContainEqual(expect.stringMatching(/^motorway/));
  });

  it('saves nothing after Discard', async ({ page, learner }) => {
    await tapButton(page, 'Discard');

    await expectVisible(getButton(page, 'Build my route'));
    expect(await learner.api.getSavedRoutes()).toEqual([]);
  });
});
