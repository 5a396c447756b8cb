import { getDistanceM, getTurnAngleDeg, type PathProjection } from '../geo';
import { clampValue, convertDegToRad } from '../math';
import { getAccuracyM, type LocationFix } from '../motion';
import { getReportedHeadingDeg } from './fix-history';
import { findProjections, OFF_ROUTE_DISTANCE_M, type GuidanceRoute } from './guidance-route';

/** The car's filtered position and speed along the route, as of the last fix that matched it. */
export interface Track {
  fix: LocationFix;
  /** The unfiltered match of `fix`. */
  projection: PathProjection;
  offsetM: number;
  /** Negative against the direction of the route. */
  speedMps: number;
  /** The total change of speed, up or down, over about the last SPEED_VARIATION_WINDOW_S. */
  speedVariationMps: number;
  /** About two standard deviations of `offsetM`. */
  errorM: number;
}

const MAX_ERROR_M = 25;
/** A reported accuracy is a 68% radius, which is 1.5 standard deviations on each axis. */
const ERROR_PER_ACCURACY = 2 / 1.5;

const MAX_NEAR_DISTANCE_M = 30;
const LATERAL_MARGIN_FACTOR = 1.5;

const SEARCH_MARGIN_M = 40;
/** The ratio of distance along the road to displacement that the search allows. */
const MAX_DETOUR_RATIO = 1.5;
const UNOBSERVED_DETOUR_MPS = 20;
const MAX_UNOBSERVED_DETOUR_M = 1000;

// Standard deviations in the cost of a match.
const LATERAL_DEVIATION_M = 10;
const PREDICTION_DEVIATION_M = 15;
const PREDICTION_DEVIATION_MPS = 5;
const HEADING_DEVIATION_DEG = 35;
/** Limits the cost of an opposite heading, or a car that has turned round would be matched to another road. */
const MAX_HEADING_COST_DEG = 90;

// Time constants of the filter. A reported speed predicts well, so the positions can be smoothed for longer.
const REPORTED_SPEED_SMOOTHING_S = 3;
const DERIVED_SPEED_SMOOTHING_S = 1.25;
const SPEED_VARIATION_WINDOW_S = 6;

export function createTrack(fix: LocationFix, projection: PathProjection, derivedSpeedMps: number): Track {
  const speedMps = getReportedSpeedAlongRouteMps(fix, projection) ?? derivedSpeedMps;
  return {
    fix,
    projection,
    offsetM: projection.offsetM,
    speedMps,
    speedVariationMps: Math.abs(speedMps),
    errorM: getErrorM(fix),
  };
}

/**
 * Matches `fix` to the part of the route that the car can have reached, and applies an alpha-beta filter.
 * Returns null when that part is further than OFF_ROUTE_DISTANCE_M from the fix.
 */
export function advanceTrack(
  route: GuidanceRoute,
  track: Track,
  fix: LocationFix,
  unmatchedFixCount: number,
): Track | null {
  const intervalS = Math.abs(fix.timestampMs - track.fix.timestampMs) / 1000;
  const projection = matchFix(route, track, fix, intervalS, unmatchedFixCount);
  if (!projection) return null;

  const reportedSpeedMps = getReportedSpeedAlongRouteMps(fix, projection);
  const meanSpeedMps = (track.speedMps + (reportedSpeedMps ?? track.speedMps)) / 2;
  const residualM = projection.offsetM - (track.offsetM + meanSpeedMps * intervalS);
  const smoothingS = reportedSpeedMps === null ? DERIVED_SPEED_SMOOTHING_S : REPORTED_SPEED_SMOOTHING_S;
  const alpha = 1 - Math.exp(-intervalS / smoothingS);
  const beta = alpha ** 2 / (2 - alpha);
  const errorM = getErrorM(fix);
  const lagM = clampValue((1 - alpha) * residualM, -errorM, errorM);
  const speedMps = reportedSpeedMps ?? track.speedMps + (beta * residualM) / intervalS;
  const decay = Math.exp(-intervalS / SPEED_VARIATION_WINDOW_S);
  const speedVariationMps = track.speedVariationMps * decay + Math.abs(speedMps - track.speedMps);
  return { fix, projection, offsetM: projection.offsetM - lagM, speedMps, speedVariationMps, errorM };
}

/** Returns false when the car, though not off the route, is far enough from it to be on a parallel street. */
export function isNearRoute({ projection }: Track): boolean {
  return projection.distanceM <= MAX_NEAR_DISTANCE_M;
}

/** Returns a margin on the offset for a car that is beside the route because it may have turned at a junction. */
export function getLateralMarginM({ projection }: Track): number {
  return projection.distanceM * LATERAL_MARGIN_FACTOR;
}

/** Returns the angle in [0, 180] between the reported heading and the route, or null without a heading. */
export function getHeadingErrorDeg(fix: LocationFix, projection: PathProjection): number | null {
  const headingDeg = getReportedHeadingDeg(fix);
  return headingDeg === null ? null : Math.abs(getTurnAngleDeg(projection.bearingDeg, headingDeg));
}

function matchFix(route: GuidanceRoute, track: Track, fix: LocationFix, intervalS: number, unmatchedFixCount: number) {
  const reachM = getDistanceM(track.fix, fix) * MAX_DETOUR_RATIO;
  const unobservedS = Math.max(0, intervalS - unmatchedFixCount - 1);
  const detourM = Math.min(unobservedS * UNOBSERVED_DETOUR_MPS, MAX_UNOBSERVED_DETOUR_M);
  const predictedOffsetM = track.offsetM + Math.min(track.speedMps * intervalS, reachM + detourM);
  // A track whose fix lay far from the route may have the wrong offset, as on the inside of a hairpin bend.
  const lateralMarginM = isNearRoute(track) ? 0 : getLateralMarginM(track);
  const predictionDeviationM = Math.max(lateralMarginM, PREDICTION_DEVIATION_M + PREDICTION_DEVIATION_MPS * intervalS);
  const projections = findProjections(route, fix, {
    maxDistanceM: OFF_ROUTE_DISTANCE_M,
    minOffsetM: track.offsetM - SEARCH_MARGIN_M - lateralMarginM - reachM,
    maxOffsetM: track.offsetM + SEARCH_MARGIN_M + lateralMarginM + reachM + detourM,
  });

  let bestProjection: PathProjection | null = null;
  let bestCost = Infinity;
  for (const projection of projections) {
    const headingErrorDeg = Math.min(MAX_HEADING_COST_DEG, getHeadingErrorDeg(fix, projection) ?? 0);
    const cost =
      (projection.distanceM / LATERAL_DEVIATION_M) ** 2 +
      ((projection.offsetM - predictedOffsetM) / predictionDeviationM) ** 2 +
      (headingErrorDeg / HEADING_DEVIATION_DEG) ** 2;
    if (cost < bestCost) {
      bestProjection = projection;
      bestCost = cost;
    }
  }
  return bestProjection;
}

function getReportedSpeedAlongRouteMps(fix: LocationFix, projection: PathProjection): number | null {
  if (fix.speedMps === null) return null;
  return fix.speedMps * Math.cos(convertDegToRad(getHeadingErrorDeg(fix, projection) ?? 0));
}

function getErrorM(fix: LocationFix): number {
  return Math.min(MAX_ERROR_M, getAccuracyM(fix) * ERROR_PER_ACCURACY);
}
