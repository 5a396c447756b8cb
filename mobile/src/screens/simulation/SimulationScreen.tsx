import type { Route } from '@third-exit/core/api';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GuidanceMap } from '../../components/guidance/GuidanceMap';
import { RouteLoader } from '../../components/guidance/RouteLoader';
import { MapCredit } from '../../components/map/MapCredit';
import { IconButton } from '../../components/ui';
import { useMotionStatus } from '../../context/MotionContext';
import type { ScreenProps } from '../../navigation/types';
import { useAdapters } from '../../platform/adapters';
import { DARK_COLORS, RADIUS, SPACING } from '../../theme';
import { SimulationPanel } from './SimulationPanel';
import { useSimulationPlayer } from './useSimulationPlayer';

export function SimulationScreen({ navigation, route: { params } }: ScreenProps<'Simulation'>) {
  return (
    <RouteLoader routeId={params.routeId} onBack={navigation.goBack}>
      {(route) => <ActiveSimulation route={route} onBack={navigation.goBack} />}
    </RouteLoader>
  );
}

function ActiveSimulation({ route, onBack }: { route: Route; onBack: () => void }) {
  const { speech, keepAwake } = useAdapters();
  const insets = useSafeAreaInsets();
  const isLocked = useMotionStatus() === 'moving';
  const player = useSimulationPlayer(route);
  const snapshot = useSyncExternalStore(player.subscribe, player.getSnapshot);
  const [hasVoice, setHasVoice] = useState(true);

  useEffect(() => {
    void speech.prepareVoice().then(setHasVoice);
  }, [speech]);

  useEffect(() => (snapshot.isPlaying ? keepAwake.keepScreenAwake() : undefined), [keepAwake, snapshot.isPlaying]);

  return (
    <View style={styles.fill}>
      {!isLocked && <StatusBar style="light" />}
      <View style={styles.fill}>
        <GuidanceMap route={route} view={snapshot.view} intervalMs={snapshot.stepDelayMs} bottomPadding={RADIUS.card} />
        <MapCredit style={styles.credit} />
      </View>
      <IconButton
        icon="arrow-back"
        label="Back"
        variant="floating"
        onPress={onBack}
        style={[styles.backButton, { top: insets.top + SPACING.inset }]}
      />
      <SimulationPanel title={route.title} player={player} snapshot={snapshot} hasVoice={hasVoice} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  credit: { position: 'absolute', right: SPACING.gap, bottom: RADIUS.card + SPACING.small },
  backButton: { position: 'absolute', left: SPACING.gutter, borderWidth: 1, borderColor: DARK_COLORS.outline },
});
