import { projectToWorld, type Coordinate, type WorldPoint } from '../geo';
import { clampValue } from '../math';
import { getCameraShiftPt, MIN_CAMERA_ZOOM, type Camera } from './camera';
import { getVertexAt, type Line } from './line';
import { getBoundingRect, getPlaneSizePt, getPointDistance, scalePoint, type Rect } from './plane';

export const FOLLOW_ZOOM = 16.75;
const DEFAULT_MAX_FIT_ZOOM = 17;
/** Keeps a marker on the edge of the fitted area inside the view. */
const FIT_MARGIN_PT = 20;
/** The car's position between the top (0) and the bottom (1) of the uncovered area. */
const CAR_ANCHOR_FRACTION = { onRoute: 0.75, offRoute: 0.5 };
const OFF_ROUTE_LOOKAHEAD_M = 300;
/** A native map reports a camera that differs slightly from the one requested. */
export const CAMERA_TOLERANCE = { zoom: 0.1, shiftPt: 8 };

export interface Size {
  width: number;
  height: number;
}

/** The width of each edge of a view that other controls cover. */
export interface Padding {
  top?: number;
  right?: number;
  bottom?: number;
  left?: number;
}

export interface CarPosition {
  coordinate: Coordinate;
  bearingDeg: number;
  /** The distance along the route that is already driven. */
  offsetM: number;
  /** False before the car joins the route and after it leaves it. */
  isOnRoute: boolean;
}

/** Returns the closest north-up camera that shows all of `positions` inside `padding`. */
export function fitCamera(
  positions: readonly WorldPoint[],
  size: Size,
  padding: Padding = {},
  maxZoom = DEFAULT_MAX_FIT_ZOOM,
): Camera {
  const area = getUncoveredArea(size, padding);
  const { left, top, right, bottom } = getBoundingRect(positions);
  const zoom = Math.min(getFitZoom(right - left, area.width), getFitZoom(bottom - top, area.height));
  return {
    target: { x: (left + right) / 2, y: (top + bottom) / 2 },
    anchor: { x: area.x + area.width / 2, y: area.y + area.height / 2 },
    zoom: clampValue(zoom, MIN_CAMERA_ZOOM, maxZoom),
    bearingDeg: 0,
  };
}

/** Returns a heading-up camera on the car. Off the route, it zooms out until the route is in view at any heading. */
export function getFollowCamera(car: CarPosition, worldLine: Line, size: Size, padding: Padding = {}): Camera {
  const area = getUncoveredArea(size, padding);
  const target = projectToWorld(car.coordinate);
  const anchorFraction = car.isOnRoute ? CAR_ANCHOR_FRACTION.onRoute : CAR_ANCHOR_FRACTION.offRoute;
  const anchor = { x: area.x + area.width / 2, y: area.y + area.height * anchorFraction };
  if (car.isOnRoute) return { target, anchor, zoom: FOLLOW_ZOOM, bearingDeg: car.bearingDeg };

  const worldRadius = Math.max(
    getPointDistance(target, getVertexAt(worldLine, car.offsetM)),
    getPointDistance(target, getVertexAt(worldLine, car.offsetM + OFF_ROUTE_LOOKAHEAD_M)),
  );
  // Each change of zoom redraws the line, so the zoom changes in half steps.
  const zoom = Math.floor(2 * getFitZoom(2 * worldRadius, Math.min(area.width, area.height))) / 2;
  return { target, anchor, zoom: clampValue(zoom, MIN_CAMERA_ZOOM, FOLLOW_ZOOM), bearingDeg: car.bearingDeg };
}

export function isSameView(first: Camera, second: Camera): boolean {
  return (
    Math.abs(first.zoom - second.zoom) < CAMERA_TOLERANCE.zoom &&
    getCameraShiftPt(first, second) < CAMERA_TOLERANCE.shiftPt
  );
}

/** Returns the part of the plane that a view shows. For a rotated camera, it covers the view at every bearing. */
export function getVisibleRect({ target, anchor, zoom, bearingDeg }: Camera, { width, height }: Size): Rect {
  const { x, y } = scalePoint(target, getPlaneSizePt(zoom));
  if (bearingDeg === 0) {
    return { left: x - anchor.x, top: y - anchor.y, right: x + width - anchor.x, bottom: y + height - anchor.y };
  }
  const radiusPt = Math.hypot(Math.max(anchor.x, width - anchor.x), Math.max(anchor.y, height - anchor.y));
  return { left: x - radiusPt, top: y - radiusPt, right: x + radiusPt, bottom: y + radiusPt };
}

function getUncoveredArea({ width, height }: Size, { top = 0, right = 0, bottom = 0, left = 0 }: Padding) {
  return {
    x: left + FIT_MARGIN_PT,
    y: top + FIT_MARGIN_PT,
    width: Math.max(1, width - left - right - 2 * FIT_MARGIN_PT),
    height: Math.max(1, height - top - bottom - 2 * FIT_MARGIN_PT),
  };
}

function getFitZoom(worldLength: number, screenLengthPt: number): number {
  return Math.log2(screenLengthPt / (worldLength * getPlaneSizePt(0)));
}
