import { formatPhoneNumber, resetPasswordBodySchema } from '@third-exit/core/api';
import { useState } from 'react';
import { Button, Column, ErrorBanner, ScrollScreen } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { SignedOutScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme';
import { NewPasswordField, SmsCodeField } from './AuthFields';
import { ResendCodeButton } from './ResendCodeButton';
import { useCompleteSignIn } from './useCompleteSignIn';

export function ResetPasswordScreen({ navigation, route }: SignedOutScreenProps<'ResetPassword'>) {
  const { phone } = route.params;
  const auth = useAuth();
  const { completeSignIn, confirmationSheet } = useCompleteSignIn();
  const [savedPassword, setSavedPassword] = useState<string | null>(null);
  const form = useSchemaForm({
    schema: resetPasswordBodySchema,
    initialValues: { phone, code: '', password: '' },
    errorFields: { invalid_sms_code: 'code' },
    async onSubmit(body) {
      // A code works once, so a retry after a failed login must not repeat the reset.
      if (body.password !== savedPassword) await auth.anonymousApi.resetPassword(body);
      setSavedPassword(body.password);
      const response = await auth.logIn({ phone, password: body.password });
      await completeSignIn({ ...response, isStoredTokenRevoked: true });
    },
  });

  return (
    <ScrollScreen
      title="Check your texts"
      subtitle={`We sent a code to ${formatPhoneNumber(phone)}.`}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorBanner error={form.submitError} />
          <Button label="Save and sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <Column gap={SPACING.inset}>
        <SmsCodeField {...form.getTextFieldProps('code')} />
        <NewPasswordField
          label="New password"
          {...form.getTextFieldProps('password')}
          onSubmitEditing={form.submitForm}
        />
        <ResendCodeButton phone={phone} purpose="reset" />
      </Column>
      {confirmationSheet}
    </ScrollScreen>
  );
}
