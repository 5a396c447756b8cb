// These functions are worklets, so that the map's camera can call them on the UI thread.

/** Returns `max` when `min` exceeds it. */
export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function convertDegToRad(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

export function convertRadToDeg(angleRad: number): number {
  'worklet';
  return (angleRad * 180) / Math.PI;
}
