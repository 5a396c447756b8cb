import { onlineManager, useQuery } from '@tanstack/react-query';
import { useApi } from '../../context/AuthContext';
import { useOfflineServices } from '../../context/OfflineContext';
import { isUnreachableError } from '../../services/api/apiError';
import { queryKeys } from './queryKeys';
import { showStoredData } from './showStoredData';

/** Returns a town's published routes. Without a network, `data` lists those that are stored, and `error` is also set. */
export function useTownRoutes(townId: string) {
  const api = useApi();
  const { routeCache } = useOfflineServices();
  return useQuery({
    queryKey: queryKeys.townRoutes(townId),
    queryFn: async (context) => {
      const storedList = await routeCache.readTownRoutes(townId);
      if (onlineManager.isOnline()) showStoredData(context, storedList);
      try {
        const routes = await api.getTownRoutes(townId);
        void routeCache.writeTownRoutes(townId, routes);
        return routes;
      } catch (error) {
        if (storedList && isUnreachableError(error)) {
          const storedIds = await routeCache.listRouteIds();
          const availableRoutes = storedList.filter(({ id }) => storedIds.includes(id));
          if (availableRoutes.length > 0) context.client.setQueryData(context.queryKey, availableRoutes);
        }
        throw error;
      }
    },
  });
}
