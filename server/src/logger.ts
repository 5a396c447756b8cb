import { destination, pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

const MIN_WRITE_SIZE_BYTES = 8 * 1024;
const MAX_BUFFER_SIZE_BYTES = 16 * 1024 * 1024;
const FLUSH_INTERVAL_MS = 200;
/** Matches SMS codes, phone numbers and coordinates. */
const SENSITIVE_NUMBER_PATTERN = /\d{6,}|\d+\.\d{3,}/g;

/** Writes to stdout in batches and off the main thread, so that a stalled log reader cannot block requests. */
export function createBufferedDestination(): DestinationStream {
  return destination({
    sync: false,
    minLength: MIN_WRITE_SIZE_BYTES,
    maxLength: MAX_BUFFER_SIZE_BYTES,
    periodicFlush: FLUSH_INTERVAL_MS,
  });
}

export function createLogger(level: LevelWithSilent, stream?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, stream);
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
