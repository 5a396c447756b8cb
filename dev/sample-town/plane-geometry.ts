import { convertDegToRad, convertRadToDeg } from '@third-exit/core/math';
import type { RandomSource } from '@third-exit/core/random';

/** Metres east and north of the town centre. */
export type Point = readonly [eastM: number, northM: number];

export const VERTEX_INTERVAL_M = 12;

export function getPlaneDistanceM(from: Point, to: Point): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

/** Returns the heading clockwise from north, in [0, 360). */
export function getHeadingDeg(from: Point, to: Point): number {
  return (convertRadToDeg(Math.atan2(to[0] - from[0], to[1] - from[1])) + 360) % 360;
}

export function getHeadingAtDeg(line: readonly Point[], index: number): number {
  return getHeadingDeg(line[index - 1] ?? line[index]!, line[index + 1] ?? line[index]!);
}

export function movePoint([eastM, northM]: Point, headingDeg: number, distanceM: number): Point {
  const headingRad = convertDegToRad(headingDeg);
  return [eastM + distanceM * Math.sin(headingRad), northM + distanceM * Math.cos(headingRad)];
}

/** Returns the parallel line on the right of `line`, or on the left for a negative `distanceM`. */
export function offsetLine(line: readonly Point[], distanceM: number): Point[] {
  return line.map((point, index) => movePoint(point, getHeadingAtDeg(line, index) + 90, distanceM));
}

/** Returns the outline of the area within `radiusM` of `line`. */
export function createBuffer(line: readonly Point[], radiusM: number): Point[] {
  return [line, line.toReversed()].flatMap((side) => {
    const endHeadingDeg = getHeadingAtDeg(side, side.length - 1);
    const endCap = [-45, 0, 45].map((angleDeg) => movePoint(side.at(-1)!, endHeadingDeg + angleDeg, radiusM));
    return [...offsetLine(side, -radiusM), ...endCap];
  });
}

/** Returns a smooth line that has every control point as a vertex. */
export function createCurve(controlPoints: readonly Point[]): Point[] {
  const vertices = controlPoints.slice(0, -1).flatMap((start, index) => {
    const end = controlPoints[index + 1]!;
    const lengthM = getPlaneDistanceM(start, end);
    const startHandle = movePoint(start, getHeadingAtDeg(controlPoints, index), lengthM / 3);
    const endHandle = movePoint(end, getHeadingAtDeg(controlPoints, index + 1), -lengthM / 3);
    const stepCount = Math.ceil(lengthM / VERTEX_INTERVAL_M);
    return Array.from({ length: stepCount }, (_, step) =>
      evaluateBezier([start, startHandle, endHandle, end], step / stepCount),
    );
  });
  return [...vertices, controlPoints.at(-1)!];
}

function evaluateBezier([a, b, c, d]: [Point, Point, Point, Point], t: number): Point {
  const evaluateAxis = (axis: 0 | 1) =>
    (1 - t) ** 3 * a[axis] + 3 * (1 - t) ** 2 * t * b[axis] + 3 * (1 - t) * t ** 2 * c[axis] + t ** 3 * d[axis];
  return [evaluateAxis(0), evaluateAxis(1)];
}

/** Inserts a control point about every `intervalM`, displaced sideways at random. */
export function addBends(controlPoints: readonly Point[], intervalM: number, random: RandomSource): Point[] {
  return controlPoints.flatMap((start, index) => {
    const end = controlPoints[index + 1];
    if (!end) return [start];
    const headingDeg = getHeadingDeg(start, end);
    const lengthM = getPlaneDistanceM(start, end);
    const bendCount = Math.max(0, Math.round(lengthM / intervalM) - 1);
    const bends = Array.from({ length: bendCount }, (_, bendIndex) => {
      const onLine = movePoint(start, headingDeg, (lengthM * (bendIndex + 1)) / (bendCount + 1));
      return movePoint(onLine, headingDeg + 90, (random() - 0.5) * intervalM * 0.4);
    });
    return [start, ...bends];
  });
}

/** Returns a rectangle whose `lengthM` runs along `headingDeg`. */
export function createRectangle(centre: Point, headingDeg: number, lengthM: number, widthM: number): Point[] {
  const axis = [movePoint(centre, headingDeg, -lengthM / 2), movePoint(centre, headingDeg, lengthM / 2)];
  return [...offsetLine(axis, -widthM / 2), ...offsetLine(axis, widthM / 2).reverse()];
}

/** Returns a rounded outline whose radius falls short of `radiusM` by a random fraction up to `irregularity`. */
export function createIrregularOutline(
  centre: Point,
  radiusM: number,
  irregularity: number,
  random: RandomSource,
): Point[] {
  const corners = Array.from({ length: 9 }, (_, index) =>
    movePoint(centre, index * 40 + random() * 20, radiusM * (1 - irregularity * random())),
  );
  return createCurve([...corners, corners[0]!]).slice(0, -1);
}
