import {
  DISTRICTS,
  OPEN_SPACES,
  RAILWAY_CONTROL_POINTS,
  RIVER_CONTROL_POINTS,
  RIVER_WIDTH_M,
  type District,
} from './land-plan';
import { createCurve, getPlaneDistanceM, type Point } from './plane-geometry';
import { PointGrid } from './point-grid';

const RAILWAY_WIDTH_M = 16;

/** The river, the railway and the open spaces, as obstacles to streets and buildings. */
export interface Terrain {
  river: Point[];
  railway: Point[];
  isNearRiverOrRailway(point: Point, clearanceM: number): boolean;
  isObstructed(point: Point, clearanceM: number): boolean;
}

export function createTerrain(): Terrain {
  const river = createCurve(RIVER_CONTROL_POINTS);
  const railway = createCurve(RAILWAY_CONTROL_POINTS);
  const riverGrid = createLineGrid(river);
  const railwayGrid = createLineGrid(railway);
  const isNearRiverOrRailway = (point: Point, clearanceM: number) =>
    riverGrid.findNearest(point, RIVER_WIDTH_M / 2 + clearanceM) !== undefined ||
    railwayGrid.findNearest(point, RAILWAY_WIDTH_M / 2 + clearanceM) !== undefined;
  const isObstructed = (point: Point, clearanceM: number) =>
    isNearRiverOrRailway(point, clearanceM) ||
    OPEN_SPACES.some((space) => getPlaneDistanceM(point, space.centre) < space.radiusM + clearanceM);
  return { river, railway, isNearRiverOrRailway, isObstructed };
}

export function createLineGrid(line: readonly Point[]): PointGrid<{ point: Point }> {
  const grid = new PointGrid<{ point: Point }>();
  for (const point of line) grid.addItem({ point });
  return grid;
}

/** Returns the district that contains `point`. Where districts overlap, the relatively nearer centre decides. */
export function findDistrict(point: Point): District | undefined {
  const getRelativeDistance = (district: District) => getPlaneDistanceM(point, district.centre) / district.radiusM;
  return DISTRICTS.filter((district) => getRelativeDistance(district) < 1).sort(
    (first, second) => getRelativeDistance(first) - getRelativeDistance(second),
  )[0];
}
