import { StyleSheet, View } from 'react-native';
import { MapHeader } from '../../components/map/MapHeader';
import { BottomBar, Button, Column, EmptyState, ErrorState, ScrollScreen, Skeleton } from '../../components/ui';
import { useRouteDetail } from '../../hooks/queries/useRouteDetail';
import type { ScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/api/apiError';
import { CONTROL_HEIGHT, MAP_COLORS, RADIUS, SPACING } from '../../theme';
import { useCollapsedMapHeight } from './PreviewMap';
import { RoutePreview } from './RoutePreview';

export function PreviewScreen({ navigation, route: { params } }: ScreenProps<'Preview'>) {
  const { routeId, practiceRequest } = params;
  const { data: route, error, refetch } = useRouteDetail(routeId, practiceRequest?.route ?? undefined);

  if (hasErrorCode(error, 'not_found')) {
    return (
      <ScrollScreen onBack={navigation.goBack}>
        <EmptyState
          icon="map-outline"
          title="This route is no longer available"
          message="It was removed, or it's no longer shared with you."
          action={<Button label="Choose another route" variant="secondary" onPress={navigation.goBack} />}
        />
      </ScrollScreen>
    );
  }
  if (route) return <RoutePreview route={route} practiceRequest={practiceRequest} onBack={navigation.goBack} />;
  if (error) {
    return (
      <ScrollScreen onBack={navigation.goBack}>
        <ErrorState title="Couldn't load this route" error={error} onRetry={refetch} />
      </ScrollScreen>
    );
  }
  return <PreviewSkeleton onBack={navigation.goBack} />;
}

function PreviewSkeleton({ onBack }: { onBack: () => void }) {
  return (
    <View style={styles.screen}>
      <View style={[styles.map, { height: useCollapsedMapHeight() }]}>
        <MapHeader onBack={onBack} />
      </View>
      <Column accessible role="progressbar" aria-label="Loading" style={styles.panel}>
        <Skeleton width="75%" height={26} />
        <Skeleton width="45%" height={14} />
        <Skeleton height={52} />
        <Skeleton width="60%" height={14} />
        <Skeleton width="50%" height={14} />
      </Column>
      <BottomBar>
        <Skeleton height={CONTROL_HEIGHT} radius={RADIUS.control} />
      </BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  map: { backgroundColor: MAP_COLORS.preview.land },
  panel: { flex: 1, overflow: 'hidden', padding: SPACING.gutter },
});
