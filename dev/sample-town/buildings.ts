import type { RandomSource } from '@third-exit/core/random';
import type { ElementWriter } from './element-writer';
import type { District } from './land-plan';
import { createRectangle, getHeadingAtDeg, movePoint, type Point } from './plane-geometry';
import { PointGrid } from './point-grid';
import type { RoadNetwork } from './road-network';
import { findDistrict, type Terrain } from './terrain';

const MIN_ROAD_CLEARANCE_M = 8;

interface BuildingStyle {
  building: string;
  /** The probability of an attempt on each side of each road vertex. */
  probability: number;
  frontageM: number;
  minDepthM: number;
  maxDepthM: number;
  /** Distance from the centre line of the road to the front wall. */
  setbackM: number;
  /** Least distance between the centres of two buildings. */
  spacingM: number;
}

// prettier-ignore
const BUILDING_STYLES: Record<District['kind'] | 'country', BuildingStyle> = {
  centre: { building: 'terrace', probability: 0.95, frontageM: 11, minDepthM: 11, maxDepthM: 22, setbackM: 8, spacingM: 11 },
  estate: { building: 'house', probability: 1, frontageM: 16, minDepthM: 9, maxDepthM: 10, setbackM: 12, spacingM: 19 },
  industrial: { building: 'industrial', probability: 0.6, frontageM: 36, minDepthM: 20, maxDepthM: 28, setbackM: 13, spacingM: 46 },
  village: { building: 'house', probability: 0.45, frontageM: 13, minDepthM: 8, maxDepthM: 11, setbackM: 11, spacingM: 19 },
  country: { building: 'house', probability: 0.02, frontageM: 16, minDepthM: 8, maxDepthM: 12, setbackM: 20, spacingM: 30 },
};

/** Lines the roads with buildings in the style of their district. */
export function writeBuildings(
  writer: ElementWriter,
  network: RoadNetwork,
  terrain: Terrain,
  random: RandomSource,
): void {
  const centres = new PointGrid<{ point: Point }>();

  function addBuilding(roadPoint: Point, sideHeadingDeg: number, style: BuildingStyle): void {
    const depthM = style.minDepthM + random() * (style.maxDepthM - style.minDepthM);
    const centre = movePoint(roadPoint, sideHeadingDeg, style.setbackM + depthM / 2);
    if (centres.findNearest(centre, style.spacingM) || terrain.isObstructed(centre, depthM)) return;
    const outline = createRectangle(centre, sideHeadingDeg, depthM, style.frontageM);
    if ([centre, ...outline].some((point) => network.vertices.findNearest(point, MIN_ROAD_CLEARANCE_M))) return;
    centres.addItem({ point: centre });
    writer.addArea(outline, { building: style.building });
  }

  for (const { line } of network.roads.filter((road) => road.hasFrontage)) {
    line.forEach((point, index) => {
      const style = BUILDING_STYLES[findDistrict(point)?.kind ?? 'country'];
      for (const sideDeg of [-90, 90]) {
        if (random() < style.probability) addBuilding(point, getHeadingAtDeg(line, index) + sideDeg, style);
      }
    });
  }
}
