import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useAdapters } from '../../platform/adapters';
import { createStyles, DURATION_MS, RADIUS } from '../../theme';
import { FeedbackPressable } from './FeedbackPressable';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 2;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A setting that is on or off. The whole row is the touch target. */
export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATION_MS.short }) }],
  }));

  function toggleValue() {
    haptics.playSelection();
    onChange(!value);
  }

  return (
    <FeedbackPressable
      accessibilityRole="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={toggleValue}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.checked, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </FeedbackPressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  checked: { backgroundColor: colors.text },
  disabled: { opacity: 0.4 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.round, backgroundColor: colors.page },
}));
