import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { getManifestPath, MAP_FORMAT_VERSION } from '../../src/map-data/map-files';
import { importMap } from '../../src/osm/import-map';
import { createApiClient, getOutcome, listIds } from '../support/api-client';
import { createAsciiMap } from '../support/ascii-map';
import { findTablesContaining, holdLocks, waitForBlockedBackend } from '../support/database-inspection';
import { startDatabaseProxy } from '../support/database-proxy';
import { createDraftBody } from '../support/route-fixtures';
import { runServerScript, startServerProcess } from '../support/server-process';
import { setUpTestApp } from '../support/test-app';
import { createEmptyDatabase } from '../support/test-database';
import { createUser } from '../support/user-fixtures';

// The in-process app shares the database, and serves as the observer that outlives each server process.
const app = await setUpTestApp();
const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'third-exit-test-'));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

const map = await createAsciiMap({ diagram: 'a---b---c', gridSizeM: 200, ways: { abc: { highway: 'residential' } } });
await importMap({ source: () => [map.elements], mapDataDirectory: path.join(temporaryDirectory, 'map') });
const environment = { DATABASE_URL: app.databaseUrl, MAP_DATA_DIRECTORY: path.join(temporaryDirectory, 'map') };
const draftBody = createDraftBody({ waypoints: [map.getCoordinate('a'), map.getCoordinate('c')] });

async function startServer() {
  const server = await startServerProcess(environment);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

/** Starts a write, and resolves when it has inserted the route and is blocked before its points. */
async function startBlockedWrite(client) {
  const releaseLocks = await holdLocks(app.pool, 'LOCK TABLE route_points');
  const outcome = client.post('/routes', draftBody).then(getOutcome, () => 'connection lost');
  await waitForBlockedBackend(app.pool);
  return { outcome, releaseLocks };
}

async function expectStartupFailure(overrides, expectedText) {
  const { exitCode, stderr } = await runServerScript('main.ts', { ...environment, ...overrides });

  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
  expect(exitCode).toBe(1);
}

describe('the production server', () => {
  it('keeps the acknowledged route and no partial one when it is killed during a write', async () => {
    const server = await startServer();
    const reviewer = await createUser(app, 'reviewer');
    const client = createApiClient(server.url, reviewer.token);
    const { body: acknowledgedRoute } = await client.post('/routes', draftBody).expect(200);
    const { releaseLocks } = await startBlockedWrite(client);

    await server.stop('SIGKILL');
    await releaseLocks();

    expect(await listIds(reviewer, '/drafts')).toEqual([acknowledgedRoute.id]);
    expect((await reviewer.get(`/routes/${acknowledgedRoute.id}`)).body).toEqual(acknowledgedRoute);
  });

  it('completes a request in progress before it exits on SIGTERM', async () => {
    const server = await startServer();
    const client = createApiClient(server.url, (await createUser(app, 'reviewer')).token);
    const { outcome, releaseLocks } = await startBlockedWrite(client);

    const exitCode = server.stop('SIGTERM');
    await vi.waitFor(() => expect(Promise.resolve(client.get('/health'))).rejects.toThrow(), { timeout: 5_000 });
    await releaseLocks();

    expect([await outcome, await exitCode]).toEqual(['200', 0]);
  });

  it('completes a deletion that was received before it started', async () => {
    const user = await createUser(app);
    await app.pool.query('INSERT INTO deletion_requests (user_id) VALUES ($1)', [user.id]);

    await (await startServer()).stop('SIGTERM');

    expect(await findTablesContaining(app.pool, user.id)).toEqual([]);
  });
});

describe('start-up fails with one line that says what to do', () => {
  it('when the map data is missing', async () => {
    await expectStartupFailure({ MAP_DATA_DIRECTORY: path.join(temporaryDirectory, 'missing') }, 'npm run map:import');
  });

  it('when the map data has another format version', async () => {
    const mapDataDirectory = path.join(temporaryDirectory, 'other-version');
    await mkdir(mapDataDirectory);
    const manifest = { formatVersion: MAP_FORMAT_VERSION + 1, version: '0123456789ab' };
    await writeFile(getManifestPath(mapDataDirectory), JSON.stringify(manifest));

    await expectStartupFailure({ MAP_DATA_DIRECTORY: mapDataDirectory }, 'format version');
  });

  it('when the database is unreachable', async () => {
    const proxy = await startDatabaseProxy(app.databaseUrl);
    proxy.stop();

    await expectStartupFailure({ DATABASE_URL: proxy.url }, 'DATABASE_URL');
  });

  it('when a migration is pending', async () => {
    const database = await createEmptyDatabase();
    onTestFinished(database.drop);

    await expectStartupFailure({ DATABASE_URL: database.url }, 'npm run db:migrate');
  });

  it('when the port is in use', async () => {
    await expectStartupFailure({ PORT: new URL(app.url).port }, 'set PORT');
  });
});
