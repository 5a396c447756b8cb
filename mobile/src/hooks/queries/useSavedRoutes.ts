import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../context/AuthContext';
import { useOfflineServices } from '../../context/OfflineContext';
import { queryKeys } from './queryKeys';
import { showStoredData } from './showStoredData';

/** Returns the saved routes. Without a network, `data` is the stored list and `error` is also set. */
export function useSavedRoutes() {
  const api = useApi();
  const { routeCache } = useOfflineServices();
  return useQuery({
    queryKey: queryKeys.savedRoutes,
    queryFn: async (context) => {
      showStoredData(context, await routeCache.readSavedRoutes());
      const routes = await api.getSavedRoutes();
      void routeCache.writeSavedRoutes(routes);
      return routes;
    },
  });
}
