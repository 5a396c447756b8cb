import { LaunchScreen } from '../components/brand/LaunchScreen';
import { useAuthState } from '../context/AuthContext';
import { QueryProvider } from '../context/QueryProvider';
import { useDisclaimer } from '../hooks/useDisclaimer';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedInProviders } from './SignedInProviders';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator() {
  const authState = useAuthState();
  const disclaimer = useDisclaimer(authState.status === 'signedIn' ? authState.user : null);

  if (authState.status === 'loading' || disclaimer.isLoading) return <LaunchScreen />;
  if (!disclaimer.isAccepted) return <WelcomeScreen onAccept={disclaimer.acceptDisclaimer} />;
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
