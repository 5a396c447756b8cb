import type { TileStyle } from '../api';
import { clampValue } from '../math';
import type { Polyline } from './cells';

/** The preview line is thin when zoomed out, so that the streets of a long town route do not merge. */
const THIN_LINE = { zoom: 12, widthPt: 3 };
const WIDE_LINE = { zoom: 16, widthPt: 7 };
const CASING_PT = 1.5;

export const HIGHLIGHT_METRICS = { widthPt: 7, casingWidthPt: 11 };
export const ARROW_OUTLINE_WIDTH_PT = 1.5;

/** Shapes point up from the origin. This one is a closed triangle. */
export const ARROW_SHAPE: Polyline = [
  { x: -4, y: 3.5 },
  { x: 0, y: -4.5 },
  { x: 4, y: 3.5 },
  { x: -4, y: 3.5 },
];
export const ARROWHEAD_SHAPE: Polyline = [
  { x: -8, y: 9 },
  { x: 0, y: 0 },
  { x: 8, y: 9 },
];

export interface LineMetrics {
  widthPt: number;
  casingWidthPt: number;
  leftShiftPt: number;
}

export function getLineMetrics(tileStyle: TileStyle, zoom: number): LineMetrics {
  const fraction = clampValue((zoom - THIN_LINE.zoom) / (WIDE_LINE.zoom - THIN_LINE.zoom), 0, 1);
  const widthPt = THIN_LINE.widthPt + (WIDE_LINE.widthPt - THIN_LINE.widthPt) * fraction;
  // The drive line is read at arm's length, and the car is drawn on it.
  if (tileStyle === 'drive') return { widthPt: 2 * widthPt, casingWidthPt: 0, leftShiftPt: 0 };
  return { widthPt, casingWidthPt: widthPt + 2 * CASING_PT, leftShiftPt: (widthPt + CASING_PT) / 2 };
}
