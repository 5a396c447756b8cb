import { Router } from 'express';
import type { AppDependencies } from '../../dependencies';
import { getCaller } from '../auth/authentication';
import { requestDeletion } from './deletion-service';

export function createDeletionRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.post('/deletion-requests', async (request, response) => {
    response.json(await requestDeletion(dependencies, getCaller(request).id));
  });

  return router;
}
