import { View } from 'react-native';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  message: string;
  tone?: 'info' | 'error';
  icon?: IconName;
  /** Whether the screen reader speaks the message when it appears. The default is true for an error. */
  isAnnounced?: boolean;
}

export function Banner({ message, tone = 'info', icon, isAnnounced }: BannerProps) {
  const styles = useStyles();
  const isError = tone === 'error';
  const color = isError ? 'destructive' : 'text';
  useAnnouncement((isAnnounced ?? isError) ? message : undefined);

  return (
    <View accessible role={isError ? 'alert' : undefined} style={[styles.banner, isError && styles.error]}>
      <Icon name={icon ?? (isError ? 'alert-circle' : 'information-circle-outline')} size={20} color={color} />
      <AppText variant="caption" color={color} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.inset,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  error: { backgroundColor: colors.destructiveFill },
  message: { flex: 1 },
}));
