import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { countOutcomes, createApiClient, getOutcome } from '../support/api-client';
import { holdLocks, waitForBlockedBackend } from '../support/database-inspection';
import { setUpTestApp, startTestApp } from '../support/test-app';
import { createUser, logIn, PASSWORD } from '../support/user-fixtures';

const app = await setUpTestApp();
const replica = await startTestApp(app.databaseUrl);
afterAll(replica.close);

function failLogins(phone, attemptCount) {
  return countOutcomes(attemptCount, () => logIn(app, phone, 'wrong password'));
}

function advanceLockoutClock(interval) {
  return app.pool.query('UPDATE login_attempts SET expires_at = expires_at - $1::interval', [interval]);
}

describe('lockout', () => {
  it('refuses the correct password after 5 failures', async () => {
    const { phone } = await createUser(app);
    await failLogins(phone, 5);

    const response = await logIn(app, phone);

    expect(getOutcome(response)).toBe('429 login_locked');
    expect(Number(response.get('Retry-After'))).toBeGreaterThan(14 * 60);
  });

  it.each([
    ['14 minutes', '429 login_locked'],
    ['15 minutes', '200'],
  ])('answers a login %s after the lockout with %s', async (interval, expected) => {
    const { phone } = await createUser(app);
    await failLogins(phone, 5);
    await advanceLockoutClock(interval);

    expect(getOutcome(await logIn(app, phone))).toBe(expected);
  });

  it('is not extended by attempts during the lockout', async () => {
    const { phone } = await createUser(app);
    await failLogins(phone, 5);
    await advanceLockoutClock('10 minutes');
    await failLogins(phone, 1);
    await advanceLockoutClock('5 minutes');

    expect(getOutcome(await logIn(app, phone))).toBe('200');
  });

  it('allows 5 more failures after a lockout ends', async () => {
    const { phone } = await createUser(app);
    await failLogins(phone, 5);
    await advanceLockoutClock('15 minutes');

    expect(await failLogins(phone, 6)).toEqual({ '401 invalid_credentials': 5, '429 login_locked': 1 });
  });

  it('resets the failure count after a successful login', async () => {
    const { phone } = await createUser(app);
    await failLogins(phone, 4);
    await logIn(app, phone).expect(200);
    await failLogins(phone, 4);

    expect(getOutcome(await logIn(app, phone))).toBe('200');
  });

  it('reveals the result of only 5 concurrent guesses across two servers', async () => {
    const { phone } = await createUser(app);

    const outcomes = await countOutcomes(16, (index) => logIn(index % 2 ? app : replica, phone, `guess ${index}`));

    expect(outcomes).toEqual({ '401 invalid_credentials': 5, '429 login_locked': 11 });
  });

  it('refuses a correct password whose check was in progress when the lockout began', async () => {
    const { phone } = await createUser(app);
    await failLogins(phone, 1);
    const commitLockout = await holdLocks(app.pool, 'UPDATE login_attempts SET failure_count = 5');
    const outcome = logIn(app, phone).then(getOutcome);
    await waitForBlockedBackend(app.pool);

    await commitLockout();

    expect(await outcome).toBe('429 login_locked');
  });

  it('does not lock an account under concurrent correct logins', async () => {
    const { phone } = await createUser(app);

    expect(await countOutcomes(10, () => logIn(app, phone))).toEqual({ '200': 10 });
  });

  it('holds on a server that saw none of the failures', async () => {
    const { phone } = await createUser(app);
    await failLogins(phone, 5);

    expect(getOutcome(await logIn(replica, phone))).toBe('429 login_locked');
  });

  it('does not affect another number at the same address', async () => {
    const [lockedUser, otherUser] = [await createUser(app), await createUser(app)];
    await failLogins(lockedUser.phone, 5);

    expect(getOutcome(await logIn(app, otherUser.phone))).toBe('200');
  });
});

describe('tokens', () => {
  it('stores only the SHA-256 hash of a token', async () => {
    const { id, token } = await createUser(app);

    const { rows } = await app.pool.query('SELECT user_id FROM auth_tokens WHERE token_hash = sha256($1)', [token]);

    expect(rows).toEqual([{ user_id: id }]);
  });

  it('refuses an expired token', async () => {
    const user = await createUser(app);
    await app.pool.query('UPDATE auth_tokens SET expires_at = now() WHERE user_id = $1', [user.id]);

    expect(getOutcome(await user.get('/me'))).toBe('401 unauthenticated');
  });

  it('revokes the token on every server at logout', async () => {
    const user = await createUser(app);

    await user.post('/auth/logout').expect(204);

    expect(getOutcome(await createApiClient(replica.url, user.token).get('/me'))).toBe('401 unauthenticated');
  });

  it("keeps the user's other tokens at logout", async () => {
    const user = await createUser(app);
    const { token } = (await logIn(app, user.phone)).body;

    await createApiClient(app.url, token).post('/auth/logout').expect(204);

    expect(getOutcome(await user.get('/me'))).toBe('200');
  });
});

describe('logout with an installation id', () => {
  const installationId = randomUUID();

  async function logInFromInstallation({ phone }, installationId) {
    const { body } = await app.anonymous.post('/auth/login', { phone, password: PASSWORD, installationId });
    return createApiClient(app.url, body.token);
  }

  it.each([
    ['the same', '401 unauthenticated', installationId],
    ['another', '200', randomUUID()],
  ])("answers the user's earlier token from %s installation with %s", async (_description, expected, earlierId) => {
    const user = await createUser(app);
    const earlierClient = await logInFromInstallation(user, earlierId);
    const client = await logInFromInstallation(user, installationId);

    await client.post('/auth/logout').expect(204);

    expect(getOutcome(await earlierClient.get('/me'))).toBe(expected);
  });

  it("keeps another user's token from the same installation", async () => {
    const otherClient = await logInFromInstallation(await createUser(app), installationId);
    const client = await logInFromInstallation(await createUser(app), installationId);

    await client.post('/auth/logout').expect(204);

    expect(getOutcome(await otherClient.get('/me'))).toBe('200');
  });
});
