import { Share, View } from 'react-native';
import { useAdapters } from '../../platform/adapters';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { AppText, IconButton } from '../ui';

export function LinkCodeCard({ linkCode }: { linkCode: string }) {
  const styles = useStyles();
  const { crashReporter } = useAdapters();

  function shareCode() {
    const message = `Be my driving companion on Third Exit. My link code is ${linkCode}.`;
    Share.share({ message }).catch(crashReporter.recordError);
  }

  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <AppText variant="caption" color="secondaryText">
          Your link code
        </AppText>
        <AppText
          variant="pageTitle"
          selectable
          aria-label={[...linkCode].join(' ')}
          maxFontSizeMultiplier={1}
          style={styles.code}
        >
          {linkCode}
        </AppText>
      </View>
      <IconButton icon="share-outline" label="Share code" variant="floating" onPress={shareCode} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.inset,
    paddingHorizontal: 20,
    borderRadius: RADIUS.card,
    backgroundColor: colors.fill,
  },
  text: { flex: 1 },
  code: { letterSpacing: 3 },
}));
