import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { RouteSummary } from '@third-exit/core/api';
import { useApi } from '../../context/AuthContext';
import { useOfflineServices } from '../../context/OfflineContext';
import { queryKeys } from '../queries/queryKeys';

interface SavedState {
  route: Pick<RouteSummary, 'id' | 'visibility'>;
  isSaved: boolean;
}

/** Saves or unsaves a route. Unsaving a private route deletes it, so the caller asks for confirmation first. */
export function useSetRouteSaved() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { removeRoute } = useOfflineServices();
  return useMutation({
    mutationFn: ({ route, isSaved }: SavedState) => (isSaved ? api.saveRoute(route.id) : api.unsaveRoute(route.id)),
    onSuccess: async (_result, { route, isSaved }) => {
      if (!isSaved && route.visibility === 'private') {
        await removeRoute(route.id);
        void queryClient.invalidateQueries({ queryKey: queryKeys.history });
      }
      await queryClient.invalidateQueries({ queryKey: queryKeys.savedRoutes });
    },
  });
}
