import { MAX_TILE_ZOOM, TILE_SIZE_PT, type WorldPoint } from '@third-exit/core/geo';
import { getTileKey, scalePoint, type StyledTile } from '@third-exit/core/map';
import { memo, useMemo, useState } from 'react';
import { Image } from 'react-native';
import { getSquareStyle } from './layerTransform';
import { useTileImages, type TileImage } from './useTileImages';

/** Adjacent tiles overlap by this much, because antialiasing would show the background between them. */
const TILE_OVERLAP_PT = 0.5;

interface TileLayerProps {
  /** Tiles of one level. */
  tiles: readonly StyledTile[];
  routeId: string | undefined;
  origin: WorldPoint;
}

export function TileLayer({ tiles, routeId, origin }: TileLayerProps) {
  const images = useTileImages(useTilesWithPreviousLevel(tiles), routeId);
  // The requested level is drawn last, over the others in order of detail.
  const getDrawingOrder = ({ tile }: TileImage) => (tile.z === tiles[0]?.z ? MAX_TILE_ZOOM + 1 : tile.z);
  return [...images]
    .sort((first, second) => getDrawingOrder(first) - getDrawingOrder(second))
    .map((image) => <Tile key={getTileKey(image.tile)} image={image} origin={origin} />);
}

/** Keeps the previous level underneath while the next one loads. The result changes only when the set of tiles does. */
function useTilesWithPreviousLevel(tiles: readonly StyledTile[]): StyledTile[] {
  const [levels, setLevels] = useState({ previous: [] as readonly StyledTile[], latest: tiles });
  if (tiles.map(getTileKey).join() !== levels.latest.map(getTileKey).join()) {
    const isSameLevel = tiles[0]?.z === levels.latest[0]?.z;
    setLevels({ previous: isSameLevel ? levels.previous : levels.latest, latest: tiles });
  }
  return useMemo(() => [...levels.previous, ...levels.latest], [levels]);
}

const Tile = memo(function Tile({ image: { tile, uri }, origin }: { image: TileImage; origin: WorldPoint }) {
  // A tile's URI changes when its download completes. Loading the same image again would make it flicker.
  const [loadedUri, setLoadedUri] = useState<string | null>(null);
  const sourceUri = loadedUri ?? uri;
  return (
    <Image
      testID="map-tile"
      source={{ uri: sourceUri }}
      onLoad={() => setLoadedUri(sourceUri)}
      fadeDuration={0}
      style={getSquareStyle(scalePoint(tile, TILE_SIZE_PT), TILE_SIZE_PT + TILE_OVERLAP_PT, tile.z, origin)}
    />
  );
});
