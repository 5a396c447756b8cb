import type { PracticeRequest } from '@third-exit/core/api';
import type { Pool, PoolClient } from 'pg';
import { runTransaction } from '../../database/query';
import { ApiError } from '../../http/api-error';
import { getVisibleRoute } from '../routes/route-queries';
import { deleteRoute } from '../routes/route-writes';
import { insertSavedRoute } from '../saved-routes/saved-route-queries';
import { lockCaller } from '../users/user-queries';
import { lockRequest, updateRequestState, type PracticeRequestRow } from './practice-request-queries';

export function acceptPracticeRequest(pool: Pool, callerId: string, requestId: string): Promise<PracticeRequest> {
  return runTransaction(pool, async (transaction) => {
    const request = await transitionRequest(transaction, callerId, requestId, 'accepted');
    if (request.resultRouteId === null) throw new ApiError('invalid_request_state', "The request's route was removed");
    await insertSavedRoute(transaction, callerId, request.resultRouteId);
    return { ...request, route: await getVisibleRoute(transaction, callerId, request.resultRouteId) };
  });
}

export function discardPracticeRequest(pool: Pool, callerId: string, requestId: string): Promise<PracticeRequest> {
  return runTransaction(pool, async (transaction) => {
    const request = await transitionRequest(transaction, callerId, requestId, 'discarded');
    if (request.resultRouteId !== null) await deleteRoute(transaction, request.resultRouteId);
    return { ...request, resultRouteId: null, route: null };
  });
}

/** Moves a ready request to `state`. Repeating the same decision succeeds, so that the phone can retry it. */
async function transitionRequest(
  transaction: PoolClient,
  callerId: string,
  requestId: string,
  state: 'accepted' | 'discarded',
): Promise<PracticeRequestRow> {
  // Saving the route locks the route before the request, so both paths lock the user first to prevent a deadlock.
  await lockCaller(transaction, callerId);
  const request = await lockRequest(transaction, callerId, requestId);
  if (!request) throw new ApiError('not_found', `The caller has no practice request with id ${requestId}`);
  if (request.state !== 'ready' && request.state !== state) {
    throw new ApiError('invalid_request_state', `state must be ready, received ${request.state}`);
  }
  await updateRequestState(transaction, requestId, state);
  return { ...request, state };
}
