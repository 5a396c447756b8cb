import { Directory, File, Paths } from 'expo-file-system';
import type { TileStore } from '../tileStore';

/** The suffix is the format version. */
const ROOT_DIRECTORY_NAME = 'tile-packs-1';
const TILE_EXTENSION = '.png';

// Tiles can be downloaded again, so they belong in the cache directory, which is excluded from device backups.
function getDirectory(...names: string[]): Directory {
  return new Directory(Paths.cache, ROOT_DIRECTORY_NAME, ...names);
}

/** `info` returns the names in one native call, whereas `list` also creates a native object for each entry. */
function listNames(directory: Directory): string[] {
  return directory.exists ? (directory.info().files ?? []) : [];
}

async function deleteDirectory(directory: Directory): Promise<void> {
  if (directory.exists) directory.delete();
}

export const fileTileStore: TileStore = {
  listPackIds: () => listNames(getDirectory()),

  listTileKeys: (packId) =>
    listNames(getDirectory(packId))
      .filter((name) => name.endsWith(TILE_EXTENSION))
      .map((name) => name.slice(0, -TILE_EXTENSION.length)),

  getTileUri: (packId, tileKey) => new File(getDirectory(packId), `${tileKey}${TILE_EXTENSION}`).uri,

  async writeTile(packId, tileKey, pngBytes) {
    const directory = getDirectory(packId);
    directory.create({ intermediates: true, idempotent: true });
    // A write is not atomic, so the file gets its final name only when it is complete.
    const partialFile = new File(directory, `${tileKey}.partial`);
    partialFile.write(pngBytes);
    partialFile.moveSync(new File(directory, `${tileKey}${TILE_EXTENSION}`), { overwrite: true });
  },

  getPackSizeBytes: (packId) => getDirectory(packId).size ?? 0,
  deletePack: (packId) => deleteDirectory(getDirectory(packId)),
  clear: () => deleteDirectory(getDirectory()),
};
