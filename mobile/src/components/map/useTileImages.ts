import { getParentTile, getTileKey, type StyledTile } from '@third-exit/core/map';
import { useMemo } from 'react';
import { useMapVersion } from '../../hooks/queries/useMapVersion';
import { useAdapters } from '../../platform/adapters';
import { getPackId, getTileUrl, listRoutePackIds } from '../../services/offline/tilePacks';

/** A tile that is scaled up by more levels than this is too blurred to be useful. */
const MAX_UPSCALE_LEVEL_COUNT = 4;

export interface TileImage {
  tile: StyledTile;
  uri: string;
}

/**
 * Returns the images that cover `tiles`. A tile that is not stored loads from the server when it is
 * reachable, over the nearest stored tile of a lower level.
 */
export function useTileImages(tiles: readonly StyledTile[], routeId: string | undefined): TileImage[] {
  const { apiUrl, tileStore } = useAdapters();
  const mapVersion = useMapVersion();

  return useMemo(() => {
    function listPackIds(): string[] {
      if (!routeId) return [];
      // Tiles of an earlier import are better than none, but only while the current ones are unavailable.
      return mapVersion ? [getPackId(routeId, mapVersion)] : listRoutePackIds(tileStore, routeId);
    }
    const packs = listPackIds().map((packId) => ({ packId, tileKeys: new Set(tileStore.listTileKeys(packId)) }));

    function findStoredImage(tile: StyledTile, minZ: number): TileImage | null {
      const tileKey = getTileKey(tile);
      const pack = packs.find(({ tileKeys }) => tileKeys.has(tileKey));
      if (pack) return { tile, uri: tileStore.getTileUri(pack.packId, tileKey) };
      return tile.z > minZ ? findStoredImage(getParentTile(tile), minZ) : null;
    }

    const images = new Map<string, TileImage>();
    for (const tile of tiles) {
      if (mapVersion) images.set(getTileKey(tile), { tile, uri: getTileUrl(apiUrl, mapVersion, tile) });
      const storedImage = findStoredImage(tile, tile.z - MAX_UPSCALE_LEVEL_COUNT);
      if (storedImage) images.set(getTileKey(storedImage.tile), storedImage);
    }
    return [...images.values()];
  }, [apiUrl, mapVersion, routeId, tileStore, tiles]);
}
