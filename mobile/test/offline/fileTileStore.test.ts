import { Directory, File, Paths } from 'expo-file-system';
import { createFileTileStore } from '../../src/platform/native/fileTileStore';
import { PNG_BYTES } from '../support/tileReplies';

const TILE_KEY = 'preview-1-0-0';
const fileTileStore = createFileTileStore();

beforeEach(() => fileTileStore.clear());

it('lists nothing before the first write', () => {
  expect([fileTileStore.listPackIds(), fileTileStore.listTileKeys('pack')]).toEqual([[], []]);
});

it('stores a tile at the URI that it reports', async () => {
  await fileTileStore.writeTile('pack', TILE_KEY, PNG_BYTES);
  expect(await new File(fileTileStore.getTileUri('pack', TILE_KEY)).bytes()).toEqual(PNG_BYTES);
});

it('replaces a tile that is written twice', async () => {
  await fileTileStore.writeTile('pack', TILE_KEY, PNG_BYTES);
  await fileTileStore.writeTile('pack', TILE_KEY, PNG_BYTES);
  expect(fileTileStore.listTileKeys('pack')).toEqual([TILE_KEY]);
});

it('does not list a tile whose write was interrupted', async () => {
  jest.spyOn(File.prototype, 'moveSync').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(fileTileStore.writeTile('pack', TILE_KEY, PNG_BYTES)).rejects.toThrow('No space');

  expect([fileTileStore.listTileKeys('pack'), createFileTileStore().listTileKeys('pack')]).toEqual([[], []]);
});

it('deletes only the given pack', async () => {
  await fileTileStore.writeTile('first', TILE_KEY, PNG_BYTES);
  await fileTileStore.writeTile('second', TILE_KEY, PNG_BYTES);

  await fileTileStore.deletePack('first');

  expect(fileTileStore.listPackIds()).toEqual(['second']);
});

it('lists no tile of a deleted pack', async () => {
  await fileTileStore.writeTile('pack', TILE_KEY, PNG_BYTES);

  await fileTileStore.deletePack('pack');

  expect(fileTileStore.listTileKeys('pack')).toEqual([]);
});

it('lists the stored tiles after a restart', async () => {
  await fileTileStore.writeTile('pack', TILE_KEY, PNG_BYTES);
  expect(createFileTileStore().listTileKeys('pack')).toEqual([TILE_KEY]);
});

it('stores tiles in the document directory, which the system does not purge', () => {
  expect(fileTileStore.getTileUri('pack', TILE_KEY)).toContain(Paths.document.uri);
});

it('does not scan the stored files again for a lookup', async () => {
  await fileTileStore.writeTile('pack', TILE_KEY, PNG_BYTES);
  const readInfo = jest.spyOn(Directory.prototype, 'info');

  fileTileStore.listPackIds().forEach(fileTileStore.listTileKeys);

  expect(readInfo).not.toHaveBeenCalled();
});
