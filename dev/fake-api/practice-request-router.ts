import { randomInt, randomUUID } from 'node:crypto';
import { practiceRequestBodySchema, type PracticeRequest } from '@third-exit/core/api';
import { buildPracticeRoute } from '@third-exit/server/features/practice-requests/build-practice-route';
import { planPracticeRequest } from '@third-exit/server/features/practice-requests/plan-practice-request';
import { formatUser } from '@third-exit/server/features/users/user-service';
import { ApiError } from '@third-exit/server/http/api-error';
import { parseIdParameter } from '@third-exit/server/http/path-parameters';
import { Router, type Request } from 'express';
import type { FakeDependencies } from './dependencies';

export function createPracticeRequestRouter({ store, geocoder, routeBuilder }: FakeDependencies): Router {
  const router = Router();

  function decideRequest(request: Request, state: 'accepted' | 'discarded'): PracticeRequest {
    const requestId = parseIdParameter(request);
    const practiceRequest = store.practiceRequests.get(requestId);
    if (practiceRequest?.userId !== store.getCaller(request).id) {
      throw new ApiError('not_found', `The caller has no practice request with id ${requestId}`);
    }
    if (practiceRequest.state !== 'ready' && practiceRequest.state !== state) {
      throw new ApiError('invalid_request_state', `state must be ready, received ${practiceRequest.state}`);
    }
    practiceRequest.state = state;
    return practiceRequest;
  }

  router.post('/practice-requests', async (request, response) => {
    const user = formatUser(geocoder, store.getCaller(request));
    const body = practiceRequestBodySchema.parse(request.body);
    const plan = planPracticeRequest(geocoder, user, body);
    const seed = body.seed ?? randomInt(2 ** 31);
    const { route: builtRoute, title, parsed, notices } = await buildPracticeRoute(routeBuilder, plan, { seed });
    const route = store.writeRoute(
      { ownerId: user.id, visibility: 'private', townId: plan.start.townId, title, avoid: parsed.avoid },
      builtRoute,
    );
    const practiceRequest: PracticeRequest = {
      id: randomUUID(),
      userId: user.id,
      text: body.text ?? '',
      parsed,
      state: 'ready',
      resultRouteId: route.id,
      route,
      notices,
    };
    store.practiceRequests.set(practiceRequest.id, practiceRequest);
    response.json(practiceRequest);
  });

  router.post('/practice-requests/:id/accept', (request, response) => {
    const practiceRequest = decideRequest(request, 'accepted');
    const route = store.routes.get(practiceRequest.resultRouteId!);
    if (!route) throw new ApiError('invalid_request_state', "The request's route was removed");
    store.insertSave(practiceRequest.userId, route.id);
    response.json(practiceRequest);
  });

  router.post('/practice-requests/:id/discard', (request, response) => {
    const practiceRequest = decideRequest(request, 'discarded');
    store.deleteRoute(practiceRequest.resultRouteId!);
    response.json({ ...practiceRequest, resultRouteId: null, route: null });
  });

  return router;
}
