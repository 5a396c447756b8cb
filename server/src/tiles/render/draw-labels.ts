import type { TileAddress } from '@third-exit/core/geo';
import type { CanvasRenderingContext2D, Path2D } from 'skia-canvas';
import { getBox } from '../features/geometry';
import { getTileBoxPx } from '../features/tile-feature';
import type { LabelCandidate } from '../labels/label-candidates';
import type { LabelPlacer } from '../labels/label-placement';
import { SHIELD_BORDER_COLOR } from '../labels/label-styles';

const HALO_WIDTH_PX = 2.5;
const SHIELD_PADDING_PX = 13;
const SHIELD_CORNER_RADIUS_PX = 6;
const SHIELD_BORDER_WIDTH_PX = 1.5;

export function drawLabels(context: CanvasRenderingContext2D, placeLabels: LabelPlacer, tile: TileAddress): void {
  const tileBoxPx = getTileBoxPx(tile);
  const [leftPx, topPx] = tileBoxPx;

  function drawGlyphs({ glyphs }: LabelCandidate, drawOutline: (outline: Path2D) => void): void {
    for (const { outline, x, y, angleRad } of glyphs) {
      context.translate(x - leftPx, y - topPx);
      context.rotate(angleRad);
      drawOutline(outline);
      context.resetTransform();
    }
  }

  function drawPlate({ glyphs, style }: LabelCandidate): void {
    const [minX, y, maxX] = getBox([glyphs]);
    const [widthPx, heightPx] = [maxX - minX + 2 * SHIELD_PADDING_PX, 2 * SHIELD_PADDING_PX];
    context.beginPath();
    context.roundRect(
      minX - SHIELD_PADDING_PX - leftPx,
      y - SHIELD_PADDING_PX - topPx,
      widthPx,
      heightPx,
      SHIELD_CORNER_RADIUS_PX,
    );
    context.fillStyle = style.background;
    context.fill();
    context.strokeStyle = SHIELD_BORDER_COLOR;
    context.lineWidth = SHIELD_BORDER_WIDTH_PX;
    context.stroke();
  }

  function drawHalo(label: LabelCandidate): void {
    context.strokeStyle = label.style.background;
    context.lineWidth = 2 * HALO_WIDTH_PX;
    drawGlyphs(label, (outline) => context.stroke(outline));
  }

  for (const label of placeLabels(tileBoxPx)) {
    if (label.style.placement === 'shield') drawPlate(label);
    else if (label.style.placement !== 'arrow') drawHalo(label);
    context.fillStyle = label.style.color;
    drawGlyphs(label, (outline) => context.fill(outline));
  }
}
