import { townPositionQuerySchema, townSearchQuerySchema } from '@third-exit/core/api';
import { Router } from 'express';
import type { AppDependencies } from '../../dependencies';

export function createTownRouter({ geocoder }: Pick<AppDependencies, 'geocoder'>): Router {
  const router = Router();

  router.get('/towns', ({ query }, response) => {
    const towns =
      'lat' in query || 'lon' in query
        ? geocoder.findNearestTowns(townPositionQuerySchema.parse(query))
        : geocoder.searchTowns(townSearchQuerySchema.parse(query).q);
    response.json(towns);
  });

  return router;
}
