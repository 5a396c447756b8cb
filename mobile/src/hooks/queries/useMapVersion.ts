import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../context/AuthContext';
import { useIsOnline } from '../useIsOnline';
import { queryKeys } from './queryKeys';

const RETRY_INTERVAL_MS = 30_000;

/** Returns the version of the server's tiles: undefined while it loads, and null when the server is unreachable. */
export function useMapVersion(): string | null | undefined {
  const api = useApi();
  const isOnline = useIsOnline();
  const { data, isError, isFetched } = useQuery({
    queryKey: queryKeys.mapMetadata,
    queryFn: api.getMapMetadata,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });
  if (!isOnline || isError) return null;
  // A query that has only ever failed is pending again during each retry.
  return data?.version ?? (isFetched ? null : undefined);
}
