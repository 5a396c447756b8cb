import type { Route } from '@third-exit/core/api';
import type { GuidanceView } from '@third-exit/core/guidance';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../platform/adapters';
import type { MapCar } from '../../platform/mapView';
import { LIGHT_COLORS, MAP_COLORS, SHADOWS, SPACING } from '../../theme';
import { ErrorBoundary } from '../ErrorBoundary';
import { ManoeuvreIcon } from '../route/ManoeuvreIcon';

const MAX_SIGN_SIZE = 148;
const SIGN_FRACTION_OF_HEIGHT = 0.18;
const ICON_FRACTION_OF_SIGN = 0.76;
/** On a shorter screen, a centred sign would cover the road ahead, so it moves to a corner. */
const MIN_HEIGHT_FOR_CENTRED_SIGN = 700;

interface GuidanceMapProps {
  route: Route;
  view: GuidanceView | null;
  /** The expected time until the next position. */
  intervalMs: number;
  /** The height of the controls that cover the bottom of the map. */
  bottomPadding: number;
}

/** The map that follows the car, under the icon of the next manoeuvre. */
export function GuidanceMap({ route, view, intervalMs, bottomPadding }: GuidanceMapProps) {
  const { MapView, crashReporter } = useAdapters();
  const signTop = useSafeAreaInsets().top + SPACING.inset;
  const { height } = useWindowDimensions();
  const signSize = Math.min(MAX_SIGN_SIZE, Math.round(height * SIGN_FRACTION_OF_HEIGHT));
  const isSignInCorner = height < MIN_HEIGHT_FOR_CENTRED_SIGN;
  const padding = { top: signTop + signSize, bottom: bottomPadding };
  const car = useMapCar(view, intervalMs);
  const point = view?.status === 'finished' ? route.points.at(-1) : view?.nextPoint;

  return (
    <View style={styles.container}>
      {/* Prompts must go on if the map fails to render. */}
      <ErrorBoundary onError={crashReporter.recordError} fallback={null}>
        <MapView tileStyle="drive" accessibilityLabel="Map" route={route} padding={padding} car={car} />
      </ErrorBoundary>
      {point && (
        <View
          accessible
          role="img"
          aria-label={point.promptText}
          style={[
            styles.sign,
            isSignInCorner && styles.cornerSign,
            { marginTop: signTop, width: signSize, height: signSize, borderRadius: signSize / 5 },
          ]}
        >
          <ManoeuvreIcon point={point} size={signSize * ICON_FRACTION_OF_SIGN} color={LIGHT_COLORS.text} />
        </View>
      )}
    </View>
  );
}

/** Returns the same object until the car moves, because each new one restarts the map's animation. */
function useMapCar(view: GuidanceView | null, intervalMs: number): MapCar | undefined {
  const { lat, lon } = view?.position ?? {};
  const bearingDeg = view?.headingDeg ?? 0;
  const offsetM = view?.offsetM ?? 0;
  const isOnRoute = view?.status === 'on_route' || view?.status === 'finished';

  return useMemo(() => {
    if (lat === undefined || lon === undefined) return undefined;
    return { coordinate: { lat, lon }, bearingDeg, offsetM, isOnRoute, intervalMs };
  }, [lat, lon, bearingDeg, offsetM, isOnRoute, intervalMs]);
}

const styles = StyleSheet.create({
  container: { flex: 1, backgroundColor: MAP_COLORS.drive.land },
  sign: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LIGHT_COLORS.surface,
    boxShadow: SHADOWS.floating,
  },
  cornerSign: { alignSelf: 'flex-end', marginRight: SPACING.inset },
});
