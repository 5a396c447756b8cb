/** Resolves on the first SIGINT or SIGTERM. Later signals are ignored, because npm forwards the terminal's signal. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
