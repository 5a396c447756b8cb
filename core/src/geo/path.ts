import { clampValue } from '../math';
import { getBearingDeg, getDistanceM, getNearestFraction, interpolateCoordinate, type Coordinate } from './coordinate';

/** A polyline with the distance from its start to each vertex. */
export interface Path {
  coordinates: readonly Coordinate[];
  offsetsM: readonly number[];
  lengthM: number;
}

export interface PathProjection {
  /** Distance along the path to the projected position. */
  offsetM: number;
  /** Distance from the target to the projected position. */
  distanceM: number;
  /** Direction of the path at the projected position. */
  bearingDeg: number;
}

export function createPath(coordinates: readonly Coordinate[]): Path {
  if (coordinates.length < 2) {
    throw new RangeError(`coordinates must have at least 2 elements, received ${coordinates.length}`);
  }
  let lengthM = 0;
  const offsetsM = coordinates.map((coordinate, index) => {
    lengthM += getDistanceM(coordinates[index - 1] ?? coordinate, coordinate);
    return lengthM;
  });
  return { coordinates, offsetsM, lengthM };
}

/** Returns the index of the segment that contains `offsetM`, clamped to the first and last segments. */
function findSegmentIndex(path: Path, offsetM: number): number {
  let low = 0;
  let high = path.offsetsM.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (path.offsetsM[middle]! <= offsetM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the position at `offsetM`, clamped to the ends of the path. */
export function getCoordinateAt(path: Path, offsetM: number): Coordinate {
  const { from, to, startOffsetM, lengthM } = getSegment(path, findSegmentIndex(path, offsetM));
  const fraction = lengthM === 0 ? 0 : (offsetM - startOffsetM) / lengthM;
  return interpolateCoordinate(from, to, clampValue(fraction, 0, 1));
}

export function getBearingAtDeg(path: Path, offsetM: number): number {
  const { from, to } = getSegment(path, findSegmentIndex(path, offsetM));
  return getBearingDeg(from, to);
}

export function projectOntoSegment(path: Path, segmentIndex: number, target: Coordinate): PathProjection {
  const { from, to, startOffsetM, lengthM } = getSegment(path, segmentIndex);
  const fraction = getNearestFraction(from, to, target);
  return {
    offsetM: startOffsetM + fraction * lengthM,
    distanceM: getDistanceM(target, interpolateCoordinate(from, to, fraction)),
    bearingDeg: getBearingDeg(from, to),
  };
}

/** Returns the nearest position on the whole path. The cost is linear in the vertex count. */
export function projectOntoPath(path: Path, target: Coordinate): PathProjection {
  let nearest = projectOntoSegment(path, 0, target);
  for (let segmentIndex = 1; segmentIndex < path.coordinates.length - 1; segmentIndex += 1) {
    const projection = projectOntoSegment(path, segmentIndex, target);
    if (projection.distanceM < nearest.distanceM) nearest = projection;
  }
  return nearest;
}

function getSegment(path: Path, segmentIndex: number) {
  const startOffsetM = path.offsetsM[segmentIndex]!;
  return {
    from: path.coordinates[segmentIndex]!,
    to: path.coordinates[segmentIndex + 1]!,
    startOffsetM,
    lengthM: path.offsetsM[segmentIndex + 1]! - startOffsetM,
  };
}
