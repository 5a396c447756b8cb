import { randomUUID } from 'node:crypto';
import {
  companionLinkSchema,
  practiceRequestSchema,
  routeSchema,
  savedRouteSchema,
  sessionSchema,
  userSchema,
} from '@third-exit/core/api';
import { getOutcome, listIds } from '@third-exit/server/test/support/api-client';
import { PASSWORD } from '@third-exit/server/test/support/user-fixtures';
import { describe, expect, it } from 'vitest';
import { SAMPLE_TOWN } from '../sample-town';
import { startImplementations, TOWN_ROUTES_PATH } from './fake-api-support';

const implementations = await startImplementations();

function createSessionBody(routeId, startedAt = '2026-05-01T10:00:00.000Z') {
  return { id: randomUUID(), routeId, mode: 'drive', startedAt, pointsPassed: 1, pointsTotal: 4 };
}

it('seeds the fake API with the same routes as the real server', async () => {
  const [fakeRoutes, serverRoutes] = await Promise.all(
    implementations.map(async ({ learner }) => {
      const { body: routes } = await learner.get(TOWN_ROUTES_PATH);
      return routes.map(({ title, distanceM, durationS }) => `${title} ${distanceM} ${durationS}`).sort();
    }),
  );

  expect(fakeRoutes).not.toHaveLength(0);
  expect(fakeRoutes).toEqual(serverRoutes);
});

