import { createRequire } from 'node:module';
import { LRUCache } from 'lru-cache';
import { Canvas, FontLibrary, Path2D } from 'skia-canvas';

const FONT_FAMILY = 'Figtree';
const FONT_FACE_NAMES = { 500: '500Medium', 600: '600SemiBold', 700: '700Bold' };
/** The distance from the baseline up to the visual middle of the text, as a fraction of the font size. */
const MIDLINE_HEIGHT = 0.33;
const LETTER_SPACING_PX = 0.3;
const MAX_CACHE_ENTRY_COUNT = 20_000;

export type FontWeight = keyof typeof FONT_FACE_NAMES;

interface Font {
  sizePx: number;
  weight: FontWeight;
}

export interface TextRun {
  widthPx: number;
  /** Each outline is centred on the origin, and `offsetPx` is the distance of that centre from the start of the run. */
  glyphs: { outline: Path2D; offsetPx: number }[];
}

const { resolve } = createRequire(import.meta.url);
FontLibrary.use(
  FONT_FAMILY,
  Object.values(FONT_FACE_NAMES).map((name) => resolve(`@expo-google-fonts/figtree/${name}/Figtree_${name}.ttf`)),
);

const context = new Canvas(1, 1, { gpu: false }).getContext('2d');
const symbolOutlines = new Map<string, Path2D>();

const measureWidthPx = memoizeByFont((text) => context.measureText(text).width);

const getOutline = memoizeByFont((character, font) =>
  (context.outlineText(character) ?? new Path2D()).offset(
    -measureWidthPx(character, font) / 2,
    MIDLINE_HEIGHT * font.sizePx,
  ),
);

/** Returns the last glyph of one or two characters. Its advance includes the kerning between them. */
const getLastGlyph = memoizeByFont((characters, font) => {
  const [character, previous = ''] = [...characters].reverse() as [string, string?];
  return {
    outline: getOutline(character, font),
    widthPx: measureWidthPx(character, font),
    advancePx: measureWidthPx(characters, font) - measureWidthPx(previous, font),
  };
});

/** Converts `text` to kerned outlines. Unlike hinted text, an outline is drawn identically on both sides of a tile edge. */
export function shapeText(text: string, font: Font): TextRun {
  const glyphs: TextRun['glyphs'] = [];
  let widthPx = 0;
  let previous = '';
  for (const character of text) {
    const glyph = getLastGlyph(previous + character, font);
    widthPx += glyph.advancePx + LETTER_SPACING_PX;
    glyphs.push({ outline: glyph.outline, offsetPx: widthPx - glyph.widthPx / 2 });
    previous = character;
  }
  return { widthPx, glyphs };
}

export function getSymbolOutline(pathData: string): Path2D {
  if (!symbolOutlines.has(pathData)) symbolOutlines.set(pathData, new Path2D(pathData));
  return symbolOutlines.get(pathData)!;
}

/** Caches the results of `compute`, which runs with `font` selected on the context. */
function memoizeByFont<Result extends number | object>(compute: (text: string, font: Font) => Result): typeof compute {
  const results = new LRUCache<string, Result>({ max: MAX_CACHE_ENTRY_COUNT });
  return (text, font) => {
    const key = `${font.weight}/${font.sizePx}/${text}`;
    let result = results.get(key);
    if (result === undefined) {
      context.font = `${font.weight} ${font.sizePx}px ${FONT_FAMILY}`;
      result = compute(text, font);
      results.set(key, result);
    }
    return result;
  };
}
