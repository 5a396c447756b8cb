import { companionLinkBodySchema } from '@third-exit/core/api';
import { useCreateCompanionLink } from '../../hooks/mutations/useCompanionLinkMutations';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Column, ErrorBanner, TextField } from '../ui';

export function useLinkCodeForm(onLinked: () => void) {
  const createLink = useCreateCompanionLink();
  return useSchemaForm({
    schema: companionLinkBodySchema,
    initialValues: { linkCode: '' },
    errorFields: { invalid_link_code: 'linkCode' },
    async onSubmit(body, { resetForm }) {
      await createLink.mutateAsync(body);
      resetForm();
      onLinked();
    },
  });
}

export function LinkCodeField({ form }: { form: ReturnType<typeof useLinkCodeForm> }) {
  return (
    <Column>
      <TextField
        label="Learner's link code"
        hint="They'll find it in Settings on their phone."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('linkCode')}
      />
      <ErrorBanner error={form.submitError} />
    </Column>
  );
}
