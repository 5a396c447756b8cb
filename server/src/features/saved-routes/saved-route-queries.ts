import type { SavedRoute } from '@third-exit/core/api';
import { executeStatement, queryRows, type Queryable } from '../../database/query';
import { ACCESSIBLE_USER_IDS } from '../companion-links/companion-link-queries';
import { ROUTE_SUMMARY_COLUMNS } from '../routes/route-queries';

/** Returns the saves of the caller and their learners, newest first. */
export function listSavedRoutes(database: Queryable, callerId: string): Promise<SavedRoute[]> {
  return queryRows(
    database,
    `SELECT ${ROUTE_SUMMARY_COLUMNS}, users.id AS "savedById", users.display_name AS "savedByName"
     FROM (${ACCESSIBLE_USER_IDS}) accessible_user
     JOIN users ON users.id = accessible_user.id
     JOIN saved_routes ON saved_routes.user_id = users.id
     JOIN routes ON routes.id = saved_routes.route_id
     ORDER BY saved_routes.created_at DESC`,
    [callerId],
  );
}

export async function insertSavedRoute(database: Queryable, userId: string, routeId: string): Promise<void> {
  await executeStatement(
    database,
    'INSERT INTO saved_routes (user_id, route_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, routeId],
  );
}

export async function deleteSavedRoute(database: Queryable, userId: string, routeId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM saved_routes WHERE user_id = $1 AND route_id = $2', [userId, routeId]);
}

export async function deleteOwnPrivateRoute(database: Queryable, ownerId: string, routeId: string): Promise<void> {
  await executeStatement(database, `DELETE FROM routes WHERE owner_id = $1 AND id = $2 AND visibility = 'private'`, [
    ownerId,
    routeId,
  ]);
}
