import pLimit from 'p-limit';

/** The queue was full, or the client disconnected before its turn. Neither is a fault of the server. */
export class RenderSkippedError extends Error {}

interface RenderQueueOptions {
  concurrency: number;
  maxLength: number;
}

interface RenderQueue {
  enqueueRender(render: () => Promise<Uint8Array>, isAborted: () => boolean): Promise<Uint8Array>;
}

/** Creates a bounded queue. The worker pool's own queue is unsuitable, because an abort can terminate a thread. */
export function createRenderQueue({ concurrency, maxLength }: RenderQueueOptions): RenderQueue {
  const limitConcurrency = pLimit(concurrency);
  return {
    async enqueueRender(render, isAborted) {
      if (limitConcurrency.pendingCount >= maxLength) throw new RenderSkippedError(`${maxLength} renders are queued`);
      return limitConcurrency(() => {
        if (isAborted()) throw new RenderSkippedError('The request was aborted');
        return render();
      });
    },
  };
}
