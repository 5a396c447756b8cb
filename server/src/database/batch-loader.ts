import DataLoader from 'dataloader';

const MIN_BATCH_INTERVAL_MS = 5;

/**
 * Returns a loader that passes concurrently requested keys to one `loadBatch` call, at most once per interval. An idle
 * server dispatches at once, and a busy one sends fewer queries per request. No value is cached.
 */
export function createBatchLoader<Key, Value>(loadBatch: DataLoader.BatchLoadFn<Key, Value>): DataLoader<Key, Value> {
  let dispatchTimeMs = -Infinity;

  function scheduleBatch(dispatchBatch: () => void): void {
    const nowMs = performance.now();
    dispatchTimeMs = Math.max(nowMs, dispatchTimeMs + MIN_BATCH_INTERVAL_MS);
    if (dispatchTimeMs > nowMs) setTimeout(dispatchBatch, dispatchTimeMs - nowMs);
    else setImmediate(dispatchBatch);
  }

  return new DataLoader(loadBatch, { cache: false, batchScheduleFn: scheduleBatch });
}
