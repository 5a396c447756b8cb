import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';
import { HISTORY_PAGE_SIZE, sessionSchema } from '@third-exit/core/api';
import { useApi } from '../../context/AuthContext';
import { useAdapters } from '../../platform/adapters';
import { createStoredValue } from '../../services/storage/storedValue';
import { queryKeys } from './queryKeys';
import { showStoredData } from './showStoredData';

const storedFirstPage = createStoredValue({ scope: 'user', key: 'history', version: 1, schema: sessionSchema.array() });

export function useHistoryQueryOptions() {
  const api = useApi();
  const { crashReporter } = useAdapters();
  return infiniteQueryOptions({
    queryKey: queryKeys.history,
    async queryFn({ pageParam, client, queryKey, signal }) {
      if (pageParam !== undefined) return api.getHistory(pageParam);

      const storedPage = await storedFirstPage.read();
      showStoredData({ client, queryKey }, storedPage && { pages: [storedPage], pageParams: [undefined] });
      const page = await api.getHistory();
      // Sign-out aborts the query, and its response must not be stored for the next user.
      if (!signal.aborted) storedFirstPage.write(page).catch(crashReporter.recordError);
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.length >= HISTORY_PAGE_SIZE ? page.at(-1)?.startedAt : undefined),
    staleTime: 0,
  });
}

/** Returns the uploaded sessions. Without a network, `data` is the stored first page and `error` is also set. */
export function useHistory() {
  return useInfiniteQuery(useHistoryQueryOptions());
}
