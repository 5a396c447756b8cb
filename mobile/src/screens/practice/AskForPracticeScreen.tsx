import { useState } from 'react';
import { Banner, Button, OfflineBanner, ScrollScreen, SegmentedControl } from '../../components/ui';
import { useCreatePracticeRequest } from '../../hooks/mutations/useCreatePracticeRequest';
import { useLocatePhone } from '../../hooks/useCurrentPosition';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { getPracticeErrorMessage } from '../../utils/errorMessages';
import { INITIAL_PRACTICE_VALUES, practiceFormSchema } from './practiceForm';
import { PracticeOptionFields } from './PracticeOptionFields';
import { PracticeTextFields } from './PracticeTextFields';

const MODE_OPTIONS = [
  { value: 'text', label: 'Describe it' },
  { value: 'options', label: 'Pick options' },
] as const;

export function AskForPracticeScreen({ navigation }: ScreenProps<'AskForPractice'>) {
  const createRequest = useCreatePracticeRequest();
  const locatePhone = useLocatePhone();
  const [isPositionMissing, setIsPositionMissing] = useState(false);
  const form = useSchemaForm({
    schema: practiceFormSchema,
    initialValues: INITIAL_PRACTICE_VALUES,
    async onSubmit(body, { values, resetForm }) {
      const start = values.isStartingHere ? await locatePhone() : undefined;
      setIsPositionMissing(start === null);
      if (start === null) return;

      const practiceRequest = await createRequest.mutateAsync({
        ...body,
        start: start && { lat: start.lat, lon: start.lon },
      });
      // The values stay for another request, but no longer count as unsaved.
      resetForm({ values });
      if (navigation.isFocused())
        navigation.navigate('Preview', { routeId: practiceRequest.route.id, practiceRequest });
    },
  });
  const hasTypedText = `${form.values.text}${form.values.place}`.trim() !== '';
  const discardSheet = useDiscardGuard(form.dirty && hasTypedText, "What you've typed will be lost.");

  return (
    <ScrollScreen
      title="Ask for a practice"
      subtitle="We'll build a loop to match."
      onBack={navigation.goBack}
      footer={
        <>
          {isPositionMissing && form.values.isStartingHere && (
            <Banner tone="error" message="We couldn't find where you're parked. Try again, or name a place instead." />
          )}
          {form.submitError !== null && <Banner tone="error" message={getPracticeErrorMessage(form.submitError)} />}
          <Button label="Build my route" isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <OfflineBanner consequence="Connect to build a route." />
      <SegmentedControl
        label="How to ask"
        options={MODE_OPTIONS}
        value={form.values.mode}
        onChange={(mode) => form.setFieldValue('mode', mode)}
      />
      {form.values.mode === 'text' ? <PracticeTextFields form={form} /> : <PracticeOptionFields form={form} />}
      {discardSheet}
    </ScrollScreen>
  );
}
