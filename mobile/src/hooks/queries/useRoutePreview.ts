import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { routePreviewBodySchema, type RoutePreviewBody } from '@third-exit/core/api';
import { useApi } from '../../context/AuthContext';
import { queryKeys } from './queryKeys';

/** Builds the path through a draft's waypoints. The previous path remains until the next one arrives. */
export function useRoutePreview(body: RoutePreviewBody) {
  const api = useApi();
  const isBuildable = routePreviewBodySchema.safeParse(body).success;
  return useQuery({
    queryKey: queryKeys.routePreview(body),
    queryFn: () => api.previewRoute(body),
    enabled: isBuildable,
    placeholderData: isBuildable ? keepPreviousData : undefined,
  });
}
