import { expect, it, vi } from 'vitest';
import { createRenderQueue, RenderSkippedError } from '../../src/tiles/render-queue';

const TILE = Buffer.from('tile');
const renderTile = async () => TILE;
const isNeverAborted = () => false;

/** Returns a queue with a maximum length of 1, whose first render runs until `completeFirstRender` is called. */
async function createBusyQueue() {
  const { enqueueRender } = createRenderQueue({ concurrency: 1, maxLength: 1 });
  let completeFirstRender;
  void enqueueRender(() => new Promise((resolve) => (completeFirstRender = resolve)), isNeverAborted);
  await vi.waitUntil(() => completeFirstRender);
  return { enqueueRender, completeFirstRender };
}

it('runs a queued render after the one in progress', async () => {
  const { enqueueRender, completeFirstRender } = await createBusyQueue();
  const tile = enqueueRender(renderTile, isNeverAborted);

  completeFirstRender();

  expect(await tile).toBe(TILE);
});

it('rejects a render at once when the queue is full', async () => {
  const { enqueueRender } = await createBusyQueue();
  void enqueueRender(renderTile, isNeverAborted);

  await expect(enqueueRender(renderTile, isNeverAborted)).rejects.toThrow(RenderSkippedError);
});

it('skips a render whose request was aborted in the queue', async () => {
  const { enqueueRender, completeFirstRender } = await createBusyQueue();
  let isAborted = false;
  const tile = enqueueRender(renderTile, () => isAborted);

  isAborted = true;
  completeFirstRender();

  await expect(tile).rejects.toThrow(RenderSkippedError);
});
