import { projectToWorld } from '@third-exit/core/geo';
import { MARKER_SIZE_PT, projectToScreen, type Camera, type MapMarker } from '@third-exit/core/map';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { MarkerSymbol } from './MarkerSymbol';

interface AnimatedMarkerProps {
  marker: MapMarker;
  frameCamera: DerivedValue<Camera>;
  /** Called by a screen reader. The map's tap gesture handles touches, since it can choose the nearest marker. */
  onActivate?: (markerId: string) => void;
}

/** A marker that follows the camera on the UI thread and keeps its size at every zoom. */
export const AnimatedMarker = memo(function AnimatedMarker({ marker, frameCamera, onActivate }: AnimatedMarkerProps) {
  const position = useMemo(() => projectToWorld(marker.coordinate), [marker.coordinate]);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = projectToScreen(frameCamera.get(), position);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View
      accessible
      role="button"
      aria-label={marker.accessibilityLabel}
      aria-selected={marker.isSelected}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onActivate?.(marker.id)}
      style={[styles.marker, marker.isSelected && styles.selected, animatedStyle]}
    >
      <MarkerSymbol {...marker} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  marker: { position: 'absolute', left: -MARKER_SIZE_PT / 2, top: -MARKER_SIZE_PT / 2 },
  selected: { zIndex: 1 },
});
