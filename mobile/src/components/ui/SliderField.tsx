import Slider, { type SliderProps } from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type TextVariant, useTheme } from '../../theme';
import { AppText } from './AppText';

interface SliderFieldProps extends Pick<
  SliderProps,
  'value' | 'minimumValue' | 'maximumValue' | 'step' | 'onValueChange'
> {
  label: string;
  labelVariant?: TextVariant;
  /** The value in the user's words. */
  valueText: string;
}

export function SliderField({ label, labelVariant = 'captionStrong', valueText, ...sliderProps }: SliderFieldProps) {
  const { colors } = useTheme();
  return (
    <View>
      <View style={styles.header}>
        <AppText variant={labelVariant}>{label}</AppText>
        <AppText variant="bodyStrong" style={styles.value}>
          {valueText}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.text}
        tapToSeek
        style={styles.slider}
        {...sliderProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  value: { fontVariant: ['tabular-nums'] },
  slider: { height: MIN_TOUCH_SIZE },
});
