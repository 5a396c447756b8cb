import type { SavedRoute } from '@third-exit/core/api';
import { useState } from 'react';
import { DeleteRouteSheet } from '../../components/route/DeleteRouteSheet';
import { RouteCard, RouteCardSkeleton } from '../../components/route/RouteCard';
import {
  Button,
  EmptyState,
  ErrorBanner,
  IconButton,
  OfflineBanner,
  PageTitle,
  QueryList,
  Screen,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { useSetRouteSaved } from '../../hooks/mutations/useSetRouteSaved';
import { useSavedRoutes } from '../../hooks/queries/useSavedRoutes';
import type { ScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme';

export function SavedRoutesScreen({ navigation }: ScreenProps<'SavedRoutes'>) {
  const user = useCurrentUser();
  const savedRoutes = useSavedRoutes();
  const removal = useSetRouteSaved();
  const [routeToDelete, setRouteToDelete] = useState<SavedRoute | null>(null);
  const closeSheet = () => setRouteToDelete(null);

  function requestRemoval(route: SavedRoute) {
    // A private route exists only in this list, so removing it deletes it.
    if (route.visibility === 'private') setRouteToDelete(route);
    else removal.mutate({ route, isSaved: false });
  }

  function renderRoute(route: SavedRoute) {
    const openPreview = () => navigation.navigate('Preview', { routeId: route.id });
    if (route.savedById !== user.id)
      return <RouteCard route={route} note={`Saved by ${route.savedByName}`} onPress={openPreview} />;
    const isPrivate = route.visibility === 'private';
    return (
      <RouteCard
        route={route}
        note={isPrivate ? 'Your own route' : undefined}
        onPress={openPreview}
        accessory={
          <IconButton
            icon={isPrivate ? 'trash-outline' : 'bookmark'}
            variant="floating"
            label={`Remove ${route.title}`}
            isDisabled={removal.isPending && removal.variables.route.id === route.id}
            onPress={() => requestRemoval(route)}
          />
        }
      />
    );
  }

  return (
    <Screen onBack={navigation.goBack} footer={removal.error && <ErrorBanner error={removal.error} />}>
      <QueryList
        query={savedRoutes}
        items={savedRoutes.data}
        itemGap={SPACING.inset}
        keyExtractor={(route) => `${route.savedById}/${route.id}`}
        renderItem={({ item }) => renderRoute(item)}
        header={
          <>
            <PageTitle title="Saved routes" />
            {Boolean(savedRoutes.data?.length) && (
              <OfflineBanner consequence="Routes you've opened before still work." />
            )}
          </>
        }
        skeleton={<RouteCardSkeleton />}
        emptyState={
          <EmptyState
            icon="bookmark-outline"
            title="Nothing saved yet"
            message="Save a route from its preview, or accept one that you asked for."
            action={<Button label="Browse routes" variant="secondary" onPress={() => navigation.popTo('Home')} />}
          />
        }
        errorTitle="Couldn't load saved routes"
      />
      {routeToDelete && <DeleteRouteSheet route={routeToDelete} onDeleted={closeSheet} onCancel={closeSheet} />}
    </Screen>
  );
}
