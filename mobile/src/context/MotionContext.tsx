import type { MotionStatus } from '@third-exit/core/motion';
import { type PropsWithChildren, useEffect, useState, useSyncExternalStore } from 'react';
import { useAdapters } from '../platform/adapters';
import { createMotionMonitor, type MotionMonitor } from '../services/motion/motionMonitor';
import { createRequiredContext } from '../utils/createRequiredContext';

const [MotionContext, useMotionMonitor] = createRequiredContext<MotionMonitor>('MotionContext');
export { useMotionMonitor };

export function MotionProvider({ children }: PropsWithChildren) {
  const { location, crashReporter } = useAdapters();
  const [monitor] = useState(() => createMotionMonitor(location, crashReporter));
  useEffect(() => monitor.start(), [monitor]);
  return <MotionContext value={monitor}>{children}</MotionContext>;
}

export function useMotionStatus(): MotionStatus {
  const monitor = useMotionMonitor();
  return useSyncExternalStore(monitor.subscribe, () => monitor.getSnapshot().status);
}
