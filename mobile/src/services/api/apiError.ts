import type { ErrorCode, ErrorResponse } from '@third-exit/core/api';

/** The server's codes, and those for a request that got no valid response. */
export type ApiErrorCode = ErrorCode | 'network_unavailable' | 'timeout' | 'invalid_response';

interface ApiErrorDetails extends Omit<ErrorResponse['error'], 'code' | 'message'> {
  /** The response's Retry-After header. */
  retryAfterS?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Returns true when the server did not decide on the request, so that stored data remains the best answer. */
export function isUnreachableError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'network_unavailable',
    'timeout',
    'invalid_response',
    'rate_limited',
    'service_unavailable',
    'internal_error',
  );
}
