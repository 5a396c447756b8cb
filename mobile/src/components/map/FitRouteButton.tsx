import { createStyles, MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '../../theme';
import { AppText, FeedbackPressable } from '../ui';

/** A `MapHeader` control that fits the camera to the route again. It is text, since no common icon means this. */
export function FitRouteButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles();
  return (
    <FeedbackPressable aria-label="Show whole route" onPress={() => onPress()} style={styles.button}>
      <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        Whole route
      </AppText>
    </FeedbackPressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    height: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.inset,
    borderRadius: RADIUS.round,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
