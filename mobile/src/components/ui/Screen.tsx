import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { BottomBar } from './BottomBar';
import { IconButton } from './IconButton';

export interface ScreenFrameProps extends PropsWithChildren {
  /** Shows a Back button. */
  onBack?: () => void;
  /** Controls at the trailing end of the header. */
  headerActions?: ReactNode;
  /** The content of the fixed bottom bar. */
  footer?: ReactNode;
}

/** The frame of a screen: safe areas, keyboard avoidance, an optional header and an optional bottom bar. */
export function Screen({ onBack, headerActions, footer, children }: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms need the padding.
    // The keyboard covers the bottom inset, which the offset takes back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {(onBack || headerActions) && (
        <View style={styles.header}>
          {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
          <View style={styles.headerActions}>{headerActions}</View>
        </View>
      )}
      <View style={styles.content}>{children}</View>
      {footer && <BottomBar>{footer}</BottomBar>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: MIN_TOUCH_SIZE + 2 * SPACING.small,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.tiny,
  },
  headerActions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.small },
  content: { flex: 1 },
}));
