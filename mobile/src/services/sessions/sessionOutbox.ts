import type { CrashReporter } from '../../platform/crashReporter';
import { createChangeNotifier } from '../../utils/createChangeNotifier';
import { reportUnexpectedError } from '../../utils/reportUnexpectedError';
import type { ApiClient } from '../api/apiClient';
import { hasErrorCode } from '../api/apiError';
import { getStoredSession, type PendingSession, readStoredSessions } from './sessionStorage';

interface SessionOutboxOptions {
  /** The signed-in user. */
  userId: string;
  api: Pick<ApiClient, 'uploadSession'>;
  crashReporter: CrashReporter;
  /** Awaited before an uploaded session leaves the outbox, so that a list can show the server's copy first. */
  onUploaded(): Promise<void>;
}

export interface OutboxEntry extends PendingSession {
  /** The server refused the upload, as after the removal of a link. The next launch tries it once more. */
  isRefused?: boolean;
}

/**
 * Keeps each session on the phone until the server acknowledges it. The server stores one session per id, so an
 * upload that is repeated after a lost response has no further effect.
 */
export interface SessionOutbox {
  /** Stores a running session. If the app is killed, the next launch uploads it as it was last stored. */
  saveProgress(session: PendingSession): void;
  /** Stores an ended session and uploads it. */
  submitSession(session: PendingSession): void;
  /** Never rejects. A session that could not be uploaded stays pending. */
  uploadPending(): Promise<void>;
  /** Deletes a session from the phone without uploading it. */
  discardSession(sessionId: string): Promise<void>;
  /** Returns the ended sessions, newest first. */
  getPendingSessions(): OutboxEntry[];
  subscribe(listener: () => void): () => void;
}

export function createSessionOutbox({ userId, api, crashReporter, onUploaded }: SessionOutboxOptions): SessionOutbox {
  const { subscribe, notifyListeners } = createChangeNotifier();
  const recordedSessionIds = new Set<string>();
  let pendingSessions: OutboxEntry[] = [];
  let hasLoadedStorage = false;
  let lastUpload = Promise.resolve();

  function setPendingSessions(sessions: OutboxEntry[]): void {
    pendingSessions = sessions.sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
    notifyListeners();
  }

  function getOtherSessions(sessionId: string): OutboxEntry[] {
    return pendingSessions.filter(({ id }) => id !== sessionId);
  }

  function saveProgress(session: PendingSession): void {
    recordedSessionIds.add(session.id);
    getStoredSession(session.id).write(session).catch(crashReporter.recordError);
  }

  async function loadSessionsOfEarlierLaunches(): Promise<void> {
    const storedSessions = await readStoredSessions();
    hasLoadedStorage = true;
    const earlierSessions = storedSessions.filter(({ id }) => !recordedSessionIds.has(id));
    if (earlierSessions.length > 0) setPendingSessions([...pendingSessions, ...earlierSessions]);
  }

  async function uploadSession(session: PendingSession): Promise<void> {
    const { userId: creditedUserId, userName, ...body } = session;
    try {
      await api.uploadSession(creditedUserId === userId ? body : { ...body, learnerId: creditedUserId });
    } catch (error) {
      if (!hasErrorCode(error, 'forbidden', 'not_found', 'invalid_request')) throw error;
      // It stays on the phone, where History lists it, and does not block the other sessions.
      setPendingSessions([...getOtherSessions(session.id), { ...session, isRefused: true }]);
      return;
    }
    await getStoredSession(session.id).remove();
    await onUploaded();
    setPendingSessions(getOtherSessions(session.id));
  }

  async function uploadSessions(): Promise<void> {
    if (!hasLoadedStorage) await loadSessionsOfEarlierLaunches();
    for (const session of pendingSessions) {
      if (!session.isRefused) await uploadSession(session);
    }
  }

  /** Attempts run one after another, so that no session is in two requests at once. */
  function uploadPending(): Promise<void> {
    lastUpload = lastUpload.then(uploadSessions).catch((error) => reportUnexpectedError(crashReporter, error));
    return lastUpload;
  }

  return {
    saveProgress,
    submitSession(session) {
      saveProgress(session);
      setPendingSessions([...pendingSessions, session]);
      void uploadPending();
    },
    uploadPending,
    async discardSession(sessionId) {
      await getStoredSession(sessionId).remove();
      setPendingSessions(getOtherSessions(sessionId));
    },
    getPendingSessions: () => pendingSessions,
    subscribe,
  };
}
