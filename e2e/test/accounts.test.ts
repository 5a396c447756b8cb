import { SAMPLE_TOWN } from '@third-exit/dev/sample-town/index';
import { describe, expect } from 'vitest';
import { createAccount, generateUnusedPhone, logInToApi, readSmsCode } from '../support/accounts';
import { setCondition } from '../support/dev-panel';
import { it } from '../support/fixtures';
import { createSavedRoute } from '../support/routes';
import {
  acceptDisclaimer,
  expectVisible,
  fillField,
  getButton,
  getListItem,
  getText,
  previewSavedRoute,
  selectTown,
  signIn,
  startSimulation,
  tapButton,
} from '../support/screens';

describe('Welcome', () => {
  it('keeps Next disabled until the disclaimer is accepted', async ({ page }) => {
    await expectVisible(getText(page, 'Always drive accompanied'));
    await expectVisible(getText(page, 'Not a test route, not a lesson'));
    expect(await getButton(page, 'Next').isDisabled()).toBe(true);

    await page.getByRole('checkbox', { name: 'I understand and accept' }).click();

    await expect.poll(() => getButton(page, 'Next').isEnabled()).toBe(true);
  });
});

describe('registration', () => {
  it('takes a new user through Role setup and Town picker to Home', async ({ page }) => {
    const login = { phone: await generateUnusedPhone(), password: 'new password' };

    await acceptDisclaimer(page);
    await tapButton(page, 'Register');
    await expectVisible(getButton(page, 'Text me a code'));
    await fillField(page, 'Mobile number', login.phone.replace('+353', '0'));
    await tapButton(page, 'Text me a code');
    await fillField(page, 'Your name', 'New User');
    await fillField(page, '6-digit code', await readSmsCode(login.phone));
    await fillField(page, 'Password', login.password);
    await tapButton(page, 'Create account');
    await page.getByRole('radio', { name: "I'm learning to drive." }).click();
    await tapButton(page, 'Continue');
    await expectVisible(getText(page, 'Your link code'));
    await tapButton(page, 'Continue');
    await selectTown(page, 'kilbrannock', SAMPLE_TOWN.name);

    await expectVisible(page.getByRole('heading', { name: SAMPLE_TOWN.name }));
    const { user } = await logInToApi(login);
    expect(user).toMatchObject({ displayName: 'New User', role: 'learner', townId: SAMPLE_TOWN.id });
  });
});

describe('one-touch sign-in', () => {
  it.beforeEach(async ({ page, learner }) => {
    await signIn(page, learner);
    await tapButton(page, 'Settings');
    await page.getByRole('switch', { name: 'One-touch sign-in' }).click();
    await expect.poll(() => learner.api.getUser()).toMatchObject({ biometricEnabled: true });
  });

  it('opens Home when biometrics succeed', async ({ page }) => {
    await page.reload();

    await expectVisible(page.getByRole('heading', { name: SAMPLE_TOWN.name }));
  });

  it('shows the phone and password form when biometrics fail', async ({ page }) => {
    await setCondition(page, 'Biometrics', 'fail');

    await page.reload();

    await expectVisible(page.getByRole('textbox', { name: 'Mobile number' }));
    await expectVisible(page.getByRole('textbox', { name: 'Password' }));
  });
});

describe('a companion', () => {
  it("sees the learner's sessions in History after linking with their code", async ({ openApp, learner }) => {
    const route = await createSavedRoute(learner);
    const learnerPage = await openApp();
    await signIn(learnerPage, learner);
    await previewSavedRoute(learnerPage, route.title);
    await startSimulation(learnerPage);
    await tapButton(learnerPage, 'Back');
    await expect.poll(() => learner.api.getHistory()).toHaveLength(1);

    const companionPage = await openApp();
    await signIn(companionPage, await createAccount('companion'));
    await tapButton(companionPage, 'Settings');
    await tapButton(companionPage, 'Link with a learner');
    await fillField(companionPage, "Learner's link code", learner.user.linkCode);
    await tapButton(companionPage, 'Link');
    await expectVisible(getText(companionPage, learner.user.displayName));
    await tapButton(companionPage, 'Back');
    await tapButton(companionPage, 'History');

    const sessionRow = getListItem(companionPage, route.title).filter({ hasText: 'Simulated' });
    expect(await sessionRow.innerText()).toContain(learner.user.displayName);
  });
});
