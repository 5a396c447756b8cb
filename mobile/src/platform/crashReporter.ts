export interface CrashReporter {
  /** Records a non-fatal error. It never throws, and sends no personal data. */
  recordError(error: unknown): void;
}
