import type { Coordinate } from '../geo';

/** One position report. An unknown speed, heading or accuracy is null; iOS reports it as a negative number. */
export interface LocationFix extends Coordinate {
  timestampMs: number;
  speedMps: number | null;
  /** Direction of travel, clockwise from north. */
  headingDeg: number | null;
  accuracyM: number | null;
}

export const DEFAULT_ACCURACY_M = 12;
/** A smaller reported accuracy is not trusted. */
const MIN_ACCURACY_M = 5;
/** A timestamp this much older than the latest means that the clock was set back, not that fixes were reordered. */
const CLOCK_RESET_MS = 10 * 60_000;

export function getAccuracyM({ accuracyM }: LocationFix): number {
  return Math.max(MIN_ACCURACY_M, accuracyM ?? DEFAULT_ACCURACY_M);
}

export function isValidFix({ lat, lon, timestampMs }: LocationFix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && Number.isFinite(timestampMs);
}

/** Returns whether `fix` is a duplicate of `latestFix` or was delivered out of order. */
export function isStaleFix(fix: LocationFix, latestFix: LocationFix): boolean {
  const intervalMs = fix.timestampMs - latestFix.timestampMs;
  return intervalMs <= 0 && intervalMs > -CLOCK_RESET_MS;
}

/** Replaces each negative or non-finite speed, heading and accuracy with null. */
export function normalizeFix(fix: LocationFix): LocationFix {
  return {
    lat: fix.lat,
    lon: fix.lon,
    timestampMs: fix.timestampMs,
    speedMps: normalizeMeasurement(fix.speedMps),
    headingDeg: normalizeMeasurement(fix.headingDeg),
    accuracyM: normalizeMeasurement(fix.accuracyM),
  };
}

function normalizeMeasurement(value: number | null): number | null {
  return value !== null && Number.isFinite(value) && value >= 0 ? value : null;
}
