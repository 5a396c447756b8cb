import { createStyles, RADIUS, SHADOWS, SPACING } from '../../theme';
import { PressableScale, type PressableScaleProps } from './PressableScale';

/** A raised surface that can be pressed. */
export function Card({ style, ...pressableProps }: PressableScaleProps) {
  const styles = useStyles();
  return <PressableScale style={[styles.card, style]} {...pressableProps} />;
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
