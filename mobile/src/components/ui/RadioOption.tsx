import { useAdapters } from '../../platform/adapters';
import { PressableScale, type PressableScaleProps } from './PressableScale';

interface RadioOptionProps extends Pick<PressableScaleProps, 'style' | 'children'> {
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
    <PressableScale accessibilityRole="radio" aria-checked={isSelected} onPress={selectOption} {...pressableProps} />
  );
}
