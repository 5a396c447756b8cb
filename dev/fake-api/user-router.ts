import { randomUUID } from 'node:crypto';
import { companionLinkBodySchema, updateUserBodySchema, type DeletionRequest } from '@third-exit/core/api';
import { requireTown } from '@third-exit/server/features/towns/require-town';
import { generateLinkCode } from '@third-exit/server/features/users/link-code';
import { formatUser } from '@third-exit/server/features/users/user-service';
import { ApiError } from '@third-exit/server/http/api-error';
import { parseIdParameter } from '@third-exit/server/http/path-parameters';
import { Router } from 'express';
import type { FakeDependencies } from './dependencies';

/** Serves the profile, companion links and data deletion. */
export function createUserRouter({ store, geocoder }: FakeDependencies): Router {
  const router = Router();

  router.get('/me', (request, response) => {
    response.json(formatUser(geocoder, store.getCaller(request)));
  });

  router.patch('/me', (request, response) => {
    const caller = store.getCaller(request);
    const changes = updateUserBodySchema.parse(request.body);
    if (changes.townId) requireTown(geocoder, changes.townId);
    const isRoleLocked = caller.role === 'reviewer' || store.listLinks(caller.id).length > 0;
    if (isRoleLocked && changes.role && changes.role !== caller.role) {
      throw new ApiError('role_locked', 'role cannot change for a reviewer or a linked user');
    }
    response.json(formatUser(geocoder, Object.assign(caller, changes)));
  });

  router.get('/companion-links', (request, response) => {
    response.json(store.listLinks(store.getCaller(request).id));
  });

  router.post('/companion-links', (request, response) => {
    const caller = store.getCaller(request);
    const learner = store.findUser('linkCode', companionLinkBodySchema.parse(request.body).linkCode);
    if (caller.role && caller.role !== 'companion') throw new ApiError('forbidden', 'role must be companion');
    if (learner?.role !== 'learner') throw new ApiError('invalid_link_code', 'No learner has this linkCode');
    caller.role = 'companion';
    const existingLink = store.listLinks(caller.id).find(({ learnerId }) => learnerId === learner.id);
    response.json(existingLink ?? store.insertLink(learner, caller));
  });

  router.delete('/companion-links/:id', (request, response) => {
    const linkId = parseIdParameter(request);
    const link = store.listLinks(store.getCaller(request).id).find(({ id }) => id === linkId);
    if (!link) throw new ApiError('not_found', `The caller has no companion link with id ${linkId}`);
    store.links = store.links.filter(({ id }) => id !== linkId);
    store.users.get(link.learnerId)!.linkCode = generateLinkCode();
    response.sendStatus(204);
  });

  router.post('/deletion-requests', (request, response) => {
    const userId = store.getCaller(request).id;
    store.users.delete(userId);
    store.links = store.links.filter(({ learnerId, companionId }) => learnerId !== userId && companionId !== userId);
    store.saves = store.saves.filter((save) => save.userId !== userId);
    for (const session of store.sessions.values()) if (session.userId === userId) store.sessions.delete(session.id);
    for (const route of store.routes.values()) {
      if (route.ownerId !== userId) continue;
      if (route.status === 'published') route.ownerId = null;
      else store.deleteRoute(route.id);
    }
    const requestedAt = new Date().toISOString();
    response.json({ id: randomUUID(), userId, requestedAt, state: 'done' } satisfies DeletionRequest);
  });

  return router;
}
