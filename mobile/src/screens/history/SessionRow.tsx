import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, IconTile, ListRow } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { formatDateTime } from '../../utils/format';
import type { HistoryEntry } from './mergeSessions';

export function SessionRow({ entry }: { entry: HistoryEntry }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { routeId } = entry;
  const isDrive = entry.mode === 'drive';
  // Rounded down, so that 100% means every point.
  const completionPercent = Math.floor((100 * entry.pointsPassed) / entry.pointsTotal);
  const details = [
    isDrive ? 'Real drive' : 'Simulated',
    user.role === 'companion' && (entry.userId === user.id ? 'You' : entry.userName),
    entry.isPending && 'Not uploaded yet',
    routeId === null && 'Route removed',
  ].filter(Boolean);

  return (
    <ListRow
      title={entry.routeTitle}
      subtitle={`${formatDateTime(entry.startedAt)}\n${details.join(' · ')}`}
      leading={<IconTile icon={isDrive ? 'car-outline' : 'play-outline'} />}
      trailing={
        <AppText variant="bodyStrong" aria-label={`${completionPercent}% complete`} style={styles.percent}>
          {completionPercent}%
        </AppText>
      }
      onPress={routeId === null ? undefined : () => navigation.navigate('Preview', { routeId })}
    />
  );
}

const styles = StyleSheet.create({ percent: { fontVariant: ['tabular-nums'] } });
