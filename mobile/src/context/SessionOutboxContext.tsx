import { useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useHistoryQueryOptions } from '../hooks/queries/useHistory';
import { useIsOnline } from '../hooks/useIsOnline';
import { useAdapters } from '../platform/adapters';
import { createSessionOutbox, type SessionOutbox } from '../services/sessions/sessionOutbox';
import { createRequiredContext } from '../utils/createRequiredContext';
import { useApi, useCurrentUser } from './AuthContext';

const UPLOAD_RETRY_INTERVAL_MS = 60_000;

const [SessionOutboxContext, useSessionOutbox] = createRequiredContext<SessionOutbox>('SessionOutboxContext');
export { useSessionOutbox };

/** Provides the outbox of one sign-in, and uploads from it whenever the phone is online. */
export function SessionOutboxProvider({ children }: PropsWithChildren) {
  const { crashReporter } = useAdapters();
  const api = useApi();
  const userId = useCurrentUser().id;
  const queryClient = useQueryClient();
  const historyQuery = useHistoryQueryOptions();
  const isOnline = useIsOnline();
  const [outbox] = useState(() => {
    /** Also runs while History is closed, so that its stored page gains the session that leaves the outbox. */
    async function refreshHistory(): Promise<void> {
      await queryClient.cancelQueries({ queryKey: historyQuery.queryKey });
      await queryClient.prefetchInfiniteQuery(historyQuery);
    }
    return createSessionOutbox({ userId, api, crashReporter, onUploaded: refreshHistory });
  });

  useEffect(() => {
    // Offline, this attempt still loads the stored sessions for History.
    void outbox.uploadPending();
    if (!isOnline) return;
    const timer = setInterval(() => void outbox.uploadPending(), UPLOAD_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [outbox, isOnline]);

  return <SessionOutboxContext value={outbox}>{children}</SessionOutboxContext>;
}
