import type { Route, RouteSummary, Town } from '@third-exit/core/api';
import { offsetCoordinate, projectToWorld } from '@third-exit/core/geo';
import type { PoolClient } from 'pg';
import { queryOptionalRow, queryRow, queryRows, type Queryable } from '../../database/query';
import { formatTimestampSql } from '../../database/timestamps';
import { ApiError } from '../../http/api-error';
import { ACCESSIBLE_USER_IDS } from '../companion-links/companion-link-queries';

export const TOWN_RADIUS_M = 10_000;
const MAX_TOWN_ROUTE_COUNT = 200;

/** The one definition of who can see a route. `$1` is the caller's id. */
const IS_VISIBLE_TO_CALLER = `(
  routes.status = 'published'
  OR routes.owner_id = $1
  OR (routes.visibility = 'private' AND routes.owner_id IN (${ACCESSIBLE_USER_IDS}))
  OR (routes.status IN ('in_review', 'rejected') AND EXISTS (SELECT FROM users WHERE id = $1 AND role = 'reviewer'))
)`;

const COMMON_COLUMNS = `
  routes.id, routes.town_id AS "townId", routes.title, routes.skills, routes.distance_m AS "distanceM",
  routes.duration_s AS "durationS", routes.owner_id AS "ownerId", routes.visibility, routes.status, routes.avoid,
  (SELECT count(*)::integer FROM reviews WHERE route_id = routes.id AND decision = 'approve') AS "approvalCount",
  (SELECT reason FROM reviews WHERE route_id = routes.id AND decision = 'reject') AS "rejectionReason",
  ${formatTimestampSql('routes.created_at')} AS "createdAt"`;

export const ROUTE_SUMMARY_COLUMNS = `${COMMON_COLUMNS}, routes.thumbnail_geometry AS geometry`;

const POINT_COLUMNS = `
  id, route_id AS "routeId", seq, kind, direction, landmark, exit_number AS "exitNumber", lat, lon,
  prompt_text AS "promptText", offset_m AS "offsetM", exit_offset_m AS "exitOffsetM", turn_angle_deg AS "turnAngleDeg",
  approach_speed_limit_kmh AS "approachSpeedLimitKmh", side_road_offsets_m AS "sideRoadOffsetsM", road_name AS "roadName"`;

export type LockedRoute = Pick<Route, 'id' | 'title' | 'ownerId' | 'visibility' | 'status'>;

/**
 * Returns a `Route` as JSON text, which a response can send without parsing it. One statement reads the route and its
 * points, so that they come from the same edit.
 */
export async function getVisibleRouteJson(database: Queryable, callerId: string, routeId: string): Promise<string> {
  const row = await queryOptionalRow<{ json: string }>(
    database,
    `SELECT to_json(route)::text AS json FROM (
       SELECT ${COMMON_COLUMNS}, geometry, facts, waypoints,
         ARRAY(
           SELECT to_json(point)
           FROM (SELECT ${POINT_COLUMNS} FROM route_points WHERE route_id = routes.id) point ORDER BY seq
         ) AS points
       FROM routes WHERE id = $2 AND ${IS_VISIBLE_TO_CALLER}
     ) route`,
    [callerId, routeId],
  );
  if (!row) throw createRouteNotFoundError(routeId);
  return row.json;
}

export async function getVisibleRoute(database: Queryable, callerId: string, routeId: string): Promise<Route> {
  return JSON.parse(await getVisibleRouteJson(database, callerId, routeId)) as Route;
}

/**
 * Locks the route until the transaction ends: `UPDATE` against any change, and `KEY SHARE` against deletion only.
 * Returns null when the route does not exist, and throws `not_found` when the caller cannot see it.
 */
export async function lockRouteIfExists(
  transaction: PoolClient,
  callerId: string,
  routeId: string,
  lockMode: 'UPDATE' | 'KEY SHARE',
): Promise<LockedRoute | null> {
  const route = await queryOptionalRow<LockedRoute & { isVisible: boolean }>(
    transaction,
    `SELECT id, title, owner_id AS "ownerId", visibility, status, ${IS_VISIBLE_TO_CALLER} AS "isVisible"
     FROM routes WHERE id = $2 FOR ${lockMode}`,
    [callerId, routeId],
  );
  if (route && !route.isVisible) throw createRouteNotFoundError(routeId);
  return route;
}

/** Locks the route for a change. A missing route and a hidden one give the same error. */
export async function lockVisibleRoute(
  transaction: PoolClient,
  callerId: string,
  routeId: string,
): Promise<LockedRoute> {
  const route = await lockRouteIfExists(transaction, callerId, routeId, 'UPDATE');
  if (!route) throw createRouteNotFoundError(routeId);
  return route;
}

/** Returns the published routes that belong to the town or start near it, nearest start first. */
export function listTownRoutes(database: Queryable, town: Town): Promise<RouteSummary[]> {
  const centre = projectToWorld(town);
  const radius = projectToWorld(offsetCoordinate(town, 90, TOWN_RADIUS_M)).x - centre.x;
  return queryRows(
    database,
    `WITH nearby_routes AS (
       SELECT id FROM routes WHERE status = 'published' AND start_point <@ circle(point($2, $3), $4)
       ORDER BY start_point <-> point($2, $3) LIMIT ${MAX_TOWN_ROUTE_COUNT}
     ), distant_town_routes AS (
       SELECT id FROM routes WHERE status = 'published' AND town_id = $1 AND start_point <-> point($2, $3) > $4
     )
     SELECT ${ROUTE_SUMMARY_COLUMNS} FROM routes
     WHERE id = ANY (ARRAY(TABLE nearby_routes UNION ALL TABLE distant_town_routes))
     ORDER BY start_point <-> point($2, $3), distance_m, id LIMIT ${MAX_TOWN_ROUTE_COUNT}`,
    [town.id, centre.x, centre.y, radius],
  );
}

export async function getPublishedRoutesVersion(database: Queryable): Promise<number> {
  const { version } = await queryRow<{ version: number }>(database, 'SELECT version FROM published_routes_version');
  return version;
}

export function createRouteNotFoundError(routeId: string): ApiError {
  return new ApiError('not_found', `No route with id ${routeId} is visible to the caller`);
}
