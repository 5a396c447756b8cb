import { projectToWorld, type Coordinate } from '../geo';
import { getPlaneSizePt, getPointDistance, isNearAny, scalePoint, type Point } from './plane';

/** The diameter of the largest marker. */
export const MARKER_SIZE_PT = 32;
const TOUCH_RADIUS_PT = 22;
/** Below this zoom, markers leave enough of the line uncovered to show its shape and direction. */
const STREET_ZOOM = 16;
const OVERVIEW_SPACING_PT = 46;

export interface MapMarker {
  id: string;
  kind: 'start' | 'finish' | 'start_finish' | 'point' | 'waypoint';
  coordinate: Coordinate;
  /** The number that a point or a waypoint shows. */
  label?: string;
  accessibilityLabel: string;
  isSelected?: boolean;
}

/** A marker with its plane position. */
export interface PositionedMarker extends Point {
  marker: MapMarker;
}

/**
 * Returns the markers that fit at `zoom` without overlap. The selected marker takes precedence, and then the order of
 * `markers`. Waypoints are never omitted, because the editor must show each one that was added.
 */
export function layOutMarkers(markers: readonly MapMarker[], zoom: number): PositionedMarker[] {
  const planeSizePt = getPlaneSizePt(zoom);
  const pointSpacingPt = zoom < STREET_ZOOM ? OVERVIEW_SPACING_PT : MARKER_SIZE_PT;
  const candidates = [
    ...markers.filter((marker) => marker.isSelected),
    ...markers.filter((marker) => !marker.isSelected),
  ];
  const positioned: PositionedMarker[] = [];

  for (const marker of candidates) {
    const position = scalePoint(projectToWorld(marker.coordinate), planeSizePt);
    const spacingPt = marker.kind === 'point' ? pointSpacingPt : MARKER_SIZE_PT;
    if (marker.kind === 'waypoint' || !isNearAny(position, positioned, spacingPt)) {
      positioned.push({ ...position, marker });
    }
  }
  return positioned;
}

/** Returns the marker nearest to a touch at the plane position `touch`, if its touch target contains it. */
export function findTouchedMarker(markers: readonly PositionedMarker[], touch: Point): MapMarker | null {
  const [nearest] = markers
    .filter((marker) => getPointDistance(marker, touch) <= TOUCH_RADIUS_PT)
    .sort((first, second) => getPointDistance(first, touch) - getPointDistance(second, touch));
  return nearest?.marker ?? null;
}
