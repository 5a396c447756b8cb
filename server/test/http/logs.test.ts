import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../support/api-client';
import { setUpTestApp } from '../support/test-app';
import { createUser, logIn, PASSWORD, requestSmsCode } from '../support/user-fixtures';

const PHONE = '+353871234567';
const POSITION = { lat: 51.89871, lon: -8.47123 };

const app = await setUpTestApp();
beforeEach(() => void app.logLines.splice(0));

function findLoggedValues(values) {
  // The timestamp, process id and host name can contain any digits.
  const entries = app.logLines.map((line) => ({ ...JSON.parse(line), time: null, pid: null, hostname: null }));
  return values.filter((value) => JSON.stringify(entries).includes(value));
}

describe('logs', () => {
  it('records the method, route pattern and status of a request as JSON', async () => {
    await (await createUser(app)).get('/routes/not-a-uuid');

    expect(app.logLines.map((line) => JSON.parse(line))).toMatchObject([
      { method: 'GET', route: '/routes/:id', status: 400 },
    ]);
  });

  it('records a request that its client aborted', async () => {
    const request = app.anonymous.post('/auth/sms-code', { phone: PHONE, purpose: 'reset' });
    vi.spyOn(app.smsSender, 'sendMessage').mockImplementation(() => new Promise(() => void request.abort()));

    await expect(request).rejects.toThrow();

    await expect
      .poll(() => app.logLines.map((line) => JSON.parse(line)))
      .toMatchObject([{ route: '/auth/sms-code', msg: 'Request aborted' }]);
  });

  it('holds no phone number, code, password, token or position', async () => {
    const code = await requestSmsCode(app, PHONE, 'register');
    await app.anonymous.post('/auth/register', { phone: PHONE, code, password: PASSWORD, displayName: 'Name' });
    await app.anonymous.post('/auth/login', `{"phone": "${PHONE}", "password": ${PASSWORD}}`).expect(400);
    const { token } = (await logIn(app, PHONE)).body;
    const user = createApiClient(app.url, token);
    await user.get(`/towns?lat=${POSITION.lat}&lon=${POSITION.lon}`).expect(200);
    await user.post('/practice-requests', { start: POSITION }).expect(200);
    await user.get('/tiles/drive/17/62451/43355.png').expect(200);

    expect(app.logLines).toHaveLength(7);
    expect(findLoggedValues(['1234567', code, PASSWORD, token, '51.89', '8.47', '62451', '43355'])).toEqual([]);
  });

  it('removes the number and code that a gateway error quotes', async () => {
    vi.spyOn(app.smsSender, 'sendMessage').mockRejectedValue(new Error(`Cannot send 654321 to ${PHONE}`));

    await app.anonymous.post('/auth/sms-code', { phone: PHONE, purpose: 'register' }).expect(503);

    expect(findLoggedValues(['Cannot send', '654321', '1234567'])).toEqual(['Cannot send']);
  });

  it('removes the position that a routing error quotes', async () => {
    vi.spyOn(app.routeBuilder, 'buildLoop').mockRejectedValue(new Error(`No edge at ${JSON.stringify(POSITION)}`));

    await (await createUser(app)).post('/practice-requests', { start: POSITION }).expect(500);

    expect(findLoggedValues(['No edge at', '51.89', '8.47'])).toEqual(['No edge at']);
  });

  it('omits the row that a PostgreSQL error quotes', async () => {
    const { id, displayName } = await createUser(app);
    const error = await app.pool.query(`UPDATE users SET role = 'other' WHERE id = $1`, [id]).catch((error) => error);

    app.logger.error({ error });

    expect(findLoggedValues(['users_role_check', displayName, 'argon2'])).toEqual(['users_role_check']);
  });
});
