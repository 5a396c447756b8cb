import type { SignedOutScreenProps } from '../../navigation/types';
import { PhoneStep } from './PhoneStep';

export function ForgotPasswordScreen({ navigation, route }: SignedOutScreenProps<'ForgotPassword'>) {
  return (
    <PhoneStep
      title="Forgot password"
      subtitle="We'll text you a code, then you can choose a new password."
      purpose="reset"
      initialPhone={route.params.phone}
      onCodeSent={(phone) => navigation.navigate('ResetPassword', { phone })}
      onBack={navigation.goBack}
    />
  );
}
