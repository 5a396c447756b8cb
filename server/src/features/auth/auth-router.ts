import { loginBodySchema, registerBodySchema, resetPasswordBodySchema, smsCodeBodySchema } from '@third-exit/core/api';
import { Router } from 'express';
import type { AppDependencies } from '../../dependencies';
import { createRateLimiter } from '../../http/rate-limits';
import { logInUser, registerUser, resetPassword } from './auth-service';
import { getBearerToken } from './authentication';
import { sendSmsCode } from './sms-codes';
import { deleteInstallationTokens } from './token-queries';

export function createAuthRouter(dependencies: AppDependencies): Router {
  const router = Router();
  router.use('/auth', createRateLimiter('authRequestsPerAddress'));

  router.post('/auth/sms-code', createRateLimiter('smsCodesPerAddress'), async (request, response) => {
    await sendSmsCode(dependencies, smsCodeBodySchema.parse(request.body));
    response.sendStatus(204);
  });

  router.post('/auth/register', async (request, response) => {
    response.json(await registerUser(dependencies, registerBodySchema.parse(request.body)));
  });

  router.post('/auth/login', async (request, response) => {
    response.json(await logInUser(dependencies, loginBodySchema.parse(request.body)));
  });

  router.post('/auth/reset', async (request, response) => {
    await resetPassword(dependencies, resetPasswordBodySchema.parse(request.body));
    response.sendStatus(204);
  });

  router.post('/auth/logout', async (request, response) => {
    const token = getBearerToken(request);
    if (token !== null) await deleteInstallationTokens(dependencies.pool, token);
    response.sendStatus(204);
  });

  return router;
}
