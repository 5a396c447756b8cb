import type { SignedOutScreenProps } from '../../navigation/types';
import { PhoneStep } from './PhoneStep';

export function RegisterScreen({ navigation, route }: SignedOutScreenProps<'Register'>) {
  return (
    <PhoneStep
      title="Register"
      subtitle="You'll sign in with your mobile number. We'll text you a code to check that it's yours."
      purpose="register"
      initialPhone={route.params.phone}
      onCodeSent={(phone) => navigation.navigate('CreateAccount', { phone })}
      onBack={navigation.goBack}
    />
  );
}
