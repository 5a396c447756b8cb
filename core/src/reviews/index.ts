import type { RouteStatus } from '../api';

export const REQUIRED_APPROVAL_COUNT = 2;

export type ReviewDecision = 'approve' | 'reject';

/** The part of a public route that decides its next status. */
export interface ReviewState {
  status: RouteStatus;
  ownerId: string | null;
  approverIds: readonly string[];
}

export type ReviewErrorCode = 'forbidden' | 'self_review' | 'already_reviewed' | 'invalid_route_status';

export type StatusTransition = { status: RouteStatus } | { errorCode: ReviewErrorCode };

/** A route in review or published is immutable, so that learners drive what was approved. */
export function isEditableStatus(status: RouteStatus): boolean {
  return status === 'draft' || status === 'rejected';
}

/** Returns the status after an edit. The caller clears the reviews. Deleting a route has the same conditions. */
export function applyEdit({ status, ownerId }: ReviewState, userId: string): StatusTransition {
  if (userId !== ownerId) return { errorCode: 'forbidden' };
  return isEditableStatus(status) ? { status: 'draft' } : { errorCode: 'invalid_route_status' };
}

export function applySubmission({ status, ownerId }: ReviewState, userId: string): StatusTransition {
  if (userId !== ownerId) return { errorCode: 'forbidden' };
  return status === 'draft' ? { status: 'in_review' } : { errorCode: 'invalid_route_status' };
}

export function applyReview(
  { status, ownerId, approverIds }: ReviewState,
  reviewerId: string,
  decision: ReviewDecision,
): StatusTransition {
  if (reviewerId === ownerId) return { errorCode: 'self_review' };
  if (status !== 'in_review') return { errorCode: 'invalid_route_status' };
  if (approverIds.includes(reviewerId)) return { errorCode: 'already_reviewed' };
  if (decision === 'reject') return { status: 'rejected' };
  return { status: approverIds.length + 1 >= REQUIRED_APPROVAL_COUNT ? 'published' : 'in_review' };
}
