import { randomUUID } from 'node:crypto';
import type { DraftBody, PracticeRequest, Route, SessionBody } from '@third-exit/core/api';
import { offsetCoordinate, type Coordinate } from '@third-exit/core/geo';
import { CORK } from './fake-geocoder';
import type { TestApp } from './test-app';
import { createUser, type TestUser } from './user-fixtures';

export function createDraftBody(overrides: Partial<DraftBody> = {}, start: Coordinate = CORK): DraftBody {
  const waypoints = [{ lat: start.lat, lon: start.lon }, offsetCoordinate(start, 90, 4_000)];
  return { townId: CORK.id, title: 'City roundabouts', waypoints, avoid: [], ...overrides };
}

export async function createDraft(owner: TestUser, body = createDraftBody()): Promise<Route> {
  return (await owner.post('/routes', body).expect(200)).body;
}

export async function createRouteInReview(owner: TestUser, body?: DraftBody): Promise<Route> {
  const { id } = await createDraft(owner, body);
  return (await owner.post(`/routes/${id}/submit`).expect(200)).body;
}

/** Approves the route as a new reviewer, and returns that reviewer. */
export async function addApproval(app: TestApp, routeId: string): Promise<TestUser> {
  const reviewer = await createUser(app, 'reviewer');
  await reviewer.post(`/routes/${routeId}/approve`).expect(200);
  return reviewer;
}

export async function createPublishedRoute(
  app: TestApp,
  options: { owner?: TestUser; body?: DraftBody } = {},
): Promise<Route> {
  const owner = options.owner ?? (await createUser(app, 'reviewer'));
  const { id } = await createRouteInReview(owner, options.body);
  await addApproval(app, id);
  await addApproval(app, id);
  return (await owner.get(`/routes/${id}`).expect(200)).body;
}

export async function createRejectedRoute(app: TestApp, owner: TestUser): Promise<Route> {
  const { id } = await createRouteInReview(owner);
  const reviewer = await createUser(app, 'reviewer');
  return (await reviewer.post(`/routes/${id}/reject`, { reason: 'Road works' }).expect(200)).body;
}

export async function createReadyRequest(user: TestUser): Promise<PracticeRequest & { route: Route }> {
  return (await user.post('/practice-requests', { skill: 'roundabouts' }).expect(200)).body;
}

export async function createPrivateRoute(user: TestUser): Promise<Route> {
  const { id } = await createReadyRequest(user);
  return (await user.post(`/practice-requests/${id}/accept`).expect(200)).body.route;
}

export function createSessionBody(routeId: string, overrides: Partial<SessionBody> = {}): SessionBody {
  return {
    id: randomUUID(),
    routeId,
    mode: 'drive',
    startedAt: '2026-03-01T10:00:00.000Z',
    endedAt: null,
    pointsPassed: 3,
    pointsTotal: 10,
    ...overrides,
  };
}
