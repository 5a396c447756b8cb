import { availableParallelism } from 'node:os';
import type { MapData } from '../map-data/map-data';
import { createWorkerPool } from '../workers/worker-pool';
import type { RouteBuilder, RouteBuildResult } from './route-builder';
import type { RouteTask } from './route-worker';

/** Each thread has its own heap, so more would make memory depend on the core count. */
const MAX_THREAD_COUNT = 2;
export const ROUTE_THREAD_COUNT = Math.min(MAX_THREAD_COUNT, Math.ceil(availableParallelism() / 2));
/** Larger than the garbage of one search, so that most searches finish without a collection. */
const YOUNG_GENERATION_SIZE_MB = 48;

/** Returns a builder that searches on worker threads, so that a search never blocks other requests. */
export function createRouteBuilder({ graphArrays }: Pick<MapData, 'graphArrays'>): RouteBuilder {
  const pool = createWorkerPool<RouteTask, RouteBuildResult>({
    moduleUrl: new URL('./route-worker.ts', import.meta.url),
    sharedData: graphArrays,
    threadCount: ROUTE_THREAD_COUNT,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
  });
  return {
    buildLoop: (request) => pool.run({ kind: 'loop', request }),
    buildPath: (request) => pool.run({ kind: 'path', request }),
    close: () => pool.destroy(),
  };
}
