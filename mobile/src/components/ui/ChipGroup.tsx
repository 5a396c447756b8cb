import { View } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme';
import { AppText } from './AppText';
import { RadioOption } from './RadioOption';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  /** Receives null when the selected chip is pressed again. */
  onChange: (value: Value | null) => void;
}

/** An optional choice of one value, as chips that wrap. */
export function ChipGroup<Value extends string | number>({ label, options, value, onChange }: ChipGroupProps<Value>) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <RadioOption
            key={option.value}
            isSelected={isSelected}
            onSelect={() => onChange(isSelected ? null : option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'inverseText' : 'text'}>
              {option.label}
            </AppText>
          </RadioOption>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.inset,
    borderRadius: RADIUS.round,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.text },
}));
