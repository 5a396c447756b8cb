import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, SPACING } from '../../theme';

/** The fixed bar that holds a screen's key action. It stacks its children, clear of the home indicator. */
export function BottomBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.bar, { paddingBottom: insets.bottom + SPACING.gap }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: SPACING.gap,
    paddingTop: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
