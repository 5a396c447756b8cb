import type { PracticeRequest } from '@third-exit/core/api';
import type { Pool, PoolClient } from 'pg';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  queryRows,
  runTransaction,
  type Queryable,
} from '../../database/query';

const QUOTA_TIME_ZONE = 'Europe/Dublin';
/** Longer than the longest calendar day, because the daily limit counts these rows. */
const REQUEST_RETENTION = '48 hours';
/** A request that is still pending after this interval belongs to a server that stopped. */
const PENDING_TIMEOUT = '2 minutes';
const RECENT_GEOMETRY_COUNT = 3;

export type PracticeRequestRow = Omit<PracticeRequest, 'route'>;

const REQUEST_COLUMNS = 'id, user_id AS "userId", text, parsed, notices, state, result_route_id AS "resultRouteId"';

/** Returns the number of requests since midnight in Ireland, and the time until the next midnight. */
export function getDailyUsage(
  database: Queryable,
  userId: string,
): Promise<{ requestCount: number; remainingS: number }> {
  return queryRow(
    database,
    `SELECT count(*)::integer AS "requestCount",
       ceil(extract(epoch FROM ((now() AT TIME ZONE $2)::date + 1)::timestamp AT TIME ZONE $2 - now()))::integer
         AS "remainingS"
     FROM practice_requests WHERE user_id = $1 AND created_at >= date_trunc('day', now(), $2)`,
    [userId, QUOTA_TIME_ZONE],
  );
}

export function insertPendingRequest(
  database: Queryable,
  { userId, text, parsed }: Pick<PracticeRequest, 'userId' | 'text' | 'parsed'>,
): Promise<PracticeRequestRow> {
  return queryRow(
    database,
    `INSERT INTO practice_requests (user_id, text, parsed) VALUES ($1, $2, $3) RETURNING ${REQUEST_COLUMNS}`,
    [userId, text, JSON.stringify(parsed)],
  );
}

export async function listRecentGeometries(database: Queryable, userId: string): Promise<string[]> {
  const rows = await queryRows<{ geometry: string }>(
    database,
    `SELECT result_geometry AS geometry FROM practice_requests
     WHERE user_id = $1 AND result_geometry IS NOT NULL ORDER BY created_at DESC LIMIT $2`,
    [userId, RECENT_GEOMETRY_COUNT],
  );
  return rows.map(({ geometry }) => geometry);
}

export function markRequestReady(
  database: Queryable,
  requestId: string,
  {
    routeId,
    geometry,
    parsed,
    notices,
  }: Pick<PracticeRequest, 'parsed' | 'notices'> & { routeId: string; geometry: string },
): Promise<PracticeRequestRow> {
  return queryRow(
    database,
    `UPDATE practice_requests SET state = 'ready', result_route_id = $2, result_geometry = $3, parsed = $4, notices = $5
     WHERE id = $1 RETURNING ${REQUEST_COLUMNS}`,
    [requestId, routeId, geometry, JSON.stringify(parsed), JSON.stringify(notices)],
  );
}

export async function updateRequestState(
  database: Queryable,
  requestId: string,
  state: PracticeRequest['state'],
): Promise<void> {
  await executeStatement(database, 'UPDATE practice_requests SET state = $2 WHERE id = $1', [requestId, state]);
}

export async function acceptRequestOfRoute(database: Queryable, routeId: string): Promise<void> {
  await executeStatement(database, `UPDATE practice_requests SET state = 'accepted' WHERE result_route_id = $1`, [
    routeId,
  ]);
}

export function lockRequest(
  transaction: PoolClient,
  userId: string,
  requestId: string,
): Promise<PracticeRequestRow | null> {
  return queryOptionalRow(
    transaction,
    `SELECT ${REQUEST_COLUMNS} FROM practice_requests WHERE user_id = $1 AND id = $2 FOR UPDATE`,
    [userId, requestId],
  );
}

export async function deletePendingRequest(database: Queryable, requestId: string): Promise<void> {
  await executeStatement(database, `DELETE FROM practice_requests WHERE id = $1 AND state = 'pending'`, [requestId]);
}

/** Deletes expired requests, and the routes of those that were neither accepted nor discarded. */
export function deleteExpiredRequests(pool: Pool): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const requests = await queryRows<Pick<PracticeRequest, 'state' | 'resultRouteId'>>(
      transaction,
      `DELETE FROM practice_requests
       WHERE created_at < now() - $1::interval OR (state = 'pending' AND created_at < now() - $2::interval)
       RETURNING state, result_route_id AS "resultRouteId"`,
      [REQUEST_RETENTION, PENDING_TIMEOUT],
    );
    const abandonedRouteIds = requests.filter(({ state }) => state === 'ready').map((request) => request.resultRouteId);
    await executeStatement(transaction, 'DELETE FROM routes WHERE id = ANY ($1)', [abandonedRouteIds]);
  });
}
