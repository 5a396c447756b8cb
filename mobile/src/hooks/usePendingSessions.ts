import { useSyncExternalStore } from 'react';
import { useSessionOutbox } from '../context/SessionOutboxContext';
import type { OutboxEntry } from '../services/sessions/sessionOutbox';

/** Returns the ended sessions that are not uploaded yet, newest first. */
export function usePendingSessions(): OutboxEntry[] {
  const outbox = useSessionOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getPendingSessions);
}
