import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../theme';
import { Skeleton } from './Skeleton';

/** The loading state of a list of rows with a leading tile. */
export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={CONTROL_HEIGHT} height={CONTROL_HEIGHT} radius={RADIUS.control} />
          <View style={styles.lines}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="40%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.inset, paddingVertical: SPACING.small },
  lines: { flex: 1, gap: SPACING.small },
});
