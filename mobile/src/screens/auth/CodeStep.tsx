import { formatPhoneNumber, type SmsCodeBody } from '@third-exit/core/api';
import type { PropsWithChildren } from 'react';
import { Button, Column, ErrorBanner, ScrollScreen } from '../../components/ui';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { SPACING } from '../../theme';
import { SmsCodeField } from './AuthFields';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeStepProps extends SmsCodeBody, PropsWithChildren {
  form: Pick<SchemaForm<{ code: string }>, 'getTextFieldProps' | 'isSubmitting' | 'submitError' | 'submitForm'>;
  submitLabel: string;
  onBack: () => void;
}

/** The second step of Register and Forgot password: the SMS code, followed by the fields in `children`. */
export function CodeStep({ phone, purpose, form, submitLabel, onBack, children }: CodeStepProps) {
  return (
    <ScrollScreen
      title="Check your texts"
      subtitle={`We sent a code to ${formatPhoneNumber(phone)}.`}
      onBack={onBack}
      footer={
        <>
          <ErrorBanner error={form.submitError} />
          <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <Column gap={SPACING.inset}>
        <SmsCodeField {...form.getTextFieldProps('code')} />
        {children}
        <ResendCodeButton phone={phone} purpose={purpose} />
      </Column>
    </ScrollScreen>
  );
}
