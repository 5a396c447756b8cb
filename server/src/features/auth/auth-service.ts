import type { AuthResponse, LoginBody, RegisterBody, ResetPasswordBody } from '@third-exit/core/api';
import { runTransaction } from '../../database/query';
import type { AppDependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { findPasswordHash, insertUser, lockUserByCredentials, updatePasswordHash } from '../users/user-queries';
import { formatUser } from '../users/user-service';
import { computeHmac, hashPassword, verifyPassword } from './hashing';
import { assertNotLocked, clearLockout, recordLoginAttempt } from './lockout';
import { createInvalidCodeError, redeemSmsCode } from './sms-codes';
import { deleteUserTokens, insertToken } from './token-queries';

export function registerUser(dependencies: AppDependencies, body: RegisterBody): Promise<AuthResponse> {
  const { phone, code, password, displayName, installationId } = body;
  return redeemSmsCode(dependencies, { phone, code, purpose: 'register' }, async (transaction) => {
    const user = await insertUser(transaction, { phone, displayName, passwordHash: await hashPassword(password) });
    if (!user) throw createInvalidCodeError();
    return {
      token: await insertToken(transaction, user.id, installationId),
      user: formatUser(dependencies.geocoder, user),
    };
  });
}

export async function logInUser(
  { pool, geocoder, authSecret }: AppDependencies,
  { phone, password, installationId }: LoginBody,
): Promise<AuthResponse> {
  const phoneHash = computeHmac(authSecret, phone);
  await assertNotLocked(pool, phoneHash);
  const passwordHash = await findPasswordHash(pool, phone);
  const isCorrect = await verifyPassword(passwordHash, password);
  await recordLoginAttempt(pool, phoneHash, isCorrect);
  if (!isCorrect || passwordHash === null) throw createInvalidCredentialsError();

  return runTransaction(pool, async (transaction) => {
    // A reset or deletion that committed during the password check must not be followed by a new token.
    const user = await lockUserByCredentials(transaction, phone, passwordHash);
    if (!user) throw createInvalidCredentialsError();
    return { token: await insertToken(transaction, user.id, installationId), user: formatUser(geocoder, user) };
  });
}

/** Sets the password and revokes every token. It also ends a lockout, since the code proves ownership of the number. */
export function resetPassword(
  dependencies: AppDependencies,
  { phone, code, password }: ResetPasswordBody,
): Promise<void> {
  return redeemSmsCode(dependencies, { phone, code, purpose: 'reset' }, async (transaction) => {
    const user = await updatePasswordHash(transaction, phone, await hashPassword(password));
    if (!user) throw createInvalidCodeError();
    await deleteUserTokens(transaction, user.id);
    await clearLockout(transaction, computeHmac(dependencies.authSecret, phone));
  });
}

function createInvalidCredentialsError(): ApiError {
  return new ApiError('invalid_credentials', 'phone or password is incorrect');
}