// Each test runs on both implementations, so that the fake cannot diverge from the server unnoticed.
describe.each(implementations)('$name', (api) => {
  const { anonymous, learner, companion, author, reviewers, registerUser } = api;

  it('registers a user with an SMS code', async () => {
    const { body } = await (await registerUser()).get('/me');

    expect(userSchema.strict().parse(body)).toMatchObject({ role: 'learner', town: { name: SAMPLE_TOWN.name } });
  });

  it('rejects a registration with a code that was not sent', async () => {
    const body = { phone: '+353861234567', code: '123456', password: PASSWORD, displayName: 'New User' };

    expect(getOutcome(await anonymous.post('/auth/register', body))).toBe('400 invalid_sms_code');
  });

  it('locks login after 5 failures', async () => {
    const { phone } = await registerUser();
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await anonymous.post('/auth/login', { phone, password: 'incorrect' }).expect(401);
    }

    expect(getOutcome(await anonymous.post('/auth/login', { phone, password: PASSWORD }))).toBe('429 login_locked');
  });

  it('replaces the credentials on a password reset', async () => {
    const user = await registerUser();
    const login = { phone: user.phone, password: 'another password' };

    await anonymous.post('/auth/reset', { ...login, code: await api.requestSmsCode(user.phone, 'reset') });

    expect(getOutcome(await user.get('/me'))).toBe('401 unauthenticated');
    expect(getOutcome(await anonymous.post('/auth/login', login))).toBe('200');
  });

  it.each(['/auth/logout', '/deletion-requests'])('revokes the token on POST %s', async (path) => {
    const user = await registerUser();

    await user.post(path);

    expect(getOutcome(await user.get(TOWN_ROUTES_PATH))).toBe('401 unauthenticated');
  });

  it.each(['{"phone":', { phone: 'none' }])('rejects the invalid body %j', async (body) => {
    expect(getOutcome(await anonymous.post('/auth/login', body))).toBe('400 invalid_request');
  });

  it('searches towns', async () => {
    expect((await learner.get('/towns?q=corcaigh')).body[0]).toMatchObject({ name: 'Cork', hasMapData: false });
  });

  it('serves tiles without a token', async () => {
    expect((await anonymous.get('/tiles/preview/12/1966/1362.png')).type).toBe('image/png');
  });

  it('publishes a route on its second approval', async () => {
    const { id } = await api.createRouteInReview();

    await reviewers[0].post(`/routes/${id}/approve`);
    expect(await listIds(learner, TOWN_ROUTES_PATH)).not.toContain(id);
    await reviewers[1].post(`/routes/${id}/approve`);
    expect(await listIds(learner, TOWN_ROUTES_PATH)).toContain(id);
  });

  it("refuses the owner's approval", async () => {
    const { id } = await api.createRouteInReview();

    expect(getOutcome(await author.post(`/routes/${id}/approve`))).toBe('403 self_review');
  });

  it('refuses an approval of a different geometry', async () => {
    const { id } = await api.createRouteInReview();

    const response = await reviewers[0].post(`/routes/${id}/approve`, { geometry: 'outdated' });

    expect(getOutcome(response)).toBe('409 invalid_route_status');
  });

  it('queues a route only for the reviewers who can decide on it', async () => {
    const { id } = await api.createRouteInReview();
    await reviewers[0].post(`/routes/${id}/approve`);

    const queues = await Promise.all([author, ...reviewers].map((reviewer) => listIds(reviewer, '/review-queue')));

    expect(queues.map((routeIds) => routeIds.includes(id))).toEqual([false, false, true]);
  });

  it('returns a rejected route to draft when it is edited', async () => {
    const route = await api.createRouteInReview();
    await reviewers[0].post(`/routes/${route.id}/approve`).expect(200);
    await reviewers[1].post(`/routes/${route.id}/reject`, { reason: 'Too long' }).expect(200);

    const { body } = await author.put(`/routes/${route.id}`, {
      townId: route.townId,
      waypoints: route.waypoints,
      title: 'Edited',
    });

    expect(routeSchema.parse(body)).toMatchObject({ status: 'draft', approvalCount: 0, rejectionReason: null });
  });

  it('deletes a draft', async () => {
    const { id } = await api.createDraft();
    expect(await listIds(author, '/drafts')).toContain(id);

    await author.delete(`/routes/${id}`);

    expect(await listIds(author, '/drafts')).not.toContain(id);
  });

  it('refuses the reviewer endpoints to a learner', async () => {
    expect(getOutcome(await learner.get('/drafts'))).toBe('403 forbidden');
  });

  it("lists a learner's saved route for their companion", async () => {
    const [id] = await listIds(learner, TOWN_ROUTES_PATH);

    await learner.put(`/saved-routes/${id}`);

    const { body } = await companion.get('/saved-routes');
    expect(savedRouteSchema.array().parse(body)).toMatchObject([{ id, savedByName: learner.displayName }]);
  });

  it('saves an accepted practice route as private', async () => {
    const user = await registerUser();
    const { body } = await user.post('/practice-requests', { text: 'roundabouts, 5 km' });
    const { id, route } = practiceRequestSchema.parse(body);

    await user.post(`/practice-requests/${id}/accept`);

    expect((await user.get('/saved-routes')).body).toMatchObject([{ id: route.id, visibility: 'private' }]);
  });

  it('removes a discarded practice route', async () => {
    const { id, route } = (await learner.post('/practice-requests', { distanceKm: 3 })).body;

    await learner.post(`/practice-requests/${id}/discard`);

    expect(getOutcome(await learner.get(`/routes/${route.id}`))).toBe('404 not_found');
  });

  it("shows a private route to the owner's companion and not to a reviewer", async () => {
    const { route } = (await learner.post('/practice-requests', { distanceKm: 3 })).body;

    expect(getOutcome(await companion.get(`/routes/${route.id}`))).toBe('200');
    expect(getOutcome(await author.get(`/routes/${route.id}`))).toBe('404 not_found');
  });

  it("shows a learner's sessions to a companion only while they are linked", async () => {
    const [user, newCompanion] = [await registerUser(), await registerUser('companion')];
    const session = createSessionBody((await listIds(user, TOWN_ROUTES_PATH))[0]);
    await user.post('/sessions', session);

    const { body: link } = await newCompanion.post('/companion-links', { linkCode: user.linkCode });
    expect(await listIds(newCompanion, '/history')).toEqual([session.id]);
    await user.delete(`/companion-links/${companionLinkSchema.parse(link).id}`);
    expect(await listIds(newCompanion, '/history')).toEqual([]);
  });

  it('updates a session that is uploaded again', async () => {
    const user = await registerUser();
    const session = createSessionBody((await listIds(user, TOWN_ROUTES_PATH))[0]);
    await user.post('/sessions', session);

    await user.post('/sessions', { ...session, pointsPassed: 3 });

    expect(sessionSchema.array().parse((await user.get('/history')).body)).toMatchObject([{ pointsPassed: 3 }]);
  });

  it('lists the sessions before a time, newest first', async () => {
    const user = await registerUser();
    const sessions = [1, 2, 3].map((day) => createSessionBody(randomUUID(), `2026-05-0${day}T10:00:00.000Z`));
    for (const session of sessions) await user.post('/sessions', session);

    expect(await listIds(user, `/history?before=${sessions[2].startedAt}`)).toEqual([sessions[1].id, sessions[0].id]);
  });
});
