import type { LoginBody, User } from '@third-exit/core/api';
import { SAMPLE_TOWN } from '@third-exit/dev/sample-town/index';
import { TEST_LOGINS } from '@third-exit/dev/server/test-logins';
import { createApiClient, type ApiClient } from '@third-exit/mobile/src/services/api/apiClient';
import type { SmsMessage } from '@third-exit/server/sms/sms-sender';
import { inject } from 'vitest';

export const [TEST_LEARNER, , ROUTE_AUTHOR, FIRST_REVIEWER, SECOND_REVIEWER] = TEST_LOGINS;

export interface Account extends LoginBody {
  user: User;
  /** Sets up a test's start state, and reads what the server stored. */
  api: ApiClient;
}

export async function logInToApi({ phone, password }: LoginBody): Promise<Account> {
  const { token, user } = await createClient().logIn({ phone, password });
  return { phone, password, user, api: createClient(token) };
}

/** Registers a user in the sample town. */
export async function createAccount(role: 'learner' | 'companion'): Promise<Account> {
  const login = { phone: await generateUnusedPhone(), password: 'correct password' };
  await createClient().sendSmsCode({ phone: login.phone, purpose: 'register' });
  const code = await readSmsCode(login.phone);
  const { token } = await createClient().registerUser({ ...login, code, displayName: `New ${role}` });
  const api = createClient(token);
  return { ...login, user: await api.updateUser({ role, townId: SAMPLE_TOWN.id }), api };
}

/** Each registration sends a message, so the message count identifies an unused number. */
export async function generateUnusedPhone(): Promise<string> {
  return `+35386${5_000_000 + (await listSmsMessages()).length}`;
}

export async function readSmsCode(phone: string): Promise<string> {
  const code = (await listSmsMessages()).findLast(({ to }) => to === phone)?.text.match(/\d{6}/)?.[0];
  if (!code) throw new Error(`No SMS code was sent to phone ${phone}`);
  return code;
}

async function listSmsMessages(): Promise<SmsMessage[]> {
  const response = await fetch(`${inject('appUrl')}/sms-messages`);
  return response.json();
}

function createClient(token?: string): ApiClient {
  return createApiClient({ apiUrl: inject('apiUrl'), fetch, token });
}
