import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './fields';
import { MAX_ROUTE_TITLE_LENGTH } from './routes';

/** A page is longer when further sessions have the same `startedAt` as its last one. */
export const HISTORY_PAGE_SIZE = 30;

const sessionFieldsSchema = z.object({
  id: idSchema,
  routeId: idSchema,
  mode: z.enum(['drive', 'simulation']),
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable().default(null),
  pointsPassed: z.int32().min(0),
  pointsTotal: z.int32().min(1),
});

export const sessionBodySchema = sessionFieldsSchema
  .extend({
    learnerId: idSchema.optional(),
    /** Stored only when the route was removed before the upload. */
    routeTitle: createTextSchema(MAX_ROUTE_TITLE_LENGTH, 'routeTitle must not be empty').optional(),
  })
  .refine(({ pointsPassed, pointsTotal }) => pointsPassed <= pointsTotal, 'pointsPassed must not exceed pointsTotal')
  .refine(
    ({ startedAt, endedAt }) => endedAt === null || Date.parse(endedAt) >= Date.parse(startedAt),
    'endedAt must not precede startedAt',
  );
export type SessionBody = z.infer<typeof sessionBodySchema>;

export const sessionSchema = sessionFieldsSchema.extend({
  userId: idSchema,
  userName: z.string(),
  /** Null once the route is removed. */
  routeId: idSchema.nullable(),
  routeTitle: z.string(),
});
export type Session = z.infer<typeof sessionSchema>;

export const historyQuerySchema = z.object({ before: timestampSchema.optional() });
