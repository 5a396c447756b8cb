import type { DeletionRequest } from '@third-exit/core/api';
import type { PoolClient } from 'pg';
import { executeStatement, queryRow, queryRows, type Queryable } from '../../database/query';
import { formatTimestampSql } from '../../database/timestamps';

/** In order. `$1` is the user's id. */
const ERASURE_STATEMENTS = [
  // Blocks new rows that reference the user, and a second server that runs the same erasure.
  'SELECT FROM users WHERE id = $1 FOR UPDATE',
  // A route in review loses this user's approval, because they could register again and approve it twice.
  `DELETE FROM reviews WHERE reviewer_id = $1 AND route_id IN (
     SELECT id FROM routes
     WHERE status = 'in_review' AND id IN (SELECT route_id FROM reviews WHERE reviewer_id = $1) FOR UPDATE
   )`,
  `DELETE FROM routes WHERE owner_id = $1 AND status <> 'published'`,
  'DELETE FROM quota_counters WHERE subject = $1',
  `UPDATE deletion_requests SET state = 'done', user_id = NULL WHERE user_id = $1`,
  // Foreign keys delete tokens, links, saves, requests and sessions, and anonymise published routes and reviews.
  'DELETE FROM users WHERE id = $1',
];

/** Records the request and removes the password, so that nobody can sign in before the erasure completes. */
export async function insertDeletionRequest(transaction: PoolClient, userId: string): Promise<DeletionRequest> {
  await executeStatement(transaction, 'UPDATE users SET password_hash = NULL WHERE id = $1', [userId]);
  return queryRow(
    transaction,
    `INSERT INTO deletion_requests (user_id) VALUES ($1)
     ON CONFLICT (user_id) DO UPDATE SET state = 'received'
     RETURNING id, user_id AS "userId", ${formatTimestampSql('requested_at')} AS "requestedAt", state`,
    [userId],
  );
}

export function listReceivedRequests(database: Queryable): Promise<Pick<DeletionRequest, 'id' | 'userId'>[]> {
  return queryRows(database, 'SELECT id, user_id AS "userId" FROM deletion_requests WHERE user_id IS NOT NULL');
}

export async function eraseUser(transaction: PoolClient, userId: string): Promise<void> {
  for (const statement of ERASURE_STATEMENTS) await executeStatement(transaction, statement, [userId]);
}
