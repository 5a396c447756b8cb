import { getPointDistance, type Point } from '@third-exit/core/map';

export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export function getBox(parts: readonly (readonly Point[])[]): Box {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const points of parts) {
    for (const { x, y } of points) {
      minX = Math.min(minX, x);
      minY = Math.min(minY, y);
      maxX = Math.max(maxX, x);
      maxY = Math.max(maxY, y);
    }
  }
  return [minX, minY, maxX, maxY];
}

export function padBox([minX, minY, maxX, maxY]: Box, padding: number): Box {
  return [minX - padding, minY - padding, maxX + padding, maxY + padding];
}

export function scaleBox([minX, minY, maxX, maxY]: Box, factor: number): Box {
  return [minX * factor, minY * factor, maxX * factor, maxY * factor];
}

export function areBoxesIntersecting(first: Box, second: Box): boolean {
  return first[0] <= second[2] && second[0] <= first[2] && first[1] <= second[3] && second[1] <= first[3];
}

export function getLineLength(line: readonly Point[]): number {
  return line.reduce((length, point, index) => length + getPointDistance(line[index - 1] ?? point, point), 0);
}

export function isRing(line: readonly Point[]): boolean {
  return line.length >= 4 && getPointDistance(line[0]!, line.at(-1)!) === 0;
}

export function getRingArea(ring: readonly Point[]): number {
  let doubleArea = 0;
  for (let index = 0; index < ring.length; index += 1) {
    const from = ring.at(index - 1)!;
    const to = ring[index]!;
    doubleArea += (to.x - from.x) * (to.y + from.y);
  }
  return Math.abs(doubleArea) / 2;
}

export function isInsideRing({ x, y }: Point, ring: readonly Point[]): boolean {
  let isInside = false;
  let from = ring.at(-1)!;
  for (const to of ring) {
    const spansRow = Math.min(from.y, to.y) <= y && y < Math.max(from.y, to.y);
    if (spansRow && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y)) isInside = !isInside;
    from = to;
  }
  return isInside;
}
