import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createStyles, SPACING, useTheme } from '../../theme';
import { AppText, useAnnouncement } from '../ui';

const TITLE = 'Pull over to change this.';
const SIGN_SIZE = 168;

export function PullOver() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  useAnnouncement(TITLE);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[StyleSheet.absoluteFill, styles.screen]}
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + SPACING.gutter, paddingBottom: insets.bottom + 2 * SPACING.section },
      ]}
    >
      {/* The covered screen may have fixed the style to suit its map. */}
      <StatusBar style="auto" />
      <PullInSign />
      <AppText
        variant="pageTitle"
        role="heading"
        isCentered
        style={[styles.title, !hasLargeText && styles.narrowTitle]}
      >
        {TITLE}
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
  title: { marginTop: SPACING.section },
  narrowTitle: { maxWidth: 240 },
  message: { maxWidth: 280, marginTop: SPACING.gap },
}));
