import type { Coordinate } from '@third-exit/core/geo';
import { useCallback, useSyncExternalStore } from 'react';
import { useMotionMonitor } from '../context/MotionContext';
import { canReadPosition } from '../services/motion/motionMonitor';
import { waitForSnapshot } from '../services/motion/waitForSnapshot';

const POSITION_TIMEOUT_MS = 15_000;

/** Returns the phone's position, or null without a fix. It never asks for permission. */
export function useCurrentPosition(): Coordinate | null {
  const monitor = useMotionMonitor();
  return useSyncExternalStore(monitor.subscribe, () => monitor.getSnapshot().position);
}

/**
 * Returns a function that asks for permission and waits for a position. It resolves to null on refusal or timeout.
 * An approximate position can be kilometres out, so it counts only with `isApproximateAllowed`.
 */
export function useLocatePhone(options?: { isApproximateAllowed: boolean }): () => Promise<Coordinate | null> {
  const monitor = useMotionMonitor();
  const isApproximateAllowed = options?.isApproximateAllowed ?? false;

  return useCallback(async () => {
    const access = await monitor.requestAccess();
    if (isApproximateAllowed ? !canReadPosition(access) : access !== 'granted') return null;
    const snapshot = await waitForSnapshot(monitor, ({ position }) => position !== null, POSITION_TIMEOUT_MS);
    return snapshot.position;
  }, [monitor, isApproximateAllowed]);
}
