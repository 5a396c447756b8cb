import type { MotionMonitor, MotionSnapshot } from './motionMonitor';

/** Resolves to the first snapshot that satisfies `predicate`, or to the current one when `timeoutMs` expires. */
export function waitForSnapshot(
  monitor: MotionMonitor,
  predicate: (snapshot: MotionSnapshot) => boolean,
  timeoutMs: number,
): Promise<MotionSnapshot> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = monitor.subscribe(checkSnapshot);

    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(monitor.getSnapshot());
    }

    function checkSnapshot(): void {
      if (predicate(monitor.getSnapshot())) finishWaiting();
    }

    checkSnapshot();
  });
}
