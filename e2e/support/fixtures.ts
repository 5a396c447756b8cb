import type { Browser, Page } from 'playwright-core';
import { expect, inject, test } from 'vitest';
import { createAccount, type Account } from './accounts';
import { launchBrowser, openAppPage } from './browser';

interface Fixtures {
  /** The API that the app calls. */
  apiUrl: string;
  browser: Browser;
  /** Opens the app on a further phone. */
  openApp: () => Promise<Page>;
  /** A fresh install of the app. */
  page: Page;
  /** A learner in the sample town whom no other test uses. */
  learner: Account;
}

/* eslint-disable no-empty-pattern -- Vitest reads a fixture's dependencies from its destructuring pattern. */
export const it = test.extend<Fixtures>({
  apiUrl: [async ({}, use) => use(inject('apiUrl')), { scope: 'file' }],

  browser: [
    async ({ apiUrl }, use) => {
      const browser = await launchBrowser(apiUrl);
      await use(browser);
      await browser.close();
    },
    { scope: 'file' },
  ],

  async openApp({ browser, task }, use) {
    const pageErrors: string[] = [];
    await use(() => openAppPage(browser, (message) => pageErrors.push(message)));
    for (const page of browser.contexts().flatMap((context) => context.pages())) {
      if (task.result?.state === 'fail') console.error(await page.locator('body').ariaSnapshot());
      await page.close();
    }
    expect(pageErrors, 'page errors').toEqual([]);
  },

  page: async ({ openApp }, use) => use(await openApp()),
  learner: async ({}, use) => use(await createAccount('learner')),
});
