import type { Route } from '@third-exit/core/api';
import {
  applyReview,
  applySubmission,
  type ReviewErrorCode,
  type ReviewState,
  type StatusTransition,
} from '@third-exit/core/reviews';
import type { Pool, PoolClient } from 'pg';
import { runTransaction } from '../../database/query';
import { ApiError } from '../../http/api-error';
import { getVisibleRoute, lockVisibleRoute } from '../routes/route-queries';
import { updateRouteStatus } from '../routes/route-writes';
import { insertReview, listApproverIds, type Review } from './review-queries';

const ERROR_MESSAGES: Record<ReviewErrorCode, string> = {
  forbidden: 'Only the owner can change a route',
  self_review: 'The owner cannot review their own route',
  already_reviewed: 'The caller has already reviewed this route',
  invalid_route_status: 'The route status does not allow this action',
};

export function submitRoute(pool: Pool, callerId: string, routeId: string): Promise<Route> {
  return runTransaction(pool, async (transaction) => {
    await transitionRoute(transaction, callerId, routeId, (state) => applySubmission(state, callerId));
    return getVisibleRoute(transaction, callerId, routeId);
  });
}

export function reviewRoute(pool: Pool, callerId: string, routeId: string, review: Review): Promise<Route> {
  return runTransaction(pool, async (transaction) => {
    await transitionRoute(transaction, callerId, routeId, (state) => applyReview(state, callerId, review.decision));
    await insertReview(transaction, callerId, routeId, review);
    const route = await getVisibleRoute(transaction, callerId, routeId);
    if (review.geometry !== undefined && review.geometry !== route.geometry) {
      throw new ApiError('invalid_route_status', 'geometry differs, because the route was edited and submitted again');
    }
    return route;
  });
}

/** Locks the route, so that simultaneous decisions apply one at a time, and stores the status that the rule returns. */
export async function transitionRoute(
  transaction: PoolClient,
  callerId: string,
  routeId: string,
  applyRule: (state: ReviewState) => StatusTransition,
): Promise<void> {
  const { status, ownerId, visibility } = await lockVisibleRoute(transaction, callerId, routeId);
  if (visibility === 'private') throw new ApiError('forbidden', 'A private route cannot be edited or reviewed');
  // A separate statement, so that it sees the reviews that committed while the lock was awaited.
  const approverIds = await listApproverIds(transaction, routeId);
  const transition = applyRule({ status, ownerId, approverIds });
  if ('errorCode' in transition) {
    throw new ApiError(transition.errorCode, `${ERROR_MESSAGES[transition.errorCode]} (status is ${status})`);
  }
  await updateRouteStatus(transaction, routeId, transition.status);
}
