import type { CompanionLink } from '@third-exit/core/api';
import type { PoolClient } from 'pg';
import { executeStatement, queryOptionalRow, queryRow, queryRows, type Queryable } from '../../database/query';
import { formatTimestampSql } from '../../database/timestamps';

/** A subquery for the users whose data the caller can see: the caller and their learners. `$1` is the caller's id. */
export const ACCESSIBLE_USER_IDS = `
  SELECT $1::uuid AS id UNION ALL SELECT learner_id FROM companion_links WHERE companion_id = $1`;

const SELECT_LINKS = `
  SELECT link.id, learner.id AS "learnerId", learner.display_name AS "learnerName",
    companion.id AS "companionId", companion.display_name AS "companionName",
    ${formatTimestampSql('link.created_at')} AS "createdAt"
  FROM companion_links link
  JOIN users learner ON learner.id = link.learner_id
  JOIN users companion ON companion.id = link.companion_id`;

export function listLinks(database: Queryable, userId: string): Promise<CompanionLink[]> {
  return queryRows(database, `${SELECT_LINKS} WHERE $1 IN (learner_id, companion_id) ORDER BY link.created_at`, [
    userId,
  ]);
}

export async function canAccessUser(database: Queryable, callerId: string, userId: string): Promise<boolean> {
  const { canAccess } = await queryRow<{ canAccess: boolean }>(
    database,
    `SELECT $2 IN (${ACCESSIBLE_USER_IDS}) AS "canAccess"`,
    [callerId, userId],
  );
  return canAccess;
}

/** The lock prevents the code from being replaced, and the role from changing, until the transaction ends. */
export function lockLearnerByLinkCode(transaction: PoolClient, linkCode: string): Promise<{ id: string } | null> {
  return queryOptionalRow(transaction, `SELECT id FROM users WHERE link_code = $1 AND role = 'learner' FOR SHARE`, [
    linkCode,
  ]);
}

/** Returns the existing link when the two users already have one. */
export async function insertLink(database: Queryable, learnerId: string, companionId: string): Promise<CompanionLink> {
  const userIds = [learnerId, companionId];
  await executeStatement(
    database,
    'INSERT INTO companion_links (learner_id, companion_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    userIds,
  );
  return queryRow(database, `${SELECT_LINKS} WHERE learner_id = $1 AND companion_id = $2`, userIds);
}

/** Returns false when `callerId` is not one of the users of the link. */
export async function replaceLearnerLinkCode(
  database: Queryable,
  { callerId, linkId, linkCode }: { callerId: string; linkId: string; linkCode: string },
): Promise<boolean> {
  const rowCount = await executeStatement(
    database,
    `UPDATE users SET link_code = $3
     WHERE id = (SELECT learner_id FROM companion_links WHERE id = $2 AND $1 IN (learner_id, companion_id))`,
    [callerId, linkId, linkCode],
  );
  return rowCount > 0;
}

export async function deleteLink(database: Queryable, linkId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM companion_links WHERE id = $1', [linkId]);
}
