import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createApiClient, getOutcome, listIds } from '../support/api-client';
import { holdLocks, waitForBlockedBackend } from '../support/database-inspection';
import { startDatabaseProxy } from '../support/database-proxy';
import { createDraftBody } from '../support/route-fixtures';
import { setUpTestApp, startTestApp } from '../support/test-app';
import { createUser } from '../support/user-fixtures';

const app = await setUpTestApp();

async function startAppBehindProxy() {
  const proxy = await startDatabaseProxy(app.databaseUrl);
  const proxiedApp = await startTestApp(proxy.url);
  onTestFinished(() => proxiedApp.close().then(proxy.stop));
  return { proxy, user: createApiClient(proxiedApp.url, (await createUser(app)).token) };
}

/** Sends reads and transactional writes continuously on several connections. */
function startTraffic(user) {
  const outcomes: string[] = [];
  let isRunning = true;
  const loops = Array.from({ length: 6 }, async (_, index) => {
    while (isRunning) outcomes.push(getOutcome(await (index % 2 ? user.get('/history') : user.patch('/me', {}))));
  });
  return {
    waitForSteadyOutcome: (expected) =>
      vi.waitFor(() => expect(outcomes.slice(-20)).toEqual(Array(20).fill(expected)), { timeout: 30_000 }),
    async stop() {
      isRunning = false;
      await Promise.all(loops);
      return outcomes;
    },
  };
}

describe('when PostgreSQL fails', () => {
  it('returns 503 during a restart under traffic, and then recovers', async () => {
    const { proxy, user } = await startAppBehindProxy();
    const traffic = startTraffic(user);
    await traffic.waitForSteadyOutcome('200');

    proxy.stop();
    await traffic.waitForSteadyOutcome('503 service_unavailable');
    await proxy.start();
    await traffic.waitForSteadyOutcome('200');

    expect(new Set(await traffic.stop())).toEqual(new Set(['200', '503 service_unavailable']));
  });

  it('fails the health check', async () => {
    const { proxy, user } = await startAppBehindProxy();

    proxy.stop();

    expect(getOutcome(await user.get('/health'))).toBe('503 service_unavailable');
  });

  it('returns 503 and stores nothing when the backend is terminated during a write', async () => {
    const reviewer = await createUser(app, 'reviewer');
    const releaseLocks = await holdLocks(app.pool, 'LOCK TABLE route_points');
    const outcome = reviewer.post('/routes', createDraftBody()).then(getOutcome);

    await app.pool.query('SELECT pg_terminate_backend($1)', [await waitForBlockedBackend(app.pool)]);

    expect(await outcome).toBe('503 service_unavailable');
    await releaseLocks();
    expect(await listIds(reviewer, '/drafts')).toEqual([]);
  });
});
