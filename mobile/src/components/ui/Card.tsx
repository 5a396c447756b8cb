import { createStyles, RADIUS, SHADOWS, SPACING } from '../../theme';
import { FeedbackPressable, type FeedbackPressableProps } from './FeedbackPressable';

/** A raised surface that can be pressed. */
export function Card({ style, ...pressableProps }: FeedbackPressableProps) {
  const styles = useStyles();
  return <FeedbackPressable style={[styles.card, style]} {...pressableProps} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    padding: SPACING.inset,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
