import { z } from 'zod';
import { coordinateSchema, createTextSchema, idSchema } from './fields';
import { avoidOptionSchema, routeSchema, skillSchema } from './routes';

export const MAX_REQUEST_TEXT_LENGTH = 300;
export const MIN_DISTANCE_KM = 2;
export const MAX_DISTANCE_KM = 40;
export const DEFAULT_DISTANCE_KM = 10;
export const DAILY_REQUEST_LIMIT = 10;

/** A structured field overrides the same value in `text`, and `start` overrides any place. */
export const practiceRequestBodySchema = z
  .object({
    text: createTextSchema(MAX_REQUEST_TEXT_LENGTH, 'Describe the practice you want.'),
    place: createTextSchema(100, 'Enter a place.'),
    skill: skillSchema,
    distanceKm: z.number().min(0),
    avoid: z.array(avoidOptionSchema),
    start: coordinateSchema,
    /** Seeds the loop search. The default is random. */
    seed: z.int32(),
  })
  .partial();
export type PracticeRequestBody = z.infer<typeof practiceRequestBodySchema>;

/** A difference between the request and the result. `message` is in the user's words. */
export const noticeSchema = z.object({
  code: z.enum(['distance_clamped', 'distance_differs', 'skill_unavailable', 'unsupported_option', 'start_moved']),
  message: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const practiceRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  text: z.string(),
  parsed: z.object({
    place: z.string(),
    skill: skillSchema.nullable(),
    distanceKm: z.number(),
    /** Present when the text gives a duration, from which `distanceKm` is derived. */
    durationMin: z.number().optional(),
    avoid: z.array(avoidOptionSchema),
  }),
  resultRouteId: idSchema.nullable(),
  state: z.enum(['pending', 'ready', 'accepted', 'discarded', 'failed']),
  route: routeSchema.nullable(),
  notices: z.array(noticeSchema),
});
export type PracticeRequest = z.infer<typeof practiceRequestSchema>;
