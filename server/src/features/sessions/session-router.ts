import { historyQuerySchema, sessionBodySchema } from '@third-exit/core/api';
import { Router } from 'express';
import type { AppDependencies } from '../../dependencies';
import { getCaller } from '../auth/authentication';
import { listHistory } from './session-queries';
import { recordSession } from './session-service';

export function createSessionRouter({ pool }: AppDependencies): Router {
  const router = Router();

  router.post('/sessions', async (request, response) => {
    response.json(await recordSession(pool, getCaller(request).id, sessionBodySchema.parse(request.body)));
  });

  router.get('/history', async (request, response) => {
    const { before } = historyQuerySchema.parse(request.query);
    response.json(await listHistory(pool, getCaller(request).id, before));
  });

  return router;
}
