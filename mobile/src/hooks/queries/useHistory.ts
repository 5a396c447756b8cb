import { useInfiniteQuery } from '@tanstack/react-query';
import { HISTORY_PAGE_SIZE } from '@third-exit/core/api';
import { useApi } from '../../context/AuthContext';
import { queryKeys } from './queryKeys';

export function useHistory() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.history,
    queryFn: ({ pageParam }) => api.getHistory(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.length >= HISTORY_PAGE_SIZE ? page.at(-1)?.startedAt : undefined),
    staleTime: 0,
  });
}
