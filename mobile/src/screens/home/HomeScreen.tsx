import { useNavigation } from '@react-navigation/native';
import type { Town } from '@third-exit/core/api';
import { RouteCard, RouteCardSkeleton } from '../../components/route/RouteCard';
import { EmptyState, QueryList, Screen } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { useTownRoutes } from '../../hooks/queries/useTownRoutes';
import { SPACING } from '../../theme';
import { HomeHeader } from './HomeHeader';
import { HomeToolbar } from './HomeToolbar';

export function HomeScreen() {
  const { town } = useCurrentUser();
  return (
    <Screen>
      <HomeToolbar />
      {town && <TownRouteList key={town.id} town={town} />}
    </Screen>
  );
}

function TownRouteList({ town }: { town: Town }) {
  const navigation = useNavigation();
  const routes = useTownRoutes(town.id);
  return (
    <QueryList
      query={routes}
      items={routes.data}
      itemGap={SPACING.inset}
      keyExtractor={(route) => route.id}
      renderItem={({ item }) => (
        <RouteCard route={item} onPress={() => navigation.navigate('Preview', { routeId: item.id })} />
      )}
      header={<HomeHeader town={town} routeCount={routes.data?.length ?? 0} />}
      skeleton={<RouteCardSkeleton />}
      emptyState={<EmptyState icon="map-outline" title="No routes in this town yet. Ask for a practice." />}
      errorTitle="Couldn't load routes"
    />
  );
}
