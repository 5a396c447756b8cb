import { getParentTile, getTileKey, MIN_CAMERA_ZOOM, type StyledTile } from '@third-exit/core/map';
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
 * Returns the images that cover `tiles`, in drawing order. A tile that is not stored loads from the server when it is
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

    function findStoredImage(tile: StyledTile): TileImage | null {
      const tileKey = getTileKey(tile);
      const pack = packs.find(({ tileKeys }) => tileKeys.has(tileKey));
      if (pack) return { tile, uri: tileStore.getTileUri(pack.packId, tileKey) };
      return tile.z > MIN_CAMERA_ZOOM ? findStoredImage(getParentTile(tile)) : null;
    }

    const storedImages = tiles.flatMap((tile) => {
      const image = findStoredImage(tile);
      return image && tile.z - image.tile.z <= MAX_UPSCALE_LEVEL_COUNT ? [image] : [];
    });
    const images = new Map<string, TileImage>();
    for (const image of storedImages.sort((first, second) => first.tile.z - second.tile.z)) {
      images.set(getTileKey(image.tile), image);
    }
    for (const tile of tiles) {
      const tileKey = getTileKey(tile);
      const uri = images.get(tileKey)?.uri ?? (mapVersion && getTileUrl(apiUrl, mapVersion, tile));
      // A Map iterates in insertion order, so inserting again moves the tile above the scaled-up ones.
      images.delete(tileKey);
      if (uri) images.set(tileKey, { tile, uri });
    }
    return [...images.values()];
  }, [apiUrl, mapVersion, routeId, tileStore, tiles]);
}
