import { TILE_STYLES, type MapMetadata } from '@third-exit/core/api';
import { MAX_TILE_ZOOM } from '@third-exit/core/geo';
import { Router } from 'express';
import { z } from 'zod';
import type { TileRequest } from './render/tile-renderer';
import { RenderSkippedError } from './render-queue';

const IMMUTABLE = 'public, max-age=31536000, immutable';
const REVALIDATE = 'public, no-cache';

const indexSchema = z
  .string()
  .regex(/^\d{1,7}$/, 'Expected a non-negative integer')
  .transform(Number);
const tileRequestSchema = z
  .object({
    style: z.enum(TILE_STYLES),
    z: indexSchema.pipe(z.number().max(MAX_TILE_ZOOM)),
    x: indexSchema,
    y: indexSchema,
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2^z');

interface TileRouterOptions {
  metadata: MapMetadata;
  getTile(request: TileRequest, isAborted: () => boolean): Promise<Uint8Array>;
  onError(error: unknown): void;
}

export function createTileRouter({ metadata, getTile, onError }: TileRouterOptions): Router {
  const router = Router();

  router.get('/metadata', (_request, response) => {
    response.set('Cache-Control', REVALIDATE).json(metadata);
  });

  router.get('/:style/:z/:x/:y.png', async (request, response) => {
    const tileRequest = tileRequestSchema.parse(request.params);
    response.set({
      // Only a URL that names the current import identifies content that never changes.
      'Cache-Control': request.query.v === metadata.version ? IMMUTABLE : REVALIDATE,
      'Cross-Origin-Resource-Policy': 'cross-origin',
      ETag: `"${metadata.version}"`,
    });
    if (request.fresh) {
      response.status(304).end();
      return;
    }
    try {
      const pngBytes = await getTile(tileRequest, () => request.socket.destroyed);
      response.type('png').send(pngBytes);
    } catch (error) {
      if (!(error instanceof RenderSkippedError)) onError(error);
      // The response has no body, because react-native-maps on iOS takes any body for the tile, whatever the status.
      response.removeHeader('ETag');
      response.status(503).set('Cache-Control', 'no-store').end();
    }
  });

  return router;
}
