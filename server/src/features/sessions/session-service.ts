import type { Session, SessionBody } from '@third-exit/core/api';
import type { Pool } from 'pg';
import { runTransaction } from '../../database/query';
import { ApiError } from '../../http/api-error';
import { canAccessUser } from '../companion-links/companion-link-queries';
import { lockRouteIfExists } from '../routes/route-queries';
import { upsertSession } from './session-queries';

const REMOVED_ROUTE_TITLE = 'Removed route';

/** Stores a session for the caller, or for `learnerId`. An upload can arrive after its route was removed. */
export function recordSession(pool: Pool, callerId: string, body: SessionBody): Promise<Session> {
  const userId = body.learnerId?.toLowerCase() ?? callerId;
  const companionId = userId === callerId ? null : callerId;
  return runTransaction(pool, async (transaction) => {
    if (companionId !== null && !(await canAccessUser(transaction, companionId, userId))) {
      throw new ApiError('forbidden', `The caller is not a companion of learnerId ${userId}`);
    }
    const route = await lockRouteIfExists(transaction, callerId, body.routeId, 'KEY SHARE');
    const session = await upsertSession(transaction, {
      ...body,
      userId,
      companionId,
      routeId: route?.id ?? null,
      routeTitle: route?.title ?? body.routeTitle ?? REMOVED_ROUTE_TITLE,
    });
    if (!session) throw new ApiError('forbidden', `Another user uploaded the session with id ${body.id}`);
    return session;
  });
}
