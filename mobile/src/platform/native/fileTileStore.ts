import { Directory, File, Paths } from 'expo-file-system';
import type { TileStore } from '../tileStore';

/** The suffix is the format version. */
const ROOT_DIRECTORY_NAME = 'tile-packs-1';
const TILE_EXTENSION = '.png';

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** `info` returns the names in one native call, whereas `list` also creates a native object for each file. */
function readTileKeys(directory: Directory): string[] {
  const fileNames = directory.exists ? (directory.info().files ?? []) : [];
  return fileNames.filter((name) => name.endsWith(TILE_EXTENSION)).map((name) => name.slice(0, -TILE_EXTENSION.length));
}

export function createFileTileStore(): TileStore {
  // The system may purge the cache directory, so tiles are documents. app.config.ts excludes `offline` from backups.
  const root = new Directory(Paths.document, 'offline', ROOT_DIRECTORY_NAME);
  // File system calls block the JavaScript thread, and a moving map looks tiles up often, so each pack is read once.
  const tileKeysByPackId = new Map<string, Set<string>>();

  function getTileKeys(packId: string): Set<string> {
    const tileKeys = tileKeysByPackId.get(packId) ?? new Set(readTileKeys(new Directory(root, packId)));
    tileKeysByPackId.set(packId, tileKeys);
    return tileKeys;
  }

  function getTileFile(packId: string, tileKey: string): File {
    return new File(root, packId, `${tileKey}${TILE_EXTENSION}`);
  }

  return {
    // `info` would also read the size of every tile of every pack.
    listPackIds: () => (root.exists ? root.list().map(({ name }) => name) : []),
    listTileKeys: (packId) => [...getTileKeys(packId)],
    getTileUri: (packId, tileKey) => getTileFile(packId, tileKey).uri,

    async writeTile(packId, tileKey, pngBytes) {
      const directory = new Directory(root, packId);
      directory.create({ intermediates: true, idempotent: true });
      // A write is not atomic, so the file gets its final name only when it is complete.
      const partialFile = new File(directory, `${tileKey}.partial`);
      partialFile.write(pngBytes);
      partialFile.moveSync(getTileFile(packId, tileKey), { overwrite: true });
      getTileKeys(packId).add(tileKey);
    },

    getPackSizeBytes: (packId) => new Directory(root, packId).size ?? 0,

    async deletePack(packId) {
      tileKeysByPackId.delete(packId);
      deleteDirectory(new Directory(root, packId));
    },

    async clear() {
      tileKeysByPackId.clear();
      deleteDirectory(root);
    },
  };
}
