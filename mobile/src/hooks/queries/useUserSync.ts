import { useQuery } from '@tanstack/react-query';
import { useApi, useAuth } from '../../context/AuthContext';
import { DISCLAIMER_VERSION } from '../../services/auth/disclaimer';
import { queryKeys } from './queryKeys';

/** Refreshes the stored user on mount, on focus and on reconnection, and records the accepted disclaimer version. */
export function useUserSync(): void {
  const api = useApi();
  const auth = useAuth();
  useQuery({
    queryKey: queryKeys.user,
    refetchOnMount: 'always',
    notifyOnChangeProps: [],
    async queryFn({ signal }) {
      let user = await api.getUser();
      if (user.disclaimerVersion < DISCLAIMER_VERSION)
        user = await api.updateUser({ disclaimerVersion: DISCLAIMER_VERSION });
      // An update cancels this query, whose response is then out of date.
      if (!signal.aborted) await auth.setUser(user);
      return user;
    },
  });
}
