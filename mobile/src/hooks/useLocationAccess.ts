import { useSyncExternalStore } from 'react';
import { useMotionMonitor } from '../context/MotionContext';
import { useAdapters } from '../platform/adapters';
import type { LocationAccess } from '../platform/location';

interface LocationAccessControls {
  access: LocationAccess;
  requestAccess(): Promise<LocationAccess>;
  openSettings(): void;
}

export function useLocationAccess(): LocationAccessControls {
  const { location, crashReporter } = useAdapters();
  const monitor = useMotionMonitor();
  const access = useSyncExternalStore(monitor.subscribe, () => monitor.getSnapshot().access);
  return {
    access,
    requestAccess: monitor.requestAccess,
    openSettings: () => void location.openSettings(access).catch(crashReporter.recordError),
  };
}
