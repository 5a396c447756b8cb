import { getTurnAngleDeg } from '@third-exit/core/geo';
import type { RandomSource } from '@third-exit/core/random';
import type { OsmTags } from '@third-exit/server/osm/osm-elements';
import { CENTRE_STREET_NAMES, STREET_NAME_SUFFIXES, type District } from './land-plan';
import {
  createCurve,
  getHeadingAtDeg,
  getHeadingDeg,
  movePoint,
  VERTEX_INTERVAL_M,
  type Point,
} from './plane-geometry';
import type { RoadNetwork } from './road-network';
import { findDistrict, type Terrain } from './terrain';

const MIN_JUNCTION_SPACING_M = 66;
const MAX_JOIN_ANGLE_DEG = 40;
const OBSTACLE_CLEARANCE_M = 20;
const BEND_CHANGE_PROBABILITY = 0.15;

/** One round of branching new roads off the existing ones. */
interface GrowthPass {
  isBuiltUp: boolean;
  /** A through road is kept only when it reaches another road. Any other road is a dead end. */
  isThroughRoad: boolean;
  /** The probability of an attempt at each vertex of the existing roads. */
  branchProbability: number;
  /** The distance that the road keeps from other roads. */
  spacingM: number;
  minLengthM: number;
  maxLengthM: number;
  maxBendPerVertexDeg: number;
}

const COUNTRY_LANES: GrowthPass = {
  isBuiltUp: false,
  isThroughRoad: true,
  branchProbability: 0.02,
  spacingM: 330,
  minLengthM: 600,
  maxLengthM: 2600,
  maxBendPerVertexDeg: 2,
};
const FARM_LANES: GrowthPass = {
  ...COUNTRY_LANES,
  isThroughRoad: false,
  branchProbability: 0.008,
  spacingM: 220,
  minLengthM: 250,
  maxLengthM: 520,
};
const ESTATE_ROADS: GrowthPass = {
  isBuiltUp: true,
  isThroughRoad: true,
  branchProbability: 0.3,
  spacingM: 95,
  minLengthM: 150,
  maxLengthM: 800,
  maxBendPerVertexDeg: 6,
};
const LINK_STREETS: GrowthPass = {
  ...ESTATE_ROADS,
  branchProbability: 1,
  spacingM: 62,
  minLengthM: 72,
  maxBendPerVertexDeg: 4,
};
const CUL_DE_SACS: GrowthPass = {
  ...ESTATE_ROADS,
  isThroughRoad: false,
  branchProbability: 0.6,
  spacingM: 54,
  minLengthM: 60,
  maxLengthM: 260,
  maxBendPerVertexDeg: 3,
};
const GROWTH_PASSES = [
  ESTATE_ROADS,
  ESTATE_ROADS,
  LINK_STREETS,
  CUL_DE_SACS,
  CUL_DE_SACS,
  CUL_DE_SACS,
  COUNTRY_LANES,
  COUNTRY_LANES,
  FARM_LANES,
];

interface GrowthContext {
  network: RoadNetwork;
  terrain: Terrain;
  random: RandomSource;
}

/** Adds estate roads, cul-de-sacs and country lanes to `context.network`. */
export function addMinorRoads(context: GrowthContext): void {
  const { network, random } = context;
  for (const pass of GROWTH_PASSES) {
    for (const parent of network.roads.filter((road) => road.hasFrontage)) {
      parent.line.forEach((origin, index) => {
        if (random() > pass.branchProbability || !hasRoomForJunction(network, origin)) return;
        const headingDeg = getHeadingAtDeg(parent.line, index) + (random() < 0.5 ? -90 : 90);
        const line = growLine(context, pass, origin, headingDeg);
        const tags = line && createTags(network, findDistrict(line[Math.floor(line.length / 2)]!));
        if (line && tags) network.addRoad({ tags, line, hasFrontage: true });
      });
    }
  }
}

function hasRoomForJunction(network: RoadNetwork, point: Point): boolean {
  return network.junctions.findNearest(point, MIN_JUNCTION_SPACING_M) === undefined;
}

/** Extends a line from `origin` until it nears a road or an obstacle. Returns null when the result breaks `pass`. */
function growLine(
  { network, terrain, random }: GrowthContext,
  pass: GrowthPass,
  origin: Point,
  startHeadingDeg: number,
): Point[] | null {
  const line = [origin];
  let headingDeg = startHeadingDeg;
  let bendDeg = 0;
  let lengthM = 0;
  while (lengthM < pass.maxLengthM) {
    if (random() < BEND_CHANGE_PROBABILITY) bendDeg = (random() * 2 - 1) * pass.maxBendPerVertexDeg;
    headingDeg += bendDeg;
    const point = movePoint(line.at(-1)!, headingDeg, VERTEX_INTERVAL_M);
    const isBuiltUp = findDistrict(point) !== undefined;
    if (isBuiltUp !== pass.isBuiltUp || terrain.isObstructed(point, OBSTACLE_CLEARANCE_M)) break;
    // More than half a turn could make the line cross itself.
    if (Math.abs(headingDeg - startHeadingDeg) > 180) break;

    // The search radius starts small, so that it does not find the parent road.
    const target = network.vertices.findNearest(point, Math.min(pass.spacingM, 0.85 * lengthM));
    if (target && pass.isThroughRoad) {
      const isAhead = Math.abs(getTurnAngleDeg(headingDeg, getHeadingDeg(point, target.point))) <= MAX_JOIN_ANGLE_DEG;
      const canJoin = isAhead && target.road.hasFrontage && hasRoomForJunction(network, target.point);
      if (!canJoin || lengthM < pass.minLengthM) return null;
      const link = createCurve([line.at(-1)!, point, target.point]).slice(1);
      return link.some((vertex) => terrain.isObstructed(vertex, 0)) ? null : [...line, ...link];
    }
    if (target) break;
    line.push(point);
    lengthM += VERTEX_INTERVAL_M;
  }
  return pass.isThroughRoad || lengthM < pass.minLengthM ? null : line;
}

/** Returns null when `district` has used all of its street names. */
function createTags(network: RoadNetwork, district: District | undefined): OsmTags | null {
  if (!district) return { highway: 'unclassified' };
  const names =
    district.kind === 'centre'
      ? CENTRE_STREET_NAMES
      : STREET_NAME_SUFFIXES.map((suffix) => `${district.name} ${suffix}`);
  const name = names.find((candidate) => network.roads.every((road) => road.tags.name !== candidate));
  return name === undefined ? null : { highway: 'residential', maxspeed: '30', name };
}
