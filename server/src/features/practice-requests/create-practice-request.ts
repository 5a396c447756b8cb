import { randomInt, randomUUID } from 'node:crypto';
import {
  DAILY_REQUEST_LIMIT,
  type Notice,
  type PracticeRequest,
  type PracticeRequestBody,
  type User,
} from '@third-exit/core/api';
import { interpretPracticeRequest } from '@third-exit/core/practice';
import type { Pool } from 'pg';
import { executeStatement, runTransaction } from '../../database/query';
import type { AppDependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { Geocoder } from '../../places/geocoder';
import type { BuiltRoute, LoopRequest } from '../../routing/route-builder';
import { getVisibleRoute } from '../routes/route-queries';
import { writeRoute } from '../routes/route-writes';
import { lockCaller } from '../users/user-queries';
import { formatRouteTitle, listResultNotices } from './describe-result';
import {
  deletePendingRequest,
  getDailyUsage,
  insertPendingRequest,
  listRecentGeometries,
  markRequestReady,
  updateRequestState,
  type PracticeRequestRow,
} from './practice-request-queries';
import { resolveStart, type LoopStart } from './resolve-start';

export async function createPracticeRequest(
  dependencies: AppDependencies,
  user: User,
  body: PracticeRequestBody,
): Promise<PracticeRequest> {
  const { pool, geocoder } = dependencies;
  const { parsed, start, notices } = planPracticeRequest(geocoder, user, body);
  const [request, previousGeometries] = await Promise.all([
    reserveRequest(pool, { userId: user.id, text: body.text ?? '', parsed }),
    listRecentGeometries(pool, user.id),
  ]);
  try {
    const seed = body.seed ?? randomInt(2 ** 31);
    const route = await buildLoop(dependencies, request, start, { seed, previousGeometries });
    return await storeResult(pool, request, start, route, [...notices, ...listResultNotices(route, parsed, start)]);
  } catch (error) {
    // Only a completed search counts towards the daily limit.
    await deletePendingRequest(pool, request.id);
    throw error;
  }
}

/** Interprets the body and resolves the start. It throws for a request that is invalid. */
export function planPracticeRequest(
  geocoder: Geocoder,
  user: Pick<User, 'town'>,
  body: PracticeRequestBody,
): Pick<PracticeRequest, 'parsed' | 'notices'> & { start: LoopStart } {
  const isKnownPlace = (text: string) => geocoder.findPlace(text, user.town) !== null;
  const { place, skill, distanceKm, avoid, notices } = interpretPracticeRequest(body, isKnownPlace);
  if (skill === 'dual_carriageways' && avoid.includes('dual_carriageways')) {
    throw new ApiError('conflicting_options', 'skill and avoid cannot both be dual_carriageways');
  }
  const start = resolveStart(geocoder, { position: body.start, place, userTown: user.town });
  return { parsed: { place: start.place, skill, distanceKm, avoid }, start, notices };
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

async function buildLoop(
  { pool, routeBuilder }: AppDependencies,
  request: PracticeRequestRow,
  start: LoopStart,
  variation: Pick<LoopRequest, 'seed' | 'previousGeometries'>,
): Promise<BuiltRoute> {
  const { place, skill, distanceKm, avoid } = request.parsed;
  const result = await routeBuilder.buildLoop({
    start: start.coordinate,
    distanceM: Math.round(distanceKm * 1000),
    skill,
    avoid,
    ...variation,
  });
  if (result.status === 'built') return result.route;
  if (result.status === 'outside_map') {
    throw new ApiError('outside_map', 'The start is outside the imported map', start.isUserPosition ? {} : { place });
  }
  await updateRequestState(pool, request.id, 'failed');
  throw new ApiError('route_not_built', `No legal loop from the start matches distanceKm ${distanceKm}`);
}

function storeResult(
  pool: Pool,
  { id, userId, parsed }: PracticeRequestRow,
  start: LoopStart,
  builtRoute: BuiltRoute,
  notices: Notice[],
): Promise<PracticeRequest> {
  const routeId = randomUUID();
  return runTransaction(pool, async (transaction) => {
    await writeRoute(transaction, {
      id: routeId,
      ownerId: userId,
      visibility: 'private',
      townId: start.townId,
      title: formatRouteTitle(builtRoute, parsed.skill, start),
      avoid: parsed.avoid,
      builtRoute,
    });
    const request = await markRequestReady(transaction, id, { routeId, geometry: builtRoute.geometry, notices });
    return { ...request, route: await getVisibleRoute(transaction, userId, routeId) };
  });
}
