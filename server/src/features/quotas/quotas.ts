import type { Pool } from 'pg';
import { queryRow } from '../../database/query';
import { ApiError } from '../../http/api-error';

/** A limit on uses within a window that opens at the first use. All servers share the count. */
export interface Quota {
  name: string;
  limit: number;
  /** A PostgreSQL interval. */
  window: string;
}

/** Counts one use against each quota in order, and throws `rate_limited` at the first one that is exceeded. */
export async function consumeQuotas(pool: Pool, subject: string, quotas: readonly Quota[]): Promise<void> {
  for (const { name, limit, window } of quotas) {
    const { useCount, retryAfterS } = await queryRow<{ useCount: number; retryAfterS: number }>(
      pool,
      `INSERT INTO quota_counters AS counter (subject, quota_name, use_count, expires_at)
       VALUES ($1, $2, 1, now() + $3::interval)
       ON CONFLICT (subject, quota_name) DO UPDATE SET
         use_count = CASE WHEN counter.expires_at > now() THEN counter.use_count + 1 ELSE 1 END,
         expires_at = CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
       RETURNING use_count AS "useCount", ceil(extract(epoch FROM expires_at - now()))::integer AS "retryAfterS"`,
      [subject, name, window],
    );
    if (useCount > limit) throw new ApiError('rate_limited', `Quota ${name} of ${limit} exceeded`, { retryAfterS });
  }
}
