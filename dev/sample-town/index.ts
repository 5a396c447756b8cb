import { createRandomSource } from '@third-exit/core/random';
import type { OsmElement } from '@third-exit/server/osm/osm-elements';
import { writeBuildings } from './buildings';
import { ElementWriter } from './element-writer';
import { writeLand, writePlaces } from './land-elements';
import { createMainRoads } from './main-roads';
import { addMinorRoads } from './minor-roads';
import { writeRoads } from './road-elements';
import { RoadNetwork } from './road-network';
import { createTerrain } from './terrain';

/** A fictional town. It lies in the Celtic Sea, so that its map covers no real town. */
export const SAMPLE_TOWN = { id: 'sample-town', name: 'Kilbrannock (sample)', county: 'Sample', lat: 51.5, lon: -7.2 };

const SEED = 1;

/** Returns the same elements on every call. */
export function generateSampleTown(): OsmElement[] {
  const random = createRandomSource(SEED);
  const terrain = createTerrain();
  const network = new RoadNetwork();
  for (const road of createMainRoads(random)) network.addRoad(road);
  addMinorRoads({ network, terrain, random });

  const writer = new ElementWriter(SAMPLE_TOWN);
  writeRoads(writer, network, terrain);
  writeLand(writer, terrain, random);
  writeBuildings(writer, network, terrain, random);
  writePlaces(writer, SAMPLE_TOWN.name);
  return writer.getElements();
}
