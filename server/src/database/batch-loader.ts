import DataLoader from 'dataloader';

/**
 * Returns a loader that passes the keys requested in one iteration of the event loop to one `loadBatch` call. Batches
 * grow with the load, so a busy server sends fewer queries per request. No value is cached.
 */
export function createBatchLoader<Key, Value>(loadBatch: DataLoader.BatchLoadFn<Key, Value>): DataLoader<Key, Value> {
  return new DataLoader(loadBatch, { cache: false, batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch) });
}
