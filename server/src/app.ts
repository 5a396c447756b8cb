import express, { type Express } from 'express';
import helmet from 'helmet';
import { executeStatement } from './database/query';
import type { AppDependencies } from './dependencies';
import { createAuthRouter } from './features/auth/auth-router';
import { createAuthenticator, getCaller } from './features/auth/authentication';
import { createCompanionLinkRouter } from './features/companion-links/companion-link-router';
import { createDeletionRouter } from './features/deletion/deletion-router';
import { createPracticeRequestRouter } from './features/practice-requests/practice-request-router';
import { createReviewRouter } from './features/reviews/review-router';
import { createRouteRouter } from './features/routes/route-router';
import { createSavedRouteRouter } from './features/saved-routes/saved-route-router';
import { createSessionRouter } from './features/sessions/session-router';
import { createTownRouter } from './features/towns/town-router';
import { createUserRouter } from './features/users/user-router';
import { createErrorHandler, rejectUnknownEndpoint } from './http/error-handler';
import { createRateLimiter } from './http/rate-limits';
import { createRequestLogger } from './http/request-logger';

const MAX_BODY_SIZE = '32kb';

export function createApp(dependencies: AppDependencies): Express {
  const { pool, logger } = dependencies;
  const app = express();
  app.set('trust proxy', dependencies.trustProxyHops);
  // API responses are not cached and tiles set their own ETag, so hashing each body would gain nothing.
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet(), ...dependencies.middleware);
  // Tiles have no rate limit, because the iOS map would cache the body of a 429 as a tile. The render queue is bounded.
  app.use('/tiles', dependencies.tileRouter, rejectUnknownEndpoint);
  app.use(createRateLimiter('requestsPerAddress'));

  // The phone's HTTP cache must not keep one user's responses for the next user.
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  // The server listens only after the map data has loaded, so the database is the one dependency to check.
  app.get('/health', async (_request, response) => {
    await executeStatement(pool, 'SELECT 1');
    response.json({ status: 'ok' });
  });
  app.use(express.json({ limit: MAX_BODY_SIZE }));
  app.use(createAuthRouter(dependencies));

  // Every router below this line requires a bearer token.
  app.use(createAuthenticator(pool));
  const limitWrites = createRateLimiter('writesPerUser', (request) => getCaller(request).id);
  app.use((request, response, next) => (request.method === 'GET' ? next() : limitWrites(request, response, next)));
  app.use(
    createRouteRouter(dependencies),
    createSessionRouter(dependencies),
    createUserRouter(dependencies),
    createSavedRouteRouter(dependencies),
    createTownRouter(dependencies),
    createCompanionLinkRouter(dependencies),
    createPracticeRequestRouter(dependencies),
    createReviewRouter(dependencies),
    createDeletionRouter(dependencies),
  );

  app.use(rejectUnknownEndpoint);
  app.use(createErrorHandler(logger));
  return app;
}
