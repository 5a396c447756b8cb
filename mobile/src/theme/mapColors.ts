import type { RoadType } from '@third-exit/core/api';
import { LIGHT_COLORS } from './colors';

/** Maps keep their colors in both appearances. Each `land` equals the background of that style's tiles. */
export const MAP_COLORS = {
  preview: {
    land: '#F7F2E8',
    line: LIGHT_COLORS.text,
    drivenLine: '#9A9A9A',
    casing: '#FFFFFF',
    arrow: '#FFFFFF',
    arrowOutline: LIGHT_COLORS.text,
  },
  drive: {
    land: '#1E2023',
    line: LIGHT_COLORS.accent,
    drivenLine: '#75683A',
    casing: '#141517',
    arrow: LIGHT_COLORS.onAccent,
    arrowOutline: LIGHT_COLORS.onAccent,
  },
  marker: LIGHT_COLORS.text,
  markerContrast: '#FFFFFF',
  accent: LIGHT_COLORS.accent,
  credit: '#555555',
  creditFill: 'rgba(255, 255, 255, 0.8)',
};

/** Mid tones, with a contrast of at least 3:1 on the page in both appearances. */
export const ROAD_TYPE_COLORS: Record<RoadType, string> = {
  residential: '#9A9182',
  town: '#4F8FBF',
  main: '#C4861C',
  country: '#5A9A5A',
  dual_carriageway: '#C2553F',
};
