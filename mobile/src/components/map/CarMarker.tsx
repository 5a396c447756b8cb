import type { Camera } from '@third-exit/core/map';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { MAP_COLORS } from '../../theme';

const SIZE_PT = 48;

/** The car. The camera follows it heading up, so it stays at the camera's anchor and points up. */
export const CarMarker = memo(function CarMarker({ frameCamera }: { frameCamera: DerivedValue<Camera> }) {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = frameCamera.get().anchor;
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View testID="map-car" style={[styles.car, animatedStyle]}>
      <Svg width={SIZE_PT} height={SIZE_PT}>
        <Circle
          cx={24}
          cy={24}
          r={21}
          fill={MAP_COLORS.markerContrast}
          stroke={MAP_COLORS.drive.casing}
          strokeWidth={3}
        />
        <Path
          d="M24 12.5 32.5 33 24 28.5 15.5 33z"
          fill={MAP_COLORS.marker}
          stroke={MAP_COLORS.marker}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  car: { position: 'absolute', left: -SIZE_PT / 2, top: -SIZE_PT / 2 },
});
