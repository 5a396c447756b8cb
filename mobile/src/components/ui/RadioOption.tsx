import { useAdapters } from '../../platform/adapters';
import { FeedbackPressable, type FeedbackPressableProps } from './FeedbackPressable';

interface RadioOptionProps extends Pick<FeedbackPressableProps, 'style' | 'children'> {
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a radio group, with its accessibility state and selection haptic. */
export function RadioOption({ isSelected, onSelect, ...pressableProps }: RadioOptionProps) {
  const { haptics } = useAdapters();

  function selectOption() {
    haptics.playSelection();
    onSelect();
  }

  return (
    <FeedbackPressable accessibilityRole="radio" aria-checked={isSelected} onPress={selectOption} {...pressableProps} />
  );
}
