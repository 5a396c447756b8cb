import { MAX_DISTANCE_KM, MIN_DISTANCE_KM, SKILLS } from '@third-exit/core/api';
import { SKILL_LABELS } from '@third-exit/core/practice';
import { AvoidOptions } from '../../components/route/AvoidOptions';
import { AppText, ChipGroup, Column, SliderField, TextField } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { SPACING } from '../../theme';
import type { PracticeFormValues } from './practiceForm';
import { StartHereRow } from './StartHereRow';

const SKILL_OPTIONS = SKILLS.map((skill) => ({ value: skill, label: SKILL_LABELS[skill] }));

export function PracticeOptionFields({ form }: { form: SchemaForm<PracticeFormValues> }) {
  const { town } = useCurrentUser();
  const { skill, distanceKm, avoid, isStartingHere } = form.values;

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
        <ChipGroup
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
        <AvoidOptions value={avoid} onChange={(value) => form.setFieldValue('avoid', value)} />
      </Column>
    </>
  );
}
