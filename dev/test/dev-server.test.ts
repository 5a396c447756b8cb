import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApiClient, listIds } from '@third-exit/server/test/support/api-client';
import { createEmptyDatabase } from '@third-exit/server/test/support/test-database';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { SAMPLE_TOWN } from '../sample-town';
import { startDevServer } from '../server/start-dev-server';
import { TEST_LOGINS } from '../server/test-logins';

const ROUTES_PATH = `/routes?townId=${SAMPLE_TOWN.id}`;

// The database is dropped first, so that the dev server has to create it.
const database = await createEmptyDatabase();
await database.drop();
const mapDataDirectory = await mkdtemp(path.join(tmpdir(), 'third-exit-test-'));
const options = { databaseUrl: database.url, port: 0, mapDataDirectory };
const server = await startDevServer(options);
afterAll(async () => {
  await server.close();
  await database.drop();
  await rm(mapDataDirectory, { recursive: true });
});

async function logInAs(role, { url } = server) {
  const login = TEST_LOGINS.find((candidate) => candidate.role === role);
  const { body } = await createApiClient(url).post('/auth/login', login).expect(200);
  return createApiClient(url, body.token);
}

describe('the dev server', () => {
  it("publishes reviewed routes in the test learner's town", async () => {
    const learner = await logInAs('learner');

    const { body: routes } = await learner.get(`/routes?townId=${(await learner.get('/me')).body.townId}`);

    expect(routes.filter(({ approvalCount }) => approvalCount === 2).length).toBeGreaterThanOrEqual(6);
  });

  it('leaves a route awaiting review', async () => {
    const { rows } = await server.pool.query(`SELECT FROM routes WHERE status = 'in_review'`);

    expect(rows).toHaveLength(1);
  });

  it('links the test companion to the test learner', async () => {
    const { body: links } = await (await logInAs('companion')).get('/companion-links');

    expect(links).toMatchObject([{ learnerName: 'Test Learner' }]);
  });

  it('builds a practice route from text on the sample town', async () => {
    const learner = await logInAs('learner');

    const { body } = await learner.post('/practice-requests', { text: 'junctions, about 10 km, avoid motorways' });

    expect(Math.abs(body.route.distanceM - 10_000)).toBeLessThanOrEqual(2_000);
  });

  it('keeps the routes, the map and changes to a test login when it starts again', async () => {
    const learner = await logInAs('learner');
    await learner.patch('/me', { disclaimerVersion: 7 }).expect(200);
    const readState = async (client) => ({
      routeIds: await listIds(client, ROUTES_PATH),
      user: (await client.get('/me')).body,
      map: (await client.get('/tiles/metadata')).body,
    });
    const expectedState = await readState(learner);

    const restartedServer = await startDevServer(options);
    onTestFinished(restartedServer.close);

    expect(await readState(await logInAs('learner', restartedServer))).toEqual(expectedState);
  });
});
