import type { TileStore } from '../../../src/platform/tileStore';

export function createFakeTileStore(): TileStore {
  const packs = new Map<string, Map<string, Uint8Array>>();
  const getTiles = (packId: string) => packs.get(packId) ?? new Map<string, Uint8Array>();
  return {
    listPackIds: () => [...packs.keys()],
    listTileKeys: (packId) => [...getTiles(packId).keys()],
    getTileUri: (packId, tileKey) => `file:///tiles/${packId}/${tileKey}.png`,
    writeTile: async (packId, tileKey, pngBytes) => void packs.set(packId, getTiles(packId).set(tileKey, pngBytes)),
    getPackSizeBytes: (packId) => [...getTiles(packId).values()].reduce((sum, bytes) => sum + bytes.length, 0),
    deletePack: async (packId) => void packs.delete(packId),
    clear: async () => packs.clear(),
  };
}
