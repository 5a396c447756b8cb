import type { Route } from '@third-exit/core/api';
import type { GuidanceView } from '@third-exit/core/guidance';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useCurrentUser } from '../../context/AuthContext';
import { useMotionMonitor } from '../../context/MotionContext';
import { useSessionOutbox } from '../../context/SessionOutboxContext';
import { useSettings } from '../../context/SettingsContext';
import { useSpeechQueue } from '../../context/SpeechContext';
import { useCompanionLinks } from '../../hooks/queries/useCompanionLinks';
import { useAdapters } from '../../platform/adapters';
import { startDriveGuidance } from '../../services/guidance/driveGuidance';
import { startSession } from '../../services/sessions/sessionRecorder';

/** Runs one drive for as long as the calling component is mounted. */
export function useDriveGuidance(route: Route, learnerId: string | undefined): GuidanceView | null {
  const adapters = useAdapters();
  const { settings } = useSettings();
  const user = useCurrentUser();
  const learnerLink = useCompanionLinks().data?.find((link) => link.learnerId === learnerId);
  const monitor = useMotionMonitor();
  const outbox = useSessionOutbox();
  const speechQueue = useSpeechQueue();
  const [view, setView] = useState<GuidanceView | null>(null);

  // As an effect event, it reads these values once, so that a change to one of them cannot restart the drive.
  const startDrive = useEffectEvent(() => {
    const owner = { userId: learnerId ?? user.id, userName: learnerLink?.learnerName ?? user.displayName };
    const session = startSession(outbox, { route, mode: 'drive', owner });
    const endDrive = startDriveGuidance({ route, settings, adapters, speechQueue, session, onViewChange: setView });
    monitor.setDriveActive(true);
    return () => {
      endDrive();
      monitor.setDriveActive(false);
    };
  });
  useLayoutEffect(() => startDrive(), []);

  return view;
}
