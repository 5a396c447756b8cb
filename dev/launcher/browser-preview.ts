import { setTimeout as sleep } from 'node:timers/promises';
import type { DevEnvironment } from './dev-environment';
import { runExpo } from './expo-process';
import { printSummary } from './print-summary';
import type { RunningApi } from './run-with-api';

const POLL_INTERVAL_MS = 200;

/** Serves the dev entry to a browser until Expo exits or this process receives a shutdown signal. */
export function runBrowserPreview(api: RunningApi, { EXPO_PUBLIC_API_URL, METRO_PORT }: DevEnvironment): Promise<void> {
  const apiUrl = EXPO_PUBLIC_API_URL ?? api.url;
  const appUrl = `http://localhost:${METRO_PORT}`;

  console.log('Starting the browser preview');
  void waitForPage(appUrl).then((html) => {
    printSummary({ App: appUrl, API: apiUrl, Town: api.town.name });
    return requestBundle(appUrl, html);
  });
  return runExpo({
    projectDirectory: new URL('../app/', import.meta.url),
    args: ['start', '--web', '--port', String(METRO_PORT)],
    // The preview needs neither Expo's servers nor the native debugger, which the CLI would download.
    environment: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
  });
}

/** Returns the HTML at `url` once its server listens. The polling does not keep this process alive. */
async function waitForPage(url: string): Promise<string> {
  while (true) {
    try {
      return await (await fetch(url)).text();
    } catch {
      await sleep(POLL_INTERVAL_MS, undefined, { ref: false });
    }
  }
}

/** Starts the build that Metro would otherwise delay until a browser opens the page. Metro prints its own errors. */
async function requestBundle(appUrl: string, html: string): Promise<void> {
  const bundlePath = html.match(/<script src="([^"]+)"/)?.[1];
  if (bundlePath) await fetch(new URL(bundlePath, appUrl), { method: 'HEAD' }).catch(() => {});
}
