import type { RandomSource } from '@third-exit/core/random';
import type { ElementWriter } from './element-writer';
import { DISTRICTS, OPEN_SPACES, RIVER_WIDTH_M, STATION_POINT, SUBURBS, type District } from './land-plan';
import { createBuffer, createIrregularOutline, createRectangle } from './plane-geometry';
import type { Terrain } from './terrain';

const LAND_USE_BY_DISTRICT_KIND: Record<District['kind'], string> = {
  centre: 'retail',
  estate: 'residential',
  industrial: 'industrial',
  village: 'residential',
};

export function writeLand(writer: ElementWriter, { river, railway }: Terrain, random: RandomSource): void {
  for (const { kind, centre, radiusM } of DISTRICTS) {
    writer.addArea(createIrregularOutline(centre, radiusM * 1.2, 0.25, random), {
      landuse: LAND_USE_BY_DISTRICT_KIND[kind],
    });
  }
  for (const { centre, radiusM, shape, tags } of OPEN_SPACES) {
    if (shape === 'rectangle') writer.addArea(createRectangle(centre, 100, radiusM * 1.7, radiusM), tags);
    else writer.addArea(createIrregularOutline(centre, radiusM, 0.55, random), tags);
  }
  writer.addArea(createBuffer(river, RIVER_WIDTH_M / 2), { natural: 'water', water: 'river' });
  writer.addWay(river, { waterway: 'river', name: 'River Brannock' });
  writer.addWay(railway, { railway: 'rail' });
  writer.addNode(STATION_POINT, { railway: 'station', name: 'Kilbrannock Station' });
}

export function writePlaces(writer: ElementWriter, townName: string): void {
  writer.addNode([0, 60], { place: 'town', name: townName, 'name:ga': 'Cill Bhreannóg' });
  for (const { name, point } of SUBURBS) writer.addNode(point, { place: 'suburb', name });
  for (const { name, centre } of DISTRICTS.filter((district) => district.kind === 'village')) {
    writer.addNode(centre, { place: 'village', name });
  }
}
