import type { Arrow } from './arrows';
import { clipRect, expandRect, getBoundingRect, listGridCells, rotatePoint, type Point, type Rect } from './plane';

export const CELL_SIZE_PT = 256;
/** Exceeds half of the widest stroke, so a cell includes each segment whose stroke reaches it. */
const STROKE_MARGIN_PT = 10;

export type Polyline = readonly Point[];

/** A square of the plane, with the SVG path data of each layer relative to its top-left corner. */
export interface Cell<LayerName extends string> extends Point {
  key: string;
  pathData: Partial<Record<LayerName, string>>;
}

/** Grows `rect` to whole cells, so that a cell's content does not depend on how much of it is visible. */
export function alignRectToCells({ left, top, right, bottom }: Rect): Rect {
  return {
    left: Math.floor(left / CELL_SIZE_PT) * CELL_SIZE_PT,
    top: Math.floor(top / CELL_SIZE_PT) * CELL_SIZE_PT,
    right: Math.ceil(right / CELL_SIZE_PT) * CELL_SIZE_PT - 1,
    bottom: Math.ceil(bottom / CELL_SIZE_PT) * CELL_SIZE_PT - 1,
  };
}

/** Returns `shape`, which points up from the origin, at the position and direction of `arrow`. */
export function transformShape(shape: Polyline, arrow: Omit<Arrow, 'offsetM'>): Polyline {
  return shape.map((vertex) => {
    const { x, y } = rotatePoint(vertex, arrow.directionDeg);
    return { x: arrow.x + x, y: arrow.y + y };
  });
}

/** Distributes the segments of each layer among the cells of `rect`. Cells that no segment reaches are omitted. */
export function splitIntoCells<LayerName extends string>(
  layers: Record<LayerName, readonly Polyline[]>,
  rect: Rect,
): Cell<LayerName>[] {
  const cells = new Map<string, Cell<LayerName>>();
  const strokeRect = expandRect(rect, STROKE_MARGIN_PT);

  function getCell({ x, y }: Point): Cell<LayerName> {
    const key = `${x}/${y}`;
    if (!cells.has(key)) cells.set(key, { key, x: x * CELL_SIZE_PT, y: y * CELL_SIZE_PT, pathData: {} });
    return cells.get(key)!;
  }

  function addPolyline(layerName: LayerName, polyline: Polyline): void {
    const lastIndexByCell = new Map<Cell<LayerName>, number>();
    for (let index = 1; index < polyline.length; index += 1) {
      const from = polyline[index - 1]!;
      const to = polyline[index]!;
      if (isSegmentOutside(from, to, strokeRect)) continue;
      const segmentRect = clipRect(expandRect(getBoundingRect([from, to]), STROKE_MARGIN_PT), rect);
      for (const cell of listGridCells(segmentRect, CELL_SIZE_PT).map(getCell)) {
        const moveCommand = lastIndexByCell.get(cell) === index - 1 ? '' : `M${formatPosition(from, cell)}`;
        cell.pathData[layerName] = `${cell.pathData[layerName] ?? ''}${moveCommand}L${formatPosition(to, cell)}`;
        lastIndexByCell.set(cell, index);
      }
    }
  }

  for (const layerName in layers) {
    for (const polyline of layers[layerName]) addPolyline(layerName, polyline);
  }
  return [...cells.values()];
}

function isSegmentOutside(from: Point, to: Point, { left, top, right, bottom }: Rect): boolean {
  return (
    (from.x < left && to.x < left) ||
    (from.x > right && to.x > right) ||
    (from.y < top && to.y < top) ||
    (from.y > bottom && to.y > bottom)
  );
}

/** Returns the SVG path data of `polyline` relative to `origin`. */
export function formatPathData(polyline: Polyline, origin: Point = { x: 0, y: 0 }): string {
  return `M${polyline.map((vertex) => formatPosition(vertex, origin)).join('L')}`;
}

function formatPosition({ x, y }: Point, origin: Point): string {
  return `${Math.round((x - origin.x) * 10) / 10} ${Math.round((y - origin.y) * 10) / 10}`;
}
