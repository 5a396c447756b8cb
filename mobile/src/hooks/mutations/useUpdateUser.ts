import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi, useAuth } from '../../context/AuthContext';
import { queryKeys } from '../queries/queryKeys';

export function useUpdateUser() {
  const api = useApi();
  const auth = useAuth();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: api.updateUser,
    async onSuccess(user) {
      await queryClient.cancelQueries({ queryKey: queryKeys.user });
      await auth.setUser(user);
    },
  });
}
