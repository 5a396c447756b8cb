import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { createEmptyDatabase } from '@third-exit/server/test/support/test-database';
import { afterAll, describe, expect, it } from 'vitest';

const database = await createEmptyDatabase();
const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'third-exit-test-'));
const corruptExtractPath = path.join(temporaryDirectory, 'corrupt.osm.pbf');
await writeFile(corruptExtractPath, '<html>Not found</html>');
const disconnectingServer = createServer((socket) => socket.destroy()).listen(0);
await once(disconnectingServer, 'listening');
const busyPort = String(disconnectingServer.address().port);

afterAll(async () => {
  disconnectingServer.close();
  await database.drop();
  await rm(temporaryDirectory, { recursive: true });
});

function runLauncher(variables) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', 'launcher/start-dev.ts'], {
    cwd: new URL('..', import.meta.url),
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      MAP_DATA_DIRECTORY: path.join(temporaryDirectory, 'map'),
      PORT: '0',
      METRO_PORT: '0',
      ...variables,
    },
  });
}

describe('the dev launcher', () => {
  it.each([
    ['a busy API port', { PORT: busyPort }, 'set PORT'],
    ['a busy Metro port', { METRO_PORT: busyPort }, 'set METRO_PORT'],
    ['an unreachable database', { DATABASE_URL: `postgres://postgres@localhost:${busyPort}/test` }, 'DATABASE_URL'],
    ['a missing extract', { OSM_EXTRACT: path.join(temporaryDirectory, 'missing.osm.pbf') }, 'missing.osm.pbf'],
    ['a corrupt extract', { OSM_EXTRACT: corruptExtractPath }, 'corrupt.osm.pbf'],
  ])('exits with a one-line message for %s', async (_cause, variables, expectedText) => {
    const { code, stderr } = await runLauncher(variables).catch((error) => error);

    expect(code).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  });
});
