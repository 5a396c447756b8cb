import { Router } from 'express';
import { afterAll, afterEach, vi } from 'vitest';
import { createApp } from '../../src/app';
import { openPool } from '../../src/database/pool';
import type { AppDependencies } from '../../src/dependencies';
import { upsertTowns } from '../../src/features/towns/town-queries';
import { startHttpServer } from '../../src/http/http-server';
import { createLogger } from '../../src/logger';
import type { SmsMessage } from '../../src/sms/sms-sender';
import { createApiClient } from './api-client';
import { FAKE_TOWNS, fakeGeocoder } from './fake-geocoder';
import { createFakeRouteBuilder } from './fake-route-builder';
import { createTestDatabase } from './test-database';

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** Gives the test file a server and a database of its own, and removes both after its last test. */
export async function setUpTestApp(): Promise<TestApp> {
  const database = await createTestDatabase();
  const app = await startTestApp(database.url);
  afterEach(() => {
    vi.restoreAllMocks();
  });
  afterAll(async () => {
    await app.close();
    await database.drop();
  });
  return app;
}

/** Starts the real app on PostgreSQL, with fakes for routing, geocoding, tiles and SMS. */
export async function startTestApp(databaseUrl: string, overrides: Partial<AppDependencies> = {}) {
  const pool = await openPool(databaseUrl);
  await upsertTowns(pool, FAKE_TOWNS);
  const smsMessages: SmsMessage[] = [];
  const logLines: string[] = [];
  const dependencies: AppDependencies = {
    pool,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    smsSender: { sendMessage: async (message) => void smsMessages.push(message) },
    geocoder: fakeGeocoder,
    routeBuilder: createFakeRouteBuilder(),
    tileRouter: Router().get('/:style/:z/:x/:y.png', (_request, response) => response.type('png').end()),
    authSecret: 'test-secret',
    trustProxyHops: 0,
    middleware: [],
    ...overrides,
  };
  const expressApp = createApp(dependencies);
  const httpServer = await startHttpServer(expressApp, 0);
  const url = `http://127.0.0.1:${httpServer.port}`;
  return {
    ...dependencies,
    url,
    databaseUrl,
    expressApp,
    smsMessages,
    logLines,
    anonymous: createApiClient(url),
    async close() {
      await httpServer.close();
      await pool.end();
    },
  };
}
