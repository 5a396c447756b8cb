import type { Coordinate } from '../geo';

/** One position report. An unknown speed, heading or accuracy is null; iOS reports it as a negative number. */
export interface LocationFix extends Coordinate {
  timestampMs: number;
  speedMps: number | null;
  /** Direction of travel, clockwise from north. */
  headingDeg: number | null;
  accuracyM: number | null;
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
