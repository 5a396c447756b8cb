import { type SmsCodeBody, smsCodeBodySchema } from '@third-exit/core/api';
import { Button, ErrorBanner, OfflineBanner, ScrollScreen } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { MobileNumberField } from './AuthFields';

interface PhoneStepProps {
  title: string;
  subtitle: string;
  purpose: SmsCodeBody['purpose'];
  initialPhone: string;
  /** Receives the number in E.164. */
  onCodeSent: (phone: string) => void;
  onBack: () => void;
}

/** The first step of Register and Forgot password: it sends an SMS code to a number. */
export function PhoneStep({ purpose, initialPhone, onCodeSent, ...screenProps }: PhoneStepProps) {
  const { anonymousApi } = useAuth();
  const form = useSchemaForm({
    schema: smsCodeBodySchema,
    initialValues: { phone: initialPhone, purpose },
    async onSubmit(body) {
      await anonymousApi.sendSmsCode(body);
      onCodeSent(body.phone);
    },
  });

  return (
    <ScrollScreen
      {...screenProps}
      footer={
        <>
          <ErrorBanner error={form.submitError} />
          <Button label="Text me a code" isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <OfflineBanner consequence="Connect to get a code." />
      <MobileNumberField {...form.getTextFieldProps('phone')} onSubmitEditing={form.submitForm} />
    </ScrollScreen>
  );
}
