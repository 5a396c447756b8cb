import { approveBodySchema, draftBodySchema, rejectBodySchema, routePreviewBodySchema } from '@third-exit/core/api';
import { Router } from 'express';
import type { AppDependencies } from '../../dependencies';
import { parseIdParameter } from '../../http/path-parameters';
import { requireReviewer } from '../auth/authentication';
import { createDraft, deleteDraft, editDraft, previewRoute } from './draft-service';
import { listDrafts, listReviewQueue } from './review-queries';
import { reviewRoute, submitRoute } from './review-service';

export function createReviewRouter(dependencies: AppDependencies): Router {
  const { pool, routeBuilder } = dependencies;
  const router = Router();

  router.get('/drafts', async (request, response) => {
    response.json(await listDrafts(pool, requireReviewer(request).id));
  });

  router.get('/review-queue', async (request, response) => {
    response.json(await listReviewQueue(pool, requireReviewer(request).id));
  });

  router.post('/route-previews', async (request, response) => {
    requireReviewer(request);
    response.json(await previewRoute(routeBuilder, routePreviewBodySchema.parse(request.body)));
  });

  router.post('/routes', async (request, response) => {
    const reviewer = requireReviewer(request);
    response.json(await createDraft(dependencies, reviewer.id, draftBodySchema.parse(request.body)));
  });

  router.put('/routes/:id', async (request, response) => {
    const reviewer = requireReviewer(request);
    const body = draftBodySchema.parse(request.body);
    response.json(await editDraft(dependencies, reviewer.id, parseIdParameter(request), body));
  });

  router.delete('/routes/:id', async (request, response) => {
    await deleteDraft(pool, requireReviewer(request).id, parseIdParameter(request));
    response.sendStatus(204);
  });

  router.post('/routes/:id/submit', async (request, response) => {
    response.json(await submitRoute(pool, requireReviewer(request).id, parseIdParameter(request)));
  });

  router.post('/routes/:id/approve', async (request, response) => {
    const reviewer = requireReviewer(request);
    const { geometry } = approveBodySchema.parse(request.body);
    response.json(await reviewRoute(pool, reviewer.id, parseIdParameter(request), { decision: 'approve', geometry }));
  });

  router.post('/routes/:id/reject', async (request, response) => {
    const reviewer = requireReviewer(request);
    const { reason } = rejectBodySchema.parse(request.body);
    response.json(await reviewRoute(pool, reviewer.id, parseIdParameter(request), { decision: 'reject', reason }));
  });

  return router;
}
