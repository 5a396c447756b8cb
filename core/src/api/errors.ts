import { z } from 'zod';

export const ERROR_CODES = [
  'invalid_request',
  'payload_too_large',
  'unauthenticated',
  'invalid_credentials',
  'login_locked',
  'invalid_sms_code',
  'sms_unavailable',
  'rate_limited',
  'forbidden',
  'not_found',
  'invalid_link_code',
  'role_locked',
  'self_review',
  'already_reviewed',
  'invalid_route_status',
  'invalid_request_state',
  'waypoint_unreachable',
  'route_too_long',
  'route_not_built',
  'unknown_place',
  'town_required',
  'outside_map',
  'conflicting_options',
  'daily_limit_reached',
  'service_unavailable',
  'internal_error',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

export const errorResponseSchema = z.object({
  error: z.object({
    // An installed app can be older than the server, so an unknown code still parses.
    code: z.enum(ERROR_CODES).catch('internal_error'),
    message: z.string(),
    /** Zero-based; present for `waypoint_unreachable`. */
    waypointIndex: z.int().optional(),
    /** Present for `unknown_place` and `outside_map`. */
    place: z.string().optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
