import type { Role } from '@third-exit/core/api';
import { hashPassword } from '../../src/features/auth/hashing';
import { insertToken } from '../../src/features/auth/token-queries';
import { insertUser } from '../../src/features/users/user-queries';
import { createApiClient } from './api-client';
import type { TestApp } from './test-app';

export const PASSWORD = 'correct password';

type Server = Pick<TestApp, 'pool' | 'url'>;
export type TestUser = Awaited<ReturnType<typeof createUser>>;

const passwordHash = await hashPassword(PASSWORD);
let phoneCount = 0;

export function generatePhone(): string {
  phoneCount += 1;
  return `+35386${5_000_000 + phoneCount}`;
}

/** Inserts a signed-in user. The result is also an API client that sends the user's token. */
export async function createUser({ pool, url }: Server, role: Role | null = 'learner', townId: string | null = 'cork') {
  const phone = generatePhone();
  const { id, displayName, linkCode } = (await insertUser(pool, {
    phone,
    passwordHash,
    displayName: `User <${phoneCount}>`,
  }))!;
  await pool.query('UPDATE users SET role = $2, town_id = $3 WHERE id = $1', [id, role, townId]);
  const token = await insertToken(pool, id);
  return { id, phone, displayName, linkCode, token, ...createApiClient(url, token) };
}

export async function createCompanion(server: Server, learner: TestUser): Promise<TestUser & { linkId: string }> {
  const companion = await createUser(server, 'companion');
  const { linkCode } = (await learner.get('/me')).body;
  const { body: link } = await companion.post('/companion-links', { linkCode }).expect(200);
  return { ...companion, linkId: link.id };
}

/** Requests a code and returns the one in the SMS, or undefined when the SMS has none. */
export async function requestSmsCode(app: TestApp, phone: string, purpose: 'register' | 'reset') {
  await app.anonymous.post('/auth/sms-code', { phone, purpose }).expect(204);
  return app.smsMessages.at(-1)?.text.match(/\d{6}/)?.[0];
}

export function logIn(app: Pick<TestApp, 'anonymous'>, phone: string, password = PASSWORD) {
  return app.anonymous.post('/auth/login', { phone, password });
}
