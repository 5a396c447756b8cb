import type { ResourceLimits } from 'node:worker_threads';
import { Piscina } from 'piscina';

interface WorkerPoolOptions {
  /** A TypeScript module that exports `createTaskHandler(sharedData)`, which returns the function that runs a task. */
  moduleUrl: URL;
  sharedData: unknown;
  threadCount: number;
  resourceLimits?: ResourceLimits;
}

export function createWorkerPool<Task, Result>({
  moduleUrl,
  sharedData,
  threadCount,
  resourceLimits,
}: WorkerPoolOptions): Piscina<Task, Result> {
  return new Piscina<Task, Result>({
    filename: new URL('./worker-entry.mjs', import.meta.url).href,
    workerData: { moduleUrl: moduleUrl.href, sharedData },
    minThreads: threadCount,
    maxThreads: threadCount,
    resourceLimits,
  });
}
