import { randomInt, randomUUID } from 'node:crypto';
import { DAILY_REQUEST_LIMIT, type PracticeRequest, type PracticeRequestBody, type User } from '@third-exit/core/api';
import type { Pool } from 'pg';
import { executeStatement, runTransaction } from '../../database/query';
import type { AppDependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import { getVisibleRoute } from '../routes/route-queries';
import { writeRoute } from '../routes/route-writes';
import { lockCaller } from '../users/user-queries';
import { buildPracticeRoute, type PracticeResult } from './build-practice-route';
import { planPracticeRequest } from './plan-practice-request';
import {
  deletePendingRequest,
  getDailyUsage,
  insertPendingRequest,
  listRecentGeometries,
  markRequestReady,
  updateRequestState,
  type PracticeRequestRow,
} from './practice-request-queries';

export async function createPracticeRequest(
  { pool, geocoder, routeBuilder }: AppDependencies,
  user: User,
  body: PracticeRequestBody,
): Promise<PracticeRequest> {
  const plan = planPracticeRequest(geocoder, user, body);
  const [request, previousGeometries] = await Promise.all([
    reserveRequest(pool, { userId: user.id, text: body.text ?? '', parsed: plan.parsed }),
    listRecentGeometries(pool, user.id),
  ]);
  try {
    const seed = body.seed ?? randomInt(2 ** 31);
    const result = await buildPracticeRoute(routeBuilder, plan, { seed, previousGeometries });
    return await storeResult(pool, request, plan.start.townId, result);
  } catch (error) {
    // Only a completed search counts towards the daily limit.
    const isSearchCompleted = error instanceof ApiError && error.code === 'route_not_built';
    if (isSearchCompleted) await updateRequestState(pool, request.id, 'failed');
    else await deletePendingRequest(pool, request.id);
    throw error;
  }
}

/** Inserts the request before the search runs, so that concurrent requests cannot exceed the daily limit. */
function reserveRequest(
  pool: Pool,
  fields: Pick<PracticeRequest, 'userId' | 'text' | 'parsed'>,
): Promise<PracticeRequestRow> {
  return runTransaction(pool, async (transaction) => {
    // The commit need not wait for the disk: the commit that stores the result also flushes this one.
    await executeStatement(transaction, 'SET LOCAL synchronous_commit = off');
    await lockCaller(transaction, fields.userId);
    const { requestCount, remainingS } = await getDailyUsage(transaction, fields.userId);
    if (requestCount >= DAILY_REQUEST_LIMIT) {
      const message = `The limit is ${DAILY_REQUEST_LIMIT} practice requests per day`;
      throw new ApiError('daily_limit_reached', message, { retryAfterS: remainingS });
    }
    return insertPendingRequest(transaction, fields);
  });
}

function storeResult(
  pool: Pool,
  { id, userId }: PracticeRequestRow,
  townId: string,
  { route: builtRoute, title, parsed, notices }: PracticeResult,
): Promise<PracticeRequest> {
  const routeId = randomUUID();
  return runTransaction(pool, async (transaction) => {
    await writeRoute(transaction, {
      id: routeId,
      ownerId: userId,
      visibility: 'private',
      townId,
      title,
      avoid: parsed.avoid,
      builtRoute,
    });
    const request = await markRequestReady(transaction, id, {
      routeId,
      geometry: builtRoute.geometry,
      parsed,
      notices,
    });
    return { ...request, route: await getVisibleRoute(transaction, userId, routeId) };
  });
}
