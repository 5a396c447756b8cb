import { DAILY_REQUEST_LIMIT } from '@third-exit/core/api';
import { ApiError, type ApiErrorCode, hasErrorCode } from '../services/api/apiError';
import { formatCount } from './format';

export const ERROR_MESSAGES: Record<ApiErrorCode, string> = {
  network_unavailable: "Can't connect. Check your Wi-Fi or mobile data, then try again.",
  timeout: 'That took too long. Check your signal, then try again.',
  invalid_response: "Third Exit isn't available right now. Try again in a moment.",
  service_unavailable: "Third Exit isn't available right now. Try again in a moment.",
  internal_error: 'Something went wrong. Please try again.',
  invalid_request: "Something there doesn't look right. Check it and try again.",
  payload_too_large: "That's too long. Shorten it and try again.",
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  unauthenticated: 'You were signed out. Sign in again to carry on.',
  forbidden: "Your account isn't allowed to do that.",
  not_found: "That's no longer available.",

  invalid_credentials: 'Number or password incorrect',
  login_locked: 'Too many tries. Sign-in is locked for 15 minutes.',
  invalid_sms_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  sms_unavailable: "We couldn't send the text. Try again in a moment.",
  invalid_link_code: "That code doesn't match a learner. Ask them to check it in Settings.",
  role_locked: "Your role can't be changed now.",

  self_review: "You can't review your own route. Two other reviewers need to check it.",
  already_reviewed: "You've already reviewed this route.",
  invalid_route_status: 'This route has changed since you opened it. Go back and open it again.',
  waypoint_unreachable: "A waypoint can't be reached on roads open to learners. Move it or remove it.",
  route_too_long: 'That route is too long. Move the waypoints closer together.',

  invalid_request_state: 'This route was already accepted or discarded, or it has expired.',
  route_not_built: "Couldn't build that route — try a nearby place or shorter distance.",
  unknown_place: "We couldn't find that place.",
  town_required: 'Choose your town first, or name a place.',
  outside_map: "We don't have a map of that area yet.",
  conflicting_options: "You can't practise dual carriageways and avoid them too. Choose one or the other.",
  daily_limit_reached: `You've used today's ${DAILY_REQUEST_LIMIT} requests. You can ask again tomorrow.`,
};

/** Returns the user's words for any thrown value. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return ERROR_MESSAGES.internal_error;
  const { place, waypointIndex, retryAfterS } = error.details;
  if (error.code === 'rate_limited' && retryAfterS) return `Too many tries. Try again in ${formatDelay(retryAfterS)}.`;
  if (error.code === 'login_locked' && retryAfterS) {
    return `Too many tries. Sign-in is locked for ${formatDelay(retryAfterS)}.`;
  }
  if (error.code === 'waypoint_unreachable' && waypointIndex !== undefined) {
    return `Waypoint ${waypointIndex + 1} can't be reached on roads open to learners. Move it or remove it.`;
  }
  if (error.code === 'unknown_place' && place) {
    return `We couldn't find “${place}”.`;
  }
  if (error.code === 'outside_map' && place) return `We don't have a map of ${place} yet.`;
  return ERROR_MESSAGES[error.code];
}

/** Returns the failure message of Ask for a practice, preceded by the cause when that is the place. */
export function getPracticeErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'timeout', 'internal_error')) return ERROR_MESSAGES.route_not_built;
  const message = getErrorMessage(error);
  return hasErrorCode(error, 'unknown_place', 'outside_map') ? `${message} ${ERROR_MESSAGES.route_not_built}` : message;
}

/** Returns "15 minutes", "3 hours" or "5 days". It rounds up, so that a retry after that time succeeds. */
function formatDelay(delayS: number): string {
  const minuteCount = Math.ceil(delayS / 60);
  if (minuteCount < 60) return formatCount(minuteCount, 'minute');
  const hourCount = Math.ceil(minuteCount / 60);
  return hourCount <= 24 ? formatCount(hourCount, 'hour') : formatCount(Math.ceil(hourCount / 24), 'day');
}
