import { coordinateSchema, createTextSchema } from '@third-exit/core/api';
import { Router } from 'express';
import { z } from 'zod';
import type { AppDependencies } from '../../dependencies';

const searchQuerySchema = z.object({ q: z.string().trim().length(0).or(createTextSchema(100, 'Enter a town.')) });
const decimalSchema = z.string().trim().min(1).transform(Number);
const positionQuerySchema = z.object({ lat: decimalSchema, lon: decimalSchema }).pipe(coordinateSchema);

export function createTownRouter({ geocoder }: AppDependencies): Router {
  const router = Router();

  router.get('/towns', ({ query }, response) => {
    if ('lat' in query || 'lon' in query) response.json(geocoder.findNearestTowns(positionQuerySchema.parse(query)));
    else response.json(geocoder.searchTowns(searchQuerySchema.parse(query).q));
  });

  return router;
}
