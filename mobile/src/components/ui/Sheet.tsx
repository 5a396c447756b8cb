import { createContext, type PropsWithChildren, useContext, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, DURATION_MS, RADIUS, SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const ENTRY_OFFSET = 80;

/** True hides every sheet below it. A modal is a separate native window, so no overlay can cover it. */
export const SheetsHiddenContext = createContext(false);

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

/** A modal panel at the bottom of the screen. Its children unmount while it is hidden, so keep state in the parent. */
export function Sheet({ isVisible, ...panelProps }: SheetProps) {
  const isHidden = useContext(SheetsHiddenContext);
  return (
    <Modal
      visible={isVisible && !isHidden}
      onRequestClose={panelProps.onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}

function SheetPanel({ title, onClose, children }: Omit<SheetProps, 'isVisible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: DURATION_MS.long, easing: Easing.out(Easing.cubic) }));
  }, [offsetY]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.scrim, { paddingTop: insets.top + SPACING.gutter }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, entryStyle]}>
        <View style={styles.header}>
          <AppText variant="detailTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.inset }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.inset,
  },
  title: { flex: 1 },
  content: { gap: SPACING.gap, paddingTop: SPACING.small, paddingHorizontal: SPACING.gutter },
}));
