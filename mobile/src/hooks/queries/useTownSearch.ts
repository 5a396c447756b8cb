import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Coordinate } from '@third-exit/core/geo';
import { useApi } from '../../context/AuthContext';
import { useDebouncedValue } from '../useDebouncedValue';
import { queryKeys } from './queryKeys';

const DEBOUNCE_DELAY_MS = 150;

/** Returns the towns that match a text, or those nearest to a position. An empty text gives suggestions. */
export function useTownSearch(criterion: string | Coordinate) {
  const api = useApi();
  const query = useDebouncedValue(criterion, DEBOUNCE_DELAY_MS);
  return useQuery({
    queryKey: queryKeys.townSearch(query),
    queryFn: () => (typeof query === 'string' ? api.searchTowns(query) : api.getNearestTowns(query)),
    placeholderData: keepPreviousData,
  });
}
