import * as argon2 from '@node-rs/argon2';
import { describe, expect, it, vi } from 'vitest';
import { countOutcomes } from '../support/api-client';
import { setUpTestApp } from '../support/test-app';
import { createUser, generatePhone, logIn, PASSWORD } from '../support/user-fixtures';

vi.mock('@node-rs/argon2', { spy: true });

const app = await setUpTestApp();

/** Returns the response, and the count of each operation that takes measurable time. */
async function observeRequest(path, body) {
  const query = vi.spyOn(app.pool, 'query');
  const sendMessage = vi.spyOn(app.smsSender, 'sendMessage');
  vi.clearAllMocks();
  const response = await app.anonymous.post(path, body);
  return {
    status: response.status,
    body: response.body,
    queryCount: query.mock.calls.length,
    messageCount: sendMessage.mock.calls.length,
    hashCount: vi.mocked(argon2.hash).mock.calls.length + vi.mocked(argon2.verify).mock.calls.length,
  };
}

describe.each([
  ['a registered number', async () => (await createUser(app)).phone],
  ['an unknown number', generatePhone],
])('the response to %s, and the work behind it', (_name, createPhone) => {
  it('is the same for a wrong password', async () => {
    const observation = await observeRequest('/auth/login', { phone: await createPhone(), password: 'wrong' });

    expect(observation).toEqual({
      status: 401,
      body: { error: { code: 'invalid_credentials', message: 'phone or password is incorrect' } },
      queryCount: 3,
      messageCount: 0,
      hashCount: 1,
    });
  });

  it('is the same after 5 failed logins', async () => {
    const phone = await createPhone();
    await countOutcomes(5, () => logIn(app, phone, 'wrong'));

    const observation = await observeRequest('/auth/login', { phone, password: PASSWORD });

    expect(observation).toMatchObject({ status: 429, queryCount: 1, hashCount: 0 });
  });

  it.each(['register', 'reset'])('is the same for a %s code', async (purpose) => {
    const observation = await observeRequest('/auth/sms-code', { phone: await createPhone(), purpose });

    expect(observation).toEqual({ status: 204, body: {}, queryCount: 4, messageCount: 1, hashCount: 0 });
  });

  it.each(['register', 'reset'])('is the same for a %s code when the gateway fails', async (purpose) => {
    vi.spyOn(app.smsSender, 'sendMessage').mockRejectedValue(new Error('Gateway failure'));

    const observation = await observeRequest('/auth/sms-code', { phone: await createPhone(), purpose });

    expect(observation).toMatchObject({ status: 503, body: { error: { code: 'sms_unavailable' } }, queryCount: 3 });
  });

  it.each(['/auth/register', '/auth/reset'])('is the same for a wrong code at %s', async (path) => {
    const body = { phone: await createPhone(), code: '000000', password: PASSWORD, displayName: 'Learner' };

    const observation = await observeRequest(path, body);

    expect(observation).toMatchObject({ body: { error: { code: 'invalid_sms_code' } }, queryCount: 1, hashCount: 0 });
  });
});
