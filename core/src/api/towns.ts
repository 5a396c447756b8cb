import { z } from 'zod';
import { coordinateSchema, createTextSchema } from './fields';

export const MAX_TOWN_QUERY_LENGTH = 100;

export const townIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

export const townSchema = coordinateSchema.extend({
  id: townIdSchema,
  name: z.string(),
  county: z.string(),
  hasMapData: z.boolean(),
});
export type Town = z.infer<typeof townSchema>;

/** The query of `GET /towns?q=`. An empty `q` lists the largest towns. */
export const townSearchQuerySchema = z.object({
  q: z.string().trim().length(0).or(createTextSchema(MAX_TOWN_QUERY_LENGTH, 'Enter a town.')),
});

const decimalSchema = z.string().trim().min(1).transform(Number);

/** The query of `GET /towns?lat=&lon=`. */
export const townPositionQuerySchema = z.object({ lat: decimalSchema, lon: decimalSchema }).pipe(coordinateSchema);
