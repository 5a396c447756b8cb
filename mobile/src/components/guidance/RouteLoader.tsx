import type { Route } from '@third-exit/core/api';
import { type ReactNode, useState } from 'react';
import { useRouteDetail } from '../../hooks/queries/useRouteDetail';
import { RADIUS } from '../../theme';
import { ErrorState, ScrollScreen, Skeleton } from '../ui';

interface RouteLoaderProps {
  routeId: string;
  onBack: () => void;
  children: (route: Route) => ReactNode;
}

/** Renders its children with the first copy of the route that loads, so that no refetch can restart guidance. */
export function RouteLoader({ routeId, onBack, children }: RouteLoaderProps) {
  const query = useRouteDetail(routeId);
  const [route, setRoute] = useState(query.data);
  if (!route && query.data) setRoute(query.data);
  if (route) return children(route);

  return (
    <ScrollScreen onBack={onBack}>
      {query.isError ? (
        <ErrorState title="Couldn't load this route" error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <Skeleton height={360} radius={RADIUS.card} />
      )}
    </ScrollScreen>
  );
}
