import { LABEL_STYLES } from '../labels/label-styles';
import type { MapStyle } from './map-styles';

export type Rgb = [red: number, green: number, blue: number];

/** The fractions at which two adjacent colors are blended for antialiasing. */
const BLEND_FRACTIONS = [0.5, 0.25, 0.75];
/** A blend is left out when the palette has a color within this RGB distance. Fewer colors compress better. */
const MIN_BLEND_DISTANCE = 8;

/**
 * Returns every color of `style`, and the blends that antialiasing needs. All tiles of a style share this palette,
 * because one chosen per tile would shift the flat colors and show the tile edges.
 */
export function createPalette(style: MapStyle): Rgb[] {
  const roads = Object.values(style.roads);
  const groundColors = [
    ...Object.values(style.areas),
    ...Object.values(style.lines),
    style.tunnelFill,
    style.buildingOutline ?? style.land,
  ];
  const adjacentPairs = [
    ...roads.flatMap(({ fill, casing }) => [
      [fill, casing],
      [casing, style.land],
    ]),
    ...groundColors.map((color) => [color, style.land]),
    ...(style.hasLabels ? Object.values(LABEL_STYLES).map(({ color, background }) => [color, background]) : []),
  ];
  const palette = [...new Set(adjacentPairs.flat())].map(parseColor);
  for (const fraction of BLEND_FRACTIONS) {
    for (const [from, to] of adjacentPairs.map((pair) => pair.map(parseColor))) {
      const blend = from!.map((value, channel) => Math.round(value + (to![channel]! - value) * fraction)) as Rgb;
      if (palette.every((color) => getColorDistance(color, blend) >= MIN_BLEND_DISTANCE)) palette.push(blend);
    }
  }
  return palette;
}

export function findNearestColorIndex(palette: readonly Rgb[], color: Rgb): number {
  let [nearestIndex, nearestDistance] = [0, Infinity];
  for (let index = 0; index < palette.length; index += 1) {
    const distance = getColorDistance(palette[index]!, color);
    if (distance >= nearestDistance) continue;
    nearestIndex = index;
    nearestDistance = distance;
  }
  return nearestIndex;
}

function parseColor(hexColor: string): Rgb {
  return [...Buffer.from(hexColor.slice(1), 'hex')] as Rgb;
}

function getColorDistance(first: Rgb, second: Rgb): number {
  return Math.sqrt((first[0] - second[0]) ** 2 + (first[1] - second[1]) ** 2 + (first[2] - second[2]) ** 2);
}
