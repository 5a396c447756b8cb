import { AVOID_OPTIONS, type AvoidOption, MAX_DISTANCE_KM, MIN_DISTANCE_KM, SKILLS } from '@third-exit/core/api';
import { AVOID_LABELS, SKILL_LABELS } from '@third-exit/core/practice';
import { AppText, Checkbox, ChoiceChips, Column, SliderField, TextField } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { SPACING } from '../../theme';
import type { PracticeFormValues } from './practiceForm';
import { StartHereRow } from './StartHereRow';

const SKILL_OPTIONS = SKILLS.map((skill) => ({ value: skill, label: SKILL_LABELS[skill] }));

export function PracticeOptionFields({ form }: { form: SchemaForm<PracticeFormValues> }) {
  const { town } = useCurrentUser();
  const { skill, distanceKm, avoid, isStartingHere } = form.values;

  function setAvoided(option: AvoidOption, isAvoided: boolean) {
    void form.setFieldValue('avoid', isAvoided ? [...avoid, option] : avoid.filter((other) => other !== option));
  }

  return (
    <>
      <Column gap={SPACING.small}>
        <StartHereRow form={form} />
        {!isStartingHere && (
          <TextField
            label="Place"
            placeholder={town?.name}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            {...form.getTextFieldProps('place')}
          />
        )}
      </Column>
      <Column gap={SPACING.small}>
        <AppText variant="captionStrong">Skill</AppText>
        <ChoiceChips
          label="Skill"
          options={SKILL_OPTIONS}
          value={skill}
          onChange={(value) => form.setFieldValue('skill', value)}
        />
      </Column>
      <SliderField
        label="Distance"
        valueText={`${distanceKm} km`}
        value={distanceKm}
        minimumValue={MIN_DISTANCE_KM}
        maximumValue={MAX_DISTANCE_KM}
        step={1}
        onValueChange={(value) => form.setFieldValue('distanceKm', value)}
      />
      <Column gap={SPACING.tiny}>
        <AppText variant="captionStrong">Avoid</AppText>
        {AVOID_OPTIONS.map((option) => (
          <Checkbox
            key={option}
            label={AVOID_LABELS[option]}
            description={option === 'motorways' ? "A learner permit doesn't allow them." : undefined}
            isDisabled={option === 'motorways'}
            isChecked={avoid.includes(option)}
            onChange={(isChecked) => setAvoided(option, isChecked)}
          />
        ))}
      </Column>
    </>
  );
}
