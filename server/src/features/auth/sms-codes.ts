import { randomInt } from 'node:crypto';
import type { SmsCodeBody } from '@third-exit/core/api';
import type { PoolClient } from 'pg';
import { executeStatement, queryOptionalRow, runTransaction } from '../../database/query';
import type { AppDependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { consumeQuotas, type Quota } from '../quotas/quotas';
import { findPasswordHash } from '../users/user-queries';
import { computeHmac } from './hashing';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const SEND_QUOTAS: Quota[] = [
  { name: 'sms_codes_per_hour', limit: 5, window: '1 hour' },
  { name: 'sms_codes_per_day', limit: 10, window: '24 hours' },
];

/**
 * Stores a code and sends one message whether or not the number has an account. Only the text differs, so neither
 * the response, its timing nor a gateway failure reveals the account to anyone but the number's owner.
 */
export async function sendSmsCode(
  { pool, smsSender, authSecret, logger }: AppDependencies,
  { phone, purpose }: SmsCodeBody,
): Promise<void> {
  const phoneHash = computeHmac(authSecret, phone);
  await consumeQuotas(pool, phoneHash, SEND_QUOTAS);
  const code = generateSmsCode();
  const hasAccount = (await findPasswordHash(pool, phone)) !== null;
  try {
    await smsSender.sendMessage({ to: phone, text: formatMessage(purpose, hasAccount, code) });
  } catch (error) {
    logger.error({ error }, 'SMS delivery failed');
    throw new ApiError('sms_unavailable', 'The SMS gateway did not accept the message');
  }
  // Stored after delivery, so that a failed resend leaves the previous code valid.
  await executeStatement(
    pool,
    `INSERT INTO sms_codes (phone_hash, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(mins => $4))
     ON CONFLICT (phone_hash, purpose) DO UPDATE SET
       code_hash = excluded.code_hash, attempt_count = 0, expires_at = excluded.expires_at`,
    [phoneHash, purpose, computeHmac(authSecret, phone, purpose, code), CODE_LIFETIME_MINUTES],
  );
}

/** Verifies the code, then deletes it and runs `applyChange` in one transaction, so that a failure keeps the code. */
export async function redeemSmsCode<Result>(
  { pool, authSecret }: AppDependencies,
  { phone, purpose, code }: SmsCodeBody & { code: string },
  applyChange: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  const codeValues = [computeHmac(authSecret, phone), purpose, computeHmac(authSecret, phone, purpose, code)];
  // Outside the transaction, so that a wrong code still counts as an attempt.
  const attempt = await queryOptionalRow<{ isCorrect: boolean }>(
    pool,
    `UPDATE sms_codes SET attempt_count = attempt_count + 1
     WHERE phone_hash = $1 AND purpose = $2 AND attempt_count < $4 AND expires_at > now()
     RETURNING code_hash = $3 AS "isCorrect"`,
    [...codeValues, MAX_ATTEMPT_COUNT],
  );
  if (!attempt?.isCorrect) throw createInvalidCodeError();

  return runTransaction(pool, async (transaction) => {
    const rowCount = await executeStatement(
      transaction,
      'DELETE FROM sms_codes WHERE phone_hash = $1 AND purpose = $2 AND code_hash = $3',
      codeValues,
    );
    if (rowCount === 0) throw createInvalidCodeError();
    return applyChange(transaction);
  });
}

export function generateSmsCode(): string {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function createInvalidCodeError(): ApiError {
  return new ApiError('invalid_sms_code', 'code is incorrect, expired or already used');
}

export function formatMessage(purpose: SmsCodeBody['purpose'], hasAccount: boolean, code: string): string {
  if (purpose === 'register' && hasAccount) {
    return "This number already has a Third Exit account. Sign in, or tap Forgot password. If this wasn't you, ignore this text.";
  }
  if (purpose === 'reset' && !hasAccount) {
    return "This number has no Third Exit account yet. You can create one in the app. If this wasn't you, ignore this text.";
  }
  return `${code} is your Third Exit code. It works for ${CODE_LIFETIME_MINUTES} minutes. Don't share it.`;
}
