import type { TileStyle } from '@third-exit/core/api';
import type { AreaKind, LineKind, RoadKind } from '../features/tile-feature';

interface RoadColors {
  fill: string;
  casing: string;
}

/** A kind without a color is not drawn. */
export interface MapStyle {
  land: string;
  areas: Partial<Record<AreaKind, string>>;
  buildingOutline?: string;
  lines: Partial<Record<LineKind, string>>;
  roads: Partial<Record<RoadKind, RoadColors>>;
  tunnelFill: string;
  hasLabels: boolean;
}

const PREVIEW_LAND = '#F7F2E8';
const PREVIEW_WATER = '#B5D8E8';
const WHITE_ROAD = { fill: '#FFFFFF', casing: '#D9CDB8' };
const YELLOW_ROAD = { fill: '#FFF4C7', casing: '#DFC98F' };
const MOTORWAY = { fill: '#F8D3A0', casing: '#D9AC6E' };

const DRIVE_LAND = '#1E2023';
const DRIVE_WATER = '#16293A';
const DRIVE_MINOR_ROAD = { fill: '#45494F', casing: DRIVE_LAND };
const DRIVE_MAIN_ROAD = { fill: '#5E636B', casing: DRIVE_LAND };

export const MAP_STYLES: Record<TileStyle, MapStyle> = {
  preview: {
    land: PREVIEW_LAND,
    areas: {
      built_up: '#F1EADC',
      industrial: '#EDE7E0',
      campus: '#F3E7D0',
      sand: '#F6EBC8',
      sea: PREVIEW_WATER,
      park: '#D7E7C4',
      grass: '#DFEBCD',
      wood: '#C8DEB6',
      pitch: '#C8DEB6',
      paved: '#EDE7E0',
      water: PREVIEW_WATER,
      pier: PREVIEW_LAND,
      building: '#E6DDCD',
    },
    buildingOutline: '#D9CDB8',
    lines: {
      stream: PREVIEW_WATER,
      river: PREVIEW_WATER,
      taxiway: '#DAD5CE',
      runway: '#DAD5CE',
      footpath: '#FCFAF4',
      tramway: '#C2BAAE',
      railway: '#C2BAAE',
    },
    roads: {
      driveway: { fill: '#FCFAF4', casing: '#E6DDCD' },
      pedestrian: { fill: PREVIEW_LAND, casing: '#D9CDB8' },
      service: { fill: '#FFFFFF', casing: '#E6DDCD' },
      street: WHITE_ROAD,
      local: WHITE_ROAD,
      tertiary: WHITE_ROAD,
      main_link: YELLOW_ROAD,
      motorway_link: MOTORWAY,
      regional: YELLOW_ROAD,
      national: { fill: '#FDE8A6', casing: '#DBBE74' },
      motorway: MOTORWAY,
    },
    tunnelFill: PREVIEW_LAND,
    hasLabels: true,
  },
  drive: {
    land: DRIVE_LAND,
    areas: {
      sea: DRIVE_WATER,
      park: '#1F2A24',
      wood: '#1F2A24',
      water: DRIVE_WATER,
      pier: DRIVE_LAND,
    },
    lines: { stream: DRIVE_WATER, river: DRIVE_WATER, runway: '#31343A', railway: '#31343A' },
    roads: {
      service: { fill: '#31343A', casing: DRIVE_LAND },
      street: DRIVE_MINOR_ROAD,
      local: DRIVE_MINOR_ROAD,
      tertiary: DRIVE_MINOR_ROAD,
      main_link: DRIVE_MAIN_ROAD,
      motorway_link: DRIVE_MAIN_ROAD,
      regional: DRIVE_MAIN_ROAD,
      national: DRIVE_MAIN_ROAD,
      motorway: DRIVE_MAIN_ROAD,
    },
    tunnelFill: '#31343A',
    hasLabels: false,
  },
};
