import { createLogger } from '@third-exit/server/logger';
import { BUNDLED_TOWNS } from '@third-exit/server/places/bundled-towns';
import type { SmsSender } from '@third-exit/server/sms/sms-sender';
import { startServer } from '@third-exit/server/start-server';
import cors from 'cors';
import type { Pool } from 'pg';
import { consoleSmsSender } from './console-sms-sender';
import { selectSeedTown } from './seed-town';
import { prepareDatabase } from './prepare-database';
import { prepareMap } from './prepare-map';
import { seedRoutes } from './seed-routes';
import { seedUsers } from './seed-users';

const PREFLIGHT_MAX_AGE_S = 600;

export interface DevServerOptions {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  mapDataDirectory: string;
  osmExtractPath?: string;
  smsSender?: SmsSender;
  shouldSeedRoutes?: boolean;
  onProgress?: (message: string) => void;
}

export interface DevServer {
  url: string;
  pool: Pool;
  /** The town of the seeded routes. */
  town: { id: string; name: string };
  close(): Promise<void>;
}

/** Starts the production server with a stand-in for the SMS gateway, on a database and map that it prepares. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, port, smsSender = consoleSmsSender, shouldSeedRoutes = true, onProgress } = options;
  await prepareDatabase(databaseUrl);
  const { mapData, isSample } = await prepareMap(options);
  const town = selectSeedTown(mapData, isSample);
  const server = await startServer({
    databaseUrl,
    port,
    mapData,
    towns: BUNDLED_TOWNS.includes(town) ? BUNDLED_TOWNS : [...BUNDLED_TOWNS, town],
    logger: createLogger('warn'),
    smsSender,
    authSecret: 'development-only-secret',
    trustProxyHops: 0,
    // The browser preview has its own origin. A phone needs no CORS headers.
    middleware: [cors({ maxAge: PREFLIGHT_MAX_AGE_S })],
  });

  try {
    const reviewerIds = await seedUsers(server.dependencies, town.id);
    if (shouldSeedRoutes) {
      await seedRoutes(server.dependencies, { town, places: mapData.places, reviewerIds, onProgress });
    }
  } catch (error) {
    await server.close();
    throw error;
  }
  return { url: `http://localhost:${server.port}`, pool: server.dependencies.pool, town, close: server.close };
}
