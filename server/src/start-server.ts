import { createApp } from './app';
import { assertDatabaseIsMigrated } from './database/migrations';
import { openPool } from './database/pool';
import type { AppDependencies } from './dependencies';
import { upsertTowns } from './features/towns/town-queries';
import { startHttpServer } from './http/http-server';
import { startMaintenance } from './maintenance';
import type { MapData } from './map-data/map-data';
import type { TownRecord } from './places/bundled-towns';
import { createGeocoder } from './places/geocoder';
import { createRouteBuilder } from './routing/create-route-builder';
import { warmUpRouteBuilder } from './routing/warm-up-route-builder';
import { createTileService } from './tiles/tile-service';

interface ServerOptions extends Omit<AppDependencies, 'pool' | 'geocoder' | 'routeBuilder' | 'tileRouter'> {
  databaseUrl: string;
  port: number;
  mapData: MapData;
  towns: readonly TownRecord[];
}

export interface RunningServer {
  port: number;
  dependencies: AppDependencies;
  /** Completes the requests in progress, then releases every resource. */
  close(): Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { databaseUrl, port, mapData, towns, ...settings } = options;
  const closeActions: (() => Promise<void>)[] = [];
  async function close(): Promise<void> {
    for (const closeResource of closeActions.splice(0).reverse()) await closeResource();
  }

  try {
    // First, so that the threads load their modules during the other steps.
    const routeBuilder = createRouteBuilder(mapData);
    closeActions.push(() => routeBuilder.close());

    const pool = await openPool(databaseUrl);
    closeActions.push(() => pool.end());
    await assertDatabaseIsMigrated(pool);
    await upsertTowns(pool, towns);

    const [tileService] = await Promise.all([
      createTileService(mapData, settings.logger),
      warmUpRouteBuilder(routeBuilder, mapData.graph),
    ]);
    closeActions.push(() => tileService.close());
    const geocoder = createGeocoder(towns, mapData);
    const dependencies = { ...settings, pool, routeBuilder, geocoder, tileRouter: tileService.router };

    const httpServer = await startHttpServer(createApp(dependencies), port);
    closeActions.push(startMaintenance(dependencies).stop, httpServer.close);
    return { port: httpServer.port, dependencies, close };
  } catch (error) {
    await close();
    throw error;
  }
}
