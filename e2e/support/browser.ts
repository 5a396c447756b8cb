import { chromium, type Browser, type Page } from 'playwright-core';
import { inject } from 'vitest';
import { BUNDLED_API_HOST } from '../setup/export-app';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 60_000;

/** Launches a browser in which the app calls the API at `apiUrl`, and no host but localhost resolves. */
export function launchBrowser(apiUrl: string): Promise<Browser> {
  const hostRules = [`MAP ${BUNDLED_API_HOST} ${new URL(apiUrl).host}`, 'MAP * ~NOTFOUND', 'EXCLUDE localhost'];
  return chromium.launch({
    executablePath: inject('chromiumPath'),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--no-proxy-server',
      `--host-resolver-rules=${hostRules.join(', ')}`,
    ],
  });
}

/** Opens a fresh install of the app. `onError` receives each uncaught exception and console error. */
export async function openAppPage(browser: Browser, onError: (message: string) => void): Promise<Page> {
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, hasTouch: true, timezoneId: 'Europe/Dublin' });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => onError(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') onError(`${message.text()} (${message.location().url})`);
  });
  // Without voices, the speech stand-in is silent and times each utterance by the page's clock.
  await page.addInitScript(() => {
    speechSynthesis.getVoices = () => [];
  });
  await page.clock.install();
  await page.goto(inject('appUrl'));
  return page;
}
