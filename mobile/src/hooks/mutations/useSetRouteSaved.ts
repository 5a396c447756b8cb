import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { RouteSummary } from '@third-exit/core/api';
import { useApi } from '../../context/AuthContext';
import { queryKeys } from '../queries/queryKeys';

/** Saves or unsaves a published route. */
export function useSetRouteSaved() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ route, isSaved }: { route: RouteSummary; isSaved: boolean }) =>
      isSaved ? api.saveRoute(route.id) : api.unsaveRoute(route.id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.savedRoutes }),
  });
}
