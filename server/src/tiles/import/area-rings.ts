import { getPointDistance, type Point } from '@third-exit/core/map';
import { getLineLength, isInsideRing, isRing } from '../features/geometry';
import { joinLines } from './join-lines';

/** Closing a longer gap with a straight line could put a town under a lake. */
const MAX_GAP_FRACTION = 0.15;
/** A hole may touch its outer ring, so one vertex does not decide whether it is inside. */
const HOLE_SAMPLE_COUNT = 3;

/** Returns the rings of an area from its outer and inner ways, which may be in any order and direction. */
export function assembleRings(outerLines: Point[][], innerLines: Point[][] = []): Point[][] {
  const outerRings = closeOutlines(outerLines);
  // Without its outer ring, an island would be filled as if it were the lake.
  const holes = closeOutlines(innerLines).filter((hole) =>
    hole.slice(0, HOLE_SAMPLE_COUNT).some((point) => outerRings.some((ring) => isInsideRing(point, ring))),
  );
  return [...outerRings, ...holes];
}

function closeOutlines(lines: Point[][]): Point[][] {
  if (lines.every(isRing)) return lines;
  const chains = joinLines(lines, { isDirected: false });
  return [...chains.filter(isRing), ...closeGaps(chains.filter((chain) => !isRing(chain)))];
}

/** Links each loose end to the nearest one, as across a river where the edge of the extract cuts both banks. */
function closeGaps(chains: Point[][]): Point[][] {
  const unusedChains = new Set(chains);
  const rings: Point[][] = [];
  for (let ring of unusedChains) {
    unusedChains.delete(ring);
    let gapLength = 0;
    let next = findNearestChain(ring.at(-1)!, unusedChains);
    while (next && next.distance < getPointDistance(ring.at(-1)!, ring[0]!)) {
      unusedChains.delete(next.chain);
      ring = ring.concat(next.isReversed ? next.chain.toReversed() : next.chain);
      gapLength += next.distance;
      next = findNearestChain(ring.at(-1)!, unusedChains);
    }
    gapLength += getPointDistance(ring.at(-1)!, ring[0]!);
    if (gapLength < MAX_GAP_FRACTION * getLineLength(ring)) rings.push([...ring, ring[0]!]);
  }
  return rings;
}

function findNearestChain(origin: Point, chains: ReadonlySet<Point[]>) {
  const ends = [...chains].flatMap((chain) => [
    { chain, isReversed: false, distance: getPointDistance(origin, chain[0]!) },
    { chain, isReversed: true, distance: getPointDistance(origin, chain.at(-1)!) },
  ]);
  return ends.sort((first, second) => first.distance - second.distance)[0];
}
