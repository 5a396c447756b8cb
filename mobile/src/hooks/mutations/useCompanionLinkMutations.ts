import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../context/AuthContext';

// A link decides which routes and sessions are visible, and its removal changes the learner's code,
// so both mutations invalidate every query.

export function useCreateCompanionLink() {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: useApi().createCompanionLink, onSuccess: () => queryClient.invalidateQueries() });
}

export function useDeleteCompanionLink() {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: useApi().deleteCompanionLink, onSuccess: () => queryClient.invalidateQueries() });
}
