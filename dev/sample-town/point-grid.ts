import { getPlaneDistanceM, type Point } from './plane-geometry';

const CELL_SIZE_M = 80;
const MAX_ROW_COUNT = 10_000;

/** A spatial index that, unlike a packed tree, accepts new items between queries. */
export class PointGrid<Item extends { point: Point }> {
  private readonly cells = new Map<number, Item[]>();

  addItem(item: Item): void {
    const key = getCellIndex(item.point[0]) * MAX_ROW_COUNT + getCellIndex(item.point[1]);
    const cell = this.cells.get(key) ?? [];
    cell.push(item);
    this.cells.set(key, cell);
  }

  findNearest(centre: Point, radiusM: number): Item | undefined {
    let nearest: Item | undefined;
    let nearestDistanceM = radiusM;
    for (let column = getCellIndex(centre[0] - radiusM); column <= getCellIndex(centre[0] + radiusM); column += 1) {
      for (let row = getCellIndex(centre[1] - radiusM); row <= getCellIndex(centre[1] + radiusM); row += 1) {
        for (const item of this.cells.get(column * MAX_ROW_COUNT + row) ?? []) {
          const distanceM = getPlaneDistanceM(centre, item.point);
          if (distanceM >= nearestDistanceM) continue;
          nearest = item;
          nearestDistanceM = distanceM;
        }
      }
    }
    return nearest;
  }
}

function getCellIndex(positionM: number): number {
  return Math.floor(positionM / CELL_SIZE_M);
}
