import { routeSummarySchema, savedRouteSchema } from '@third-exit/core/api';
import { decodePolyline, offsetCoordinate } from '@third-exit/core/geo';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { getOutcome, listIds } from '../support/api-client';
import { CORK, DOUGLAS } from '../support/fake-geocoder';
import {
  createDraftBody,
  createPrivateRoute,
  createPublishedRoute,
  createReadyRequest,
} from '../support/route-fixtures';
import { setUpTestApp, startTestApp } from '../support/test-app';
import { createCompanion, createUser } from '../support/user-fixtures';

const app = await setUpTestApp();
const learner = await createUser(app);
beforeEach(() => app.pool.query('DELETE FROM routes'));

async function publishRouteAt({ bearingDeg, distanceM, townId = CORK.id }) {
  const body = createDraftBody({ townId }, offsetCoordinate(CORK, bearingDeg, distanceM));
  return (await createPublishedRoute(app, { body })).id;
}

describe('GET /routes', () => {
  it('returns an empty list for a town with no routes near it', async () => {
    await createPublishedRoute(app);

    expect(await listIds(learner, '/routes?townId=mallow')).toEqual([]);
  });

  it('sorts by the distance in metres from the town centre to the start', async () => {
    const farthestId = await publishRouteAt({ bearingDeg: 0, distanceM: 3_100 });
    const nearestId = await publishRouteAt({ bearingDeg: 180, distanceM: 500 });
    const middleId = await publishRouteAt({ bearingDeg: 90, distanceM: 3_000 });

    expect(await listIds(learner, '/routes?townId=cork')).toEqual([nearestId, middleId, farthestId]);
  });

  it("includes another town's route only when it starts within 10 km", async () => {
    const nearbyId = await publishRouteAt({ bearingDeg: 135, distanceM: 9_800, townId: DOUGLAS.id });
    await publishRouteAt({ bearingDeg: 135, distanceM: 10_200, townId: DOUGLAS.id });

    expect(await listIds(learner, '/routes?townId=cork')).toEqual([nearbyId]);
  });

  it("includes the town's own route at any distance", async () => {
    const routeId = await publishRouteAt({ bearingDeg: 270, distanceM: 15_000 });

    expect(await listIds(learner, '/routes?townId=cork')).toEqual([routeId]);
  });

  it('includes a route that another server published after the list was cached', async () => {
    const replica = await startTestApp(app.databaseUrl);
    onTestFinished(replica.close);
    await learner.get('/routes?townId=cork').expect(200);

    const { id } = await createPublishedRoute(replica);

    expect(await listIds(learner, '/routes?townId=cork')).toEqual([id]);
  });

  it('omits an owner who was deleted after the list was cached', async () => {
    const owner = await createUser(app, 'reviewer');
    await createPublishedRoute(app, { owner });
    await learner.get('/routes?townId=cork').expect(200);

    await owner.post('/deletion-requests').expect(200);

    expect((await learner.get('/routes?townId=cork')).body).toMatchObject([{ ownerId: null }]);
  });

  it("omits the caller's private routes", async () => {
    await createPrivateRoute(learner);

    expect(await listIds(learner, '/routes?townId=cork')).toEqual([]);
  });

  it('simplifies the geometry that a single route keeps whole', async () => {
    const waypoints = [0, 1, 2, 3, 4].map((index) => offsetCoordinate(CORK, 90, index * 1000));
    const route = await createPublishedRoute(app, { body: createDraftBody({ waypoints }) });

    const [summary] = routeSummarySchema.array().parse((await learner.get('/routes?townId=cork')).body);

    expect([route, summary].map(({ geometry }) => decodePolyline(geometry).length)).toEqual([5, 2]);
  });
});

describe('saved routes', () => {
  it('lists saved public routes and accepted private ones, newest first', async () => {
    const publicRoute = await createPublishedRoute(app);
    await learner.put(`/saved-routes/${publicRoute.id}`).expect(204);
    const privateRoute = await createPrivateRoute(learner);
    await createReadyRequest(learner);

    expect(await listIds(learner, '/saved-routes')).toEqual([privateRoute.id, publicRoute.id]);
  });

  it('stores a repeated save once', async () => {
    const { id } = await createPublishedRoute(app);

    await learner.put(`/saved-routes/${id}`).expect(204);
    await learner.put(`/saved-routes/${id}`).expect(204);

    expect(await listIds(learner, '/saved-routes')).toEqual([id]);
  });

  it('shows a companion whose save each route is', async () => {
    const companion = await createCompanion(app, learner);
    const { id } = await createPrivateRoute(learner);

    const savedRoutes = savedRouteSchema.array().parse((await companion.get('/saved-routes')).body);

    expect(savedRoutes).toMatchObject([{ id, savedById: learner.id, savedByName: learner.displayName }]);
  });

  it('keeps a public route when its save is removed', async () => {
    const owner = await createUser(app, 'reviewer');
    const { id } = await createPublishedRoute(app, { owner });
    await owner.put(`/saved-routes/${id}`).expect(204);

    await owner.delete(`/saved-routes/${id}`).expect(204);

    expect(await listIds(owner, '/saved-routes')).toEqual([]);
    expect(getOutcome(await owner.get(`/routes/${id}`))).toBe('200');
  });

  it('deletes a private route when its owner removes the save', async () => {
    const { id } = await createPrivateRoute(learner);

    await learner.delete(`/saved-routes/${id}`).expect(204);

    expect(getOutcome(await learner.get(`/routes/${id}`))).toBe('404 not_found');
  });

  it("ignores a companion's removal of their learner's route", async () => {
    const companion = await createCompanion(app, learner);
    const { id } = await createPrivateRoute(learner);

    await companion.delete(`/saved-routes/${id}`).expect(204);

    expect(await listIds(learner, '/saved-routes')).toEqual([id]);
  });
});
