import type { TileStyle } from '@third-exit/core/api';
import { MAX_TILE_ZOOM, TILE_SIZE_PX, type TileAddress } from '@third-exit/core/geo';
import { Canvas } from 'skia-canvas';
import type { DetailLevel } from '../features/detail-levels';
import { FeatureStore } from '../features/feature-store';
import type { LabelKind, ShapeKind } from '../features/tile-feature';
import { createLabelPlacer } from '../labels/label-placement';
import { drawLabels } from './draw-labels';
import { drawShapes } from './draw-shapes';
import { MAP_STYLES } from './map-styles';
import { createPalette } from './palette';
import { createPngEncoder } from './png-encoder';

export interface TileRequest extends TileAddress {
  style: TileStyle;
}

/** Returns a function that renders one tile as a PNG. It blocks its thread, so the server calls it in a worker. */
export function createTileRenderer(detailLevels: readonly DetailLevel[]): (request: TileRequest) => Uint8Array {
  const layersByZoom = Array.from({ length: MAX_TILE_ZOOM + 1 }, (_, zoom) => {
    const { shapes, labels } = detailLevels.find(({ maxZoom }) => zoom <= maxZoom)!;
    return {
      shapes: new FeatureStore<ShapeKind>(shapes),
      placeLabels: createLabelPlacer(new FeatureStore<LabelKind>(labels), zoom),
    };
  });
  const encoders = {
    preview: createPngEncoder(createPalette(MAP_STYLES.preview)),
    drive: createPngEncoder(createPalette(MAP_STYLES.drive)),
  };

  return (request) => {
    const style = MAP_STYLES[request.style];
    const { shapes, placeLabels } = layersByZoom[request.z]!;
    const canvas = new Canvas(TILE_SIZE_PX, TILE_SIZE_PX, { gpu: false });
    try {
      const context = canvas.getContext('2d');
      drawShapes(context, shapes, request, style);
      if (style.hasLabels) drawLabels(context, placeLabels, request);
      return encoders[request.style](canvas.toBufferSync('raw'));
    } finally {
      canvas.dispose();
    }
  };
}
