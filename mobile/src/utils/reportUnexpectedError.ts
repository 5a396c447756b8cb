import type { CrashReporter } from '../platform/crashReporter';
import { ApiError } from '../services/api/apiError';

/** Records an error that indicates a defect. Refused requests and network failures are normal, and are skipped. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  const isExpected = error instanceof ApiError && error.code !== 'invalid_response';
  if (!isExpected) crashReporter.recordError(error);
}
