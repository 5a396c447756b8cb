import type { Point } from '@third-exit/core/map';
import { isRing } from '../features/geometry';

/** Joins lines that share an end point into the longest chains. A chain that closes is a ring and grows no further. */
export function joinLines(lines: readonly Point[][], { isDirected }: { isDirected: boolean }): Point[][] {
  const linesByEnd = new Map<string, Point[][]>();
  for (const line of lines) {
    for (const key of [getPointKey(line[0]!), getPointKey(line.at(-1)!)]) {
      linesByEnd.set(key, [...(linesByEnd.get(key) ?? []), line]);
    }
  }
  const unusedLines = new Set(lines.filter((line) => !isRing(line)));

  /** Appends lines to the end of `chain`, which runs against the direction of its lines when `isReversed`. */
  function extendChain(chain: Point[], isReversed: boolean): Point[] {
    while (!isRing(chain)) {
      const endKey = getPointKey(chain.at(-1)!);
      const startsAtEnd = (line: Point[]) => getPointKey(line[0]!) === endKey;
      const next = linesByEnd
        .get(endKey)!
        .find((line) => unusedLines.has(line) && (!isDirected || startsAtEnd(line) !== isReversed));
      if (!next) break;
      unusedLines.delete(next);
      for (const point of (startsAtEnd(next) ? next : next.toReversed()).slice(1)) chain.push(point);
    }
    return chain;
  }

  const chains = lines.filter(isRing);
  for (const line of unusedLines) {
    unusedLines.delete(line);
    chains.push(extendChain(extendChain([...line], false).reverse(), true).reverse());
  }
  return chains;
}

function getPointKey({ x, y }: Point): string {
  return `${x},${y}`;
}
