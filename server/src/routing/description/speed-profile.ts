import { convertKmhToMps, getBearingDeg, getCoordinateAt, getTurnAngleDeg } from '@third-exit/core/geo';
import { convertDegToRad } from '@third-exit/core/math';
import { EdgeFlag, RoadClass, type RoadGraph } from '../graph/road-graph';
import type { RouteTrace } from './route-trace';

const SAMPLE_INTERVAL_M = 15;
/** Curvature is the change of bearing between two chords, each of this many samples. */
const CHORD_SAMPLE_COUNT = 2;
const ACCELERATION_MPS2 = 1.2;
const DECELERATION_MPS2 = 1.5;
const LATERAL_ACCELERATION_MPS2 = 1.8;

/** The share of the speed limit that light traffic holds between junctions. */
const BUILT_UP_SPEED_RATIO = 0.88;
const OPEN_ROAD_SPEED_RATIO = 0.92;

/** The speed that the width and sight lines of a road class allow, whatever its limit. */
const MAX_SPEED_BY_CLASS_KMH: Partial<Record<RoadClass, number>> = {
  [RoadClass.Primary]: 80,
  [RoadClass.Secondary]: 70,
  [RoadClass.Tertiary]: 55,
  [RoadClass.Unclassified]: 42,
  [RoadClass.Residential]: 34,
  [RoadClass.LivingStreet]: 15,
};

/** A position at which the car is no faster than `speedKmh`. */
export interface SpeedConstraint {
  offsetM: number;
  speedKmh: number;
}

/** Returns the time in motion for a car that brakes for bends and `constraints` and accelerates after them. */
export function getMovingTimeS(trace: RouteTrace, constraints: readonly SpeedConstraint[]): number {
  const intervalCount = Math.max(2, Math.ceil(trace.path.lengthM / SAMPLE_INTERVAL_M));
  const intervalM = trace.path.lengthM / intervalCount;
  const speedsMps = getFreeSpeedsMps(trace, intervalCount, intervalM);
  for (const { offsetM, speedKmh } of constraints) {
    const index = Math.round(offsetM / intervalM);
    speedsMps[index] = Math.min(speedsMps[index]!, convertKmhToMps(speedKmh));
  }
  limitAcceleration(speedsMps, intervalM, ACCELERATION_MPS2);
  // Braking is acceleration in reverse order, and the total time does not depend on the order.
  limitAcceleration(speedsMps.reverse(), intervalM, DECELERATION_MPS2);

  let timeS = 0;
  for (let index = 1; index < speedsMps.length; index += 1) {
    timeS += (2 * intervalM) / (speedsMps[index - 1]! + speedsMps[index]!);
  }
  return timeS;
}

/** Returns, for each sample, the lower of the road's cruise speed and the speed that its curvature allows. */
function getFreeSpeedsMps(trace: RouteTrace, intervalCount: number, intervalM: number): number[] {
  const samples = Array.from({ length: intervalCount + 1 }, (_, index) =>
    getCoordinateAt(trace.path, index * intervalM),
  );
  let edgeIndex = 0;
  return samples.map((sample, index) => {
    while (edgeIndex < trace.edges.length - 1 && trace.endOffsetsM[edgeIndex]! < index * intervalM) edgeIndex += 1;
    const cruiseSpeedMps = convertKmhToMps(getCruiseSpeedKmh(trace.graph, trace.edges[edgeIndex]!));
    const before = samples[index - CHORD_SAMPLE_COUNT];
    const after = samples[index + CHORD_SAMPLE_COUNT];
    if (!before || !after) return cruiseSpeedMps;
    const turnDeg = Math.abs(getTurnAngleDeg(getBearingDeg(before, sample), getBearingDeg(sample, after)));
    const radiusM = (CHORD_SAMPLE_COUNT * intervalM) / convertDegToRad(turnDeg);
    return Math.min(cruiseSpeedMps, Math.sqrt(LATERAL_ACCELERATION_MPS2 * radiusM));
  });
}

function getCruiseSpeedKmh(graph: RoadGraph, edge: number): number {
  const speedRatio = graph.hasFlag(edge, EdgeFlag.BuiltUp) ? BUILT_UP_SPEED_RATIO : OPEN_ROAD_SPEED_RATIO;
  return Math.min(
    graph.getSpeedLimitKmh(edge) * speedRatio,
    MAX_SPEED_BY_CLASS_KMH[graph.getRoadClass(edge)] ?? Infinity,
  );
}

/** Lowers each element of `speedsMps` to the speed that the car can reach from the element before it. */
function limitAcceleration(speedsMps: number[], intervalM: number, accelerationMps2: number): void {
  for (let index = 1; index < speedsMps.length; index += 1) {
    const reachableSpeedMps = Math.sqrt(speedsMps[index - 1]! ** 2 + 2 * accelerationMps2 * intervalM);
    speedsMps[index] = Math.min(speedsMps[index]!, reachableSpeedMps);
  }
}
