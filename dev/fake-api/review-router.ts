import {
  approveBodySchema,
  draftBodySchema,
  rejectBodySchema,
  routePreviewBodySchema,
  routeSummarySchema,
  type Route,
} from '@third-exit/core/api';
import {
  applyEdit,
  applyReview,
  applySubmission,
  type ReviewState,
  type StatusTransition,
} from '@third-exit/core/reviews';
import { buildRoute, previewRoute } from '@third-exit/server/features/reviews/draft-service';
import { requireTown } from '@third-exit/server/features/towns/require-town';
import type { UserRow } from '@third-exit/server/features/users/user-queries';
import { ApiError } from '@third-exit/server/http/api-error';
import { parseIdParameter } from '@third-exit/server/http/path-parameters';
import { Router, type Request } from 'express';
import type { FakeDependencies } from './dependencies';

type StatusRule = (state: ReviewState, callerId: string) => StatusTransition;

const applyApproval: StatusRule = (state, callerId) => applyReview(state, callerId, 'approve');
const applyRejection: StatusRule = (state, callerId) => applyReview(state, callerId, 'reject');

export function createReviewRouter({ store, geocoder, routeBuilder }: FakeDependencies): Router {
  const router = Router();

  function requireReviewer(request: Request): UserRow {
    const caller = store.getCaller(request);
    if (caller.role !== 'reviewer') throw new ApiError('forbidden', `role must be reviewer, received ${caller.role}`);
    return caller;
  }

  function getReviewState({ id, status, ownerId }: Route): ReviewState {
    return { status, ownerId, approverIds: store.approverIdsByRouteId.get(id)! };
  }

  function transitionRoute(request: Request, applyRule: StatusRule): Route {
    const caller = requireReviewer(request);
    const route = store.getVisibleRoute(caller, parseIdParameter(request));
    if (route.visibility === 'private') throw new ApiError('forbidden', 'A private route cannot be edited or reviewed');
    const transition = applyRule(getReviewState(route), caller.id);
    if ('errorCode' in transition) throw new ApiError(transition.errorCode, `Refused while status is ${route.status}`);
    route.status = transition.status;
    return route;
  }

  async function buildDraft(request: Request) {
    const ownerId = requireReviewer(request).id;
    const body = draftBodySchema.parse(request.body);
    requireTown(geocoder, body.townId);
    const fields = { ...body, ownerId, visibility: 'public' as const };
    return { fields, builtRoute: await buildRoute(routeBuilder, body) };
  }

  router.get('/drafts', (request, response) => {
    const { id } = requireReviewer(request);
    const routes = [...store.routes.values()].filter((route) => route.ownerId === id && route.visibility === 'public');
    response.json(routeSummarySchema.array().parse(routes.reverse()));
  });

  router.get('/review-queue', (request, response) => {
    const { id } = requireReviewer(request);
    const routes = [...store.routes.values()].filter((route) => 'status' in applyApproval(getReviewState(route), id));
    response.json(routeSummarySchema.array().parse(routes));
  });

  router.post('/route-previews', async (request, response) => {
    requireReviewer(request);
    response.json(await previewRoute(routeBuilder, routePreviewBodySchema.parse(request.body)));
  });

  router.post('/routes', async (request, response) => {
    const { fields, builtRoute } = await buildDraft(request);
    response.json(store.writeRoute(fields, builtRoute));
  });

  router.put('/routes/:id', async (request, response) => {
    const { fields, builtRoute } = await buildDraft(request);
    const { id } = transitionRoute(request, applyEdit);
    response.json(store.writeRoute({ ...fields, id }, builtRoute));
  });

  router.delete('/routes/:id', (request, response) => {
    store.deleteRoute(transitionRoute(request, applyEdit).id);
    response.sendStatus(204);
  });

  router.post('/routes/:id/submit', (request, response) => {
    response.json(transitionRoute(request, applySubmission));
  });

  router.post('/routes/:id/approve', (request, response) => {
    const { geometry } = approveBodySchema.parse(request.body);
    if (geometry !== undefined && geometry !== store.routes.get(parseIdParameter(request))?.geometry) {
      throw new ApiError('invalid_route_status', 'geometry differs from that of the stored route');
    }
    const route = transitionRoute(request, applyApproval);
    store.approverIdsByRouteId.get(route.id)!.push(store.getCaller(request).id);
    route.approvalCount += 1;
    response.json(route);
  });

  router.post('/routes/:id/reject', (request, response) => {
    const { reason } = rejectBodySchema.parse(request.body);
    const route = transitionRoute(request, applyRejection);
    route.rejectionReason = reason;
    response.json(route);
  });

  return router;
}
