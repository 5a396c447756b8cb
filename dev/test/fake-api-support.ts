import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApiClient } from '@third-exit/server/test/support/api-client';
import { createEmptyDatabase } from '@third-exit/server/test/support/test-database';
import { generatePhone, PASSWORD } from '@third-exit/server/test/support/user-fixtures';
import { afterAll } from 'vitest';
import { startFakeApi } from '../fake-api/start-fake-api';
import { SAMPLE_TOWN } from '../sample-town';
import { startDevServer } from '../server/start-dev-server';
import { TEST_LOGINS } from '../server/test-logins';

export const TOWN_ROUTES_PATH = `/routes?townId=${SAMPLE_TOWN.id}`;

/** Starts the fake and the real server on one map, and stops them after the calling file's tests. */
export async function startImplementations() {
  const database = await createEmptyDatabase();
  const mapDataDirectory = await mkdtemp(path.join(tmpdir(), 'third-exit-test-'));
  const smsMessages = [];
  const smsSender = { sendMessage: async (message) => void smsMessages.push(message) };
  const fake = await startFakeApi({ port: 0, mapDataDirectory, smsSender });
  const server = await startDevServer({ databaseUrl: database.url, port: 0, mapDataDirectory, smsSender });
  afterAll(async () => {
    await Promise.all([fake.close(), server.close()]);
    await database.drop();
    await rm(mapDataDirectory, { recursive: true });
  });
  return [
    { name: 'the fake API', ...(await createFixtures(fake.url, smsMessages)) },
    { name: 'the real server', ...(await createFixtures(server.url, smsMessages)) },
  ];
}

async function createFixtures(url, smsMessages) {
  const anonymous = createApiClient(url);
  const createCaller = ({ body: { token, user } }) => ({ ...user, ...createApiClient(url, token) });
  const logIn = (login) => anonymous.post('/auth/login', login).expect(200).then(createCaller);
  const [learner, companion, author, ...reviewers] = await Promise.all(TEST_LOGINS.map(logIn));

  async function requestSmsCode(phone, purpose) {
    await anonymous.post('/auth/sms-code', { phone, purpose }).expect(204);
    return smsMessages.at(-1).text.match(/\d{6}/)[0];
  }

  async function registerUser(role = 'learner') {
    const phone = generatePhone();
    const body = { phone, code: await requestSmsCode(phone, 'register'), password: PASSWORD, displayName: 'New User' };
    const user = createCaller(await anonymous.post('/auth/register', body).expect(200));
    await user.patch('/me', { role, townId: SAMPLE_TOWN.id }).expect(200);
    return user;
  }

  async function createDraft() {
    const [{ id }] = (await author.get(TOWN_ROUTES_PATH)).body;
    const { townId, waypoints } = (await author.get(`/routes/${id}`)).body;
    return (await author.post('/routes', { townId, waypoints, title: 'New draft' }).expect(200)).body;
  }

  async function createRouteInReview() {
    const { id } = await createDraft();
    return (await author.post(`/routes/${id}/submit`).expect(200)).body;
  }

  return {
    anonymous,
    learner,
    companion,
    author,
    reviewers,
    requestSmsCode,
    registerUser,
    createDraft,
    createRouteInReview,
  };
}
