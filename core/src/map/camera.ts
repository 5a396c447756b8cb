// Every function here is a worklet, because gestures and animations call it on the UI thread. A worklet captures the
// functions that it calls when it is defined, so each is declared before its callers.
import type { WorldPoint } from '../geo';
import { clampValue } from '../math';
import { getPlaneSizePt, rotatePoint, type Point } from './plane';

export const MIN_CAMERA_ZOOM = 5;
export const MAX_CAMERA_ZOOM = 19;
const LAYOUT_ZOOM_INTERVAL = 0.5;
const LAYOUT_PAN_INTERVAL_PT = 64;

export interface Camera {
  /** The world position that is drawn at `anchor`. */
  target: WorldPoint;
  /** The screen position around which the map scales and rotates. */
  anchor: Point;
  zoom: number;
  /** The compass direction that points up. */
  bearingDeg: number;
}

export function projectToScreen(camera: Camera, position: WorldPoint): Point {
  'worklet';
  const planeSizePt = getPlaneSizePt(camera.zoom);
  const offset = rotatePoint({ x: position.x - camera.target.x, y: position.y - camera.target.y }, -camera.bearingDeg);
  return { x: camera.anchor.x + offset.x * planeSizePt, y: camera.anchor.y + offset.y * planeSizePt };
}

export function unprojectFromScreen(camera: Camera, position: Point): WorldPoint {
  'worklet';
  const planeSizePt = getPlaneSizePt(camera.zoom);
  const offset = rotatePoint({ x: position.x - camera.anchor.x, y: position.y - camera.anchor.y }, camera.bearingDeg);
  return { x: camera.target.x + offset.x / planeSizePt, y: camera.target.y + offset.y / planeSizePt };
}

/** Moves the map by `translation` screen points. */
export function panCamera(camera: Camera, translation: Point): Camera {
  'worklet';
  const position = { x: camera.anchor.x - translation.x, y: camera.anchor.y - translation.y };
  return { ...camera, target: unprojectFromScreen(camera, position) };
}

/** Scales the map by `factor` and keeps the position under `focalPoint` fixed. */
export function zoomCamera(camera: Camera, factor: number, focalPoint: Point): Camera {
  'worklet';
  return {
    target: unprojectFromScreen(camera, focalPoint),
    anchor: focalPoint,
    zoom: clampValue(camera.zoom + Math.log2(factor), MIN_CAMERA_ZOOM, MAX_CAMERA_ZOOM),
    bearingDeg: camera.bearingDeg,
  };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Returns the camera at `fraction` of a transition. The bearing takes the shorter rotation. */
export function interpolateCamera(from: Camera, to: Camera, fraction: number): Camera {
  'worklet';
  if (fraction >= 1) return to;
  const zoomChange = to.zoom - from.zoom;
  // A linear pan during a zoom would move the destination off the screen, so the pan follows the change of scale.
  const panFraction =
    Math.abs(zoomChange) < 1e-6 ? fraction : (1 - 2 ** (-zoomChange * fraction)) / (1 - 2 ** -zoomChange);
  const bearingChangeDeg = to.bearingDeg - from.bearingDeg;
  return {
    target: interpolatePoint(from.target, to.target, panFraction),
    anchor: interpolatePoint(from.anchor, to.anchor, fraction),
    zoom: from.zoom + zoomChange * fraction,
    bearingDeg: from.bearingDeg + (bearingChangeDeg - 360 * Math.round(bearingChangeDeg / 360)) * fraction,
  };
}

/** Returns how far the map moves on the screen, at the anchor of `to`, between two cameras. */
export function getCameraShiftPt(from: Camera, to: Camera): number {
  'worklet';
  const { x, y } = projectToScreen(from, to.target);
  return Math.hypot(x - to.anchor.x, y - to.anchor.y);
}

/** Returns true when a gesture has moved `camera` so far from `layoutCamera` that the scene needs a new layout. */
export function isLayoutOutdated(layoutCamera: Camera, camera: Camera): boolean {
  'worklet';
  return (
    Math.abs(camera.zoom - layoutCamera.zoom) > LAYOUT_ZOOM_INTERVAL ||
    getCameraShiftPt(layoutCamera, camera) > LAYOUT_PAN_INTERVAL_PT
  );
}
