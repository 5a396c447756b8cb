import { runExpo } from './expo-process';
import { printSummary } from './print-summary';

interface PreviewOptions {
  apiUrl: string;
  metroPort: number;
  townName: string;
}

/** Serves the dev entry to a browser until Expo exits or this process receives a shutdown signal. */
export function runBrowserPreview({ apiUrl, metroPort, townName }: PreviewOptions): Promise<void> {
  printSummary({ App: `http://localhost:${metroPort}`, API: apiUrl, Town: townName });
  return runExpo({
    projectDirectory: new URL('../app/', import.meta.url),
    args: ['start', '--web', '--port', String(metroPort)],
    // The preview needs neither Expo's servers nor the native debugger, which the CLI would download.
    environment: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
  });
}
