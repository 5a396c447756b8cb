/** A failure that the operator can correct. Entry points print its message without a stack trace. */
export class OperatorError extends Error {}

/** Runs an entry point, and exits with status 1 after printing the message of an `OperatorError`. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
