import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../context/AuthContext';
import { queryKeys } from '../queries/queryKeys';

/** Accepts or discards the route of a practice request. */
export function useDecidePracticeRequest(requestId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (decision: 'accept' | 'discard') =>
      decision === 'accept' ? api.acceptPracticeRequest(requestId) : api.discardPracticeRequest(requestId),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: queryKeys.savedRoutes }),
  });
}
