import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Route } from '@third-exit/core/api';
import { StatusBar } from 'expo-status-bar';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GuidanceMap } from '../../components/guidance/GuidanceMap';
import { RouteLoader } from '../../components/guidance/RouteLoader';
import { AppText, FeedbackPressable } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useAdapters } from '../../platform/adapters';
import { LIGHT_COLORS, RADIUS, SHADOWS, SPACING } from '../../theme';
import { useDriveGuidance } from './useDriveGuidance';

const FIX_INTERVAL_MS = 1000;
const END_BUTTON_HEIGHT = 72;

export function DriveScreen({ navigation, route: { params } }: ScreenProps<'Drive'>) {
  return (
    <RouteLoader routeId={params.routeId} onBack={navigation.goBack}>
      {(route) => <ActiveDrive route={route} learnerId={params.learnerId} />}
    </RouteLoader>
  );
}

function ActiveDrive({ route, learnerId }: { route: Route; learnerId: string | undefined }) {
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const buttonBottom = useSafeAreaInsets().bottom + SPACING.inset;
  const view = useDriveGuidance(route, learnerId);
  const wasEndPressed = useRef(false);

  // Android's back button and the back gestures arrive here too, and are ignored.
  usePreventRemove(true, ({ data }) => {
    if (wasEndPressed.current) navigation.dispatch(data.action);
  });

  function endDrive() {
    if (wasEndPressed.current) return;
    wasEndPressed.current = true;
    haptics.playImpact();
    navigation.goBack();
  }

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <GuidanceMap
        route={route}
        view={view}
        intervalMs={FIX_INTERVAL_MS}
        bottomPadding={buttonBottom + END_BUTTON_HEIGHT}
      />
      <FeedbackPressable onPress={endDrive} style={[styles.endButton, { bottom: buttonBottom }]}>
        <AppText variant="detailTitle" style={styles.endLabel}>
          End
        </AppText>
      </FeedbackPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  endButton: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    height: END_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: LIGHT_COLORS.destructive,
    boxShadow: SHADOWS.floating,
  },
  endLabel: { color: LIGHT_COLORS.inverseText },
});
