import type { Point } from '@third-exit/core/map';
import { clipPolygon, type Point as Position } from 'lineclip';
import { getBox, getLineLength, getRingArea, padBox, type Box } from '../features/geometry';

/** A larger area is divided, so that a tile on the coast does not read the whole coastline. */
const MAX_PIECE_VERTEX_COUNT = 4000;
/** Halving a piece that is only a few overlaps wide would hardly shrink it. */
const MIN_PIECE_WIDTH_IN_OVERLAPS = 8;

export function divideLine(line: Point[], maxLength: number): Point[][] {
  if (line.length <= 2 || getLineLength(line) <= maxLength) return [line];
  const middleIndex = Math.floor(line.length / 2);
  return [line.slice(0, middleIndex + 1), line.slice(middleIndex)].flatMap((half) => divideLine(half, maxLength));
}

/** Yields the rings of each piece of an area. Each piece extends `overlap` into its neighbours. */
export function* divideArea(sourceRings: Point[][], overlap: number): Generator<Point[][]> {
  if (countVertices(sourceRings) <= MAX_PIECE_VERTEX_COUNT) {
    if (sourceRings.length > 0) yield sourceRings;
    return;
  }
  // A national coastline can have a million vertices. Unlike recursion, a stack releases each piece once it is halved.
  const stack = [
    { box: getBox(sourceRings), rings: sourceRings.map((ring) => ring.map(({ x, y }): Position => [x, y])) },
  ];
  while (stack.length > 0) {
    const { box, rings } = stack.pop()!;
    const width = Math.max(box[2] - box[0], box[3] - box[1]);
    if (countVertices(rings) > MAX_PIECE_VERTEX_COUNT && width >= MIN_PIECE_WIDTH_IN_OVERLAPS * overlap) {
      stack.push(...halveBox(box).map((half) => ({ box: half, rings: clipRings(rings, padBox(half, overlap)) })));
      continue;
    }
    const piece = rings.map((ring) => ring.map(([x, y]) => ({ x, y }))).filter((ring) => getRingArea(ring) > 0);
    if (piece.length > 0) yield piece;
  }
}

function countVertices(rings: readonly unknown[][]): number {
  return rings.reduce((count, ring) => count + ring.length, 0);
}

function halveBox([minX, minY, maxX, maxY]: Box): Box[] {
  const [middleX, middleY] = [(minX + maxX) / 2, (minY + maxY) / 2];
  const isWide = maxX - minX > maxY - minY;
  return [
    isWide ? [minX, minY, middleX, maxY] : [minX, minY, maxX, middleY],
    isWide ? [middleX, minY, maxX, maxY] : [minX, middleY, maxX, maxY],
  ];
}

function clipRings(rings: Position[][], box: Box): Position[][] {
  const isInBox = (position: Position) =>
    position[0] >= box[0] && position[1] >= box[1] && position[0] <= box[2] && position[1] <= box[3];
  return rings.map((ring) => (ring.every(isInBox) ? ring : clipPolygon(ring, box))).filter((ring) => ring.length > 0);
}
