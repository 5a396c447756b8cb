import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { FONTS, MAP_COLORS } from '../../theme';

/** The attribution that OpenStreetMap's licence requires on a map. */
export function MapCredit({ style }: { style?: StyleProp<TextStyle> }) {
  return (
    <Text maxFontSizeMultiplier={1.3} style={[styles.credit, style]}>
      © OpenStreetMap
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 6,
    backgroundColor: MAP_COLORS.creditFill,
    color: MAP_COLORS.credit,
    fontFamily: FONTS.regular,
    fontSize: 11,
    pointerEvents: 'none',
  },
});
