import { writeFile } from 'node:fs/promises';
import { Canvas, Path2D } from 'skia-canvas';
import { BRAND_MARK } from '../../mobile/src/theme/brandMark';
import { LIGHT_COLORS } from '../../mobile/src/theme/colors';

interface IconOptions {
  sizePx: number;
  /** The width of the mark as a fraction of `sizePx`. */
  markFraction: number;
  backgroundColor?: string;
  /** Draws a white diamond with the arrow cut out, which Android tints. */
  isMonochrome?: boolean;
}

// Android can mask an adaptive icon down to a circle of 61% of its width.
const ICONS: Record<string, IconOptions> = {
  'icon.png': { sizePx: 1024, markFraction: 0.82, backgroundColor: LIGHT_COLORS.text },
  'adaptive-icon.png': { sizePx: 1024, markFraction: 0.56 },
  'monochrome-icon.png': { sizePx: 1024, markFraction: 0.56, isMonochrome: true },
  'notification-icon.png': { sizePx: 96, markFraction: 1, isMonochrome: true },
  'splash-icon.png': { sizePx: 1024, markFraction: 1 },
};

function drawIcon({ sizePx, markFraction, backgroundColor, isMonochrome }: IconOptions): Promise<Buffer> {
  const canvas = new Canvas(sizePx, sizePx);
  canvas.gpu = false;
  const context = canvas.getContext('2d');
  context.fillStyle = backgroundColor ?? 'transparent';
  context.fillRect(0, 0, sizePx, sizePx);

  const marginPx = (sizePx * (1 - markFraction)) / 2;
  const scale = (sizePx * markFraction) / BRAND_MARK.viewBoxSize;
  context.translate(marginPx, marginPx);
  context.scale(scale, scale);
  context.fillStyle = isMonochrome ? '#FFFFFF' : LIGHT_COLORS.accent;
  context.fill(new Path2D(BRAND_MARK.diamondPath));

  if (isMonochrome) context.globalCompositeOperation = 'destination-out';
  context.fillStyle = LIGHT_COLORS.onAccent;
  context.strokeStyle = LIGHT_COLORS.onAccent;
  context.lineWidth = BRAND_MARK.strokeWidth;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(new Path2D(BRAND_MARK.routePath));
  context.fill(new Path2D(BRAND_MARK.arrowheadPath));
  context.globalAlpha = BRAND_MARK.ringOpacity;
  context.stroke(new Path2D(BRAND_MARK.ringPath));
  return canvas.toBuffer('png');
}

for (const [fileName, options] of Object.entries(ICONS)) {
  await writeFile(new URL(`../../mobile/assets/${fileName}`, import.meta.url), await drawIcon(options));
}
