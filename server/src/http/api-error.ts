import type { ErrorCode, ErrorResponse } from '@third-exit/core/api';

interface ApiErrorDetails extends Omit<ErrorResponse['error'], 'code' | 'message'> {
  /** Sent as the Retry-After header. */
  retryAfterS?: number;
}

/** An expected failure. The error handler sends it with the HTTP status of its code. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}
