import type { Request, RequestHandler } from 'express';
import type { Pool } from 'pg';
import { createBatchLoader } from '../../database/batch-loader';
import { ApiError } from '../../http/api-error';
import type { UserRow } from '../users/user-queries';
import { findUsersByTokens } from './token-queries';

const callersByRequest = new WeakMap<Request, UserRow>();

export function createAuthenticator(pool: Pool): RequestHandler {
  const userLoader = createBatchLoader((tokens: readonly string[]) => findUsersByTokens(pool, tokens));
  return async (request, _response, next) => {
    const token = getBearerToken(request);
    const caller = token === null ? null : await userLoader.load(token);
    if (!caller) throw new ApiError('unauthenticated', 'The bearer token is missing, expired or revoked');
    callersByRequest.set(request, caller);
    next();
  };
}

export function getBearerToken(request: Request): string | null {
  return request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1] ?? null;
}

export function getCaller(request: Request): UserRow {
  const caller = callersByRequest.get(request);
  if (!caller) throw new Error('getCaller requires a router that is mounted after the authenticator');
  return caller;
}

/** Returns the caller, or throws `forbidden` when they are not a reviewer. */
export function requireReviewer(request: Request): UserRow {
  const caller = getCaller(request);
  if (caller.role !== 'reviewer') throw new ApiError('forbidden', `role must be reviewer, received ${caller.role}`);
  return caller;
}
