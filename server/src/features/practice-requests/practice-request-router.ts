import { practiceRequestBodySchema } from '@third-exit/core/api';
import { Router } from 'express';
import type { AppDependencies } from '../../dependencies';
import { parseIdParameter } from '../../http/path-parameters';
import { getCaller } from '../auth/authentication';
import { formatUser } from '../users/user-service';
import { createPracticeRequest } from './create-practice-request';
import { acceptPracticeRequest, discardPracticeRequest } from './decide-practice-request';

export function createPracticeRequestRouter(dependencies: AppDependencies): Router {
  const { pool, geocoder } = dependencies;
  const router = Router();

  router.post('/practice-requests', async (request, response) => {
    const body = practiceRequestBodySchema.parse(request.body);
    response.json(await createPracticeRequest(dependencies, formatUser(geocoder, getCaller(request)), body));
  });

  router.post('/practice-requests/:id/accept', async (request, response) => {
    response.json(await acceptPracticeRequest(pool, getCaller(request).id, parseIdParameter(request)));
  });

  router.post('/practice-requests/:id/discard', async (request, response) => {
    response.json(await discardPracticeRequest(pool, getCaller(request).id, parseIdParameter(request)));
  });

  return router;
}
