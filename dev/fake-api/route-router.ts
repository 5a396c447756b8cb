import { routeSummarySchema, townIdSchema, type Route, type SavedRoute } from '@third-exit/core/api';
import { getDistanceM } from '@third-exit/core/geo';
import { TOWN_RADIUS_M } from '@third-exit/server/features/routes/route-queries';
import { requireTown } from '@third-exit/server/features/towns/require-town';
import { ApiError } from '@third-exit/server/http/api-error';
import { parseIdParameter } from '@third-exit/server/http/path-parameters';
import { Router } from 'express';
import type { FakeDependencies } from './dependencies';

/** Serves published and saved routes. */
export function createRouteRouter({ store, geocoder }: FakeDependencies): Router {
  const router = Router();

  router.get('/routes', (request, response) => {
    const town = requireTown(geocoder, townIdSchema.parse(request.query.townId));
    const getStartDistanceM = ({ waypoints }: Route) => getDistanceM(town, waypoints[0]!);
    const routes = [...store.routes.values()]
      .filter(({ status }) => status === 'published')
      .filter((route) => route.townId === town.id || getStartDistanceM(route) <= TOWN_RADIUS_M)
      .sort((first, second) => getStartDistanceM(first) - getStartDistanceM(second));
    response.json(routeSummarySchema.array().parse(routes));
  });

  router.get('/routes/:id', (request, response) => {
    response.json(store.getVisibleRoute(store.getCaller(request), parseIdParameter(request)));
  });

  router.get('/saved-routes', (request, response) => {
    const caller = store.getCaller(request);
    const savedRoutes: SavedRoute[] = store.saves
      .filter(({ userId }) => store.canAccessUser(caller, userId))
      .map(({ userId, routeId }) => ({
        ...routeSummarySchema.parse(store.routes.get(routeId)),
        savedById: userId,
        savedByName: store.users.get(userId)!.displayName,
      }));
    response.json(savedRoutes);
  });

  router.put('/saved-routes/:id', (request, response) => {
    const caller = store.getCaller(request);
    const { id, status, visibility, ownerId } = store.getVisibleRoute(caller, parseIdParameter(request));
    const canSave = visibility === 'private' ? ownerId === caller.id : status === 'published';
    if (!canSave) throw new ApiError('forbidden', 'The route must be published, or a private route of the caller');
    store.insertSave(caller.id, id);
    response.sendStatus(204);
  });

  router.delete('/saved-routes/:id', (request, response) => {
    const caller = store.getCaller(request);
    const routeId = parseIdParameter(request);
    const route = store.routes.get(routeId);
    store.deleteSave(caller.id, routeId);
    if (route?.visibility === 'private' && route.ownerId === caller.id) store.deleteRoute(routeId);
    response.sendStatus(204);
  });

  return router;
}
