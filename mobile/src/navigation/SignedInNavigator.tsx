import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { User } from '@third-exit/core/api';
import { ParkedGuard } from '../components/parked/ParkedGuard';
import { useCurrentUser } from '../context/AuthContext';
import { useUserSync } from '../hooks/queries/useUserSync';
import { DriveScreen } from '../screens/drive/DriveScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LinkSetupScreen } from '../screens/onboarding/LinkSetupScreen';
import { RoleSetupScreen } from '../screens/onboarding/RoleSetupScreen';
import { AskForPracticeScreen } from '../screens/practice/AskForPracticeScreen';
import { PreviewScreen } from '../screens/preview/PreviewScreen';
import { DraftEditorScreen } from '../screens/reviewer/DraftEditorScreen';
import { ReviewerConsoleScreen } from '../screens/reviewer/ReviewerConsoleScreen';
import { SavedRoutesScreen } from '../screens/saved/SavedRoutesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SimulationScreen } from '../screens/simulation/SimulationScreen';
import { TownPickerScreen } from '../screens/towns/TownPickerScreen';
import { RejectedTokenGuard } from './RejectedTokenGuard';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import type { SignedInParamList } from './types';

const Stack = createNativeStackNavigator<SignedInParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  // A native header would lie outside ParkedGuard, so screens draw their own.
  headerShown: false,
  // iOS 26 swipes back from anywhere by default, which conflicts with maps and sliders.
  fullScreenGestureEnabled: false,
};

function getInitialRouteName(user: User): keyof SignedInParamList {
  if (user.role === null) return 'RoleSetup';
  return user.town === null ? 'TownSetup' : 'Home';
}

export function SignedInNavigator() {
  const user = useCurrentUser();
  const initialRouteName = getInitialRouteName(user);
  useUserSync();

  return (
    <ThemedNavigationContainer>
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ route, children }) =>
          route.name === 'Drive' ? children : <ParkedGuard>{children}</ParkedGuard>
        }
        layout={({ state, children }) => (
          <RejectedTokenGuard isDriving={state.routes.some((route) => route.name === 'Drive')}>
            {children}
          </RejectedTokenGuard>
        )}
      >
        {initialRouteName === 'Home' ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="TownPicker" component={TownPickerScreen} />
            <Stack.Screen name="AskForPractice" component={AskForPracticeScreen} />
            <Stack.Screen name="SavedRoutes" component={SavedRoutesScreen} />
            <Stack.Screen name="History" component={HistoryScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Preview" component={PreviewScreen} />
            <Stack.Screen name="Simulation" component={SimulationScreen} />
            <Stack.Screen name="Drive" component={DriveScreen} options={{ gestureEnabled: false, animation: 'fade' }} />
            <Stack.Screen name="ReviewerConsole" component={ReviewerConsoleScreen} />
            <Stack.Screen name="DraftEditor" component={DraftEditorScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="RoleSetup" component={RoleSetupScreen} />
            <Stack.Screen name="LinkSetup" component={LinkSetupScreen} />
            <Stack.Screen name="TownSetup" component={TownPickerScreen} />
          </>
        )}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
