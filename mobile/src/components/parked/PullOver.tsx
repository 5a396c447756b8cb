import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';
import { createStyles, SPACING, useTheme } from '../../theme';
import { AppText } from '../ui';

const SIGN_SIZE = 168;

export function PullOver() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[StyleSheet.absoluteFill, styles.screen]}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + SPACING.gutter, paddingBottom: insets.bottom + 2 * SPACING.section },
      ]}
    >
      <PullInSign />
      <AppText variant="pageTitle" role="heading" isCentered style={styles.title}>
        Pull over to change this.
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        Your screen comes back once you have been parked for 10 seconds.
      </AppText>
    </ScrollView>
  );
}

/** A warning sign with an arrow that moves in to the kerb on the left. */
function PullInSign() {
  const { colors } = useTheme();
  return (
    <Svg width={SIGN_SIZE} height={SIGN_SIZE} viewBox="0 0 100 100" aria-hidden>
      <Rect x={13} y={13} width={74} height={74} rx={12} fill={colors.accent} transform="rotate(45 50 50)" />
      <Path d="M31 35V65" stroke={colors.onAccent} strokeWidth={3} strokeLinecap="round" />
      <Path
        d="M61 70V66C61 55 48 57 48 46V31M39.5 39L48 30.5L56.5 39"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.gutter },
  title: { maxWidth: 240, marginTop: SPACING.section },
  message: { maxWidth: 280, marginTop: SPACING.gap },
}));
