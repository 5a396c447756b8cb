import { describe, expect, it } from 'vitest';
import { countOutcomes, getOutcome } from '../support/api-client';
import { holdLocks, waitForBlockedBackend } from '../support/database-inspection';
import { setUpTestApp } from '../support/test-app';
import { createUser, logIn, requestSmsCode } from '../support/user-fixtures';

const NEW_PASSWORD = 'a new password';

const app = await setUpTestApp();

async function createResetBody(phone) {
  return { phone, code: await requestSmsCode(app, phone, 'reset'), password: NEW_PASSWORD };
}

async function resetPassword(phone) {
  await app.anonymous.post('/auth/reset', await createResetBody(phone)).expect(204);
}

describe('POST /auth/reset', () => {
  it('replaces the password', async () => {
    const { phone } = await createUser(app);

    await resetPassword(phone);

    expect(getOutcome(await logIn(app, phone))).toBe('401 invalid_credentials');
    expect(getOutcome(await logIn(app, phone, NEW_PASSWORD))).toBe('200');
  });

  it('revokes existing tokens', async () => {
    const user = await createUser(app);

    await resetPassword(user.phone);

    expect(getOutcome(await user.get('/me'))).toBe('401 unauthenticated');
  });

  it('ends a lockout', async () => {
    const { phone } = await createUser(app);
    await countOutcomes(5, () => logIn(app, phone, 'wrong password'));

    await resetPassword(phone);

    expect(getOutcome(await logIn(app, phone, NEW_PASSWORD))).toBe('200');
  });

  it('accepts a code once under concurrent use', async () => {
    const body = await createResetBody((await createUser(app)).phone);

    const outcomes = await countOutcomes(4, () => app.anonymous.post('/auth/reset', body));

    expect(outcomes).toEqual({ '204': 1, '400 invalid_sms_code': 3 });
  });

  it('issues no token to a login that verified the previous password during the reset', async () => {
    const { id, phone } = await createUser(app);
    const commitReset = await holdLocks(app.pool, `UPDATE users SET password_hash = 'replaced' WHERE id = $1`, [id]);
    const outcome = logIn(app, phone).then(getOutcome);
    await waitForBlockedBackend(app.pool);

    await commitReset();

    expect(await outcome).toBe('401 invalid_credentials');
  });
});
