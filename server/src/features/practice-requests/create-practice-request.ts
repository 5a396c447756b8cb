import { randomInt, randomUUID } from 'node:crypto';
import { DAILY_REQUEST_LIMIT, type PracticeRequest, type PracticeRequestBody, type User } from '@third-exit/core/api';
import type { Pool } from 'pg';
import { runTransaction, type Queryable } from '../../database/query';
import type { AppDependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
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
  const [previousGeometries] = await Promise.all([
    listRecentGeometries(pool, user.id),
    assertUnderDailyLimit(pool, user.id),
  ]);

  // The worker searches while PostgreSQL commits the reservation. A refused reservation discards the result.
  const search = buildPracticeRoute(routeBuilder, plan, { seed: body.seed ?? randomInt(2 ** 31), previousGeometries });
  const reservation = reserveRequest(pool, { userId: user.id, text: body.text ?? '', parsed: plan.parsed });
  await Promise.allSettled([search, reservation]);

  const request = await reservation;
  try {
    return await storeResult(pool, request, plan.start.townId, await search);
  } catch (error) {
    // Only a completed search counts towards the daily limit.
    const isSearchCompleted = error instanceof ApiError && error.code === 'route_not_built';
    if (isSearchCompleted) await updateRequestState(pool, request.id, 'failed');
    else await deletePendingRequest(pool, request.id);
    throw error;
  }
}

async function assertUnderDailyLimit(database: Queryable, userId: string): Promise<void> {
  const { requestCount, remainingS } = await getDailyUsage(database, userId);
  if (requestCount < DAILY_REQUEST_LIMIT) return;
  const message = `The limit is ${DAILY_REQUEST_LIMIT} practice requests per day`;
  throw new ApiError('daily_limit_reached', message, { retryAfterS: remainingS });
}

/** Counts and inserts under a lock on the user, so that concurrent requests cannot exceed the daily limit. */
function reserveRequest(
  pool: Pool,
  fields: Pick<PracticeRequest, 'userId' | 'text' | 'parsed'>,
): Promise<PracticeRequestRow> {
  return runTransaction(pool, async (transaction) => {
    await lockCaller(transaction, fields.userId);
    await assertUnderDailyLimit(transaction, fields.userId);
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
    const route = await writeRoute(transaction, {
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
    return { ...request, route };
  });
}
