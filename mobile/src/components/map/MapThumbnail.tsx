import {
  createWorldLine,
  fitCamera,
  formatPathData,
  getVisibleRect,
  listVisibleTiles,
  projectLine,
  projectToScreen,
  type Size,
} from '@third-exit/core/map';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { MapRoute } from '../../platform/mapView';
import { MAP_COLORS } from '../../theme';
import { getLayerTransform, LAYER_STYLE } from './layerTransform';
import { MapFrame } from './MapFrame';
import { TileLayer } from './TileLayer';

/** A static picture of a whole route that fills its parent. It has no gestures, so a list scrolls over it. */
export function MapThumbnail({ route }: { route: MapRoute }) {
  // A recycled list item must not keep the tiles of its previous route, hence the key.
  return (
    <MapFrame tileStyle="preview">
      {(size) => <Thumbnail key={route.id} id={route.id} geometry={route.geometry} size={size} />}
    </MapFrame>
  );
}

const Thumbnail = memo(function Thumbnail({ id, geometry, size }: MapRoute & { size: Size }) {
  const worldLine = createWorldLine(geometry);
  const camera = fitCamera(worldLine, size);
  const { left, top } = getVisibleRect(camera, size);
  const pathData = formatPathData(projectLine(worldLine, camera.zoom), { x: left, y: top });
  const start = projectToScreen(camera, worldLine[0]!);
  return (
    <>
      <View style={[LAYER_STYLE, { transform: getLayerTransform(camera, camera.target) }]}>
        <TileLayer tiles={listVisibleTiles('preview', camera, size)} routeId={id} origin={camera.target} />
      </View>
      <View style={LAYER_STYLE}>
        <Svg {...size}>
          {/* Fades the tiles, so that their labels do not compete with the route at this size. */}
          <Rect {...size} fill={MAP_COLORS.preview.land} opacity={0.4} />
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Path d={pathData} stroke={MAP_COLORS.preview.casing} strokeWidth={7} />
            <Path d={pathData} stroke={MAP_COLORS.preview.line} strokeWidth={3.5} />
          </G>
          <Circle cx={start.x} cy={start.y} r={6} fill={MAP_COLORS.accent} stroke={MAP_COLORS.marker} strokeWidth={2} />
        </Svg>
      </View>
    </>
  );
});
