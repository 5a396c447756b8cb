import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

/**
 * Metro caches the inlined EXPO_PUBLIC_API_URL, so it cannot contain a port that changes with each run.
 * `launchBrowser` maps this host to the server's port.
 */
export const BUNDLED_API_HOST = 'api.localhost';

const PROJECT_DIRECTORY = new URL('../../dev/app/', import.meta.url);

/** Bundles the dev entry into static files. They are not minified, so that a page error has a readable stack trace. */
export async function exportApp(outputDirectory: string): Promise<void> {
  const cliPath = createRequire(PROJECT_DIRECTORY).resolve('expo/bin/cli');
  const args = [cliPath, 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  await promisify(execFile)(process.execPath, args, {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: `http://${BUNDLED_API_HOST}`,
    },
  });
}
