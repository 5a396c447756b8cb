import { listVisibleTiles, OVERSCAN_PT, type Size } from '@third-exit/core/map';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { MapViewProps } from '../../platform/mapView';
import { AnimatedMarker } from './AnimatedMarker';
import { CarMarker } from './CarMarker';
import { getLayerTransform, LAYER_STYLE } from './layerTransform';
import { LineLayer } from './LineLayer';
import { MapFrame } from './MapFrame';
import { TileLayer } from './TileLayer';
import { useAnimatedCamera } from './useAnimatedCamera';
import { useMapGesture } from './useMapGesture';
import { useMapScene } from './useMapScene';

/** A map that draws the route over whichever tiles are available, and as a plain line when there are none. */
export function SvgMapView(props: MapViewProps) {
  return (
    <MapFrame tileStyle={props.tileStyle} accessibilityLabel={props.accessibilityLabel}>
      {(size) => <SvgMap {...props} size={size} />}
    </MapFrame>
  );
}

function SvgMap({ size, ...props }: MapViewProps & { size: Size }) {
  const { tileStyle, route, car, onMarkerPress } = props;
  const { requestedCamera, camera, scene, overrideCamera, handleTap } = useMapScene(props, size);
  const animatedCamera = useAnimatedCamera(requestedCamera);
  const gesture = useMapGesture(animatedCamera, { onCameraChange: overrideCamera, onTap: handleTap });
  const [origin] = useState(requestedCamera.target);
  const { frameCamera, easeCamera, moveCameraLinearly } = animatedCamera;
  const carIntervalMs = car?.intervalMs;
  const layoutZoom = camera.zoom;

  useEffect(() => {
    if (carIntervalMs === undefined) scheduleOnUI(easeCamera, requestedCamera);
    else scheduleOnUI(moveCameraLinearly, requestedCamera, carIntervalMs);
  }, [requestedCamera, carIntervalMs, easeCamera, moveCameraLinearly]);

  const tileLayerStyle = useAnimatedStyle(() => ({ transform: getLayerTransform(frameCamera.get(), origin) }));
  const lineLayerStyle = useAnimatedStyle(() => ({
    transform: getLayerTransform(frameCamera.get(), origin),
    // The line is laid out for the end of a zoom out. It is hidden while it is many times too wide.
    opacity: interpolate(frameCamera.get().zoom - layoutZoom, [1, 2], [1, 0], 'clamp'),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, tileStyle === 'drive' && styles.untouchable]}>
        <Animated.View aria-hidden style={[LAYER_STYLE, tileLayerStyle]}>
          <TileLayer
            tiles={listVisibleTiles(tileStyle, camera, size, OVERSCAN_PT)}
            routeId={route?.id}
            origin={origin}
          />
        </Animated.View>
        <Animated.View aria-hidden style={[LAYER_STYLE, lineLayerStyle]}>
          <LineLayer scene={scene} tileStyle={tileStyle} zoom={layoutZoom} origin={origin} />
        </Animated.View>
        {scene.markers.map(({ marker }) => (
          <AnimatedMarker key={marker.id} marker={marker} frameCamera={frameCamera} onActivate={onMarkerPress} />
        ))}
        {car && <CarMarker frameCamera={frameCamera} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
});
