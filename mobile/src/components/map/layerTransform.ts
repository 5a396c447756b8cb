import type { WorldPoint } from '@third-exit/core/geo';
import { getPlaneSizePt, projectToScreen, type Camera, type Point } from '@third-exit/core/map';
import type { ViewStyle } from 'react-native';

// Tiles and line cells are children of one layer, and a camera move changes only the layer's transform. The layer has
// a fixed zoom and origin, so a React render and an animation frame never have to coincide. Native transforms are
// 32-bit floats, so the origin is near the content, and the zoom is the middle of the camera's range.
const LAYER_ZOOM = 12;

export const LAYER_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  transformOrigin: 'left top',
  pointerEvents: 'none',
} satisfies ViewStyle;

export function getLayerTransform(camera: Camera, origin: WorldPoint) {
  'worklet';
  const { x, y } = projectToScreen(camera, origin);
  return [
    { translateX: x },
    { translateY: y },
    { rotate: `${-camera.bearingDeg.toFixed(4)}deg` },
    { scale: 2 ** (camera.zoom - LAYER_ZOOM) },
  ];
}

/** Returns the style of a child of the layer that covers a square of the plane at `zoom`. */
export function getSquareStyle(topLeft: Point, sizePt: number, zoom: number, origin: WorldPoint) {
  const scale = 2 ** (LAYER_ZOOM - zoom);
  const layerSizePt = getPlaneSizePt(LAYER_ZOOM);
  return {
    position: 'absolute',
    width: sizePt,
    height: sizePt,
    transformOrigin: 'left top',
    transform: [
      { translateX: topLeft.x * scale - origin.x * layerSizePt },
      { translateY: topLeft.y * scale - origin.y * layerSizePt },
      { scale },
    ],
  } satisfies ViewStyle;
}
