import { updateUserBodySchema } from '@third-exit/core/api';
import { Router } from 'express';
import type { AppDependencies } from '../../dependencies';
import { getCaller } from '../auth/authentication';
import { formatUser, updateProfile } from './user-service';

export function createUserRouter(dependencies: AppDependencies): Router {
  const router = Router();

  router.get('/me', (request, response) => {
    response.json(formatUser(dependencies.geocoder, getCaller(request)));
  });

  router.patch('/me', async (request, response) => {
    response.json(await updateProfile(dependencies, getCaller(request).id, updateUserBodySchema.parse(request.body)));
  });

  return router;
}
