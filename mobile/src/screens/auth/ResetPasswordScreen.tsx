import { resetPasswordBodySchema } from '@third-exit/core/api';
import { useState } from 'react';
import { useAuth } from '../../context/AuthContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { SignedOutScreenProps } from '../../navigation/types';
import { NewPasswordField } from './AuthFields';
import { CodeStep } from './CodeStep';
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
    <CodeStep phone={phone} purpose="reset" form={form} submitLabel="Save and sign in" onBack={navigation.goBack}>
      <NewPasswordField
        label="New password"
        {...form.getTextFieldProps('password')}
        onSubmitEditing={form.submitForm}
      />
      {confirmationSheet}
    </CodeStep>
  );
}
