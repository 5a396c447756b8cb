import { randomUUID } from 'node:crypto';
import type { DraftBody, Route, RoutePreview, RoutePreviewBody } from '@third-exit/core/api';
import { applyEdit } from '@third-exit/core/reviews';
import type { Pool } from 'pg';
import { runTransaction } from '../../database/query';
import type { AppDependencies } from '../../dependencies';
import { ApiError } from '../../http/api-error';
import type { BuiltRoute, RouteBuilder } from '../../routing/route-builder';
import { deleteRoute, writeRoute } from '../routes/route-writes';
import { requireTown } from '../towns/require-town';
import { deleteReviews } from './review-queries';
import { transitionRoute } from './review-service';

export async function previewRoute(routeBuilder: RouteBuilder, body: RoutePreviewBody): Promise<RoutePreview> {
  const { geometry, distanceM, durationS, skills } = await buildRoute(routeBuilder, body);
  return { geometry, distanceM, durationS, skills };
}

export async function createDraft(
  { pool, geocoder, routeBuilder }: AppDependencies,
  ownerId: string,
  body: DraftBody,
): Promise<Route> {
  requireTown(geocoder, body.townId);
  const builtRoute = await buildRoute(routeBuilder, body);
  return runTransaction(pool, (transaction) =>
    writeRoute(transaction, { ...body, id: randomUUID(), ownerId, visibility: 'public', builtRoute }),
  );
}

export async function editDraft(
  { pool, geocoder, routeBuilder }: AppDependencies,
  callerId: string,
  routeId: string,
  body: DraftBody,
): Promise<Route> {
  requireTown(geocoder, body.townId);
  const builtRoute = await buildRoute(routeBuilder, body);
  return runTransaction(pool, async (transaction) => {
    await transitionRoute(transaction, callerId, routeId, (state) => applyEdit(state, callerId));
    await deleteReviews(transaction, routeId);
    return writeRoute(transaction, { ...body, id: routeId, ownerId: callerId, visibility: 'public', builtRoute });
  });
}

export function deleteDraft(pool: Pool, callerId: string, routeId: string): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await transitionRoute(transaction, callerId, routeId, (state) => applyEdit(state, callerId));
    await deleteRoute(transaction, routeId);
  });
}

export async function buildRoute(
  routeBuilder: RouteBuilder,
  { waypoints, avoid }: RoutePreviewBody,
): Promise<BuiltRoute> {
  const result = await routeBuilder.buildPath({ waypoints, avoid });
  switch (result.status) {
    case 'built':
      return result.route;
    case 'waypoint_unreachable': {
      const { waypointIndex } = result;
      const message = `No legal route reaches waypoint ${waypointIndex + 1} of ${waypoints.length}`;
      throw new ApiError(result.status, message, { waypointIndex });
    }
    case 'outside_map':
      throw new ApiError(result.status, 'waypoints are outside the imported map');
    case 'route_too_long':
      throw new ApiError(result.status, 'The route through waypoints exceeds the maximum length');
    case 'route_not_built':
      throw new ApiError(result.status, 'No legal route passes through waypoints');
  }
}
