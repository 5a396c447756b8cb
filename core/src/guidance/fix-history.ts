import { getBearingDeg, getDistanceM } from '../geo';
import { isValidFix, normalizeFix, type LocationFix } from '../motion';

/** The usable fixes of a drive, and the relation between their clock and the device's. */
export interface FixHistory {
  latestFix: LocationFix | null;
  /** Time between `latestFix` and the usable fix before it. */
  latestIntervalMs: number;
  /** Recent fixes at least TRAIL_SPACING_M apart, newest first. */
  trail: readonly LocationFix[];
  /** The previous fix, if it was rejected as a jump. A second fix that agrees with it is accepted. */
  outlierFix: LocationFix | null;
  /** Device time minus fix time, for a fix that is delivered without delay. */
  clockOffsetMs: number;
  /** Device time at which `latestFix` was delivered. */
  receivedAtMs: number;
}

const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPS = 60;
const JUMP_TOLERANCE_M = 50;
const TRAIL_SPACING_M = 10;
const MAX_TRAIL_LENGTH = 8;
/** A receiver's heading is noise below this speed. */
const MIN_HEADING_SPEED_MPS = 2;
const COURSE_BASELINE_M = 30;
/** A displacement speed above this contradicts a reported speed of 0. */
const MAX_STATIONARY_DRIFT_MPS = 5;
const MAX_DELIVERY_JITTER_MS = 500;

export const EMPTY_FIX_HISTORY: FixHistory = {
  latestFix: null,
  latestIntervalMs: Infinity,
  trail: [],
  outlierFix: null,
  clockOffsetMs: Infinity,
  receivedAtMs: -Infinity,
};

/** Adds a fix. `latestFix` is unchanged if the fix is invalid, inaccurate or a jump. */
export function addFix(history: FixHistory, reportedFix: LocationFix, nowMs: number): FixHistory {
  const { latestFix, outlierFix } = history;
  const fix = discardFalseStandstill(normalizeFix(reportedFix), latestFix);
  if (!isValidFix(fix) || (fix.accuracyM ?? 0) > MAX_ACCURACY_M) return history;
  if (!latestFix) return appendFix(history, fix, nowMs);
  if (isReachable(latestFix, fix)) return appendFix(history, fix, nowMs);
  if (outlierFix && isReachable(outlierFix, fix)) return appendFix(EMPTY_FIX_HISTORY, fix, nowMs);
  return { ...history, outlierFix: fix };
}

/** Returns the time since the fix with `timestampMs` was measured. `nowMs` is device time. */
export function getFixAgeS(history: FixHistory, timestampMs: number, nowMs: number): number {
  return Math.max(0, nowMs - history.clockOffsetMs - timestampMs) / 1000;
}

/** Returns the newest fix that lies at least `minDistanceM` from the latest. */
export function findEarlierFix({ latestFix, trail }: FixHistory, minDistanceM: number): LocationFix | null {
  return (latestFix && trail.find((fix) => getDistanceM(fix, latestFix) >= minDistanceM)) ?? null;
}

export function getReportedHeadingDeg({ speedMps, headingDeg }: LocationFix): number | null {
  return speedMps !== null && speedMps >= MIN_HEADING_SPEED_MPS ? headingDeg : null;
}

/** Returns the direction of travel: the reported heading, or else the bearing of the recent displacement. */
export function getCourseDeg(history: FixHistory): number | null {
  if (!history.latestFix) return null;
  const earlierFix = findEarlierFix(history, COURSE_BASELINE_M);
  return getReportedHeadingDeg(history.latestFix) ?? (earlierFix && getBearingDeg(earlierFix, history.latestFix));
}

function appendFix(history: FixHistory, fix: LocationFix, nowMs: number): FixHistory {
  const { trail } = history;
  const isSpaced = !trail[0] || getDistanceM(trail[0], fix) >= TRAIL_SPACING_M;
  const latencyMs = nowMs - fix.timestampMs;
  return {
    latestFix: fix,
    latestIntervalMs: fix.timestampMs - (history.latestFix?.timestampMs ?? -Infinity),
    trail: isSpaced ? [fix, ...trail].slice(0, MAX_TRAIL_LENGTH) : trail,
    outlierFix: null,
    clockOffsetMs: isDeliveredLive(history, fix, nowMs) ? latencyMs : Math.min(latencyMs, history.clockOffsetMs),
    receivedAtMs: nowMs,
  };
}

/** Live fixes arrive as far apart as their timestamps are. The fixes of a batch arrive together. */
function isDeliveredLive({ latestFix, receivedAtMs }: FixHistory, fix: LocationFix, nowMs: number): boolean {
  if (!latestFix) return true;
  const intervalMs = fix.timestampMs - latestFix.timestampMs;
  return Math.abs(nowMs - receivedAtMs - intervalMs) <= Math.min(MAX_DELIVERY_JITTER_MS, intervalMs / 2);
}

function isReachable(from: LocationFix, to: LocationFix): boolean {
  const intervalS = (to.timestampMs - from.timestampMs) / 1000;
  return intervalS > 0 && getDistanceM(from, to) <= JUMP_TOLERANCE_M + MAX_SPEED_MPS * intervalS;
}

/** Android reports an unknown speed as 0. */
function discardFalseStandstill(fix: LocationFix, previousFix: LocationFix | null): LocationFix {
  if (fix.speedMps !== 0 || !previousFix) return fix;
  const intervalS = (fix.timestampMs - previousFix.timestampMs) / 1000;
  return getDistanceM(previousFix, fix) > MAX_STATIONARY_DRIFT_MPS * intervalS ? { ...fix, speedMps: null } : fix;
}
