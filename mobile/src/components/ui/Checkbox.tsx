import { View } from 'react-native';
import { useAdapters } from '../../platform/adapters';
import { CONTROL_HEIGHT, createStyles, SPACING } from '../../theme';
import { AppText } from './AppText';
import { FeedbackPressable } from './FeedbackPressable';
import { Icon } from './Icon';

interface CheckboxProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
}

export function Checkbox({ label, description, isChecked, onChange, isDisabled = false }: CheckboxProps) {
  const styles = useStyles();
  const { haptics } = useAdapters();

  function handlePress() {
    haptics.playSelection();
    onChange(!isChecked);
  }

  return (
    <FeedbackPressable
      accessibilityRole="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checked, isChecked && isDisabled && styles.fixed]}>
        {isChecked && <Icon name="checkmark-sharp" size={18} color="inverseText" />}
      </View>
      <View style={styles.text}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
    </FeedbackPressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.inset },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: 6,
  },
  checked: { borderWidth: 0, backgroundColor: colors.text },
  fixed: { backgroundColor: colors.outline },
  text: { flex: 1 },
}));
