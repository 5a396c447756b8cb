import { getPointDistance, type Point } from '@third-exit/core/map';
import type { Path2D } from 'skia-canvas';
import { getBox, getLineLength, padBox, type Box } from '../features/geometry';
import { getUnitsPerPixel, LABEL_KINDS, type LabelKind, type TileFeature } from '../features/tile-feature';
import { getSymbolOutline, shapeText, type TextRun } from './glyphs';
import { LABEL_STYLES, type LabelStyle } from './label-styles';

const MAX_LINE_WIDTH_EM = 8;
const LINE_HEIGHT_EM = 1.15;
/** A line is divided into sections of at least this length, and each section gets one label at most. */
const SECTION_LENGTHS_PX = { line: 560, shield: 800, arrow: 220 };
/** The positions that are tried in each section, as fractions of its length. */
const SECTION_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];
const MAX_GLYPH_TURN_RAD = 0.2;
const MAX_TEXT_TURN_RAD = 1;
/** An arrow nearer to the end of its street could be read as belonging to the cross street. */
const MIN_ARROW_END_DISTANCE_PX = 45;

interface PlacedGlyph extends Point {
  outline: Path2D;
  angleRad: number;
}

/** One possible position of a label, in pixels from the north-west corner of the world. */
export interface LabelCandidate {
  text: string;
  style: LabelStyle;
  anchor: Point;
  glyphs: PlacedGlyph[];
  /** The label occupies a circle of this radius round each glyph. */
  radiusPx: number;
  box: Box;
  /** Compared element by element; the lower value wins. No two candidates have the same. */
  priority: number[];
}

/** Returns the positions at which a feature's label fits. They depend on the feature and `zoom`, and on no tile. */
export function listLabelCandidates(
  { kind, text, parts }: Required<TileFeature<LabelKind>>,
  featureIndex: number,
  zoom: number,
): LabelCandidate[] {
  const style = LABEL_STYLES[kind];
  if (zoom > (style.maxZoom ?? Infinity)) return [];
  const unitsPerPixel = getUnitsPerPixel(zoom);
  const line = parts[0]!.map(({ x, y }) => ({ x: x / unitsPerPixel, y: y / unitsPerPixel }));
  const lengthPx = getLineLength(line);
  const radiusPx = style.sizePx / 2 + style.marginPx;
  const candidates: LabelCandidate[] = [];

  function addCandidate(anchor: Point, glyphs: PlacedGlyph[], attemptIndex: number): void {
    if (glyphs.length === 0) return;
    const priority = [LABEL_KINDS.indexOf(kind), attemptIndex, -lengthPx, featureIndex, candidates.length];
    candidates.push({ text, style, anchor, glyphs, radiusPx, box: padBox(getBox([glyphs]), radiusPx), priority });
  }

  const symbol = style.symbolPath === undefined ? null : getSymbolOutline(style.symbolPath);
  if (style.placement === 'point') {
    const runs = symbol ? [{ widthPx: 0, glyphs: [{ outline: symbol, offsetPx: 0 }] }] : wrapText(text, style);
    addCandidate(line[0]!, placeHorizontally(runs, line[0]!, style), 0);
    return candidates;
  }
  const run = shapeText(text, style);
  const minEndDistancePx = symbol ? MIN_ARROW_END_DISTANCE_PX : run.widthPx / 2;
  const getPointAt = createLineInterpolator(line);
  const sectionCount = Math.max(1, Math.floor(lengthPx / SECTION_LENGTHS_PX[style.placement]));
  const placeGlyphs = {
    line: (offsetPx: number) => placeAlongLine(run, getPointAt, offsetPx, style),
    shield: (offsetPx: number) => placeHorizontally([run], getPointAt(offsetPx), style),
    arrow: (offsetPx: number) => [placeGlyph(symbol!, getPointAt, offsetPx, style.sizePx / 2)],
  }[style.placement];
  for (let sectionIndex = 0; sectionIndex < sectionCount; sectionIndex += 1) {
    SECTION_FRACTIONS.forEach((fraction, attemptIndex) => {
      const offsetPx = ((sectionIndex + fraction) * lengthPx) / sectionCount;
      if (Math.min(offsetPx, lengthPx - offsetPx) < minEndDistancePx) return;
      addCandidate(getPointAt(offsetPx), placeGlyphs(offsetPx), attemptIndex);
    });
  }
  return candidates;
}

