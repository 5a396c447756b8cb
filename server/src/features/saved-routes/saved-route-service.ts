import type { Pool } from 'pg';
import { runTransaction } from '../../database/query';
import { ApiError } from '../../http/api-error';
import { acceptRequestOfRoute } from '../practice-requests/practice-request-queries';
import { lockVisibleRoute } from '../routes/route-queries';
import { lockCaller } from '../users/user-queries';
import { deleteOwnPrivateRoute, deleteSavedRoute, insertSavedRoute } from './saved-route-queries';

/** Saves a published route, or the caller's own private route, which accepts the request that built it. */
export function saveRoute(pool: Pool, callerId: string, routeId: string): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await lockCaller(transaction, callerId);
    const route = await lockVisibleRoute(transaction, callerId, routeId);
    if (route.visibility === 'private' && route.ownerId === callerId) {
      await acceptRequestOfRoute(transaction, routeId);
    } else if (route.status !== 'published') {
      throw new ApiError('forbidden', "Only a published route or the caller's own private route can be saved");
    }
    await insertSavedRoute(transaction, callerId, routeId);
  });
}

/** Removes the save. A private route is reachable only through its owner's save, so it is deleted too. */
export function unsaveRoute(pool: Pool, callerId: string, routeId: string): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await lockCaller(transaction, callerId);
    await deleteSavedRoute(transaction, callerId, routeId);
    await deleteOwnPrivateRoute(transaction, callerId, routeId);
  });
}
