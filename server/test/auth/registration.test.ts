import { authResponseSchema } from '@third-exit/core/api';
import { describe, expect, it, vi } from 'vitest';
import { countOutcomes, createApiClient, getOutcome } from '../support/api-client';
import { findTablesContaining } from '../support/database-inspection';
import { setUpTestApp } from '../support/test-app';
import { createUser, generatePhone, logIn, PASSWORD, requestSmsCode } from '../support/user-fixtures';

const app = await setUpTestApp();

function register(phone, code, overrides = {}) {
  return app.anonymous.post('/auth/register', {
    phone,
    code,
    password: PASSWORD,
    displayName: 'Learner',
    ...overrides,
  });
}

async function startRegistration() {
  const phone = generatePhone();
  const code = await requestSmsCode(app, phone, 'register');
  return { phone, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

describe('POST /auth/register', () => {
  it('returns a user with no role and a token that authenticates', async () => {
    const { phone, code } = await startRegistration();

    const { token, user } = authResponseSchema.parse((await register(phone, code)).body);

    expect(user).toMatchObject({ phone, role: null, displayName: 'Learner', townId: null });
    expect((await createApiClient(app.url, token).get('/me')).body).toEqual(user);
  });

  it('treats three spellings of a number as one account', async () => {
    const code = await requestSmsCode(app, '087 123 4567', 'register');
    await register('+353 (0)87 123 4567', code).expect(200);

    const response = await logIn(app, '00353871234567');

    expect(response.body.user.phone).toBe('+353871234567');
  });

  it('ignores a role in the body', async () => {
    const { phone, code } = await startRegistration();

    const response = await register(phone, code, { role: 'reviewer' });

    expect(response.body.user.role).toBeNull();
  });

  it('stores the password as an Argon2id hash', async () => {
    const { phone, code } = await startRegistration();
    await register(phone, code).expect(200);

    const { rows } = await app.pool.query('SELECT password_hash FROM users WHERE phone = $1', [phone]);

    expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  });

  it('keeps the code valid after a body that fails validation', async () => {
    const { phone, code } = await startRegistration();
    await register(phone, code, { password: 'short' }).expect(400);

    expect(getOutcome(await register(phone, code))).toBe('200');
  });
});

describe('SMS codes', () => {
  it('stores neither the code nor the number in plain text', async () => {
    const { phone, code } = await startRegistration();

    const { rows } = await app.pool.query('SELECT FROM sms_codes WHERE strpos(code_hash, $1) > 0', [code]);

    expect(rows).toEqual([]);
    expect(await findTablesContaining(app.pool, phone)).toEqual([]);
  });

  it.each([
    ['a landline', '021 427 0000', '400 invalid_request'],
    ['a premium-rate number', '1550 123 456', '400 invalid_request'],
    ['a mobile number with an extra digit', '087 123 45678', '400 invalid_request'],
    ['a mobile number in another country', '+44 7400 123456', '204'],
  ])('answers a request for %s, %s, with %s', async (_description, phone, expected) => {
    expect(getOutcome(await app.anonymous.post('/auth/sms-code', { phone, purpose: 'register' }))).toBe(expected);
  });

  it('expires a code 10 minutes after it was sent', async () => {
    const { phone, code } = await startRegistration();
    await app.pool.query(`UPDATE sms_codes SET expires_at = expires_at - interval '10 minutes'`);

    expect(getOutcome(await register(phone, code))).toBe('400 invalid_sms_code');
  });

  it('accepts a code 9 minutes after it was sent', async () => {
    const { phone, code } = await startRegistration();
    await app.pool.query(`UPDATE sms_codes SET expires_at = expires_at - interval '9 minutes'`);

    expect(getOutcome(await register(phone, code))).toBe('200');
  });

  it.each([
    [4, '200'],
    [5, '400 invalid_sms_code'],
  ])('answers the correct code after %i concurrent wrong attempts with %s', async (attemptCount, expected) => {
    const { phone, code, wrongCode } = await startRegistration();
    await countOutcomes(attemptCount, () => register(phone, wrongCode));

    expect(getOutcome(await register(phone, code))).toBe(expected);
  });

  it('refuses a code that was sent to another number', async () => {
    const { code } = await startRegistration();

    expect(getOutcome(await register(generatePhone(), code))).toBe('400 invalid_sms_code');
  });

  it('sends at most 5 messages an hour to a number under concurrent requests', async () => {
    const body = { phone: generatePhone(), purpose: 'register' };

    const outcomes = await countOutcomes(9, () => app.anonymous.post('/auth/sms-code', body));

    expect(outcomes).toEqual({ '204': 5, '429 rate_limited': 4 });
    expect(app.smsMessages.filter(({ to }) => to === body.phone)).toHaveLength(5);
  });

  it('sends at most 10 messages a day to a number', async () => {
    const body = { phone: generatePhone(), purpose: 'register' };

    for (let hour = 0; hour < 3; hour += 1) {
      await countOutcomes(5, () => app.anonymous.post('/auth/sms-code', body));
      await app.pool.query(`UPDATE quota_counters SET expires_at = expires_at - interval '1 hour'`);
    }

    expect(app.smsMessages.filter(({ to }) => to === body.phone)).toHaveLength(10);
  });

  it('keeps the previous code valid when a resend fails', async () => {
    const { phone, code } = await startRegistration();
    vi.spyOn(app.smsSender, 'sendMessage').mockRejectedValue(new Error('Gateway failure'));
    await app.anonymous.post('/auth/sms-code', { phone, purpose: 'register' }).expect(503);

    expect(getOutcome(await register(phone, code))).toBe('200');
  });

  it('sends an explanation instead of a code to a number that is already registered', async () => {
    const { phone } = await createUser(app);

    const code = await requestSmsCode(app, phone, 'register');

    expect(code).toBeUndefined();
    expect(app.smsMessages.at(-1)?.text).toContain('already has a Third Exit account');
  });
});
