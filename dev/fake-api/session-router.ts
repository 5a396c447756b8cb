import { HISTORY_PAGE_SIZE, historyQuerySchema, sessionBodySchema, type Session } from '@third-exit/core/api';
import { ApiError } from '@third-exit/server/http/api-error';
import { Router } from 'express';
import type { FakeDependencies } from './dependencies';

export function createSessionRouter({ store }: FakeDependencies): Router {
  const router = Router();

  router.post('/sessions', (request, response) => {
    const caller = store.getCaller(request);
    const { learnerId: userId = caller.id, ...body } = sessionBodySchema.parse(request.body);
    if (!store.canAccessUser(caller, userId)) {
      throw new ApiError('forbidden', `The caller is not a companion of learnerId ${userId}`);
    }
    const route = store.routes.has(body.routeId) ? store.getVisibleRoute(caller, body.routeId) : null;
    const session: Session = {
      ...body,
      userId,
      userName: store.users.get(userId)!.displayName,
      routeId: route?.id ?? null,
      routeTitle: route?.title ?? body.routeTitle ?? 'Removed route',
    };
    store.sessions.set(session.id, session);
    response.json(session);
  });

  router.get('/history', (request, response) => {
    const caller = store.getCaller(request);
    const { before } = historyQuerySchema.parse(request.query);
    const sessions = [...store.sessions.values()]
      .filter(({ userId }) => store.canAccessUser(caller, userId))
      .filter(({ startedAt }) => before === undefined || Date.parse(startedAt) < Date.parse(before))
      .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
    response.json(sessions.slice(0, HISTORY_PAGE_SIZE));
  });

  return router;
}
