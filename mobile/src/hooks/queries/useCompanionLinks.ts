import { useQuery } from '@tanstack/react-query';
import { companionLinkSchema } from '@third-exit/core/api';
import { useApi } from '../../context/AuthContext';
import { useAdapters } from '../../platform/adapters';
import { createStoredValue } from '../../services/storage/storedValue';
import { queryKeys } from './queryKeys';
import { showStoredData } from './showStoredData';

const storedLinks = createStoredValue({
  scope: 'user',
  key: 'companionLinks',
  version: 1,
  schema: companionLinkSchema.array(),
});

/** Returns the user's links. They are stored, so that a companion can credit a drive to a learner while offline. */
export function useCompanionLinks() {
  const api = useApi();
  const { crashReporter } = useAdapters();
  return useQuery({
    queryKey: queryKeys.companionLinks,
    async queryFn({ client, queryKey, signal }) {
      showStoredData({ client, queryKey }, await storedLinks.read());
      const links = await api.getCompanionLinks();
      // Sign-out aborts the query, and its response must not be stored for the next user.
      if (!signal.aborted) storedLinks.write(links).catch(crashReporter.recordError);
      return links;
    },
  });
}
