import { executeStatement, queryOptionalRow, type Queryable } from '../../database/query';
import { ApiError } from '../../http/api-error';

export const MAX_FAILURE_COUNT = 5;
/** Also the time after the latest failure at which the count returns to zero. */
export const LOCKOUT_DURATION_S = 15 * 60;

/** Throws `login_locked` before the cost of a password hash is paid. */
export async function assertNotLocked(database: Queryable, phoneHash: string): Promise<void> {
  const lockout = await queryOptionalRow<{ remainingS: number }>(
    database,
    `SELECT ceil(extract(epoch FROM expires_at - now()))::integer AS "remainingS" FROM login_attempts
     WHERE phone_hash = $1 AND failure_count >= $2 AND expires_at > now()`,
    [phoneHash, MAX_FAILURE_COUNT],
  );
  if (lockout) throw createLockedError(lockout.remainingS);
}

/**
 * Records the result of a password check, or throws `login_locked` when concurrent attempts reached the limit first.
 * One statement handles both results, so the response to a locked attempt does not depend on its password.
 */
export async function recordLoginAttempt(database: Queryable, phoneHash: string, isCorrect: boolean): Promise<void> {
  const rowCount = await executeStatement(
    database,
    `INSERT INTO login_attempts AS attempt (phone_hash, failure_count, expires_at)
     VALUES ($1, CASE WHEN $2 THEN 0 ELSE 1 END, now() + make_interval(secs => $3))
     ON CONFLICT (phone_hash) DO UPDATE SET
       failure_count = CASE WHEN $2 THEN 0 WHEN attempt.expires_at <= now() THEN 1 ELSE attempt.failure_count + 1 END,
       expires_at = excluded.expires_at
     WHERE attempt.failure_count < $4 OR attempt.expires_at <= now()`,
    [phoneHash, isCorrect, LOCKOUT_DURATION_S, MAX_FAILURE_COUNT],
  );
  if (rowCount === 0) throw createLockedError(LOCKOUT_DURATION_S);
}

export async function clearLockout(database: Queryable, phoneHash: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM login_attempts WHERE phone_hash = $1', [phoneHash]);
}

export function createLockedError(retryAfterS: number): ApiError {
  return new ApiError('login_locked', `Login is locked after ${MAX_FAILURE_COUNT} failed attempts`, { retryAfterS });
}
