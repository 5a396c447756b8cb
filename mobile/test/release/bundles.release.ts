import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTemporaryDirectory, MOBILE_DIRECTORY, runExpoTool } from './projectCopy';

const API_URL = 'https://api.example.com';
// The Hermes compiler has no build for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');
const BUNDLE_EXTENSION = HAS_HERMES_COMPILER ? '.hbc' : '.js';

function exportBundles(apiUrl: string | undefined) {
  const outputDirectory = createTemporaryDirectory();
  const args = ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', outputDirectory];
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  runExpoTool('cli', args, MOBILE_DIRECTORY, { EXPO_PUBLIC_API_URL: apiUrl });
  return outputDirectory;
}

it.each([undefined, 'http://api.example.com', 'https://'])('fails when EXPO_PUBLIC_API_URL is %s', (apiUrl) => {
  expect(() => exportBundles(apiUrl)).toThrow('A release build needs EXPO_PUBLIC_API_URL to be an https:// address');
});

describe('the exported bundles', () => {
  let outputDirectory: string;
  beforeAll(() => {
    outputDirectory = exportBundles(API_URL);
  });

  describe.each(['ios', 'android'])('%s', (platform) => {
    function readOutput(extension: string) {
      const directory = join(outputDirectory, '_expo/static/js', platform);
      const fileNames = readdirSync(directory).filter((name) => name.endsWith(extension));
      return fileNames.map((name) => readFileSync(join(directory, name), 'utf8'));
    }

    function listProjectSources() {
      const sources: string[] = readOutput('.map').flatMap((text) => JSON.parse(text).sources);
      return sources.filter((source) => source.startsWith('/') && !source.includes('/node_modules/'));
    }

    it('contains project code only from mobile/src, core/src and the production entry', () => {
      const shippedPathPattern = /^\/(mobile\/(index\.ts$|src\/|assets\/)|core\/src\/)/;

      expect(listProjectSources().filter((source) => !shippedPathPattern.test(source))).toEqual([]);
    });

    it('contains the native adapters', () => {
      expect(listProjectSources()).toContain('/mobile/src/platform/native/nativeSpeech.ts');
    });

    it('contains the API address', () => {
      expect(readOutput(BUNDLE_EXTENSION).some((code) => code.includes(API_URL))).toBe(true);
    });
  });
});
