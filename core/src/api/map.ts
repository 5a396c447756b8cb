import { z } from 'zod';

export const TILE_STYLES = ['preview', 'drive'] as const;
export type TileStyle = (typeof TILE_STYLES)[number];

/** The body of `GET /tiles/metadata`. */
export const mapMetadataSchema = z.object({
  /** Changes with each import. Tile URLs carry it as `?v=`. */
  version: z.string(),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
});
export type MapMetadata = z.infer<typeof mapMetadataSchema>;
