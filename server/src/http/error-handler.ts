import { HTTP_STATUS_BY_ERROR_CODE } from '@third-exit/core/api';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';
import { DatabaseUnavailableError, isForeignKeyViolation } from '../database/query';
import { ApiError } from './api-error';

const MAX_REPORTED_ISSUE_COUNT = 5;

export function rejectUnknownEndpoint(): never {
  throw new ApiError('not_found', 'No endpoint matches the method and path');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { code, message, details } = convertToApiError(error);
    const { retryAfterS, ...fields } = details;
    const status = HTTP_STATUS_BY_ERROR_CODE[code];
    if (status >= 500 && !(error instanceof ApiError)) logger.error({ error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (retryAfterS !== undefined) response.set('Retry-After', String(retryAfterS));
    response.status(status).set('Cache-Control', 'no-store').type('json');
    response.json({ error: { code, message, ...fields } });
  };
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) return new ApiError('invalid_request', formatIssues(error));
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError('service_unavailable', 'The database is unavailable', { retryAfterS: 5 });
  }
  if (isForeignKeyViolation(error)) return new ApiError('not_found', 'A referenced record was deleted concurrently');
  if (isClientHttpError(error)) {
    return new ApiError(error.status === 413 ? 'payload_too_large' : 'invalid_request', error.message);
  }
  return new ApiError('internal_error', 'Internal server error');
}

function formatIssues({ issues }: ZodError): string {
  return issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${path.join('.') || 'request'}: ${message}`)
    .join('; ');
}

/** Express and its body parser give their errors a 4xx `status`. */
function isClientHttpError(error: unknown): error is Error & { status: number } {
  if (!(error instanceof Error && 'status' in error && typeof error.status === 'number')) return false;
  return error.status >= 400 && error.status < 500;
}
