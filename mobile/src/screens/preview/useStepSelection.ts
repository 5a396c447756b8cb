import type { Route, RoutePoint } from '@third-exit/core/api';
import { unprojectFromWorld } from '@third-exit/core/geo';
import { createRouteMarkers, getStepRange, sliceLine, START_SEQ } from '@third-exit/core/map';
import { useCallback, useMemo, useState } from 'react';
import { useAdapters } from '../../platform/adapters';
import type { MapFocus } from '../../platform/mapView';
import { getWorldLine } from '../../utils/routeGeometry';

const JUNCTION_ZOOM = 17.25;

/** A row of the list: the start, which has no point, or a route point. */
export interface Step {
  seq: number;
  point: RoutePoint | null;
}

export type StepSelection = ReturnType<typeof useStepSelection>;

/** Holds the selected step, and derives the map's markers, highlight and focus from it. */
export function useStepSelection({ geometry, points }: Route) {
  const { haptics } = useAdapters();
  // An object, so that selecting the same step again returns the camera to it after a pan.
  const [selection, setSelection] = useState<{ seq: number | null }>({ seq: null });
  const worldLine = useMemo(() => getWorldLine(geometry), [geometry]);
  const steps = useMemo<Step[]>(
    () => [{ seq: START_SEQ, point: null }, ...points.map((point) => ({ seq: point.seq, point }))],
    [points],
  );

  const mapProps = useMemo(() => {
    const markers = createRouteMarkers(worldLine, points, selection.seq);
    if (selection.seq === null) return { markers, focus: {} };
    const highlight = getStepRange(points, selection.seq);
    const focus: MapFocus = {
      coordinates: sliceLine(worldLine, highlight).map(unprojectFromWorld),
      maxZoom: JUNCTION_ZOOM,
    };
    return { markers, highlight, focus };
  }, [worldLine, points, selection]);

  /** Null clears the selection and shows the whole route. */
  const selectStep = useCallback(
    (seq: number | null) => {
      haptics.playSelection();
      setSelection({ seq });
    },
    [haptics],
  );

  return { steps, selectedStep: steps.find(({ seq }) => seq === selection.seq), mapProps, selectStep };
}
