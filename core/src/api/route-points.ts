import { z } from 'zod';
import { coordinateSchema, idSchema } from './fields';

const MAX_PROMPT_TEXT_LENGTH = 120;

/** `back` occurs only at a full roundabout that is left by the arm on which it was entered. */
export const directionSchema = z.enum(['left', 'right', 'straight', 'keep_left', 'keep_right', 'back']);
export type Direction = z.infer<typeof directionSchema>;

/** The visible feature by which the driver identifies the point. */
export const landmarkSchema = z.enum([
  'roundabout',
  'mini_roundabout',
  'traffic_lights',
  'end_of_road',
  'stop_sign',
  'crossroads',
  'side_road',
  'slip_road',
  'fork',
  'none',
]);
export type Landmark = z.infer<typeof landmarkSchema>;

/** A route point before it is stored. */
export const manoeuvreSchema = coordinateSchema.extend({
  /** One-based. The last point is the finish. */
  seq: z.int().min(1),
  kind: z.enum(['roundabout', 'junction', 'turn_left', 'turn_right', 'finish']),
  direction: directionSchema,
  landmark: landmarkSchema,
  exitNumber: z.int().min(1).nullable(),
  /** The instruction that is true once no other candidate junction lies before the point. */
  promptText: z.string().max(MAX_PROMPT_TEXT_LENGTH),
  /** Distance along the route to the entry of the junction. */
  offsetM: z.number().min(0),
  /** Distance along the route to the exit of the junction; equals `offsetM` at a single-node junction. */
  exitOffsetM: z.number().min(0),
  /** Change of bearing from approach to departure: negative to the left, positive to the right. */
  turnAngleDeg: z.number(),
  approachSpeedLimitKmh: z.number(),
  /** Ascending route offsets, after the previous point, of the roads on the side of the turn that the route passes. */
  sideRoadOffsetsM: z.array(z.number()),
  /** The road that the point leads onto. It is shown, never spoken. */
  roadName: z.string().nullable(),
});
export type Manoeuvre = z.infer<typeof manoeuvreSchema>;

export const routePointSchema = manoeuvreSchema.extend({ id: idSchema, routeId: idSchema });
export type RoutePoint = z.infer<typeof routePointSchema>;
