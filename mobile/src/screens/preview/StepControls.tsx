import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/ui';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useSpeakText } from '../../hooks/useSpeakText';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING, useTheme } from '../../theme';
import type { Step } from './useStepSelection';

interface StepControlsProps {
  step: Step;
  isFloating: boolean;
  onSelect: (seq: number) => void;
}

/** Moves to the previous or next step, and speaks the selected one. */
export function StepControls({ step: { seq, point }, isFloating, onSelect }: StepControlsProps) {
  const speakText = useSpeakText();
  const hasLargeText = useHasLargeText();
  const { isDark } = useTheme();
  const variant = isFloating ? 'floating' : 'filled';
  // The map is light in both appearances, so a button over it is always dark.
  const buttonProps = isFloating
    ? ({ variant: isDark ? 'secondary' : 'primary', style: styles.floatingButton } as const)
    : { style: styles.wideButton };

  // At a large text size, a labelled button would cover the junction.
  function renderMainControl() {
    if (!point) {
      return !hasLargeText && <Button label="Go to first point" onPress={() => onSelect(seq + 1)} {...buttonProps} />;
    }
    const speakProps = {
      label: 'Hear prompt',
      icon: 'volume-high',
      onPress: () => speakText(point.promptText),
    } as const;
    return hasLargeText ? (
      <IconButton {...speakProps} variant={variant} />
    ) : (
      <Button {...speakProps} {...buttonProps} />
    );
  }

  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-back"
        label="Previous point"
        variant={variant}
        isDisabled={!point}
        onPress={() => onSelect(seq - 1)}
      />
      {renderMainControl()}
      <IconButton
        icon="chevron-forward"
        label="Next point"
        variant={variant}
        isDisabled={point?.kind === 'finish'}
        onPress={() => onSelect(seq + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    pointerEvents: 'box-none',
  },
  floatingButton: {
    flexShrink: 1,
    minWidth: 152,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.round,
    boxShadow: SHADOWS.floating,
  },
  wideButton: { flex: 1 },
});
