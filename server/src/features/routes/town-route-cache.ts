import type { Town } from '@third-exit/core/api';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import { createBatchLoader } from '../../database/batch-loader';
import { getPublishedRoutesVersion, listTownRoutes } from './route-queries';

const MAX_CACHE_SIZE_BYTES = 64 * 1024 * 1024;

/**
 * Caches each town's route list as JSON, since it is the largest response and is the same for every user. Each read
 * checks the version in the database, so a route that another server publishes appears at once. Concurrent
 * misses for a town share one query.
 */
export function createTownRouteCache(pool: Pool): { getRoutesJson(town: Town): Promise<Buffer> } {
  const cache = new LRUCache<string, Buffer, Town>({
    maxSize: MAX_CACHE_SIZE_BYTES,
    sizeCalculation: (json) => json.length,
    // An entry that is evicted while its query runs must still resolve.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleJson, { context: town }) =>
      Buffer.from(JSON.stringify(await listTownRoutes(pool, town))),
  });
  const loader = createBatchLoader(async (towns: readonly Town[]) => {
    // The version is read first, so that an entry is never older than its version.
    const version = await getPublishedRoutesVersion(pool);
    return Promise.all(towns.map((town) => cache.forceFetch(`${version}:${town.id}`, { context: town })));
  });
  return { getRoutesJson: (town) => loader.load(town) };
}
