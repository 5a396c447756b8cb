import { randomUUID } from 'node:crypto';
import {
  loginBodySchema,
  registerBodySchema,
  resetPasswordBodySchema,
  smsCodeBodySchema,
  type AuthResponse,
  type SmsCodeBody,
} from '@third-exit/core/api';
import { getBearerToken } from '@third-exit/server/features/auth/authentication';
import { createLockedError, LOCKOUT_DURATION_S, MAX_FAILURE_COUNT } from '@third-exit/server/features/auth/lockout';
import {
  CODE_LIFETIME_MINUTES,
  createInvalidCodeError,
  formatMessage,
  generateSmsCode,
} from '@third-exit/server/features/auth/sms-codes';
import type { UserRow } from '@third-exit/server/features/users/user-queries';
import { formatUser } from '@third-exit/server/features/users/user-service';
import { ApiError } from '@third-exit/server/http/api-error';
import { Router } from 'express';
import { LRUCache } from 'lru-cache';
import type { FakeDependencies } from './dependencies';

const MAX_PHONE_COUNT = 1000;

export function createAuthRouter({ store, geocoder, smsSender }: FakeDependencies): Router {
  const smsCodes = new LRUCache<string, string>({ max: MAX_PHONE_COUNT, ttl: CODE_LIFETIME_MINUTES * 60_000 });
  const failureCounts = new LRUCache<string, number>({ max: MAX_PHONE_COUNT, ttl: LOCKOUT_DURATION_S * 1000 });
  const router = Router();

  function issueToken(user: UserRow): AuthResponse {
    const token = randomUUID();
    store.userIdsByToken.set(token, user.id);
    return { token, user: formatUser(geocoder, user) };
  }

  function redeemSmsCode({ phone, purpose }: SmsCodeBody, code: string): void {
    if (smsCodes.get(`${purpose} ${phone}`) !== code) throw createInvalidCodeError();
    smsCodes.delete(`${purpose} ${phone}`);
  }

  router.post('/auth/sms-code', async (request, response) => {
    const { phone, purpose } = smsCodeBodySchema.parse(request.body);
    const code = generateSmsCode();
    const hasAccount = store.findUser('phone', phone) !== undefined;
    smsCodes.set(`${purpose} ${phone}`, code);
    await smsSender.sendMessage({ to: phone, text: formatMessage(purpose, hasAccount, code) });
    response.sendStatus(204);
  });

  router.post('/auth/register', (request, response) => {
    const { code, ...fields } = registerBodySchema.parse(request.body);
    redeemSmsCode({ phone: fields.phone, purpose: 'register' }, code);
    if (store.findUser('phone', fields.phone)) throw createInvalidCodeError();
    response.json(issueToken(store.insertUser({ ...fields, role: null, townId: null })));
  });

  router.post('/auth/login', (request, response) => {
    const { phone, password } = loginBodySchema.parse(request.body);
    const failureCount = failureCounts.get(phone) ?? 0;
    if (failureCount >= MAX_FAILURE_COUNT)
      throw createLockedError(Math.ceil(failureCounts.getRemainingTTL(phone) / 1000));
    const user = store.findUser('phone', phone);
    if (!user || store.passwordsByUserId.get(user.id) !== password) {
      failureCounts.set(phone, failureCount + 1);
      throw new ApiError('invalid_credentials', 'phone or password is incorrect');
    }
    failureCounts.delete(phone);
    response.json(issueToken(user));
  });

  router.post('/auth/reset', (request, response) => {
    const { phone, code, password } = resetPasswordBodySchema.parse(request.body);
    redeemSmsCode({ phone, purpose: 'reset' }, code);
    const user = store.findUser('phone', phone);
    if (!user) throw createInvalidCodeError();
    store.passwordsByUserId.set(user.id, password);
    for (const [token, userId] of store.userIdsByToken) if (userId === user.id) store.userIdsByToken.delete(token);
    failureCounts.delete(phone);
    response.sendStatus(204);
  });

  router.post('/auth/logout', (request, response) => {
    store.userIdsByToken.delete(getBearerToken(request) ?? '');
    response.sendStatus(204);
  });

  return router;
}
