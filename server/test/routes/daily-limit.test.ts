import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { countOutcomes, createApiClient, getOutcome } from '../support/api-client';
import { setUpTestApp, startTestApp } from '../support/test-app';
import { createUser } from '../support/user-fixtures';

const app = await setUpTestApp();

function sendRequests(user, requestCount, body = {}) {
  return countOutcomes(requestCount, () => user.post('/practice-requests', body));
}

describe('the daily limit on practice requests', () => {
  it('allows 10 of 24 concurrent requests across two servers', async () => {
    const replica = await startTestApp(app.databaseUrl);
    onTestFinished(replica.close);
    const user = await createUser(app);
    const clients = [user, createApiClient(replica.url, user.token)];

    const outcomes = await countOutcomes(24, (index) => clients[index % 2].post('/practice-requests', {}));

    expect(outcomes).toEqual({ '200': 10, '429 daily_limit_reached': 14 });
  });

  it.each([
    ['-1 millisecond', '200'],
    ['0 seconds', '429 daily_limit_reached'],
  ])('answers after 10 requests at %s from midnight in Ireland with %s', async (offset, expected) => {
    const user = await createUser(app);
    await sendRequests(user, 10);
    const irishDate = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/Dublin' });
    await app.pool.query('UPDATE practice_requests SET created_at = $1::timestamptz + $2::interval', [
      `${irishDate} 00:00 Europe/Dublin`,
      offset,
    ]);

    expect(getOutcome(await user.post('/practice-requests', {}))).toBe(expected);
  });

  it.each([
    ['fails validation', { skill: 'parking' }],
    ['names an unknown place', { place: 'Atlantis' }],
    ['has conflicting options', { skill: 'dual_carriageways', avoid: ['dual_carriageways'] }],
  ])('does not count a request that %s', async (_reason, body) => {
    const user = await createUser(app);

    await sendRequests(user, 1, body);

    expect(await sendRequests(user, 10)).toEqual({ '200': 10 });
  });

  it.each([
    ['is outside the map', async () => ({ status: 'outside_map' as const })],
    ['fails with a server error', () => Promise.reject(new Error('Worker exited'))],
  ])('does not count a request that %s', async (_reason, buildLoop) => {
    const user = await createUser(app);
    vi.spyOn(app.routeBuilder, 'buildLoop').mockImplementationOnce(buildLoop);

    await sendRequests(user, 1);

    expect(await sendRequests(user, 10)).toEqual({ '200': 10 });
  });

  it('runs no search for a user who has reached it', async () => {
    const user = await createUser(app);
    await sendRequests(user, 10);
    const buildLoop = vi.spyOn(app.routeBuilder, 'buildLoop');

    await sendRequests(user, 1);

    expect(buildLoop).not.toHaveBeenCalled();
  });

  it('counts a search that finds no loop', async () => {
    const user = await createUser(app);
    vi.spyOn(app.routeBuilder, 'buildLoop').mockResolvedValueOnce({ status: 'route_not_built' });

    await sendRequests(user, 1);

    expect(await sendRequests(user, 10)).toEqual({ '200': 9, '429 daily_limit_reached': 1 });
  });
});
