import { createTownRouter } from '@third-exit/server/features/towns/town-router';
import { createErrorHandler, rejectUnknownEndpoint } from '@third-exit/server/http/error-handler';
import cors from 'cors';
import express, { type Express } from 'express';
import { createAuthRouter } from './auth-router';
import type { FakeDependencies } from './dependencies';
import { createPracticeRequestRouter } from './practice-request-router';
import { createReviewRouter } from './review-router';
import { createRouteRouter } from './route-router';
import { createSessionRouter } from './session-router';
import { createUserRouter } from './user-router';

export function createFakeApp(dependencies: FakeDependencies): Express {
  const app = express();
  app.use(cors(), express.json());
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.use('/tiles', dependencies.tileRouter, rejectUnknownEndpoint);
  app.use(createAuthRouter(dependencies));

  // Every router below this line requires a bearer token.
  app.use((request, _response, next) => {
    dependencies.store.getCaller(request);
    next();
  });
  app.use(
    createUserRouter(dependencies),
    createTownRouter(dependencies),
    createRouteRouter(dependencies),
    createReviewRouter(dependencies),
    createPracticeRequestRouter(dependencies),
    createSessionRouter(dependencies),
  );

  app.use(rejectUnknownEndpoint);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
