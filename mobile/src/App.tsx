import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { LaunchScreen } from './components/brand/LaunchScreen';
import { ErrorBoundary } from './components/ErrorBoundary';
import { AuthProvider } from './context/AuthContext';
import { useQueryManagers } from './hooks/useQueryManagers';
import { RootNavigator } from './navigation/RootNavigator';
import { AdaptersContext, type PlatformAdapters } from './platform/adapters';
import { FONTS } from './theme';

const FONT_SOURCES = {
  [FONTS.regular]: Figtree_400Regular,
  [FONTS.semibold]: Figtree_600SemiBold,
  [FONTS.bold]: Figtree_700Bold,
  ...Ionicons.font,
};

export function App({ adapters }: { adapters: PlatformAdapters }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  useQueryManagers(adapters.network);

  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <ErrorBoundary onError={adapters.crashReporter.recordError}>
            <AuthProvider>{areFontsLoaded || fontError ? <RootNavigator /> : <LaunchScreen />}</AuthProvider>
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
