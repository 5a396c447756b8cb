import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { loadMapData } from '../../src/map-data/load-map-data';
import { getManifestPath } from '../../src/map-data/map-files';
import { importMap } from '../../src/osm/import-map';
import { createPbfSource } from '../../src/osm/pbf-source';
import { createAsciiMap } from '../support/ascii-map';

let mapDataDirectory;

beforeEach(async () => {
  mapDataDirectory = await mkdtemp(path.join(tmpdir(), 'third-exit-map-'));
});

afterEach(() => rm(mapDataDirectory, { recursive: true }));

async function importStreet() {
  const { elements } = await createAsciiMap({
    diagram: 'a--b--c  v',
    ways: { ab: { name: 'Sráid Mhór' }, bc: { name: 'Sráid Mhór' } },
    nodes: { v: { place: 'village', name: 'Newtown', 'name:ga': 'An Baile Nua' } },
  });
  await importMap({ source: () => [elements], mapDataDirectory });
  return loadMapData(mapDataDirectory);
}

describe('importMap', () => {
  it('stores road names with their accents', async () => {
    const { graph } = await importStreet();

    expect(graph.getRoadName(0)).toBe('Sráid Mhór');
  });

  it('stores each named place once', async () => {
    const { places } = await importStreet();

    expect(places).toMatchObject([
      { name: 'Newtown', kind: 'settlement', alternateNames: ['An Baile Nua'] },
      { name: 'Sráid Mhór', kind: 'road' },
    ]);
  });

  it('gives each import a new version', async () => {
    expect((await importStreet()).version).not.toBe((await importStreet()).version);
  });

  it('removes the previous import', async () => {
    const { importDirectory } = await importStreet();

    await importStreet();

    expect(await readdir(mapDataDirectory)).not.toContain(path.basename(importDirectory));
  });

  it('keeps files that it did not write', async () => {
    await writeFile(path.join(mapDataDirectory, 'ireland.osm.pbf'), '');

    await importStreet();

    expect(await readdir(mapDataDirectory)).toContain('ireland.osm.pbf');
  });

  it('keeps the previous import when the new extract has no roads', async () => {
    const { version } = await importStreet();

    await expect(importMap({ source: () => [], mapDataDirectory })).rejects.toThrow('contains no roads');

    expect((await loadMapData(mapDataDirectory)).version).toBe(version);
  });
});

describe('createPbfSource', () => {
  it('names a missing file', () => {
    expect(() => createPbfSource('missing.osm.pbf')).toThrow('missing.osm.pbf does not exist');
  });

  it.each([
    ['an empty file', ''],
    ['an HTML page', '<html>Not found</html>'],
    ['an invalid block header', '\0\0\0\x02\x18\x01'],
    ['a truncated block', '\0\0\0\x0d\x0a\x09OSMHeader\x18\x40'],
  ])('rejects %s', async (_, content) => {
    const filePath = path.join(mapDataDirectory, 'extract.osm.pbf');
    await writeFile(filePath, content);

    await expect(importMap({ source: createPbfSource(filePath), mapDataDirectory })).rejects.toThrow(
      'is not a complete, readable .osm.pbf file',
    );
  });
});

describe('loadMapData', () => {
  it('asks for an import when there is no map data', async () => {
    await expect(loadMapData(mapDataDirectory)).rejects.toThrow('npm run map:import');
  });

  it('asks for an import when the format version differs', async () => {
    const { version } = await importStreet();
    await writeFile(getManifestPath(mapDataDirectory), JSON.stringify({ formatVersion: 0, version }));

    await expect(loadMapData(mapDataDirectory)).rejects.toThrow(/format version is 0.*npm run map:import/);
  });
});
