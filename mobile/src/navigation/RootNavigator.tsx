import { LaunchScreen } from '../components/brand/LaunchScreen';
import { useAuthState } from '../context/AuthContext';
import { QueryProvider } from '../context/QueryProvider';
import { useStoredState } from '../hooks/useStoredState';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { DISCLAIMER_VERSION, storedDisclaimerVersion } from '../services/auth/disclaimer';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedInProviders } from './SignedInProviders';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator() {
  const authState = useAuthState();
  const [acceptedVersion, storeAcceptedVersion] = useStoredState(storedDisclaimerVersion, 0);

  if (authState.status === 'loading' || acceptedVersion === undefined) return <LaunchScreen />;
  if (acceptedVersion !== DISCLAIMER_VERSION) {
    return <WelcomeScreen onAccept={() => storeAcceptedVersion(DISCLAIMER_VERSION)} />;
  }
  if (authState.status === 'signedOut') {
    return (
      <QueryProvider>
        <SignedOutNavigator />
      </QueryProvider>
    );
  }
  return (
    <SignedInProviders key={authState.user.id} state={authState}>
      <SignedInNavigator />
    </SignedInProviders>
  );
}
