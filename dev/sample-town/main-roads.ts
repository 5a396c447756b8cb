import type { RandomSource } from '@third-exit/core/random';
import {
  addBends,
  createCurve,
  getHeadingDeg,
  getPlaneDistanceM,
  movePoint,
  offsetLine,
  type Point,
} from './plane-geometry';
import type { Road } from './road-network';
import { PLANNED_ROADS, ROUNDABOUTS, type PlannedRoad } from './road-plan';

const CARRIAGEWAY_OFFSET_M = 8;
const COUNTRY_BEND_INTERVAL_M = 320;
const RING_VERTEX_COUNT = 24;
const MIN_SEGMENT_LENGTH_M = 3;

/** Returns the planned roads as curves, with a ring at each roundabout. */
export function createMainRoads(random: RandomSource): Road[] {
  const roads = PLANNED_ROADS.flatMap((plannedRoad) => createCarriageways(plannedRoad, random)).map((road) => ({
    ...road,
    line: trimStartAtRing(trimStartAtRing(road.line).reverse()).reverse(),
  }));
  const roadEnds = roads.flatMap(({ line }) => [line[0]!, line.at(-1)!]);
  const rings = ROUNDABOUTS.map(({ name, centre, radiusM }) => ({
    tags: { highway: radiusM > 20 ? 'primary' : 'tertiary', junction: 'roundabout', maxspeed: '50', name },
    line: createRing(centre, radiusM, roadEnds),
    hasFrontage: false,
  }));
  return [...roads, ...rings];
}

function createCarriageways({ tags, setting, controlPoints }: PlannedRoad, random: RandomSource): Road[] {
  const line = createCurve(
    setting === 'country' ? addBends(controlPoints, COUNTRY_BEND_INTERVAL_M, random) : controlPoints,
  );
  if (setting !== 'dual_carriageway') return [{ tags, line, hasFrontage: setting !== 'bypass' }];
  return [line, line.toReversed()].map((centreLine) => ({
    tags: { ...tags, oneway: 'yes', lanes: '2' },
    line: offsetLine(centreLine, -CARRIAGEWAY_OFFSET_M),
    hasFrontage: false,
  }));
}

/** Moves the start of a line that begins inside a roundabout onto its ring. */
function trimStartAtRing(line: readonly Point[]): Point[] {
  const roundabout = ROUNDABOUTS.find(({ centre, radiusM }) => getPlaneDistanceM(centre, line[0]!) < radiusM);
  if (!roundabout) return [...line];
  const { centre, radiusM } = roundabout;
  const outsideLine = line.filter((point) => getPlaneDistanceM(centre, point) > radiusM + MIN_SEGMENT_LENGTH_M);
  return [movePoint(centre, getHeadingDeg(centre, outsideLine[0]!), radiusM), ...outsideLine];
}

/** Returns a closed clockwise line that includes the road ends which lie on it. */
function createRing(centre: Point, radiusM: number, roadEnds: readonly Point[]): Point[] {
  const armPoints = roadEnds.filter((point) => getPlaneDistanceM(centre, point) < radiusM + MIN_SEGMENT_LENGTH_M);
  const shapePoints = Array.from({ length: RING_VERTEX_COUNT }, (_, index) =>
    movePoint(centre, (index * 360) / RING_VERTEX_COUNT, radiusM),
  ).filter((point) => armPoints.every((armPoint) => getPlaneDistanceM(point, armPoint) > MIN_SEGMENT_LENGTH_M));
  const ring = [...armPoints, ...shapePoints].sort(
    (first, second) => getHeadingDeg(centre, first) - getHeadingDeg(centre, second),
  );
  return [...ring, ring[0]!];
}
