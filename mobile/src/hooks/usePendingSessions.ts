import type { Session } from '@third-exit/core/api';
import { useSyncExternalStore } from 'react';
import { useSessionOutbox } from '../context/SessionOutboxContext';

/** Returns the ended sessions that are not uploaded yet, newest first. */
export function usePendingSessions(): Session[] {
  const outbox = useSessionOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getPendingSessions);
}
