import { View } from 'react-native';
import { createStyles, RADIUS } from '../../theme';

interface ProgressBarProps {
  /** In [0, 1]. */
  fraction: number;
  /** The accessible name. */
  label: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.divider },
  bar: { height: '100%', borderRadius: RADIUS.round, backgroundColor: colors.text },
}));
