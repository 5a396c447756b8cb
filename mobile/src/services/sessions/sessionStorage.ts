import { idSchema, sessionSchema } from '@third-exit/core/api';
import type { z } from 'zod';
import { createStoredValue, getStoredKeys, type StoredValue } from '../storage/storedValue';

const KEY_PREFIX = 'sessions/';

const pendingSessionSchema = sessionSchema.extend({ routeId: idSchema });

/** A session that the server does not have yet. `userId` is the user to whom it is credited. */
export type PendingSession = z.infer<typeof pendingSessionSchema>;

export function getStoredSession(sessionId: string): StoredValue<PendingSession> {
  return createStoredValue({ scope: 'user', key: KEY_PREFIX + sessionId, version: 1, schema: pendingSessionSchema });
}

export async function readStoredSessions(): Promise<PendingSession[]> {
  const keys = await getStoredKeys('user', KEY_PREFIX);
  const sessions = await Promise.all(keys.map((key) => getStoredSession(key.slice(KEY_PREFIX.length)).read()));
  return sessions.filter((session) => session !== null);
}
