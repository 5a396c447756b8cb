import { z } from 'zod';

const ERROR_CODES = [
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

export const HTTP_STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_sms_code: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  forbidden: 403,
  self_review: 403,
  not_found: 404,
  invalid_link_code: 404,
  role_locked: 409,
  already_reviewed: 409,
  invalid_route_status: 409,
  invalid_request_state: 409,
  payload_too_large: 413,
  waypoint_unreachable: 422,
  route_too_long: 422,
  route_not_built: 422,
  unknown_place: 422,
  town_required: 422,
  outside_map: 422,
  conflicting_options: 422,
  login_locked: 429,
  rate_limited: 429,
  daily_limit_reached: 429,
  internal_error: 500,
  sms_unavailable: 503,
  service_unavailable: 503,
};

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
