import { existsSync } from 'node:fs';
import path from 'node:path';
import { OperatorError } from '@third-exit/server/operator-error';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH if it is set, otherwise the first match on PATH. */
export function findChromium({ CHROMIUM_PATH, PATH = '' } = process.env): string {
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => PATH.split(path.delimiter).map((directory) => path.join(directory, name)));
  const executablePath = candidatePaths.find(existsSync);
  if (executablePath) return executablePath;
  const location = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
  throw new OperatorError(
    `Cannot find Chromium ${location}. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.`,
  );
}
