import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { env, execPath } from 'node:process';

export const MOBILE_DIRECTORY = join(__dirname, '../..');

const CONFIG_PATHS = ['package.json', 'app.config.ts', 'firebaseFiles.js', 'react-native.config.js', 'assets'];
const temporaryDirectories: string[] = [];

afterAll(() => temporaryDirectories.forEach((directory) => rmSync(directory, { recursive: true })));

/** The directory is removed after the test file. */
export function createTemporaryDirectory() {
  const directory = realpathSync(mkdtempSync(join(tmpdir(), 'third-exit-release-')));
  temporaryDirectories.push(directory);
  return directory;
}

/** Copies the app's configuration, because `expo prebuild` writes into its project and edits package.json. */
export function copyProject() {
  const workspaceDirectory = createTemporaryDirectory();
  const projectDirectory = join(workspaceDirectory, 'mobile');
  symlinkSync(join(MOBILE_DIRECTORY, '../node_modules'), join(workspaceDirectory, 'node_modules'), 'junction');
  mkdirSync(projectDirectory);
  for (const path of CONFIG_PATHS)
    cpSync(join(MOBILE_DIRECTORY, path), join(projectDirectory, path), { recursive: true });
  return projectDirectory;
}

/** Returns the standard output. A failure throws an error that contains the standard error. */
export function runExpoTool(tool: 'cli' | 'autolinking', args: string[], projectDirectory: string, variables = {}) {
  const { NODE_ENV, JEST_WORKER_ID, EXPO_PUBLIC_API_URL, GOOGLE_MAPS_API_KEY, ...inheritedVariables } = env;
  return execFileSync(execPath, [require.resolve(`expo/bin/${tool}`), ...args], {
    cwd: projectDirectory,
    env: {
      ...inheritedVariables,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...variables,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
