import type { LineKind, RoadKind } from '../features/tile-feature';

const FIRST_STOP_ZOOM = 6;
const ZOOMS_PER_STOP = 2;

/** Widths in pixels at zooms 6, 8, 10, 12, 14, 16, 18 and 20. */
const WIDTH_STOPS_PX: Record<LineKind | RoadKind, number[]> = {
  stream: [1, 1, 1, 1, 1.6, 3, 7, 18],
  river: [1, 1, 1.6, 3, 6, 11, 26, 70],
  taxiway: [1, 1, 1, 1.5, 6, 24, 80, 160],
  runway: [1, 1, 2, 5, 16, 62, 160, 200],
  footpath: [1, 1, 1, 1, 1.4, 2.6, 6, 14],
  tramway: [1, 1, 1, 1, 1.2, 1.6, 3, 6],
  railway: [1, 1, 1.2, 1.6, 2.2, 2.8, 5, 10],
  driveway: [1, 1, 1, 1, 1.5, 4, 13, 44],
  pedestrian: [1, 1, 1, 1, 3, 9, 26, 80],
  service: [1, 1, 1, 1, 2, 6, 20, 66],
  street: [1, 1, 1, 1.5, 5, 13.5, 36, 116],
  local: [1, 1, 1, 2.2, 6, 14, 37, 120],
  tertiary: [1, 1, 1.3, 3.4, 7.5, 15.5, 40, 130],
  main_link: [1, 1, 1, 2, 5.5, 12, 31, 100],
  motorway_link: [1, 1, 1, 2, 5.5, 12, 31, 100],
  regional: [1, 1, 2.6, 5, 9, 17, 42, 136],
  national: [1, 2.2, 4, 6.5, 10, 17.5, 43, 140],
  motorway: [1.8, 3, 4.6, 7, 10.5, 18, 44, 144],
};

/** Interpolates geometrically between the stops, as the scale of the map does. */
export function getLineWidthPx(kind: LineKind | RoadKind, zoom: number): number {
  const position = Math.max(0, zoom - FIRST_STOP_ZOOM) / ZOOMS_PER_STOP;
  const lowerPx = WIDTH_STOPS_PX[kind][Math.floor(position)]!;
  const upperPx = WIDTH_STOPS_PX[kind][Math.ceil(position)]!;
  return lowerPx * (upperPx / lowerPx) ** (position % 1);
}
