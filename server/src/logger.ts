import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** Matches SMS codes, phone numbers and coordinates. */
const SENSITIVE_NUMBER_PATTERN = /\d{6,}|\d+\.\d{3,}/g;

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Copies an allowlist of fields, because the others can quote user data, as `detail` of a PostgreSQL error does. */
function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(SENSITIVE_NUMBER_PATTERN, '[number]'),
    cause: serializeError(error.cause),
  };
}
