import { randomUUID } from 'node:crypto';
import {
  resolveAvoidOptions,
  type AvoidOption,
  type Manoeuvre,
  type Route,
  type RoutePoint,
  type RouteStatus,
  type RouteSummary,
} from '@third-exit/core/api';
import { decodePolyline, encodePolyline, projectToWorld, simplifyCoordinates } from '@third-exit/core/geo';
import type { PoolClient } from 'pg';
import { executeStatement, queryRow, type Queryable } from '../../database/query';
import type { BuiltRoute } from '../../routing/route-builder';
import { ROUTE_SUMMARY_COLUMNS } from './route-queries';

/** The simplification tolerance as a fraction of the route's length: about one point on a card's thumbnail. */
const THUMBNAIL_TOLERANCE_RATIO = 1 / 800;

interface RouteDefinition extends Pick<Route, 'id' | 'townId' | 'title' | 'visibility'> {
  ownerId: string;
  avoid: readonly AvoidOption[];
  builtRoute: BuiltRoute;
}

/** Inserts a draft with its points, or replaces the content of the route that has the same id. */
export async function writeRoute(transaction: PoolClient, definition: RouteDefinition): Promise<Route> {
  const { id, ownerId, visibility, townId, title, builtRoute } = definition;
  const { skills, distanceM, durationS, geometry, facts, waypoints, points } = builtRoute;
  const avoid = resolveAvoidOptions(definition.avoid);
  const coordinates = decodePolyline(geometry);
  const start = projectToWorld(coordinates[0]!);
  const thumbnailGeometry = encodePolyline(simplifyCoordinates(coordinates, distanceM * THUMBNAIL_TOLERANCE_RATIO));

  const contentColumns = `town_id, title, skills, avoid, distance_m, duration_s,
    start_point, geometry, thumbnail_geometry, facts, waypoints, updated_at`;
  const contentValues = '$4, $5, $6, $7, $8, $9, point($10, $11), $12, $13, $14, $15, now()';
  const summary = await queryRow<RouteSummary>(
    transaction,
    `WITH previous_points AS (DELETE FROM route_points WHERE route_id = $1)
     INSERT INTO routes (id, owner_id, visibility, ${contentColumns}) VALUES ($1, $2, $3, ${contentValues})
     ON CONFLICT (id) DO UPDATE SET (${contentColumns}) = (${contentValues})
     RETURNING ${ROUTE_SUMMARY_COLUMNS}`,
    [
      id,
      ownerId,
      visibility,
      townId,
      title,
      skills,
      avoid,
      distanceM,
      durationS,
      start.x,
      start.y,
      geometry,
      thumbnailGeometry,
      JSON.stringify(facts),
      JSON.stringify(waypoints),
    ],
  );
  return { ...summary, geometry, facts, waypoints, points: await insertPoints(transaction, id, points) };
}

export async function updateRouteStatus(database: Queryable, routeId: string, status: RouteStatus): Promise<void> {
  await executeStatement(database, 'UPDATE routes SET status = $2, updated_at = now() WHERE id = $1 AND status <> $2', [
    routeId,
    status,
  ]);
}

export async function deleteRoute(database: Queryable, routeId: string): Promise<void> {
  await executeStatement(database, 'DELETE FROM routes WHERE id = $1', [routeId]);
}

async function insertPoints(
  transaction: PoolClient,
  routeId: string,
  manoeuvres: readonly Manoeuvre[],
): Promise<RoutePoint[]> {
  const points = manoeuvres.map((manoeuvre) => ({ id: randomUUID(), routeId, ...manoeuvre }));
  await executeStatement(
    transaction,
    `INSERT INTO route_points (
       route_id, id, seq, kind, direction, landmark, exit_number, lat, lon, prompt_text, offset_m, exit_offset_m,
       turn_angle_deg, approach_speed_limit_kmh, side_road_offsets_m, road_name
     )
     SELECT $1, point.* FROM json_to_recordset($2) AS point (
       id uuid, seq integer, kind text, direction text, landmark text, "exitNumber" integer, lat float8, lon float8,
       "promptText" text, "offsetM" float8, "exitOffsetM" float8,
       "turnAngleDeg" float8, "approachSpeedLimitKmh" float8, "sideRoadOffsetsM" float8[], "roadName" text
     )`,
    [routeId, JSON.stringify(points)],
  );
  return points;
}
