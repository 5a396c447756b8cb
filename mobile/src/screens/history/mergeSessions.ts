import type { Session } from '@third-exit/core/api';
import type { OutboxEntry } from '../../services/sessions/sessionOutbox';

export interface HistoryEntry extends Session {
  uploadStatus: 'uploaded' | 'pending' | 'refused';
}

/** Returns both lists as one, newest first. The phone's copy of a session is never older, so it replaces the server's. */
export function mergeSessions(uploadedSessions: Session[], pendingSessions: OutboxEntry[]): HistoryEntry[] {
  const entriesById = new Map<string, HistoryEntry>();
  for (const session of uploadedSessions) entriesById.set(session.id, { ...session, uploadStatus: 'uploaded' });
  for (const { isRefused, ...session } of pendingSessions) {
    entriesById.set(session.id, { ...session, uploadStatus: isRefused ? 'refused' : 'pending' });
  }
  return [...entriesById.values()].sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
}
