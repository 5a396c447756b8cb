import { startHttpServer, type HttpServer } from '@third-exit/server/http/http-server';
import { createLogger } from '@third-exit/server/logger';
import { BUNDLED_TOWNS } from '@third-exit/server/places/bundled-towns';
import { createGeocoder } from '@third-exit/server/places/geocoder';
import { createRouteBuilder } from '@third-exit/server/routing/create-route-builder';
import { createTileService } from '@third-exit/server/tiles/tile-service';
import { consoleSmsSender } from '../server/console-sms-sender';
import { planSeedRoutes } from '../server/plan-seed-routes';
import { prepareMap } from '../server/prepare-map';
import { selectSeedTown } from '../server/seed-town';
import type { DevServer, DevServerOptions } from '../server/start-dev-server';
import { createFakeApp } from './app';
import { seedStore } from './seed-store';
import { Store } from './store';

type FakeApiOptions = Omit<DevServerOptions, 'databaseUrl' | 'shouldSeedRoutes'>;

/** Starts the API with its data in memory. Routing, town search and tiles are the server's own. */
export async function startFakeApi(options: FakeApiOptions): Promise<Omit<DevServer, 'pool'>> {
  const { port, smsSender = consoleSmsSender } = options;
  const logger = createLogger('warn');
  const { mapData, isSample } = await prepareMap(options);
  const town = selectSeedTown(mapData, isSample);
  const geocoder = createGeocoder([...new Set([...BUNDLED_TOWNS, town])], mapData);
  const tileService = await createTileService(mapData, logger);
  const routeBuilder = createRouteBuilder(mapData);
  const dependencies = {
    store: new Store(),
    geocoder,
    routeBuilder,
    tileRouter: tileService.router,
    smsSender,
    logger,
  };

  let httpServer: HttpServer | undefined;
  async function close(): Promise<void> {
    await httpServer?.close();
    await Promise.all([routeBuilder.close(), tileService.close()]);
  }

  try {
    await seedStore(dependencies, town.id, await planSeedRoutes(routeBuilder, town, mapData.places));
    httpServer = await startHttpServer(createFakeApp(dependencies), port);
    return { url: `http://localhost:${httpServer.port}`, town, close };
  } catch (error) {
    await close();
    throw error;
  }
}
