import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, MIN_TOUCH_SIZE, RADIUS, SHADOWS } from '../../theme';
import { FeedbackPressable } from './FeedbackPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` is for a button over a map. */
  variant?: 'filled' | 'floating' | 'plain';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, variant = 'filled', isDisabled = false, style }: IconButtonProps) {
  const styles = useStyles();
  return (
    <FeedbackPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={20} color={isDisabled ? 'outline' : 'text'} />
    </FeedbackPressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  filled: { backgroundColor: colors.fill },
  floating: { backgroundColor: colors.surface, boxShadow: SHADOWS.floating },
  plain: {},
}));
