import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { loadMapData } from '../../../src/map-data/load-map-data';
import { importMap } from '../../../src/osm/import-map';
import { createRouteBuilder } from '../../../src/routing/create-route-builder';
import { createAsciiMap } from '../../support/ascii-map';
import { buildLoopOn, buildPathThrough } from './search-support';

const map = await createAsciiMap({
  gridSizeM: 250,
  diagram: `
    a-S-b
    |   |
    d---c`,
  ways: { ab: {}, bcda: {} },
});
const mapDataDirectory = await mkdtemp(path.join(tmpdir(), 'route-builder-'));
await importMap({ source: () => [map.elements], mapDataDirectory });
const builder = createRouteBuilder(await loadMapData(mapDataDirectory));

afterAll(async () => {
  await builder.close();
  await rm(mapDataDirectory, { recursive: true });
});

it('builds the same loop on a worker thread as on the calling thread', async () => {
  const request = { start: map.getCoordinate('S'), distanceM: 3000, skill: null, avoid: [], seed: 1 };

  expect(await builder.buildLoop(request)).toEqual({ ...buildLoopOn(map, 3000), status: 'built' });
});

it('builds the same path on a worker thread as on the calling thread', async () => {
  const request = { waypoints: [map.getCoordinate('S'), map.getCoordinate('c')], avoid: [] };

  expect(await builder.buildPath(request)).toEqual({ ...buildPathThrough(map, 'Sc'), status: 'built' });
});
