import { randomInt, randomUUID } from 'node:crypto';
import { practiceRequestBodySchema, type PracticeRequest } from '@third-exit/core/api';
import { planPracticeRequest } from '@third-exit/server/features/practice-requests/create-practice-request';
import { formatRouteTitle, listResultNotices } from '@third-exit/server/features/practice-requests/describe-result';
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
    const { parsed, start, notices } = planPracticeRequest(geocoder, user, body);
    const { place, skill, distanceKm, avoid } = parsed;
    const seed = body.seed ?? randomInt(2 ** 31);
    const distanceM = Math.round(distanceKm * 1000);
    const result = await routeBuilder.buildLoop({ start: start.coordinate, distanceM, skill, avoid, seed });
    if (result.status !== 'built') {
      throw new ApiError(result.status, 'The loop search found no route', start.isUserPosition ? {} : { place });
    }

    const title = formatRouteTitle(result.route, skill, start);
    const route = store.writeRoute(
      { ownerId: user.id, visibility: 'private', townId: start.townId, title, avoid },
      result.route,
    );
    const practiceRequest: PracticeRequest = {
      id: randomUUID(),
      userId: user.id,
      text: body.text ?? '',
      parsed,
      state: 'ready',
      resultRouteId: route.id,
      route,
      notices: [...notices, ...listResultNotices(result.route, parsed, start)],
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
