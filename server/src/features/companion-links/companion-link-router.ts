import { companionLinkBodySchema } from '@third-exit/core/api';
import { Router } from 'express';
import type { AppDependencies } from '../../dependencies';
import { parseIdParameter } from '../../http/path-parameters';
import { getCaller } from '../auth/authentication';
import { listLinks } from './companion-link-queries';
import { createLink, removeLink } from './companion-link-service';

export function createCompanionLinkRouter({ pool }: AppDependencies): Router {
  const router = Router();

  router.get('/companion-links', async (request, response) => {
    response.json(await listLinks(pool, getCaller(request).id));
  });

  router.post('/companion-links', async (request, response) => {
    const { linkCode } = companionLinkBodySchema.parse(request.body);
    response.json(await createLink(pool, getCaller(request).id, linkCode));
  });

  router.delete('/companion-links/:id', async (request, response) => {
    await removeLink(pool, getCaller(request).id, parseIdParameter(request));
    response.sendStatus(204);
  });

  return router;
}
