import { describe, expect, it, onTestFinished } from 'vitest';
import { RATE_LIMITS } from '../../src/http/rate-limits';
import { getOutcome } from '../support/api-client';
import { setUpTestApp, startTestApp } from '../support/test-app';
import { createUser } from '../support/user-fixtures';

const app = await setUpTestApp();

/** Sends an invalid body, which counts towards the limit without a database query. */
function requestCodeFrom(server, forwardedAddress) {
  return server.anonymous.post('/auth/sms-code', {}).set('X-Forwarded-For', forwardedAddress);
}

async function exhaustLimit({ limit }, sendRequest) {
  for (let count = 0; count < limit; count += 1) await sendRequest().expect(400);
}

describe('rate limits', () => {
  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    await exhaustLimit(RATE_LIMITS.smsCodesPerAddress, () => requestCodeFrom(app, '192.0.2.1'));

    expect(getOutcome(await requestCodeFrom(app, '192.0.2.2'))).toBe('429 rate_limited');
  });

  it('counts each forwarded address separately behind a trusted proxy', async () => {
    const proxiedApp = await startTestApp(app.databaseUrl, { trustProxyHops: 1 });
    onTestFinished(proxiedApp.close);

    await exhaustLimit(RATE_LIMITS.smsCodesPerAddress, () => requestCodeFrom(proxiedApp, '192.0.2.1'));

    expect(getOutcome(await requestCodeFrom(proxiedApp, '192.0.2.1'))).toBe('429 rate_limited');
    expect(getOutcome(await requestCodeFrom(proxiedApp, '192.0.2.2'))).toBe('400 invalid_request');
  });

  it('counts writes for each user separately', async () => {
    const [user, otherUser] = [await createUser(app), await createUser(app)];

    await exhaustLimit(RATE_LIMITS.writesPerUser, () => user.post('/sessions', {}));

    expect(getOutcome(await user.patch('/me', {}))).toBe('429 rate_limited');
    expect(getOutcome(await otherUser.patch('/me', {}))).toBe('200');
  });
});
