import { startFakeApi } from '@third-exit/dev/fake-api/start-fake-api';
import { afterAll, describe, expect, inject } from 'vitest';
import { logInToApi, TEST_LEARNER } from '../support/accounts';
import { it } from '../support/fixtures';
import { expectVisible, fillField, getText, signIn, tapButton } from '../support/screens';

const fakeApi = await startFakeApi({ port: 0, mapDataDirectory: inject('mapDataDirectory') });
afterAll(fakeApi.close);
it.override({ apiUrl: fakeApi.url });

describe('the app on the fake API', () => {
  it('builds and saves a practice route without the real server', async ({ page }) => {
    await signIn(page, TEST_LEARNER);

    await tapButton(page, 'Ask for a practice');
    await fillField(page, 'What do you want to practise?', '3 km');
    await tapButton(page, 'Build my route');
    await tapButton(page, 'Accept');

    await expectVisible(getText(page, 'Added to your saved routes.'));
    await expectVisible(getText(page, 'Available offline'));
    const realServerAccount = await logInToApi(TEST_LEARNER);
    expect(await realServerAccount.api.getSavedRoutes()).toEqual([]);
  });
});
