import { useMutation } from '@tanstack/react-query';
import { loginBodySchema } from '@third-exit/core/api';
import { useRef } from 'react';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';
import { HeroScreen } from '../../components/brand/HeroScreen';
import { Banner, Button, Column, ErrorBanner, OfflineBanner, PageTitle } from '../../components/ui';
import { useAuth, useAuthState } from '../../context/AuthContext';
import { useBiometricMethod } from '../../hooks/queries/useBiometricMethod';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { SignedOutScreenProps } from '../../navigation/types';
import type { SignedOutReason } from '../../services/auth/authStore';
import { SPACING } from '../../theme';
import { BIOMETRIC_LABELS } from '../../utils/biometricLabels';
import { ERROR_MESSAGES } from '../../utils/errorMessages';
import { MobileNumberField, PasswordField } from './AuthFields';
import { useCompleteSignIn } from './useCompleteSignIn';

const SIGNED_OUT_MESSAGES: Record<SignedOutReason, string> = {
  tokenRejected: ERROR_MESSAGES.unauthenticated,
  biometricsChanged: 'One-touch sign-in needs your password this time.',
  dataDeleted: 'Your account is closed, and your data is being deleted.',
  deletionUnconfirmed: "We couldn't confirm that your data was deleted. If you can still sign in, delete it again.",
};

export function SignInScreen({ navigation }: SignedOutScreenProps<'SignIn'>) {
  const auth = useAuth();
  const authState = useAuthState();
  const signedOutState = authState.status === 'signedOut' ? authState : undefined;
  const passwordInputRef = useRef<TextInput>(null);
  const { completeSignIn, confirmationSheet } = useCompleteSignIn();
  const form = useSchemaForm({
    schema: loginBodySchema,
    initialValues: { phone: '', password: '' },
    onSubmit: async (body) => completeSignIn(await auth.logIn(body)),
  });

  function openPhoneStep(screenName: 'Register' | 'ForgotPassword') {
    // KeyboardAvoidingView ignores a keyboard that is already open when it mounts.
    Keyboard.dismiss();
    navigation.navigate(screenName, { phone: form.values.phone });
  }

  return (
    <HeroScreen>
      <PageTitle title="Ready to practise?" subtitle="Local routes, with spoken prompts." />
      {signedOutState?.reason && <Banner isAnnounced message={SIGNED_OUT_MESSAGES[signedOutState.reason]} />}
      <OfflineBanner consequence="Connect to use your password." />
      <MobileNumberField
        {...form.getTextFieldProps('phone')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInputRef.current?.focus()}
      />
      <PasswordField ref={passwordInputRef} {...form.getTextFieldProps('password')} onSubmitEditing={form.submitForm} />
      <ErrorBanner error={form.submitError} />
      <Column gap={SPACING.small} style={styles.actions}>
        <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />
        {signedOutState?.canUnlock && <UnlockButton />}
        <Button label="Register" variant="secondary" onPress={() => openPhoneStep('Register')} />
        <Button label="Forgot password" variant="link" onPress={() => openPhoneStep('ForgotPassword')} />
      </Column>
      {confirmationSheet}
    </HeroScreen>
  );
}

function UnlockButton() {
  const auth = useAuth();
  const method = useBiometricMethod();
  const unlock = useMutation({ mutationFn: () => auth.restoreAccount() });
  if (!method) return null;
  return (
    <Button
      label={`Sign in with ${BIOMETRIC_LABELS[method]}`}
      variant="secondary"
      icon={method === 'faceId' ? 'scan-outline' : 'finger-print'}
      isLoading={unlock.isPending}
      onPress={unlock.mutate}
    />
  );
}

const styles = StyleSheet.create({ actions: { marginTop: SPACING.small, marginBottom: -SPACING.inset } });
