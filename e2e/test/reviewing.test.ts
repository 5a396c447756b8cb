import { describe, expect } from 'vitest';
import { FIRST_REVIEWER, logInToApi, ROUTE_AUTHOR, SECOND_REVIEWER } from '../support/accounts';
import { it } from '../support/fixtures';
import { createRouteInReview } from '../support/routes';
import {
  expectVisible,
  fillField,
  getButton,
  getListItem,
  getText,
  scrollToListItem,
  signIn,
  tapButton,
} from '../support/screens';

/** Positions on the editor's map, which opens on the town centre. */
const WAYPOINT_POSITIONS = [
  { x: 195, y: 400 },
  { x: 320, y: 300 },
  { x: 90, y: 260 },
];

describe('the reviewer console', () => {
  it('submits a draft that the reviewer draws on the map', async ({ page }) => {
    await signIn(page, ROUTE_AUTHOR);
    await tapButton(page, 'Reviewer console');
    await tapButton(page, 'New draft');

    for (const [index, position] of WAYPOINT_POSITIONS.entries()) {
      await page.getByLabel('Map of the draft').tap({ position });
      await expectVisible(page.getByLabel(`Waypoint ${index + 1}`));
    }
    await tapButton(page, 'Close the loop');
    await tapButton(page, 'Save draft');
    await fillField(page, 'Route name', 'Drawn loop');
    await tapButton(page, 'Save and preview');
    await tapButton(page, 'Submit for review');

    await expectVisible(getText(page, 'In review, 0 of 2 approvals'));
    const reviewer = await logInToApi(FIRST_REVIEWER);
    expect(await reviewer.api.getReviewQueue()).toContainEqual(expect.objectContaining({ title: 'Drawn loop' }));
  });

  it('publishes a route on its second approval, and Home lists it with km and minutes', async ({ page }) => {
    const route = await createRouteInReview('Approved once');
    await (await logInToApi(FIRST_REVIEWER)).api.approveRoute(route.id, {});
    await signIn(page, SECOND_REVIEWER);
    await tapButton(page, 'Reviewer console');
    await getText(page, 'Awaiting review').click();
    await (await scrollToListItem(page, route.title)).click();

    await tapButton(page, 'Approve');
    await tapButton(page, 'Approve route');

    await expectVisible(getText(page, 'Checked by 2 reviewers'));
    await tapButton(page, 'Back');
    await expectVisible(page.getByRole('heading', { name: 'Awaiting review' }));
    await tapButton(page, 'Back');
    const routeCard = await scrollToListItem(page, route.title);
    const distanceKm = (Math.round(route.distanceM / 100) / 10).toFixed(1);
    expect(await routeCard.innerText()).toContain(`${distanceKm} km · ${route.durationS / 60} min`);
  });

  it("refuses the owner's approval of their own route", async ({ page }) => {
    const route = await createRouteInReview('Own route');
    const owner = await logInToApi(ROUTE_AUTHOR);
    await signIn(page, owner);
    await tapButton(page, 'Reviewer console');

    await getListItem(page, route.title).click();

    await expectVisible(getText(page, /your own route/));
    expect(await getButton(page, 'Approve').count()).toBe(0);
    await expect(owner.api.approveRoute(route.id, {})).rejects.toMatchObject({ code: 'self_review' });
  });
});
