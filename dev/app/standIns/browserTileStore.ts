import type { TileStore } from '@third-exit/mobile/src/platform/tileStore';

const CACHE_NAME = 'tile-packs';

interface StoredTile {
  objectUrl: string;
  sizeBytes: number;
}

/** Stands in for the file system: tiles persist in the browser's Cache Storage, and load through object URLs. */
export function createBrowserTileStore(): TileStore {
  const packs = new Map<string, Map<string, StoredTile>>();
  const openedCache = openCache();

  async function openCache(): Promise<Cache> {
    const cache = await caches.open(CACHE_NAME);
    const requests = await cache.keys();
    await Promise.all(
      requests.map(async (request) => {
        const [, packId, tileKey] = new URL(request.url).pathname.split('/');
        const response = await cache.match(request);
        if (response) indexTile(packId!, tileKey!, await response.blob());
      }),
    );
    return cache;
  }

  function indexTile(packId: string, tileKey: string, blob: Blob): void {
    const tiles = packs.get(packId) ?? new Map<string, StoredTile>();
    packs.set(packId, tiles.set(tileKey, { objectUrl: URL.createObjectURL(blob), sizeBytes: blob.size }));
  }

  function listTiles(packId: string): [string, StoredTile][] {
    return [...(packs.get(packId) ?? [])];
  }

  async function deletePack(packId: string): Promise<void> {
    const cache = await openedCache;
    const tiles = listTiles(packId);
    packs.delete(packId);
    for (const [, { objectUrl }] of tiles) URL.revokeObjectURL(objectUrl);
    await Promise.all(tiles.map(([tileKey]) => cache.delete(`/${packId}/${tileKey}`)));
  }

  return {
    listPackIds: () => [...packs.keys()],
    listTileKeys: (packId) => listTiles(packId).map(([tileKey]) => tileKey),
    getTileUri: (packId, tileKey) => packs.get(packId)!.get(tileKey)!.objectUrl,
    async writeTile(packId, tileKey, pngBytes) {
      const blob = new Blob([pngBytes], { type: 'image/png' });
      const cache = await openedCache;
      await cache.put(`/${packId}/${tileKey}`, new Response(blob));
      indexTile(packId, tileKey, blob);
    },
    getPackSizeBytes: (packId) => listTiles(packId).reduce((sum, [, { sizeBytes }]) => sum + sizeBytes, 0),
    deletePack,
    async clear() {
      await openedCache;
      await Promise.all([...packs.keys()].map(deletePack));
    },
  };
}
