export const CACHE_LIMITS = {
  routeCount: 60,
  /** Android's AsyncStorage holds 6 MB in all, and sessions that await upload must always fit beside the routes. */
  jsonLength: 2_500_000,
  tileBytes: 200_000_000,
};

export interface CacheEntry {
  routeId: string;
  jsonLength: number;
  tileBytes: number;
  isSaved: boolean;
}

/**
 * Returns the routes that fit in `limits`, given `entries` from the most recently viewed. The first entry is the route
 * in use and is always retained. Saved routes take precedence over the others.
 */
export function selectRetainedRouteIds(entries: readonly CacheEntry[], limits = CACHE_LIMITS): Set<string> {
  const preferredEntries = entries.filter(({ isSaved }, index) => index === 0 || isSaved);
  const otherEntries = entries.filter((entry) => !preferredEntries.includes(entry));
  const retainedIds = new Set<string>();
  let jsonLength = 0;
  let tileBytes = 0;

  for (const entry of [...preferredEntries, ...otherEntries]) {
    jsonLength += entry.jsonLength;
    tileBytes += entry.tileBytes;
    const isOverLimit =
      retainedIds.size >= limits.routeCount || jsonLength > limits.jsonLength || tileBytes > limits.tileBytes;
    if (isOverLimit && retainedIds.size > 0) break;
    retainedIds.add(entry.routeId);
  }
  return retainedIds;
}
