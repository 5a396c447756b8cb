import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAP_COLORS, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { IconButton } from '../ui';

/** Returns the distance from the top of the screen to the bottom of a `MapHeader`. */
export function useMapHeaderHeight(): number {
  return useSafeAreaInsets().top + SPACING.small + MIN_TOUCH_SIZE;
}

/** A Back button and further controls, floating over a map that reaches the top of the screen. */
export function MapHeader({ onBack, children }: PropsWithChildren<{ onBack: () => void }>) {
  const isFocused = useIsFocused();
  const statusBarHeight = useSafeAreaInsets().top;
  return (
    <View style={[styles.header, { height: useMapHeaderHeight() }]}>
      {/* The preview map is light in both appearances. */}
      {isFocused && <StatusBar style="dark" />}
      <View style={[styles.statusBarScrim, { height: statusBarHeight }]} />
      <IconButton icon="arrow-back" label="Back" variant="floating" onPress={onBack} style={styles.back} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.small,
    paddingHorizontal: SPACING.inset,
    pointerEvents: 'box-none',
  },
  // Map labels would otherwise collide with the clock and the status icons.
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: MAP_COLORS.preview.land,
    opacity: 0.85,
    pointerEvents: 'none',
  },
  back: { marginRight: 'auto' },
});
