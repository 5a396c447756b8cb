import type { Town } from '@third-exit/core/api';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';
import { getPublishedRoutesVersion, listTownRoutes } from './route-queries';

const MAX_CACHE_SIZE_BYTES = 64 * 1024 * 1024;

/**
 * Caches each town's route list as JSON, since it is the largest response and is the same for every user. Each read
 * checks the version in the database, so a route that another server publishes appears at once.
 */
export function createTownRouteCache(pool: Pool): { getRoutesJson(town: Town): Promise<Buffer> } {
  const cache = new LRUCache<string, { version: number; json: Buffer }>({
    maxSize: MAX_CACHE_SIZE_BYTES,
    sizeCalculation: ({ json }) => json.length,
  });
  return {
    async getRoutesJson(town) {
      // The version is read first, so that an entry is never older than its version.
      const version = await getPublishedRoutesVersion(pool);
      const entry = cache.get(town.id);
      if (entry?.version === version) return entry.json;
      const json = Buffer.from(JSON.stringify(await listTownRoutes(pool, town)));
      cache.set(town.id, { version, json });
      return json;
    },
  };
}
