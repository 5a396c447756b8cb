import type { Point } from '@third-exit/core/map';
import simplify from 'simplify-js';
import { LEVEL_MAX_ZOOMS, writeDetailLevel } from '../features/detail-levels';
import { FeatureWriter } from '../features/feature-store';
import { getRingArea } from '../features/geometry';
import {
  getUnitsPerPixel,
  type AreaKind,
  type LabelKind,
  type LineKind,
  type RoadKind,
  type ShapeKind,
  type TileFeature,
} from '../features/tile-feature';
import { divideArea, divideLine } from './divide-geometry';

const SIMPLIFICATION_TOLERANCE_PX = 0.4;
const MIN_RING_AREA_PX = 4;
/** The pieces of a divided area overlap, because antialiasing would show a seam between edges that only touch. */
const PIECE_OVERLAP_PX = 2;
/** A longer labelled line is divided, so that a tile does not lay out the labels of a whole national road. */
const MAX_LABEL_LINE_LENGTH_PX = 40_000;

/** Adds each feature to every detail level that shows it. */
export class LevelWriter {
  /** Ordered from the most to the least detailed, so that each level simplifies the result of the one before. */
  private readonly levels = LEVEL_MAX_ZOOMS.map((maxZoom, index) => ({
    maxZoom,
    unitsPerPixel: getUnitsPerPixel(maxZoom),
    pieceOverlap: PIECE_OVERLAP_PX * getUnitsPerPixel((LEVEL_MAX_ZOOMS[index - 1] ?? 0) + 1),
    shapes: new FeatureWriter<ShapeKind>(),
    labels: new FeatureWriter<LabelKind>(),
  })).reverse();

  addArea(kind: AreaKind, sourceRings: Point[][], minZoom: number): void {
    let rings = sourceRings;
    for (const { maxZoom, unitsPerPixel, pieceOverlap, shapes } of this.levels) {
      if (maxZoom < minZoom) return;
      rings = simplifyParts(rings, unitsPerPixel).filter(
        (ring) => getRingArea(ring) >= MIN_RING_AREA_PX * unitsPerPixel ** 2,
      );
      for (const parts of divideArea(rings, pieceOverlap)) shapes.addFeature({ kind, parts }, minZoom);
    }
  }

  addLine(feature: TileFeature<LineKind | RoadKind>, minZoom: number): void {
    for (const { maxZoom, unitsPerPixel, shapes } of this.levels) {
      if (maxZoom < minZoom) return;
      shapes.addFeature({ ...feature, parts: simplifyParts(feature.parts, unitsPerPixel) }, minZoom);
    }
  }

  addLabel(feature: TileFeature<LabelKind>, minZoom: number): void {
    for (const { maxZoom, unitsPerPixel, labels } of this.levels) {
      if (maxZoom < minZoom) return;
      const lines = simplifyParts(feature.parts, unitsPerPixel).flatMap((line) =>
        divideLine(line, MAX_LABEL_LINE_LENGTH_PX * unitsPerPixel),
      );
      for (const line of lines) labels.addFeature({ ...feature, parts: [line] }, minZoom);
    }
  }

  async writeFiles(importDirectory: string): Promise<void> {
    for (const { maxZoom, shapes, labels } of this.levels.splice(0)) {
      await writeDetailLevel(importDirectory, { maxZoom, shapes: shapes.toArrays(), labels: labels.toArrays() });
    }
  }
}

function simplifyParts(parts: Point[][], unitsPerPixel: number): Point[][] {
  return parts.map((points) => simplify(points, SIMPLIFICATION_TOLERANCE_PX * unitsPerPixel, true));
}
