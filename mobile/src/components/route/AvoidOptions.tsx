import { AVOID_OPTIONS, type AvoidOption } from '@third-exit/core/api';
import { AVOID_LABELS } from '@third-exit/core/practice';
import { Checkbox } from '../ui';

interface AvoidOptionsProps {
  value: AvoidOption[];
  onChange: (value: AvoidOption[]) => void;
}

/** A checkbox for each kind of road to avoid. Motorways are always avoided. */
export function AvoidOptions({ value, onChange }: AvoidOptionsProps) {
  return AVOID_OPTIONS.map((option) => {
    const isFixed = option === 'motorways';
    return (
      <Checkbox
        key={option}
        label={AVOID_LABELS[option]}
        description={isFixed ? "A learner permit doesn't allow them." : undefined}
        isDisabled={isFixed}
        isChecked={isFixed || value.includes(option)}
        onChange={(isChecked) => onChange(isChecked ? [...value, option] : value.filter((other) => other !== option))}
      />
    );
  });
}
