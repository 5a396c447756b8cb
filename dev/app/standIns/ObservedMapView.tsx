import { SvgMapView } from '@third-exit/mobile/src/components/map/SvgMapView';
import type { MapViewProps } from '@third-exit/mobile/src/platform/mapView';
import { useEffect } from 'react';
import { createObservableValue } from '../observableValue';

/** The route that a map displayed last. The virtual car drives it. */
export const displayedRouteId = createObservableValue<string | null>(null);

/** The distance along the route of the car on the map, in Drive and Simulation. */
export const displayedOffsetM = createObservableValue<number | null>(null);

export function ObservedMapView(props: MapViewProps) {
  const routeId = props.route?.id;
  useEffect(() => {
    if (routeId) displayedRouteId.setValue(routeId);
  }, [routeId]);

  const offsetM = props.car?.offsetM;
  useEffect(() => {
    if (offsetM === undefined) return;
    displayedOffsetM.setValue(offsetM);
    return () => displayedOffsetM.setValue(null);
  }, [offsetM]);

  return <SvgMapView {...props} />;
}
