import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useAdapters } from '../../platform/adapters';
import { type ColorName, CONTROL_HEIGHT, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText } from './AppText';
import { FeedbackPressable } from './FeedbackPressable';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

type ButtonVariant = 'primary' | 'accent' | 'destructive' | 'secondary' | 'link';

const VARIANTS: Record<ButtonVariant, { fill?: ColorName; content: ColorName; hasHaptic: boolean }> = {
  primary: { fill: 'text', content: 'inverseText', hasHaptic: true },
  accent: { fill: 'accent', content: 'onAccent', hasHaptic: true },
  destructive: { fill: 'destructive', content: 'inverseText', hasHaptic: true },
  secondary: { fill: 'fill', content: 'text', hasHaptic: false },
  link: { content: 'text', hasHaptic: false },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isDisabled = false, isLoading = false, style } = props;
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const { fill, content, hasHaptic } = VARIANTS[variant];
  const contentColor = isDisabled ? 'outline' : content;

  function handlePress() {
    if (hasHaptic) haptics.playImpact();
    onPress();
  }

  return (
    <FeedbackPressable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[styles.button, fill && { backgroundColor: colors[isDisabled ? 'fill' : fill] }, style]}
    >
      {isLoading && <Spinner color={contentColor} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
      <AppText
        variant="bodyStrong"
        color={contentColor}
        isCentered
        style={[styles.label, variant === 'link' && styles.link]}
      >
        {label}
      </AppText>
    </FeedbackPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.inset,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
