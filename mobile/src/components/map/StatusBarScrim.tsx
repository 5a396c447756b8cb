import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { MAP_COLORS } from '../../theme';

/** The scrim's height relative to the status bar's. */
const HEIGHT_RATIO = 1.6;

/** Fades out the top of the preview map, whose labels would collide with the clock and the status icons. */
export function StatusBarScrim() {
  const gradientId = useId();
  const height = useSafeAreaInsets().top * HEIGHT_RATIO;
  const { land } = MAP_COLORS.preview;
  return (
    <View aria-hidden style={[styles.scrim, { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={land} stopOpacity={0.95} />
            <Stop offset={0.45} stopColor={land} stopOpacity={0.85} />
            <Stop offset={1} stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
