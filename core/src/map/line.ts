import simplify from 'simplify-js';
import { createPath, decodePolyline, projectToWorld } from '../geo';
import { clampValue } from '../math';
import { interpolatePoint } from './camera';
import { getPlaneSizePt, getPointDistance, type Point } from './plane';

const SIMPLIFY_TOLERANCE_PT = 0.6;
/** Above this zoom, most vertices are visible, so simplifying costs more than it saves. */
const MAX_SIMPLIFY_ZOOM = 16;
/** Limits the displacement of a sharp corner, which grows without bound as the corner approaches 180 degrees. */
const MIN_MITER_DIVISOR = 0.8;

export interface LineVertex extends Point {
  /** Distance along the route. */
  offsetM: number;
}

/** A route's path in world or plane positions. */
export type Line = readonly LineVertex[];

export interface OffsetRange {
  startOffsetM: number;
  endOffsetM: number;
}

export function createWorldLine(geometry: string): Line {
  const { coordinates, offsetsM } = createPath(decodePolyline(geometry));
  return coordinates.map((coordinate, index) => {
    const { x, y } = projectToWorld(coordinate);
    return { x, y, offsetM: offsetsM[index]! };
  });
}

/** Returns the line in plane positions, without the vertices that make no visible difference at `zoom`. */
export function projectLine(worldLine: Line, zoom: number): Line {
  const planeSizePt = getPlaneSizePt(zoom);
  // simplify returns a subset of the input objects, so each keeps its offsetM.
  const vertices =
    zoom > MAX_SIMPLIFY_ZOOM
      ? worldLine
      : (simplify(worldLine as LineVertex[], SIMPLIFY_TOLERANCE_PT / planeSizePt) as LineVertex[]);
  return vertices.map(({ x, y, offsetM }) => ({ x: x * planeSizePt, y: y * planeSizePt, offsetM }));
}

/** Shifts the line to the left of its direction, so that the two directions of one road are drawn side by side. */
export function shiftLineLeft(line: Line, distancePt: number): Line {
  const normals = line.slice(1).map((to, index) => {
    const from = line[index]!;
    const lengthPt = getPointDistance(from, to) || 1;
    return { x: (to.y - from.y) / lengthPt, y: (from.x - to.x) / lengthPt };
  });
  return line.map(({ x, y, offsetM }, index) => {
    const before = normals[index - 1] ?? normals[index]!;
    const after = normals[index] ?? before;
    const factor = distancePt / Math.max(MIN_MITER_DIVISOR, 1 + before.x * after.x + before.y * after.y);
    return { x: x + (before.x + after.x) * factor, y: y + (before.y + after.y) * factor, offsetM };
  });
}

/** Returns the position at `offsetM`, clamped to the ends of the line. */
export function getVertexAt(line: Line, offsetM: number): LineVertex {
  const foundIndex = line.findIndex((vertex) => vertex.offsetM > offsetM);
  const toIndex = foundIndex === -1 ? line.length - 1 : Math.max(1, foundIndex);
  const from = line[toIndex - 1]!;
  const to = line[toIndex]!;
  const clampedOffsetM = clampValue(offsetM, from.offsetM, to.offsetM);
  const fraction = (clampedOffsetM - from.offsetM) / (to.offsetM - from.offsetM || 1);
  return { ...interpolatePoint(from, to, fraction), offsetM: clampedOffsetM };
}

export function sliceLine(line: Line, { startOffsetM, endOffsetM }: OffsetRange): Line {
  const start = getVertexAt(line, startOffsetM);
  const end = getVertexAt(line, endOffsetM);
  return [start, ...line.filter(({ offsetM }) => offsetM > start.offsetM && offsetM < end.offsetM), end];
}

/** Returns the position at every `intervalM` from the start of the line, and its end. */
export function sampleLine(line: Line, intervalM: number): Point[] {
  const samples: Point[] = [];
  let offsetM = line[0]!.offsetM;
  for (let index = 1; index < line.length; index += 1) {
    const from = line[index - 1]!;
    const to = line[index]!;
    for (; offsetM < to.offsetM; offsetM += intervalM) {
      samples.push(interpolatePoint(from, to, (offsetM - from.offsetM) / (to.offsetM - from.offsetM)));
    }
  }
  return [...samples, line[line.length - 1]!];
}
