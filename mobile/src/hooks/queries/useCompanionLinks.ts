import { useQuery } from '@tanstack/react-query';
import { companionLinkSchema } from '@third-exit/core/api';
import { useApi } from '../../context/AuthContext';
import { isUnreachableError } from '../../services/api/apiError';
import { createStoredValue } from '../../services/storage/storedValue';
import { queryKeys } from './queryKeys';

const storedLinks = createStoredValue({
  scope: 'user',
  key: 'companionLinks',
  version: 1,
  schema: companionLinkSchema.array(),
});

/** Returns the user's links. They are stored, so that a companion can credit a drive to a learner while offline. */
export function useCompanionLinks() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.companionLinks,
    async queryFn() {
      try {
        const links = await api.getCompanionLinks();
        await storedLinks.write(links);
        return links;
      } catch (error) {
        const links = isUnreachableError(error) ? await storedLinks.read() : null;
        if (!links) throw error;
        return links;
      }
    },
  });
}
