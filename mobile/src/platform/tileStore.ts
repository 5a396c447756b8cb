/** Tile images on the device. A pack holds the tiles of one route for one map version. */
export interface TileStore {
  listPackIds(): string[];
  listTileKeys(packId: string): string[];
  /** Returns a URI from which `Image` can load a stored tile. */
  getTileUri(packId: string, tileKey: string): string;
  /** Stores the whole image or nothing. */
  writeTile(packId: string, tileKey: string, pngBytes: Uint8Array<ArrayBuffer>): Promise<void>;
  getPackSizeBytes(packId: string): number;
  deletePack(packId: string): Promise<void>;
  clear(): Promise<void>;
}
