import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useMotionStatus } from '../../context/MotionContext';
import { SheetsHiddenContext } from '../ui';
import { PullOver } from './PullOver';

/** Replaces a screen with Pull over while the car moves. The screen stays mounted, so it keeps its state. */
export function ParkedGuard({ children }: PropsWithChildren) {
  const isMoving = useMotionStatus() === 'moving';
  // A drive counts as moving from its first frame, when the previous screen is still fading out.
  const isLocked = useIsFocused() && isMoving;

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View style={styles.container}>
      {/* Without collapsable={false}, locking would change the parent of the screen's native views. */}
      <View collapsable={false} aria-hidden={isLocked} style={[styles.container, isLocked && styles.locked]}>
        <SheetsHiddenContext value={isLocked}>{children}</SheetsHiddenContext>
      </View>
      {isLocked && <PullOver />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  locked: { opacity: 0, pointerEvents: 'none' },
});
