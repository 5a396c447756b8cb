import { projectToWorld, unprojectFromWorld, type WorldPoint } from '@third-exit/core/geo';
import {
  findTouchedMarker,
  fitCamera,
  getFollowCamera,
  getPlaneSizePt,
  isSameView,
  layOutLine,
  layOutScene,
  scalePoint,
  type Camera,
  type Size,
} from '@third-exit/core/map';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { MapViewProps } from '../../platform/mapView';
import { getWorldLine } from '../../utils/routeGeometry';

/** The drawn car is up to one fix behind `car.offsetM`. This lag keeps the end of the dimmed line underneath it. */
const DRIVEN_LINE_LAG_M = 15;

/** Derives the camera and the scene from a map view's props. Both map views use it. */
export function useMapScene(props: MapViewProps, size: Size) {
  const { tileStyle, route, markers, highlight, focus, car, onCameraMovedChange, onMarkerPress, onMapPress } = props;
  const { top, right, bottom, left } = props.padding ?? {};
  const geometry = route?.geometry;

  const worldLine = useMemo(() => (geometry ? getWorldLine(geometry) : []), [geometry]);
  const focusPositions = useMemo(() => focus?.coordinates?.map(projectToWorld), [focus]);
  const fittedPositions = focusPositions ?? worldLine;
  const padding = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const fittedCamera = useMemo(
    () => fitCamera(fittedPositions, size, padding, focus?.maxZoom),
    [fittedPositions, size, padding, focus],
  );
  const followCamera = useMemo(
    () => car && getFollowCamera(car, worldLine, size, padding),
    [car, worldLine, size, padding],
  );
  const requestedCamera = followCamera ?? fittedCamera;

  // The user's pan or zoom overrides the requested camera until the props request another.
  const [override, setOverride] = useState<{ overridden: Camera; camera: Camera } | null>(null);
  const camera = override?.overridden === requestedCamera ? override.camera : requestedCamera;
  const overrideCamera = useCallback(
    (movedCamera: Camera) => setOverride({ overridden: requestedCamera, camera: movedCamera }),
    [requestedCamera],
  );
  const isCameraMoved = !isSameView(requestedCamera, camera);
  useEffect(() => {
    onCameraMovedChange?.(isCameraMoved);
  }, [isCameraMoved, onCameraMovedChange]);

  const line = useMemo(() => layOutLine(worldLine, camera.zoom, tileStyle), [worldLine, camera.zoom, tileStyle]);
  const drivenOffsetM = car && car.offsetM - DRIVEN_LINE_LAG_M;
  const scene = useMemo(
    () => layOutScene({ line, markers, highlight, drivenOffsetM }, camera, size),
    [line, markers, highlight, drivenOffsetM, camera, size],
  );

  function handleTap(position: WorldPoint): void {
    const marker = findTouchedMarker(scene.markers, scalePoint(position, getPlaneSizePt(camera.zoom)));
    if (marker) onMarkerPress?.(marker.id);
    else onMapPress?.(unprojectFromWorld(position));
  }

  return { requestedCamera, camera, scene, overrideCamera, handleTap };
}
