import { useQuery } from '@tanstack/react-query';
import type { Route } from '@third-exit/core/api';
import { useApi } from '../../context/AuthContext';
import { useOfflineServices } from '../../context/OfflineContext';
import { hasErrorCode } from '../../services/api/apiError';
import { queryKeys } from './queryKeys';
import { showStoredData } from './showStoredData';

/** Returns a route with its points. Without a network, `data` is the stored copy and `error` is also set. */
export function useRouteDetail(routeId: string, initialData?: Route) {
  const api = useApi();
  const { routeCache, removeRoute } = useOfflineServices();
  return useQuery({
    queryKey: queryKeys.route(routeId),
    initialData,
    // Other reviewers change the status of a route in review at any time.
    refetchOnMount: ({ state }) => (state.data?.status === 'in_review' ? 'always' : true),
    queryFn: async (context) => {
      showStoredData(context, await routeCache.readRoute(routeId));
      try {
        return await api.getRoute(routeId);
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) await removeRoute(routeId);
        throw error;
      }
    },
  });
}
