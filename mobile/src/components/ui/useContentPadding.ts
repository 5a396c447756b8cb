import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';

/** Returns the content padding of a list or scroll view that reaches the bottom edge of the screen. */
export function useContentPadding() {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({ paddingTop: SPACING.small, paddingHorizontal: SPACING.gutter, paddingBottom: bottom + SPACING.gutter }),
    [bottom],
  );
}
