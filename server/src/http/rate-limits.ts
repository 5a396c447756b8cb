import type { Request, RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from './api-error';

const MINUTE_MS = 60_000;

/**
 * Flood protection, counted in the memory of each process. Carrier NAT puts thousands of phones behind one address,
 * so the limits per address are high. The limits that protect an account are counted in PostgreSQL.
 */
export const RATE_LIMITS = {
  requestsPerAddress: { limit: 60_000, windowMs: MINUTE_MS },
  authRequestsPerAddress: { limit: 1_200, windowMs: MINUTE_MS },
  smsCodesPerAddress: { limit: 600, windowMs: 60 * MINUTE_MS },
  writesPerUser: { limit: 600, windowMs: MINUTE_MS },
};

/** Counts requests per client address, or per the result of `getKey`. */
export function createRateLimiter(
  name: keyof typeof RATE_LIMITS,
  getKey?: (request: Request) => string,
): RequestHandler {
  return rateLimit({
    ...RATE_LIMITS[name],
    keyGenerator: getKey,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // These checks print to stderr when a client sends a forwarding header that TRUST_PROXY_HOPS does not cover.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
    handler: (_request, _response, next) => next(new ApiError('rate_limited', `Rate limit ${name} exceeded`)),
  });
}
