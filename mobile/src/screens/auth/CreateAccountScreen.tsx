import { formatPhoneNumber, registerBodySchema } from '@third-exit/core/api';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { Button, Column, ErrorBanner, ScrollScreen, TextField } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { SignedOutScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme';
import { NewPasswordField, SmsCodeField } from './AuthFields';
import { ResendCodeButton } from './ResendCodeButton';
import { useCompleteSignIn } from './useCompleteSignIn';

export function CreateAccountScreen({ navigation, route }: SignedOutScreenProps<'CreateAccount'>) {
  const { phone } = route.params;
  const auth = useAuth();
  const passwordInputRef = useRef<TextInput>(null);
  const { completeSignIn, confirmationSheet } = useCompleteSignIn();
  const form = useSchemaForm({
    schema: registerBodySchema,
    initialValues: { phone, code: '', displayName: '', password: '' },
    errorFields: { invalid_sms_code: 'code' },
    onSubmit: async (body) => completeSignIn(await auth.registerUser(body)),
  });

  return (
    <ScrollScreen
      title="Check your texts"
      subtitle={`We sent a code to ${formatPhoneNumber(phone)}.`}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorBanner error={form.submitError} />
          <Button label="Create account" isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <Column gap={SPACING.inset}>
        <SmsCodeField {...form.getTextFieldProps('code')} />
        <TextField
          label="Your name"
          hint="Only people you link with can see it."
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInputRef.current?.focus()}
          {...form.getTextFieldProps('displayName')}
        />
        <NewPasswordField
          ref={passwordInputRef}
          {...form.getTextFieldProps('password')}
          onSubmitEditing={form.submitForm}
        />
        <ResendCodeButton phone={phone} purpose="register" />
      </Column>
      {confirmationSheet}
    </ScrollScreen>
  );
}
