import type { SignedOutScreenProps } from '../../navigation/types';
import { PhoneStep } from './PhoneStep';

export function RegisterScreen({ navigation, route }: SignedOutScreenProps<'Register'>) {
  return (
    <PhoneStep
      title="Register"
      subtitle="We'll text you a code to check your number."
      purpose="register"
      initialPhone={route.params.phone}
      onCodeSent={(phone) => navigation.navigate('CreateAccount', { phone })}
      onBack={navigation.goBack}
    />
  );
}
