import { MARKER_SIZE_PT, type MapMarker } from '@third-exit/core/map';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { FONTS, MAP_COLORS } from '../../theme';

const POINT_SIZE_PT = 26;
const FLAG_OUTLINE = 'M3.5 15V2h10.5v8H3.5';
const FLAG_FILLS = {
  plain: 'M3.5 2h10.5v8H3.5z',
  chequered: 'M3.5 2H7v4H3.5zM10.5 2H14v4h-3.5zM7 6h3.5v4H7z',
};

/** The picture of a marker, centred in a square of `MARKER_SIZE_PT`. */
export function MarkerSymbol({ kind, label, isSelected }: Pick<MapMarker, 'kind' | 'label' | 'isSelected'>) {
  const isNumbered = kind === 'point' || kind === 'waypoint';
  return (
    // Android draws a native marker from this view's size, so the view must not be flattened.
    <View collapsable={false} style={styles.frame}>
      <View style={[styles.circle, (isSelected || !isNumbered) && styles.accentCircle]}>
        {isNumbered ? (
          // The layout reserves a fixed size for each marker. The list of points shows the numbers at the user's size.
          <Text allowFontScaling={false} style={[styles.label, Number(label) >= 100 && styles.longLabel]}>
            {label}
          </Text>
        ) : (
          <Svg width={16} height={16}>
            <Path d={kind === 'finish' ? FLAG_FILLS.chequered : FLAG_FILLS.plain} fill={MAP_COLORS.marker} />
            <Path
              d={FLAG_OUTLINE}
              fill="none"
              stroke={MAP_COLORS.marker}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: MARKER_SIZE_PT, height: MARKER_SIZE_PT, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: POINT_SIZE_PT,
    height: POINT_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE_PT / 2,
    borderWidth: 2,
    borderColor: MAP_COLORS.marker,
    backgroundColor: MAP_COLORS.markerContrast,
  },
  accentCircle: { width: MARKER_SIZE_PT, height: MARKER_SIZE_PT, backgroundColor: MAP_COLORS.accent },
  label: { fontFamily: FONTS.bold, fontSize: 13, color: MAP_COLORS.marker, includeFontPadding: false },
  longLabel: { fontSize: 10 },
});
