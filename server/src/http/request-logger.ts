import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern instead of the URL, because a query string or a tile address can reveal a position. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('close', () => {
      const { method } = request;
      const route: unknown = request.route?.path;
      const durationMs = Math.round(performance.now() - startTimeMs);
      if (response.writableEnded) {
        logger.info({ method, route, status: response.statusCode, durationMs }, 'Request completed');
      } else {
        logger.info({ method, route, durationMs }, 'Request aborted');
      }
    });
    next();
  };
}
