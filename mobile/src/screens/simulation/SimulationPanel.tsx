import { SIMULATION_SPEEDS } from '@third-exit/core/guidance';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Banner,
  FeedbackPressable,
  Icon,
  IconButton,
  ProgressBar,
  SegmentedControl,
} from '../../components/ui';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { SimulationPlayer, SimulationSnapshot } from '../../services/guidance/simulationPlayer';
import { NO_VOICE_MESSAGE } from '../../services/speech/speechMessages';
import { createStyles, RADIUS, SPACING } from '../../theme';

const PLAY_BUTTON_SIZE = 60;
const SPEED_OPTIONS = SIMULATION_SPEEDS.map((speed) => ({ value: speed, label: `${speed}×` }));

interface SimulationPanelProps {
  title: string;
  player: SimulationPlayer;
  snapshot: SimulationSnapshot;
  hasVoice: boolean;
}

export function SimulationPanel({ title, player, snapshot, hasVoice }: SimulationPanelProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const { view, isPlaying, speed } = snapshot;
  const isFinished = view.status === 'finished';

  function togglePlayback() {
    if (isFinished) player.restart();
    else if (isPlaying) player.pause();
    else player.play();
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.panel}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.inset }]}
    >
      <View style={!hasLargeText && styles.headingRow}>
        <AppText variant="section" role="heading" numberOfLines={1} style={styles.title}>
          {isFinished ? 'Route complete' : title}
        </AppText>
        <AppText color="secondaryText" style={styles.count}>
          {view.pointsPassed} of {view.pointsTotal}
        </AppText>
      </View>
      <ProgressBar label="Points passed" fraction={view.pointsPassed / view.pointsTotal} />
      {!hasVoice && <Banner icon="volume-mute-outline" message={NO_VOICE_MESSAGE} />}
      <View style={styles.controls}>
        <IconButton icon="refresh" label="Restart" onPress={player.restart} />
        <FeedbackPressable aria-label={isPlaying ? 'Pause' : 'Play'} onPress={togglePlayback} style={styles.playButton}>
          <Icon name={isPlaying ? 'pause' : 'play'} size={28} color="inverseText" />
        </FeedbackPressable>
        <IconButton
          icon="play-skip-forward"
          label="Skip to the next point"
          isDisabled={isFinished}
          onPress={player.skipToNextPoint}
        />
      </View>
      <SegmentedControl label="Simulation speed" options={SPEED_OPTIONS} value={speed} onChange={player.setSpeed} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexGrow: 0,
    maxHeight: '60%',
    marginTop: -RADIUS.card,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.page,
  },
  content: { gap: SPACING.gap, paddingTop: RADIUS.card, paddingHorizontal: SPACING.gutter },
  headingRow: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: SPACING.gap },
  title: { flexShrink: 1 },
  count: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.section,
    paddingVertical: SPACING.tiny,
  },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.text,
  },
}));
