import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { IconButton } from '../ui';
import { StatusBarScrim } from './StatusBarScrim';

/** Returns the distance from the top of the screen to the bottom of a `MapHeader`. */
export function useMapHeaderHeight(): number {
  return useSafeAreaInsets().top + SPACING.small + MIN_TOUCH_SIZE;
}

/** A Back button and further controls, floating over a map that reaches the top of the screen. */
export function MapHeader({ onBack, children }: PropsWithChildren<{ onBack: () => void }>) {
  const isFocused = useIsFocused();
  return (
    <View style={[styles.header, { height: useMapHeaderHeight() }]}>
      {/* The preview map is light in both appearances. */}
      {isFocused && <StatusBar style="dark" />}
      <StatusBarScrim />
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
  back: { marginRight: 'auto' },
});
