import { HISTORY_PAGE_SIZE, type Session } from '@third-exit/core/api';
import { queryOptionalRow, queryRows, type Queryable } from '../../database/query';
import { formatTimestampSql } from '../../database/timestamps';
import { ACCESSIBLE_USER_IDS } from '../companion-links/companion-link-queries';

const SESSION_COLUMNS = `
  sessions.id, user_id AS "userId", (SELECT display_name FROM users WHERE id = user_id) AS "userName",
  route_id AS "routeId", route_title AS "routeTitle", mode, ${formatTimestampSql('started_at')} AS "startedAt",
  ${formatTimestampSql('ended_at')} AS "endedAt", points_passed AS "pointsPassed", points_total AS "pointsTotal"`;

/**
 * Inserts the session, or advances its progress and end time. Neither moves backwards, because a retried upload can
 * arrive after a newer one. Returns null when another user uploaded the session that has this id.
 */
export function upsertSession(
  database: Queryable,
  session: Omit<Session, 'userName'> & { companionId: string | null },
): Promise<Session | null> {
  const { id, userId, companionId, routeId, routeTitle, mode, pointsPassed, pointsTotal } = session;
  const startedAt = new Date(session.startedAt);
  const endedAt = session.endedAt === null ? null : new Date(session.endedAt);
  return queryOptionalRow(
    database,
    `INSERT INTO sessions (
       id, user_id, companion_id, route_id, route_title, mode, started_at, ended_at, points_passed, points_total
     )
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (id) DO UPDATE SET
       points_passed = least(greatest(sessions.points_passed, excluded.points_passed), sessions.points_total),
       ended_at = CASE WHEN excluded.ended_at >= coalesce(sessions.ended_at, sessions.started_at)
         THEN excluded.ended_at ELSE sessions.ended_at END
     WHERE sessions.user_id = excluded.user_id AND sessions.companion_id IS NOT DISTINCT FROM excluded.companion_id
     RETURNING ${SESSION_COLUMNS}`,
    [id, userId, companionId, routeId, routeTitle, mode, startedAt, endedAt, pointsPassed, pointsTotal],
  );
}

/**
 * Returns a page of the sessions of the caller and their learners, newest first. WITH TIES keeps sessions that have
 * the same start time on one page, so a cursor that is only a timestamp skips none.
 */
export function listHistory(database: Queryable, callerId: string, before?: string): Promise<Session[]> {
  const firstPage = `ORDER BY started_at DESC FETCH FIRST ${HISTORY_PAGE_SIZE} ROWS WITH TIES`;
  return queryRows(
    database,
    `SELECT ${SESSION_COLUMNS} FROM (
       SELECT user_page.* FROM (${ACCESSIBLE_USER_IDS}) accessible_user,
         LATERAL (SELECT * FROM sessions WHERE user_id = accessible_user.id AND started_at < $2 ${firstPage}) user_page
       ${firstPage}
     ) sessions
     ORDER BY started_at DESC, id`,
    [callerId, before === undefined ? 'infinity' : new Date(before)],
  );
}
