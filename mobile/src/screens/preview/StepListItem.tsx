import { memo } from 'react';
import { FeedbackPressable } from '../../components/ui';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { describeStep, StepSummary } from './StepSummary';
import type { Step } from './useStepSelection';

interface StepListItemProps {
  step: Step;
  isSelected: boolean;
  onSelect: (seq: number) => void;
}

export const StepListItem = memo(function StepListItem({ step, isSelected, onSelect }: StepListItemProps) {
  const styles = useStyles();
  const { instruction, detail } = describeStep(step);
  return (
    <FeedbackPressable
      aria-label={step.point ? `Point ${step.seq}. ${instruction} ${detail}` : `${instruction}. ${detail}`}
      aria-selected={isSelected}
      accessibilityHint="Shows it on the map"
      onPress={() => onSelect(step.seq)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <StepSummary step={step} isSelected={isSelected} />
    </FeedbackPressable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { marginHorizontal: SPACING.gap, padding: SPACING.gap, borderRadius: RADIUS.control },
  selected: { backgroundColor: colors.fill },
}));
