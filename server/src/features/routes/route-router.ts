import { townIdSchema } from '@third-exit/core/api';
import { Router } from 'express';
import { z } from 'zod';
import type { AppDependencies } from '../../dependencies';
import { parseIdParameter } from '../../http/path-parameters';
import { getCaller } from '../auth/authentication';
import { requireTown } from '../towns/require-town';
import { getVisibleRouteJson } from './route-queries';
import { createTownRouteCache } from './town-route-cache';

const townRoutesQuerySchema = z.object({ townId: townIdSchema });

export function createRouteRouter({ pool, geocoder }: AppDependencies): Router {
  const townRouteCache = createTownRouteCache(pool);
  const router = Router();

  router.get('/routes', async (request, response) => {
    const { townId } = townRoutesQuerySchema.parse(request.query);
    response.type('json').send(await townRouteCache.getRoutesJson(requireTown(geocoder, townId)));
  });

  router.get('/routes/:id', async (request, response) => {
    response.type('json').send(await getVisibleRouteJson(pool, getCaller(request).id, parseIdParameter(request)));
  });

  return router;
}
