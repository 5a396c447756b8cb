import { HISTORY_PAGE_SIZE, sessionSchema } from '@third-exit/core/api';
import { describe, expect, it } from 'vitest';
import { countOutcomes, getOutcome, listIds } from '../support/api-client';
import { createPrivateRoute, createPublishedRoute, createSessionBody } from '../support/route-fixtures';
import { setUpTestApp } from '../support/test-app';
import { createCompanion, createUser } from '../support/user-fixtures';

const app = await setUpTestApp();
const route = await createPublishedRoute(app);
const FINAL_PROGRESS = { pointsPassed: 10, endedAt: '2026-03-01T10:20:00.000Z' };

async function uploadSession(user, overrides = {}, routeId = route.id) {
  return (await user.post('/sessions', createSessionBody(routeId, overrides)).expect(200)).body;
}

function uploadSessionsAt(user, startMinutes) {
  const startTimes = startMinutes.map((minute) => new Date(Date.UTC(2026, 2, 1, 0, minute)).toISOString());
  return Promise.all(startTimes.map((startedAt) => uploadSession(user, { startedAt })));
}

async function listAllPages(user) {
  const pages = [(await user.get('/history')).body];
  while (pages.at(-1).length >= HISTORY_PAGE_SIZE) {
    pages.push((await user.get(`/history?before=${pages.at(-1).at(-1).startedAt}`)).body);
  }
  return pages;
}

describe('POST /sessions', () => {
  it("returns the session with the user's name and the route's title", async () => {
    const user = await createUser(app);
    const body = createSessionBody(route.id);

    const session = sessionSchema.parse((await user.post('/sessions', { ...body, routeTitle: 'Ignored' })).body);

    expect(session).toEqual({ ...body, userId: user.id, userName: user.displayName, routeTitle: route.title });
  });

  it('stores concurrent uploads of one id once', async () => {
    const user = await createUser(app);
    const body = createSessionBody(route.id);

    const outcomes = await countOutcomes(6, () => user.post('/sessions', body));

    expect(outcomes).toEqual({ '200': 6 });
    expect(await listIds(user, '/history')).toEqual([body.id]);
  });

  it('updates the progress and end time on a repeat', async () => {
    const user = await createUser(app);
    const { id } = await uploadSession(user);

    await uploadSession(user, { id, ...FINAL_PROGRESS });

    expect((await user.get('/history')).body).toMatchObject([{ id, ...FINAL_PROGRESS }]);
  });

  it('keeps the newer progress when an older upload arrives late', async () => {
    const user = await createUser(app);
    const { id } = await uploadSession(user, FINAL_PROGRESS);

    expect(await uploadSession(user, { id })).toMatchObject(FINAL_PROGRESS);
  });

  it('keeps the start and total of the first upload when a repeat contradicts them', async () => {
    const user = await createUser(app);
    const { id, startedAt } = await uploadSession(user);
    const earlierTime = '2020-01-01T00:00:00Z';

    const session = await uploadSession(user, {
      id,
      startedAt: earlierTime,
      endedAt: earlierTime,
      pointsPassed: 50,
      pointsTotal: 50,
    });

    expect(session).toMatchObject({ startedAt, endedAt: null, pointsPassed: 10, pointsTotal: 10 });
  });

  it("refuses the id of another user's session", async () => {
    const { id } = await uploadSession(await createUser(app));

    const response = await (await createUser(app)).post('/sessions', createSessionBody(route.id, { id }));

    expect(getOutcome(response)).toBe('403 forbidden');
  });

  it("puts a companion's drive in the learner's history", async () => {
    const learner = await createUser(app);

    const { id } = await uploadSession(await createCompanion(app, learner), { learnerId: learner.id });

    expect((await learner.get('/history')).body).toMatchObject([{ id, userId: learner.id }]);
  });

  it('refuses a change by a companion to a session that the learner uploaded', async () => {
    const learner = await createUser(app);
    const companion = await createCompanion(app, learner);
    const { id } = await uploadSession(learner);

    const response = await companion.post('/sessions', createSessionBody(route.id, { id, learnerId: learner.id }));

    expect(getOutcome(response)).toBe('403 forbidden');
  });

  it.each([
    ['Title from the phone', 'Title from the phone'],
    [undefined, 'Removed route'],
  ])('stores a late upload for a removed route, given routeTitle %s', async (routeTitle, expectedTitle) => {
    const user = await createUser(app);
    const { id: routeId } = await createPrivateRoute(user);
    await user.delete(`/saved-routes/${routeId}`).expect(204);

    await uploadSession(user, { routeTitle }, routeId);

    expect((await user.get('/history')).body).toMatchObject([{ routeId: null, routeTitle: expectedTitle }]);
  });
});

describe('GET /history', () => {
  it("keeps a session and its title after the route's removal", async () => {
    const user = await createUser(app);
    const privateRoute = await createPrivateRoute(user);
    await uploadSession(user, {}, privateRoute.id);

    await user.delete(`/saved-routes/${privateRoute.id}`).expect(204);

    expect((await user.get('/history')).body).toMatchObject([{ routeId: null, routeTitle: privateRoute.title }]);
  });

  it("lists a learner's sessions among their companion's, newest first", async () => {
    const learner = await createUser(app);
    const companion = await createCompanion(app, learner);
    const [oldest, newest] = await uploadSessionsAt(learner, [1, 3]);
    const [middle] = await uploadSessionsAt(companion, [2]);

    expect((await companion.get('/history')).body).toEqual([newest, middle, oldest]);
  });

  it("hides a companion's own sessions from their learner", async () => {
    const learner = await createUser(app);

    await uploadSession(await createCompanion(app, learner));

    expect(await listIds(learner, '/history')).toEqual([]);
  });

  it('returns pages of 30', async () => {
    const user = await createUser(app);
    await uploadSessionsAt(user, [...Array(65).keys()]);

    expect((await listAllPages(user)).map((page) => page.length)).toEqual([30, 30, 5]);
  });

  it('returns each session once when equal start times span a page boundary and two users', async () => {
    const learner = await createUser(app);
    const companion = await createCompanion(app, learner);
    const startMinutes = [...Array(40).keys()].map((index) => Math.floor(index / 7));
    const sessions = [
      ...(await uploadSessionsAt(learner, startMinutes)),
      ...(await uploadSessionsAt(companion, startMinutes)),
    ];

    const listedSessions = (await listAllPages(companion)).flat();

    expect(listedSessions.map(({ id }) => id).sort()).toEqual(sessions.map(({ id }) => id).sort());
  });
});
