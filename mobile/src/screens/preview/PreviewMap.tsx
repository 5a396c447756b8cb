import type { Route } from '@third-exit/core/api';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FitRouteButton } from '../../components/map/FitRouteButton';
import { MapCredit } from '../../components/map/MapCredit';
import { MapHeader, useMapHeaderHeight } from '../../components/map/MapHeader';
import { IconButton } from '../../components/ui';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useAdapters } from '../../platform/adapters';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { FullScreenBar } from './FullScreenBar';
import { StepControls } from './StepControls';
import type { StepSelection } from './useStepSelection';

const MAP_HEIGHT_FRACTION = 0.48;
/** Large text needs more of the screen for the panel. */
const LARGE_TEXT_MAP_HEIGHT_FRACTION = 0.38;

export function useCollapsedMapHeight(): number {
  const heightFraction = useHasLargeText() ? LARGE_TEXT_MAP_HEIGHT_FRACTION : MAP_HEIGHT_FRACTION;
  return Math.round(useWindowDimensions().height * heightFraction);
}

interface PreviewMapProps {
  route: Route;
  selection: StepSelection;
  isExpanded: boolean;
  /** The last control of the header. */
  headerAction: ReactNode;
  onSelectStep: (seq: number) => void;
  onToggleExpanded: () => void;
  onBack: () => void;
}

/** The map over the top of the screen or all of it. It lies outside the list, so a pan never competes with a scroll. */
export function PreviewMap({
  route,
  selection,
  isExpanded,
  headerAction,
  onSelectStep,
  onToggleExpanded,
  onBack,
}: PreviewMapProps) {
  const { MapView } = useAdapters();
  const headerHeight = useMapHeaderHeight();
  const collapsedHeight = useCollapsedMapHeight();
  const { selectedStep, mapProps, selectStep } = selection;
  const hasFloatingControls = selectedStep && !isExpanded;
  const [isCameraMoved, setIsCameraMoved] = useState(false);

  return (
    <View style={[styles.container, { height: isExpanded ? '100%' : collapsedHeight }]}>
      <View style={styles.map}>
        <MapView
          tileStyle="preview"
          accessibilityLabel={`Map of ${route.title}`}
          route={route}
          padding={{ top: headerHeight, bottom: hasFloatingControls ? MIN_TOUCH_SIZE + SPACING.gutter : SPACING.inset }}
          onCameraMovedChange={setIsCameraMoved}
          onMarkerPress={(markerId) => onSelectStep(Number(markerId))}
          {...mapProps}
        />
        <MapHeader onBack={onBack}>
          {(selectedStep || isCameraMoved) && <FitRouteButton onPress={() => selectStep(null)} />}
          <IconButton
            icon={isExpanded ? 'contract-outline' : 'expand-outline'}
            label={isExpanded ? 'Leave full screen' : 'Full screen map'}
            variant="floating"
            onPress={onToggleExpanded}
          />
          {headerAction}
        </MapHeader>
        <View style={styles.mapFooter}>
          {hasFloatingControls && <StepControls step={selectedStep} isFloating onSelect={onSelectStep} />}
          <MapCredit style={styles.credit} />
        </View>
      </View>

      {isExpanded && <FullScreenBar route={route} selectedStep={selectedStep} onSelectStep={onSelectStep} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  map: { flex: 1, justifyContent: 'space-between' },
  mapFooter: { gap: SPACING.tiny, padding: SPACING.tiny, pointerEvents: 'box-none' },
  credit: { alignSelf: 'flex-end' },
});
