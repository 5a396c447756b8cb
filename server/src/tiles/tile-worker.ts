import { setImmediate } from 'node:timers/promises';
import type { DetailLevel } from './features/detail-levels';
import { createTileRenderer, type TileRequest } from './render/tile-renderer';

export function createTaskHandler(detailLevels: DetailLevel[]): (request: TileRequest) => Promise<Uint8Array> {
  const renderTile = createTileRenderer(detailLevels);
  return async (request) => {
    // skia-canvas frees native objects in finalisers, which run only when the event loop turns. Piscina does not turn
    // it between synchronous tasks.
    await setImmediate();
    return renderTile(request);
  };
}