function wrapText(text: string, style: LabelStyle): TextRun[] {
  const [firstWord, ...words] = text.split(' ');
  const lines = [firstWord!];
  for (const word of words) {
    const longerLine = `${lines.at(-1)} ${word}`;
    if (shapeText(longerLine, style).widthPx <= MAX_LINE_WIDTH_EM * style.sizePx) lines[lines.length - 1] = longerLine;
    else lines.push(word);
  }
  return lines.map((line) => shapeText(line, style));
}

function placeHorizontally(runs: TextRun[], centre: Point, { sizePx }: LabelStyle): PlacedGlyph[] {
  return runs.flatMap(({ glyphs, widthPx }, runIndex) => {
    const y = Math.round(centre.y + (runIndex - (runs.length - 1) / 2) * LINE_HEIGHT_EM * sizePx);
    return glyphs.map(({ outline, offsetPx }) => ({ outline, x: centre.x - widthPx / 2 + offsetPx, y, angleRad: 0 }));
  });
}

/** Lays the text from left to right, centred on `centreOffsetPx`. Returns no glyphs where the line bends too much. */
function placeAlongLine(
  run: TextRun,
  getPointAt: (offsetPx: number) => Point,
  centreOffsetPx: number,
  { sizePx }: LabelStyle,
): PlacedGlyph[] {
  const halfWidthPx = run.widthPx / 2;
  const direction = getPointAt(centreOffsetPx + halfWidthPx).x >= getPointAt(centreOffsetPx - halfWidthPx).x ? 1 : -1;
  const glyphs: PlacedGlyph[] = [];
  let totalTurnRad = 0;
  for (const { outline, offsetPx } of run.glyphs) {
    const glyph = placeGlyph(
      outline,
      getPointAt,
      centreOffsetPx + direction * (offsetPx - halfWidthPx),
      direction * sizePx,
    );
    const turnRad = Math.acos(Math.cos(glyph.angleRad - (glyphs.at(-1) ?? glyph).angleRad));
    totalTurnRad += turnRad;
    if (turnRad > MAX_GLYPH_TURN_RAD || totalTurnRad > MAX_TEXT_TURN_RAD) return [];
    glyphs.push(glyph);
  }
  return glyphs;
}

/** Centres a glyph on the chord from `reachPx` before to `reachPx` after its offset, which smooths sharp vertices. */
function placeGlyph(
  outline: Path2D,
  getPointAt: (offsetPx: number) => Point,
  offsetPx: number,
  reachPx: number,
): PlacedGlyph {
  const from = getPointAt(offsetPx - reachPx);
  const to = getPointAt(offsetPx + reachPx);
  return {
    outline,
    x: (from.x + to.x) / 2,
    y: (from.y + to.y) / 2,
    angleRad: Math.atan2(to.y - from.y, to.x - from.x),
  };
}

/** Returns a function that gives the point at an offset along `line`, extending the end segments beyond the ends. */
function createLineInterpolator(line: readonly Point[]): (offsetPx: number) => Point {
  const offsetsPx = [0];
  for (let index = 1; index < line.length; index += 1)
    offsetsPx.push(offsetsPx[index - 1]! + getPointDistance(line[index - 1]!, line[index]!));
  // Successive offsets are close together, so each search continues from the last segment.
  let segmentIndex = 0;
  return (offsetPx) => {
    while (segmentIndex > 0 && offsetPx < offsetsPx[segmentIndex]!) segmentIndex -= 1;
    while (segmentIndex < line.length - 2 && offsetPx > offsetsPx[segmentIndex + 1]!) segmentIndex += 1;
    const from = line[segmentIndex]!;
    const to = line[segmentIndex + 1]!;
    const fraction = (offsetPx - offsetsPx[segmentIndex]!) / (getPointDistance(from, to) || 1);
    return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
  };
}
