import { availableParallelism } from 'node:os';
import type { MapData } from '../map-data/map-data';
import { createWorkerPool } from '../workers/worker-pool';
import type { RouteBuilder, RouteBuildResult } from './route-builder';
import type { RouteTask } from './route-worker';

const MAX_THREAD_COUNT = 4;
/** Larger than the garbage of one search, so that most searches finish without a collection. */
const YOUNG_GENERATION_SIZE_MB = 96;

export interface PooledRouteBuilder extends RouteBuilder {
  /** Resolves when every thread has loaded and optimised the search. Until then a search is many times slower. */
  warmUp(): Promise<void>;
}

/** Returns a builder that searches on worker threads, so that a search never blocks other requests. */
export function createRouteBuilder({ graphArrays }: Pick<MapData, 'graphArrays'>): PooledRouteBuilder {
  const threadCount = Math.min(MAX_THREAD_COUNT, Math.ceil(availableParallelism() / 2));
  const pool = createWorkerPool<RouteTask, RouteBuildResult>({
    moduleUrl: new URL('./route-worker.ts', import.meta.url),
    sharedData: graphArrays,
    threadCount,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
  });
  return {
    buildLoop: (request) => pool.run({ kind: 'loop', request }),
    buildPath: (request) => pool.run({ kind: 'path', request }),
    async warmUp() {
      // A thread runs one task at a time, so each thread receives one of these.
      await Promise.all(Array.from({ length: threadCount }, () => pool.run({ kind: 'warm_up' })));
    },
    close: () => pool.destroy(),
  };
}
