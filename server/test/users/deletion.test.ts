import { deletionRequestSchema } from '@third-exit/core/api';
import { describe, expect, it } from 'vitest';
import { grantReviewerRole } from '../../src/features/users/user-queries';
import { runMaintenance } from '../../src/maintenance';
import { getOutcome, listIds } from '../support/api-client';
import { findTablesContaining, holdLocks, waitForBlockedBackend } from '../support/database-inspection';
import {
  addApproval,
  createDraft,
  createPrivateRoute,
  createPublishedRoute,
  createRejectedRoute,
  createRouteInReview,
  createSessionBody,
} from '../support/route-fixtures';
import { setUpTestApp } from '../support/test-app';
import { createCompanion, createUser, logIn, PASSWORD, requestSmsCode } from '../support/user-fixtures';

const app = await setUpTestApp();

/** Creates a companion who later became a reviewer, with a row in every table that can reference a user. */
async function createUserWithEveryRecord() {
  const learner = await createUser(app);
  const user = await createCompanion(app, learner);
  await grantReviewerRole(app.pool, user.phone);
  const { id: routeId } = await createPublishedRoute(app, { owner: user });
  await createPrivateRoute(user);
  await createDraft(user);
  await createRouteInReview(user);
  await createRejectedRoute(app, user);
  await user.post('/sessions', createSessionBody(routeId)).expect(200);
  await user.post('/sessions', createSessionBody(routeId, { learnerId: learner.id })).expect(200);
  const reviewedRoute = await createRouteInReview(await createUser(app, 'reviewer'));
  await addApproval(app, reviewedRoute.id);
  await user.post(`/routes/${reviewedRoute.id}/approve`).expect(200);
  return user;
}

/** Requests deletion, and terminates the database connection in the middle of the erasure. */
async function interruptDeletion(user) {
  const releaseLocks = await holdLocks(app.pool, 'LOCK TABLE quota_counters');
  const pendingResponse = Promise.resolve(user.post('/deletion-requests'));
  await app.pool.query('SELECT pg_terminate_backend($1)', [await waitForBlockedBackend(app.pool)]);
  const response = await pendingResponse;
  await releaseLocks();
  return response;
}

describe('POST /deletion-requests', () => {
  it('returns a completed request', async () => {
    const user = await createUser(app);

    const request = deletionRequestSchema.parse((await user.post('/deletion-requests')).body);

    expect(request).toMatchObject({ userId: user.id, state: 'done' });
  });

  it('leaves no row that names the user', async () => {
    const user = await createUserWithEveryRecord();
    expect(await findTablesContaining(app.pool, user.id)).toEqual([
      'auth_tokens',
      'companion_links',
      'practice_requests',
      'quota_counters',
      'reviews',
      'routes',
      'saved_routes',
      'sessions',
      'users',
    ]);

    await user.post('/deletion-requests').expect(200);

    for (const identifier of [user.id, user.phone, user.displayName]) {
      expect(await findTablesContaining(app.pool, identifier)).toEqual([]);
    }
  });

  it('leaves no row of a private route', async () => {
    const user = await createUser(app);
    const route = await createPrivateRoute(user);

    await user.post('/deletion-requests').expect(200);

    expect(await findTablesContaining(app.pool, route.id)).toEqual([]);
  });

  it('keeps a published route and its approvals without their users', async () => {
    const owner = await createUser(app, 'reviewer');
    const { id } = await createRouteInReview(owner);
    const approvers = [await addApproval(app, id), await addApproval(app, id)];

    for (const user of [owner, ...approvers]) await user.post('/deletion-requests').expect(200);

    const { body: route } = await (await createUser(app)).get(`/routes/${id}`);
    expect(route).toMatchObject({ status: 'published', ownerId: null, approvalCount: 2 });
  });

  it('withdraws an approval from a route that is still in review', async () => {
    const owner = await createUser(app, 'reviewer');
    const { id } = await createRouteInReview(owner);
    const approver = await addApproval(app, id);

    await approver.post('/deletion-requests').expect(200);

    expect((await owner.get(`/routes/${id}`)).body).toMatchObject({ status: 'in_review', approvalCount: 0 });
  });

  it("keeps a learner's drive when the companion who recorded it is deleted", async () => {
    const learner = await createUser(app);
    const companion = await createCompanion(app, learner);
    const session = createSessionBody((await createPrivateRoute(companion)).id, { learnerId: learner.id });
    await companion.post('/sessions', session).expect(200);

    await companion.post('/deletion-requests').expect(200);

    expect(await listIds(learner, '/history')).toEqual([session.id]);
  });

  it("invalidates a learner's code when their companion is deleted", async () => {
    const learner = await createUser(app);
    const companion = await createCompanion(app, learner);
    await companion.post('/deletion-requests').expect(200);
    const newAccount = await createUser(app, 'companion');

    const response = await newAccount.post('/companion-links', { linkCode: learner.linkCode });

    expect(getOutcome(response)).toBe('404 invalid_link_code');
  });

  it('lets the number register again', async () => {
    const { phone, post } = await createUser(app);
    await post('/deletion-requests').expect(200);
    const code = await requestSmsCode(app, phone, 'register');

    const response = await app.anonymous.post('/auth/register', {
      phone,
      code,
      password: PASSWORD,
      displayName: 'New',
    });

    expect(getOutcome(response)).toBe('200');
  });
});

describe('an interrupted erasure', () => {
  it('is reported as received', async () => {
    const response = await interruptDeletion(await createUser(app));

    expect(response.body.state).toBe('received');
  });

  it('leaves the account unusable', async () => {
    const user = await createUser(app);

    await interruptDeletion(user);

    expect(getOutcome(await user.get('/me'))).toBe('401 unauthenticated');
    expect(getOutcome(await logIn(app, user.phone))).toBe('401 invalid_credentials');
    expect(await requestSmsCode(app, user.phone, 'reset')).toBeUndefined();
  });

  it('is completed by maintenance on two servers at once', async () => {
    const user = await createUserWithEveryRecord();
    const { body: request } = await interruptDeletion(user);

    await Promise.all([runMaintenance(app), runMaintenance(app)]);

    const { rows } = await app.pool.query('SELECT state FROM deletion_requests WHERE id = $1', [request.id]);
    expect(rows).toEqual([{ state: 'done' }]);
    expect(await findTablesContaining(app.pool, user.id)).toEqual([]);
  });
});
