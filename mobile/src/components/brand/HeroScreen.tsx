import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { createStyles, RADIUS, SHADOWS, SPACING } from '../../theme';
import { AppText, Icon, Screen, useContentPadding } from '../ui';
import { BrandMark } from './BrandMark';
import { RoundaboutIllustration } from './RoundaboutIllustration';

const MIN_ILLUSTRATION_HEIGHT = 104;
/** Below this height the illustration shrinks, so that the car stays in view. */
const FULL_SCALE_HEIGHT = 172;
const MIN_HEIGHT_WITH_PROMPT = 200;

/** A screen under the app's name and illustration. The illustration takes only the height that the children leave. */
export function HeroScreen({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>) {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const [spareHeight, setSpareHeight] = useState(0);
  const illustrationHeight = spareHeight - SPACING.gutter;
  const hasPrompt = illustrationHeight >= MIN_HEIGHT_WITH_PROMPT;
  const scale = Math.min(1, illustrationHeight / FULL_SCALE_HEIGHT);

  return (
    <Screen footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentPadding, footer !== undefined && styles.aboveFooter]}
      >
        <View style={styles.lockup}>
          <BrandMark size={40} />
          <AppText variant="detailTitle">Third Exit</AppText>
        </View>
        <View aria-hidden style={styles.spare} onLayout={(event) => setSpareHeight(event.nativeEvent.layout.height)}>
          {illustrationHeight >= MIN_ILLUSTRATION_HEIGHT && (
            <View style={styles.frame}>
              <View style={[styles.illustration, { transform: [{ scale }, { translateY: hasPrompt ? 10 : -14 }] }]}>
                <RoundaboutIllustration />
              </View>
              {hasPrompt && (
                <View style={styles.prompt}>
                  <Icon name="volume-high" size={18} />
                  <AppText variant="captionStrong" maxFontSizeMultiplier={1} style={styles.promptText}>
                    Turn right, third exit.
                  </AppText>
                </View>
              )}
            </View>
          )}
        </View>
        <View style={styles.children}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  aboveFooter: { paddingBottom: SPACING.inset },
  lockup: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, paddingBottom: SPACING.inset },
  spare: { flexGrow: 1, maxHeight: 420 },
  frame: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: SPACING.gutter,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
  illustration: { position: 'absolute' },
  prompt: {
    position: 'absolute',
    top: SPACING.inset,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.inset,
    paddingVertical: 10,
    borderRadius: RADIUS.round,
    backgroundColor: colors.page,
    boxShadow: SHADOWS.floating,
  },
  promptText: { flexShrink: 1 },
  children: { gap: SPACING.inset },
}));
