/** Tile images on the device. A pack holds the tiles of one route for one map version. */
export interface TileStore {
  listPackIds(): string[];
  /** Returns a URI that `Image` can load, or null when the tile is not stored. */
  findTileUri(packId: string, tileKey: string): string | null;
  /** Stores the whole image or nothing. */
  writeTile(packId: string, tileKey: string, pngBytes: Uint8Array<ArrayBuffer>): Promise<void>;
  getPackSizeBytes(packId: string): number;
  deletePack(packId: string): Promise<void>;
}
