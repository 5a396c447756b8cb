import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { RouteSummary } from '@third-exit/core/api';
import type { ReactElement, ReactNode } from 'react';
import { RouteCard, RouteCardSkeleton } from '../../components/route/RouteCard';
import { formatReviewStatus } from '../../components/route/routeLabels';
import { OfflineBanner, PageTitle, QueryList, Screen } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { SPACING } from '../../theme';

interface ReviewerRouteListProps {
  title: string;
  query: UseQueryResult<RouteSummary[]>;
  emptyState: ReactElement;
  headerActions?: ReactNode;
}

/** One tab of the console: route cards with their review status, each of which opens Preview. */
export function ReviewerRouteList({ title, query, emptyState, headerActions }: ReviewerRouteListProps) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  return (
    <Screen onBack={navigation.goBack} headerActions={headerActions}>
      <QueryList
        query={query}
        items={query.data}
        itemGap={SPACING.gap}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RouteCard
            route={item}
            note={formatReviewStatus(item, user.id)}
            onPress={() => navigation.navigate('Preview', { routeId: item.id })}
          />
        )}
        header={
          <>
            <PageTitle title={title} />
            {query.data && <OfflineBanner consequence="Drafting and reviewing need a connection." />}
          </>
        }
        skeleton={<RouteCardSkeleton />}
        emptyState={emptyState}
        errorTitle="Couldn't load routes"
      />
    </Screen>
  );
}
