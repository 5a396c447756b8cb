import type { RequestHandler, Router } from 'express';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Geocoder } from './places/geocoder';
import type { RouteBuilder } from './routing/route-builder';
import type { SmsSender } from './sms/sms-sender';

export interface AppDependencies {
  pool: Pool;
  logger: Logger;
  smsSender: SmsSender;
  geocoder: Geocoder;
  routeBuilder: RouteBuilder;
  tileRouter: Router;
  /** The HMAC key for SMS codes and phone hashes. */
  authSecret: string;
  trustProxyHops: number;
  /** Runs after the security headers are set and before every router. */
  middleware: readonly RequestHandler[];
}
