import { registerBodySchema } from '@third-exit/core/api';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { TextField } from '../../components/ui';
import { useAuth } from '../../context/AuthContext';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { SignedOutScreenProps } from '../../navigation/types';
import { NewPasswordField } from './AuthFields';
import { CodeStep } from './CodeStep';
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
    <CodeStep phone={phone} purpose="register" form={form} submitLabel="Create account" onBack={navigation.goBack}>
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
      {confirmationSheet}
    </CodeStep>
  );
}
