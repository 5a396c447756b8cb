import type { Route, Session } from '@third-exit/core/api';
import { createUuid } from '../../utils/createUuid';
import type { SessionOutbox } from './sessionOutbox';
import type { PendingSession } from './sessionStorage';

/** The user in whose history a session appears. */
export type SessionOwner = Pick<Session, 'userId' | 'userName'>;

export interface SessionRecorder {
  /** Keeps the highest count, so restarting a simulation loses no progress. */
  recordProgress(pointsPassed: number): void;
  /** Later calls have no effect. */
  endSession(): void;
}

export function startSession(
  outbox: SessionOutbox,
  { route, mode, owner }: { route: Route; mode: Session['mode']; owner: SessionOwner },
): SessionRecorder {
  const id = createUuid();
  const startedAtMs = Date.now();
  let maxPointsPassed = 0;
  let hasEnded = false;

  function createSnapshot(): PendingSession {
    return {
      id,
      ...owner,
      routeId: route.id,
      routeTitle: route.title,
      mode,
      startedAt: new Date(startedAtMs).toISOString(),
      // The phone's clock can be set back during a session, and the server rejects an end before the start.
      endedAt: new Date(Math.max(startedAtMs, Date.now())).toISOString(),
      pointsPassed: maxPointsPassed,
      pointsTotal: route.points.length,
    };
  }

  outbox.saveProgress(createSnapshot());
  return {
    recordProgress(pointsPassed) {
      if (hasEnded || pointsPassed <= maxPointsPassed) return;
      maxPointsPassed = pointsPassed;
      outbox.saveProgress(createSnapshot());
    },
    endSession() {
      if (hasEnded) return;
      hasEnded = true;
      outbox.submitSession(createSnapshot());
    },
  };
}
