import { TILE_SIZE_PT } from '../geo';
import { convertDegToRad, convertRadToDeg } from '../math';

/**
 * A position in one of three spaces, each with x to the right and y downwards: the world (the Web Mercator unit
 * square), the plane (the world scaled to points at a zoom), or the screen (points from a view's top-left corner).
 */
export interface Point {
  x: number;
  y: number;
}

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Returns the side of the plane at `zoom`, which is the factor from world to plane positions. */
export function getPlaneSizePt(zoom: number): number {
  'worklet';
  return TILE_SIZE_PT * 2 ** zoom;
}

/** Rotates `point` clockwise around the origin. */
export function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  'worklet';
  const cos = Math.cos(convertDegToRad(angleDeg));
  const sin = Math.sin(convertDegToRad(angleDeg));
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

export function scalePoint({ x, y }: Point, factor: number): Point {
  return { x: x * factor, y: y * factor };
}

export function getPointDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);
}

export function isNearAny({ x, y }: Point, others: readonly Point[], distance: number): boolean {
  return others.some((other) => {
    const deltaX = other.x - x;
    const deltaY = other.y - y;
    return deltaX * deltaX + deltaY * deltaY < distance * distance;
  });
}

/** Returns the direction clockwise from up. */
export function getDirectionDeg(from: Point, to: Point): number {
  return convertRadToDeg(Math.atan2(to.x - from.x, from.y - to.y));
}

export function getBoundingRect(points: readonly Point[]): Rect {
  const rect = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    if (x < rect.left) rect.left = x;
    if (x > rect.right) rect.right = x;
    if (y < rect.top) rect.top = y;
    if (y > rect.bottom) rect.bottom = y;
  }
  return rect;
}

export function expandRect({ left, top, right, bottom }: Rect, margin: number): Rect {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function clipRect(rect: Rect, limit: Rect): Rect {
  return {
    left: Math.max(rect.left, limit.left),
    top: Math.max(rect.top, limit.top),
    right: Math.min(rect.right, limit.right),
    bottom: Math.min(rect.bottom, limit.bottom),
  };
}

export function isPointInRect({ x, y }: Point, rect: Rect): boolean {
  return x >= rect.left && x <= rect.right && y >= rect.top && y <= rect.bottom;
}

/** Returns the column (x) and row (y) of each square of side `cellSize` that `rect` touches. */
export function listGridCells(rect: Rect, cellSize: number): Point[] {
  const cells: Point[] = [];
  for (let y = Math.floor(rect.top / cellSize); y * cellSize <= rect.bottom; y += 1) {
    for (let x = Math.floor(rect.left / cellSize); x * cellSize <= rect.right; x += 1) cells.push({ x, y });
  }
  return cells;
}
