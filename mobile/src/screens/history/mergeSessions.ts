import type { Session } from '@third-exit/core/api';

export interface HistoryEntry extends Session {
  isPending: boolean;
}

/** Returns both lists as one, newest first. The phone's copy of a session is never older, so it replaces the server's. */
export function mergeSessions(uploadedSessions: Session[], pendingSessions: Session[]): HistoryEntry[] {
  const entriesById = new Map<string, HistoryEntry>();
  for (const session of uploadedSessions) entriesById.set(session.id, { ...session, isPending: false });
  for (const session of pendingSessions) entriesById.set(session.id, { ...session, isPending: true });
  return [...entriesById.values()].sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
}
