import cors from 'cors';
import type { RequestHandler } from 'express';

const PREFLIGHT_MAX_AGE_S = 600;

/** Lets the browser preview, which has its own origin, call the API and show tiles. A phone needs neither header. */
export const BROWSER_ACCESS_MIDDLEWARE: RequestHandler[] = [
  cors({ maxAge: PREFLIGHT_MAX_AGE_S }),
  (_request, response, next) => {
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    next();
  },
];
