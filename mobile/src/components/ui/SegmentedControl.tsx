import { View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '../../theme';
import { AppText } from './AppText';
import type { ChoiceOption } from './ChipGroup';
import { RadioOption } from './RadioOption';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.value}
            isSelected={isSelected}
            onSelect={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'text' : 'secondaryText'} isCentered>
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADIUS.control, backgroundColor: colors.fill },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.selectedFill, boxShadow: SHADOWS.card },
}));
