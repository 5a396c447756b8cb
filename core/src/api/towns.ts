import { z } from 'zod';
import { coordinateSchema } from './fields';

export const townIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

export const townSchema = coordinateSchema.extend({
  id: townIdSchema,
  name: z.string(),
  county: z.string(),
  hasMapData: z.boolean(),
});
export type Town = z.infer<typeof townSchema>;
