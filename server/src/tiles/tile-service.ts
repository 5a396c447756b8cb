import { availableParallelism } from 'node:os';
import path from 'node:path';
import { getTileAt, MAX_TILE_ZOOM, type Bounds, type TileAddress } from '@third-exit/core/geo';
import type { Router } from 'express';
import type { Logger } from 'pino';
import type { MapData } from '../map-data/map-data';
import { OperatorError } from '../operator-error';
import { createWorkerPool } from '../workers/worker-pool';
import { readDetailLevels } from './features/detail-levels';
import type { TileRequest } from './render/tile-renderer';
import { createRenderQueue } from './render-queue';
import { createTileCache } from './tile-cache';
import { createTileRouter } from './tile-router';

const MAX_CACHE_SIZE_BYTES = 512 * 1024 * 1024;
const MAX_THREAD_COUNT = 2;
/** One task runs and one is ready, so that a thread is never idle while the queue has tiles. */
const TASKS_PER_THREAD = 2;
/** Under V8's default limits, garbage doubles the memory of a worker before it is collected. */
const WORKER_HEAP_LIMITS = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 };
/** A tile further back in the queue would arrive after the phone's timeout. */
const MAX_QUEUED_TILE_COUNT = 1000;
/** Coverage extends this far beyond the routable roads, to take in the coast, islands and labels at the edge. */
const COVERAGE_MARGIN_DEG = 0.5;
/** Every tile outside the coverage is served from this address in the Arctic Ocean, so it is rendered and stored once. */
const BLANK_TILE: TileAddress = { z: MAX_TILE_ZOOM, x: 1, y: 1 };

export interface TileService {
  router: Router;
  close(): Promise<void>;
}

export async function createTileService(
  { version, bounds, importDirectory }: Pick<MapData, 'version' | 'bounds' | 'importDirectory'>,
  logger: Pick<Logger, 'warn' | 'error'>,
): Promise<TileService> {
  const detailLevels = await readDetailLevels(importDirectory).catch((cause: unknown) => {
    throw new OperatorError(
      `The tile features in ${importDirectory} cannot be loaded. Run "npm run map:import -- FILE.osm.pbf".`,
      { cause },
    );
  });
  const threadCount = Math.min(MAX_THREAD_COUNT, Math.ceil(availableParallelism() / 2));
  const pool = createWorkerPool<TileRequest, Uint8Array>({
    moduleUrl: new URL('./tile-worker.ts', import.meta.url),
    sharedData: detailLevels,
    resourceLimits: WORKER_HEAP_LIMITS,
    threadCount,
  });
  pool.on('error', (error) => logger.error({ error }, 'Tile worker failed'));
  const cache = createTileCache({
    directory: path.join(importDirectory, 'tile-cache'),
    maxSizeBytes: MAX_CACHE_SIZE_BYTES,
    onError: (error) => logger.warn({ error }, 'Tile cache update failed'),
  });

  const queue = createRenderQueue({ concurrency: threadCount * TASKS_PER_THREAD, maxLength: MAX_QUEUED_TILE_COUNT });

  async function getTile(request: TileRequest, isAborted: () => boolean): Promise<Uint8Array> {
    const tile = isCovered(request, bounds) ? request : { ...request, ...BLANK_TILE };
    const fileName = `${tile.style}-${tile.z}-${tile.x}-${tile.y}.png`;
    // An earlier request in the queue can render the same tile, so the cache is read again.
    const renderTile = () => cache.getOrRender(fileName, () => pool.run(tile));
    return (await cache.findTile(fileName)) ?? queue.enqueueRender(renderTile, isAborted);
  }

  return {
    router: createTileRouter({
      metadata: { version, bounds },
      getTile,
      onError: (error) => logger.error({ error }, 'Tile rendering failed'),
    }),
    async close() {
      await pool.destroy();
      await cache.flush();
    },
  };
}

function isCovered({ z, x, y }: TileAddress, { south, west, north, east }: Bounds): boolean {
  const first = getTileAt({ lat: north + COVERAGE_MARGIN_DEG, lon: west - COVERAGE_MARGIN_DEG }, z);
  const last = getTileAt({ lat: south - COVERAGE_MARGIN_DEG, lon: east + COVERAGE_MARGIN_DEG }, z);
  return x >= first.x - 1 && x <= last.x + 1 && y >= first.y - 1 && y <= last.y + 1;
}
