import { getPointDistance, type Point } from '@third-exit/core/map';
import { getBox, padBox, type Box } from '../features/geometry';

/** About 370 m in Ireland. */
const CELL_SIZE_UNITS = 2 ** 14;
const CELLS_PER_ROW = 2 ** 16;
const MAX_SAMPLE_COUNT = 300;

/** Records where the extract has roads. Other features, such as rivers, can run far beyond the extract's edge. */
export class RoadCoverage {
  private readonly pointsByCell = new Map<number, Point>();

  addRoadPoint(point: Point): void {
    const cell = Math.floor(point.y / CELL_SIZE_UNITS) * CELLS_PER_ROW + Math.floor(point.x / CELL_SIZE_UNITS);
    if (!this.pointsByCell.has(cell)) this.pointsByCell.set(cell, point);
  }

  getBox(): Box {
    return padBox(getBox([[...this.pointsByCell.values()]]), CELL_SIZE_UNITS);
  }

  isCovered(point: Point): boolean {
    for (const roadPoint of this.pointsByCell.values()) {
      if (getPointDistance(point, roadPoint) <= 2 * CELL_SIZE_UNITS) return true;
    }
    return false;
  }

  listSamples(): Point[] {
    const stride = Math.ceil(this.pointsByCell.size / MAX_SAMPLE_COUNT);
    return [...this.pointsByCell.values()].filter((_, index) => index % stride === 0);
  }
}
