import { decodePolyline, type Coordinate } from '@third-exit/core/geo';
import type { MapMarker } from '@third-exit/core/map';
import { useMemo, useState, type Dispatch, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FitRouteButton } from '../../components/map/FitRouteButton';
import { MapCredit } from '../../components/map/MapCredit';
import { MapHeader, useMapHeaderHeight } from '../../components/map/MapHeader';
import { Banner, ErrorBanner, IconButton } from '../../components/ui';
import { useAdapters } from '../../platform/adapters';
import type { MapFocus } from '../../platform/mapView';
import { RADIUS, SHADOWS, SPACING } from '../../theme';
import { MAX_EDITABLE_WAYPOINT_COUNT, type EditorAction, type EditorState } from './waypointEditor';

const MAX_FIT_ZOOM = 15;
const HINT_HEIGHT_PT = 56;

interface EditorMapProps {
  state: EditorState;
  dispatch: Dispatch<EditorAction>;
  geometry: string | undefined;
  /** Shown while there are no waypoints. */
  townCentre: Coordinate;
  /** The failure to build the route. It replaces the hint. */
  error: unknown;
  headerAction: ReactNode;
  onBack: () => void;
}

function getHint({ plan: { waypoints }, selectedIndex }: EditorState): string {
  if (selectedIndex !== null) return `Tap the map to move waypoint ${selectedIndex + 1}.`;
  if (waypoints.length === 0) return 'Tap the road where the route starts.';
  if (waypoints.length >= MAX_EDITABLE_WAYPOINT_COUNT) return "That's the most waypoints a route can have.";
  return 'Tap a road to add a waypoint. Tap a waypoint to move or remove it.';
}

export function EditorMap({ state, dispatch, geometry, townCentre, error, headerAction, onBack }: EditorMapProps) {
  const { MapView } = useAdapters();
  const headerHeight = useMapHeaderHeight();
  const { selectedIndex, undoStack } = state;
  const { waypoints } = state.plan;

  function createFocus(): MapFocus {
    const coordinates = [...waypoints, ...(geometry ? decodePolyline(geometry) : [])];
    return { coordinates: coordinates.length > 0 ? coordinates : [townCentre], maxZoom: MAX_FIT_ZOOM };
  }
  // The camera moves only on request, never while the reviewer places waypoints.
  const [focus, setFocus] = useState(createFocus);

  const markers = useMemo(
    () =>
      waypoints.map((coordinate, index): MapMarker => ({
        id: String(index),
        kind: 'waypoint',
        coordinate,
        label: String(index + 1),
        accessibilityLabel: `Waypoint ${index + 1}`,
        isSelected: index === selectedIndex,
      })),
    [waypoints, selectedIndex],
  );

  return (
    <View style={styles.map}>
      <MapView
        tileStyle="preview"
        accessibilityLabel="Map of the draft"
        route={geometry ? { geometry } : undefined}
        markers={markers}
        focus={focus}
        padding={{
          top: headerHeight + HINT_HEIGHT_PT,
          bottom: SPACING.inset,
          left: SPACING.gutter,
          right: SPACING.gutter,
        }}
        onMarkerPress={(markerId) => dispatch({ type: 'select', index: Number(markerId) })}
        onMapPress={(coordinate) => dispatch({ type: 'tap_map', coordinate })}
      />
      <MapHeader onBack={onBack}>
        {waypoints.length > 0 && <FitRouteButton onPress={() => setFocus(createFocus())} />}
        <IconButton
          icon="arrow-undo-outline"
          label="Undo"
          variant="floating"
          isDisabled={undoStack.length === 0}
          onPress={() => dispatch({ type: 'undo' })}
        />
        {headerAction}
      </MapHeader>
      <View style={styles.hint}>{error ? <ErrorBanner error={error} /> : <Banner message={getHint(state)} />}</View>
      <MapCredit style={styles.credit} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  hint: {
    marginTop: SPACING.small,
    marginHorizontal: SPACING.inset,
    borderRadius: RADIUS.control,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  credit: { position: 'absolute', right: SPACING.tiny, bottom: SPACING.tiny },
});
