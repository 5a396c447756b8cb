import { getDistanceM, interpolateCoordinate, type Coordinate, type Path } from '../geo';

/** A spatial index of a path's segments, which keeps the cost of a fix independent of the path's length. */
export interface SegmentGrid {
  cellHeightDeg: number;
  cellWidthDeg: number;
  segmentIndexesByCell: ReadonlyMap<number, readonly number[]>;
}

const SAMPLE_SPACING_M = 20;
/** Exceeds the number of columns round the equator, so each cell has its own key. */
const KEY_ROW_STRIDE = 2 ** 22;

export function createSegmentGrid(path: Path, searchRadiusM: number): SegmentGrid {
  const origin = path.coordinates[0]!;
  const cellSizeM = searchRadiusM + SAMPLE_SPACING_M / 2;
  const cellHeightDeg = cellSizeM / getDistanceM(origin, { lat: origin.lat + 1, lon: origin.lon });
  const cellWidthDeg = cellSizeM / getDistanceM(origin, { lat: origin.lat, lon: origin.lon + 1 });
  const segmentIndexesByCell = new Map<number, number[]>();
  const grid = { cellHeightDeg, cellWidthDeg, segmentIndexesByCell };

  for (let index = 0; index < path.coordinates.length - 1; index += 1) {
    const intervalCount = Math.ceil((path.offsetsM[index + 1]! - path.offsetsM[index]!) / SAMPLE_SPACING_M);
    // A repeated vertex makes a segment that has no bearing.
    if (intervalCount === 0) continue;
    for (let sampleIndex = 0; sampleIndex <= intervalCount; sampleIndex += 1) {
      const fraction = sampleIndex / intervalCount;
      const key = getCellKey(
        grid,
        interpolateCoordinate(path.coordinates[index]!, path.coordinates[index + 1]!, fraction),
      );
      const segmentIndexes = segmentIndexesByCell.get(key);
      if (!segmentIndexes) segmentIndexesByCell.set(key, [index]);
      else if (!segmentIndexes.includes(index)) segmentIndexes.push(index);
    }
  }
  return grid;
}

/** Returns every segment within the grid's search radius of `target`, and some beyond it. */
export function findNearbySegmentIndexes(grid: SegmentGrid, target: Coordinate): Set<number> {
  const centreKey = getCellKey(grid, target);
  const segmentIndexes = new Set<number>();
  for (let row = -1; row <= 1; row += 1) {
    for (let column = -1; column <= 1; column += 1) {
      grid.segmentIndexesByCell
        .get(centreKey + row * KEY_ROW_STRIDE + column)
        ?.forEach((index) => segmentIndexes.add(index));
    }
  }
  return segmentIndexes;
}

function getCellKey(grid: SegmentGrid, { lat, lon }: Coordinate): number {
  return Math.floor(lat / grid.cellHeightDeg) * KEY_ROW_STRIDE + Math.floor(lon / grid.cellWidthDeg);
}
