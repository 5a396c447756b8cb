import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, SPACING } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** A button for the next step. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <View style={styles.diamond} />
        <Icon name={icon} size={30} />
      </View>
      <AppText variant="section" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="secondaryText" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: SPACING.small, paddingVertical: SPACING.section },
  illustration: { width: 104, height: 104, alignItems: 'center', justifyContent: 'center' },
  diamond: {
    position: 'absolute',
    width: 72,
    height: 72,
    borderRadius: 16,
    backgroundColor: colors.fill,
    transform: [{ rotate: '45deg' }],
  },
  title: { maxWidth: 236 },
  message: { maxWidth: 280 },
  action: { marginTop: SPACING.gap },
}));
