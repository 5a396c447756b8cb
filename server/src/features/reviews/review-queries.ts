import type { ApproveBody, RejectBody, RouteSummary } from '@third-exit/core/api';
import type { ReviewDecision } from '@third-exit/core/reviews';
import { executeStatement, queryRows, type Queryable } from '../../database/query';
import { ROUTE_SUMMARY_COLUMNS } from '../routes/route-queries';

const MAX_QUEUE_LENGTH = 200;

export interface Review extends ApproveBody, Partial<RejectBody> {
  decision: ReviewDecision;
}

/** Returns the reviewer's public routes in every status, most recently changed first. */
export function listDrafts(database: Queryable, reviewerId: string): Promise<RouteSummary[]> {
  return queryRows(
    database,
    `SELECT ${ROUTE_SUMMARY_COLUMNS} FROM routes WHERE owner_id = $1 AND visibility = 'public' ORDER BY updated_at DESC`,
    [reviewerId],
  );
}

/** Returns the routes on which the reviewer can still decide, earliest submission first. */
export function listReviewQueue(database: Queryable, reviewerId: string): Promise<RouteSummary[]> {
  return queryRows(
    database,
    `SELECT ${ROUTE_SUMMARY_COLUMNS} FROM routes
     WHERE status = 'in_review' AND owner_id <> $1
       AND NOT EXISTS (SELECT FROM reviews WHERE route_id = routes.id AND reviewer_id = $1)
     ORDER BY updated_at LIMIT ${MAX_QUEUE_LENGTH}`,
    [reviewerId],
  );
}

export async function listApproverIds(database: Queryable, routeId: string): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    database,
    `SELECT reviewer_id AS id FROM reviews WHERE route_id = $1 AND decision = 'approve' AND reviewer_id IS NOT NULL`,
    [routeId],
  );
  return rows.map(({ id }) => id);
}

export async function insertReview(
  database: Queryable,
  reviewerId: string,
  routeId: string,
  review: Review,
): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO reviews (route_id, reviewer_id, decision, reason) VALUES ($1, $2, $3, $4)',
    [routeId, reviewerId, review.decision, review.reason],
  );
}

export async function deleteReviews(database: Queryable, routeId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM reviews WHERE route_id = $1', [routeId]);
}
