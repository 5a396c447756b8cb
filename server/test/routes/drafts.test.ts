import { routePreviewSchema, routeSchema } from '@third-exit/core/api';
import { describe, expect, it, vi } from 'vitest';
import { getOutcome, listIds } from '../support/api-client';
import { DOUGLAS } from '../support/fake-geocoder';
import { createBuiltRoute } from '../support/fake-route-builder';
import {
  addApproval,
  createDraft,
  createDraftBody,
  createPrivateRoute,
  createPublishedRoute,
  createRejectedRoute,
  createRouteInReview,
} from '../support/route-fixtures';
import { setUpTestApp } from '../support/test-app';
import { createUser } from '../support/user-fixtures';

const app = await setUpTestApp();

describe('POST /routes', () => {
  it('stores every field of the built route as a public draft', async () => {
    const owner = await createUser(app, 'reviewer');
    const body = createDraftBody();

    const { id } = await createDraft(owner, body);

    const route = routeSchema.parse((await owner.get(`/routes/${id}`)).body);
    expect(route).toMatchObject(createBuiltRoute(body.waypoints, ['roundabouts']));
    expect(route).toMatchObject({ title: body.title, ownerId: owner.id, visibility: 'public', status: 'draft' });
  });

  it('always records motorways as avoided, and each option once', async () => {
    const route = await createDraft(await createUser(app, 'reviewer'), createDraftBody({ avoid: ['tolls', 'tolls'] }));

    expect(route.avoid).toEqual(['motorways', 'tolls']);
  });

  it('names the waypoint that cannot be reached', async () => {
    const owner = await createUser(app, 'reviewer');
    vi.spyOn(app.routeBuilder, 'buildPath').mockResolvedValue({ status: 'waypoint_unreachable', waypointIndex: 1 });

    const response = await owner.post('/routes', createDraftBody()).expect(422);

    expect(response.body.error).toMatchObject({ code: 'waypoint_unreachable', waypointIndex: 1 });
  });

  it('stores no route when one of its points violates a constraint', async () => {
    const owner = await createUser(app, 'reviewer');
    const route = createBuiltRoute(createDraftBody().waypoints);
    route.points[0].exitNumber = null;
    vi.spyOn(app.routeBuilder, 'buildPath').mockResolvedValue({ status: 'built', route });

    await owner.post('/routes', createDraftBody()).expect(500);

    expect(await listIds(owner, '/drafts')).toEqual([]);
  });
});

describe('POST /route-previews', () => {
  it('returns the distance and duration without storing a route', async () => {
    const reviewer = await createUser(app, 'reviewer');

    const { body } = await reviewer.post('/route-previews', { waypoints: createDraftBody().waypoints });

    expect(routePreviewSchema.parse(body)).toMatchObject({ distanceM: 4000, durationS: 480 });
    expect(await listIds(reviewer, '/drafts')).toEqual([]);
  });
});

describe('PUT /routes/:id', () => {
  it('replaces the content and the points', async () => {
    const owner = await createUser(app, 'reviewer');
    const { id } = await createDraft(owner);
    const body = createDraftBody({ title: 'Village loop', townId: DOUGLAS.id }, DOUGLAS);

    const { body: route } = await owner.put(`/routes/${id}`, body);

    expect(route).toMatchObject({
      id,
      title: body.title,
      townId: body.townId,
      ...createBuiltRoute(body.waypoints, ['roundabouts']),
    });
  });

  it('returns a rejected route to draft and clears its reviews', async () => {
    const owner = await createUser(app, 'reviewer');
    const { id } = await createRouteInReview(owner);
    await addApproval(app, id);
    await (await createUser(app, 'reviewer')).post(`/routes/${id}/reject`, { reason: 'Too narrow' }).expect(200);

    const { body: route } = await owner.put(`/routes/${id}`, createDraftBody());

    expect(route).toMatchObject({ status: 'draft', approvalCount: 0, rejectionReason: null });
  });

  it('refuses an edit when the route was submitted while its path was being built', async () => {
    const owner = await createUser(app, 'reviewer');
    const { id } = await createDraft(owner);
    vi.spyOn(app.routeBuilder, 'buildPath').mockImplementation(async ({ waypoints }) => {
      await owner.post(`/routes/${id}/submit`).expect(200);
      return { status: 'built', route: createBuiltRoute(waypoints) };
    });

    expect(getOutcome(await owner.put(`/routes/${id}`, createDraftBody()))).toBe('409 invalid_route_status');
  });
});

describe.each([
  ['in review', createRouteInReview],
  ['published', (owner) => createPublishedRoute(app, { owner })],
])('a route that is %s', (_status, createRoute) => {
  it.each(['put', 'delete'])('is unchanged by a %s request from its owner', async (method) => {
    const owner = await createUser(app, 'reviewer');
    const route = await createRoute(owner);

    const response = await owner[method](`/routes/${route.id}`, createDraftBody({}, DOUGLAS));

    expect(getOutcome(response)).toBe('409 invalid_route_status');
    expect((await owner.get(`/routes/${route.id}`)).body).toEqual(route);
  });
});

describe('GET /drafts', () => {
  it("lists the reviewer's public routes, most recently changed first", async () => {
    const owner = await createUser(app, 'reviewer');
    const rejectedRoute = await createRejectedRoute(app, owner);
    const draft = await createDraft(owner);
    await createPrivateRoute(owner);
    await createDraft(await createUser(app, 'reviewer'));

    expect(await listIds(owner, '/drafts')).toEqual([draft.id, rejectedRoute.id]);
  });

  it('omits a deleted draft', async () => {
    const owner = await createUser(app, 'reviewer');

    await owner.delete(`/routes/${(await createDraft(owner)).id}`).expect(204);

    expect(await listIds(owner, '/drafts')).toEqual([]);
  });
});
