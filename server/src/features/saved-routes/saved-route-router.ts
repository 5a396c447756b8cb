import { Router } from 'express';
import type { AppDependencies } from '../../dependencies';
import { parseIdParameter } from '../../http/path-parameters';
import { getCaller } from '../auth/authentication';
import { listSavedRoutes } from './saved-route-queries';
import { saveRoute, unsaveRoute } from './saved-route-service';

export function createSavedRouteRouter({ pool }: AppDependencies): Router {
  const router = Router();

  router.get('/saved-routes', async (request, response) => {
    response.json(await listSavedRoutes(pool, getCaller(request).id));
  });

  router.put('/saved-routes/:id', async (request, response) => {
    await saveRoute(pool, getCaller(request).id, parseIdParameter(request));
    response.sendStatus(204);
  });

  router.delete('/saved-routes/:id', async (request, response) => {
    await unsaveRoute(pool, getCaller(request).id, parseIdParameter(request));
    response.sendStatus(204);
  });

  return router;
}
