import type { TileStyle } from '@third-exit/core/api';
import type { Size } from '@third-exit/core/map';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { MAP_COLORS } from '../../theme';

interface MapFrameProps {
  tileStyle: TileStyle;
  accessibilityLabel?: string;
  children: (size: Size) => ReactNode;
}

/** Fills its parent with the color of land, and renders a map once its size is known. */
export function MapFrame({ tileStyle, accessibilityLabel, children }: MapFrameProps) {
  const [size, setSize] = useState<Size | null>(null);

  function updateSize({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen reports a size of zero, and must keep its camera.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  }

  return (
    <View
      testID="map-frame"
      aria-label={accessibilityLabel}
      onLayout={updateSize}
      style={[styles.frame, { backgroundColor: MAP_COLORS[tileStyle].land }]}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
