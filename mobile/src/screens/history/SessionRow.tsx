import { StyleSheet, View } from 'react-native';
import { AppText, FeedbackPressable, IconTile } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { SPACING } from '../../theme';
import { formatDateTime } from '../../utils/format';
import type { HistoryEntry } from './mergeSessions';

export function SessionRow({ entry, onPress }: { entry: HistoryEntry; onPress: () => void }) {
  const user = useCurrentUser();
  const isRouteRemoved = entry.routeId === null;
  const isOwnSession = entry.userId === user.id;
  const isDrive = entry.mode === 'drive';
  // Rounded down, so that 100% means every point.
  const completionPercent = Math.floor((100 * entry.pointsPassed) / entry.pointsTotal);
  const summary = `${isDrive ? 'Real drive' : 'Simulated'} · ${formatDateTime(entry.startedAt)}`;
  const notes = [
    !isOwnSession && entry.userName,
    isOwnSession && user.role === 'companion' && 'You',
    entry.uploadStatus === 'pending' && 'Not uploaded yet',
    entry.uploadStatus === 'refused' && "Can't be uploaded",
    isRouteRemoved && 'Route removed',
  ].filter(Boolean);

  const content = (
    <View style={styles.row}>
      <IconTile icon={isDrive ? 'car-outline' : 'play-outline'} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" style={styles.title}>
            {entry.routeTitle}
          </AppText>
          <AppText variant="bodyStrong" aria-label={`${completionPercent}% complete`} style={styles.percent}>
            {completionPercent}%
          </AppText>
        </View>
        <AppText variant="caption" color="secondaryText">
          {summary}
        </AppText>
        {notes.length > 0 && (
          <AppText variant="caption" color="secondaryText">
            {notes.join(' · ')}
          </AppText>
        )}
      </View>
    </View>
  );
  if (isRouteRemoved) return <View accessible>{content}</View>;
  return <FeedbackPressable onPress={onPress}>{content}</FeedbackPressable>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.inset, paddingVertical: SPACING.gap },
  text: { flex: 1, justifyContent: 'center', gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
  // With large text, the percentage wraps below the title.
  title: { flexGrow: 1, flexBasis: '72%' },
  percent: { fontVariant: ['tabular-nums'] },
});
