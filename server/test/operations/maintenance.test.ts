import { describe, expect, it, vi } from 'vitest';
import { runMaintenance } from '../../src/maintenance';
import { getOutcome } from '../support/api-client';
import { findTablesContaining } from '../support/database-inspection';
import { createPrivateRoute, createReadyRequest } from '../support/route-fixtures';
import { setUpTestApp } from '../support/test-app';
import { createUser, logIn, requestSmsCode } from '../support/user-fixtures';

const app = await setUpTestApp();

async function runMaintenanceAfter(interval) {
  await app.pool.query('UPDATE practice_requests SET created_at = created_at - $1::interval', [interval]);
  await runMaintenance(app);
}

async function createExpiringRows() {
  const { phone } = await createUser(app);
  await requestSmsCode(app, phone, 'reset');
  await logIn(app, phone, 'wrong password');
}

describe('runMaintenance', () => {
  it.each(['auth_tokens', 'sms_codes', 'login_attempts', 'quota_counters'])(
    'deletes only the expired rows of %s',
    async (table) => {
      await createExpiringRows();
      await app.pool.query(`UPDATE ${table} SET expires_at = now()`);
      await createExpiringRows();

      await runMaintenance(app);

      const { rows } = await app.pool.query(`SELECT DISTINCT expires_at <= now() AS is_expired FROM ${table}`);
      expect(rows).toEqual([{ is_expired: false }]);
    },
  );

  it('deletes a request and its abandoned route after 48 hours', async () => {
    const { route } = await createReadyRequest(await createUser(app));

    await runMaintenanceAfter('48 hours');

    expect(await findTablesContaining(app.pool, route.id)).toEqual([]);
  });

  it('keeps a request that is 47 hours old acceptable', async () => {
    const user = await createUser(app);
    const { id } = await createReadyRequest(user);

    await runMaintenanceAfter('47 hours');

    expect(getOutcome(await user.post(`/practice-requests/${id}/accept`))).toBe('200');
  });

  it('keeps an accepted route', async () => {
    const user = await createUser(app);
    const route = await createPrivateRoute(user);

    await runMaintenanceAfter('1 year');

    expect(getOutcome(await user.get(`/routes/${route.id}`))).toBe('200');
  });

  it('keeps a route that was saved instead of accepted', async () => {
    const user = await createUser(app);
    const { route } = await createReadyRequest(user);
    await user.put(`/saved-routes/${route.id}`).expect(204);

    await runMaintenanceAfter('1 year');

    expect(getOutcome(await user.get(`/routes/${route.id}`))).toBe('200');
  });

  it('deletes a request that a stopped server left pending', async () => {
    const { id: userId } = await createUser(app);
    await app.pool.query(`INSERT INTO practice_requests (user_id, text, parsed) VALUES ($1, '', '{}')`, [userId]);

    await runMaintenanceAfter('2 minutes');

    expect(await findTablesContaining(app.pool, userId)).not.toContain('practice_requests');
  });

  it('keeps a request whose search is in progress', async () => {
    const { buildLoop } = app.routeBuilder;
    vi.spyOn(app.routeBuilder, 'buildLoop').mockImplementation((request) =>
      runMaintenance(app).then(() => buildLoop(request)),
    );

    expect(getOutcome(await (await createUser(app)).post('/practice-requests', {}))).toBe('200');
  });
});
