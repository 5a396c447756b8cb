import type { Route } from '@third-exit/core/api';
import { getDistanceM, unprojectFromWorld, type Coordinate } from '@third-exit/core/geo';
import { useMemo, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { formatDistance } from '../../utils/format';
import { getWorldLine } from '../../utils/routeGeometry';
import { FactRow } from './FactRow';

const AT_START_DISTANCE_M = 50;

/** Returns a link to a pin. A link to directions could start the maps app on a motorway, which learners may not use. */
function getMapsUrl(start: Coordinate): string {
  const [lat, lon] = [start.lat, start.lon].map((degrees) => Number(degrees.toFixed(6)));
  return Platform.OS === 'android'
    ? `geo:${lat},${lon}?q=${lat},${lon}(Start)`
    : `https://maps.apple.com/?ll=${lat},${lon}&q=Start`;
}

function describeStart(start: Coordinate, position: Coordinate | null): string {
  if (!position) return 'Starts at the flag';
  const distanceM = getDistanceM(position, start);
  return distanceM <= AT_START_DISTANCE_M ? "You're at the start" : `The start is ${formatDistance(distanceM)} away`;
}

export function StartDistanceRow({ route }: { route: Route }) {
  const position = useCurrentPosition();
  const start = useMemo(() => unprojectFromWorld(getWorldLine(route.geometry)[0]!), [route.geometry]);
  const [hasLinkFailed, setHasLinkFailed] = useState(false);
  const openMapsApp = () => Linking.openURL(getMapsUrl(start)).catch(() => setHasLinkFailed(true));
  return (
    <>
      <FactRow
        icon="location-outline"
        text={describeStart(start, position)}
        link={{ label: 'Open in Maps', onPress: openMapsApp }}
      />
      {hasLinkFailed && <FactRow icon="alert-circle-outline" color="destructive" text="This phone has no maps app." />}
    </>
  );
}
