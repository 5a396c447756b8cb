import { useMutation, useQueryClient, type QueryClient } from '@tanstack/react-query';
import type { DraftBody, RejectBody, Route, RouteSummary } from '@third-exit/core/api';
import { useApi } from '../../context/AuthContext';
import { useOfflineServices } from '../../context/OfflineContext';
import { queryKeys } from '../queries/queryKeys';

function invalidateRouteLists(queryClient: QueryClient): void {
  for (const queryKey of [queryKeys.drafts, queryKeys.reviewQueue, queryKeys.allTownRoutes]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Runs a request that returns the changed route, and updates the route and the lists that show it. */
function useRouteMutation<Variables = void>(mutationFn: (variables: Variables) => Promise<Route>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (route) => queryClient.setQueryData(queryKeys.route(route.id), route),
    // A refusal usually means that another reviewer changed the route, so the lists are outdated then too.
    onSettled: () => invalidateRouteLists(queryClient),
  });
}

/** Creates a draft, or updates the one with `routeId`. */
export function useSaveDraft(routeId: string | undefined) {
  const api = useApi();
  return useRouteMutation((body: DraftBody) => (routeId ? api.updateDraft(routeId, body) : api.createDraft(body)));
}

export function useSubmitRoute(routeId: string) {
  const api = useApi();
  return useRouteMutation(() => api.submitRoute(routeId));
}

/** Sends the geometry that the reviewer saw, so the server can refuse an approval of an outdated version. */
export function useApproveRoute({ id, geometry }: Route) {
  const api = useApi();
  return useRouteMutation(() => api.approveRoute(id, { geometry }));
}

export function useRejectRoute(routeId: string) {
  const api = useApi();
  return useRouteMutation((body: RejectBody) => api.rejectRoute(routeId, body));
}

/** Deletes the user's own draft, rejected route or private route. */
export function useDeleteRoute({ id, visibility }: RouteSummary) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { removeRoute } = useOfflineServices();
  return useMutation({
    mutationFn: () => (visibility === 'private' ? api.unsaveRoute(id) : api.deleteDraft(id)),
    onSuccess: async () => {
      await removeRoute(id);
      for (const queryKey of [queryKeys.drafts, queryKeys.savedRoutes, queryKeys.history]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
