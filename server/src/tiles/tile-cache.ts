import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LRUCache } from 'lru-cache';

/** A file occupies a whole number of blocks on disk. */
const BLOCK_SIZE_BYTES = 4096;

interface TileCacheOptions {
  directory: string;
  maxSizeBytes: number;
  /** Receives file system errors. They cost a later render, and never fail a request. */
  onError(error: unknown): void;
}

export interface TileCache {
  /** Returns the stored file or the render in progress, or null when there is neither. */
  findTile(fileName: string): Promise<Uint8Array | null>;
  /** Returns the stored file, or else the result of `render`, which concurrent callers share. */
  getOrRender(fileName: string, render: () => Promise<Uint8Array>): Promise<Uint8Array>;
  /** Resolves when the writes and removals in progress are complete. */
  flush(): Promise<void>;
}

/** Creates a disk cache that removes the least recently used files when it exceeds `maxSizeBytes`. */
export function createTileCache({ directory, maxSizeBytes, onError }: TileCacheOptions): TileCache {
  const backgroundTasks = new Set<Promise<void>>();
  const unsavedTiles = new Map<string, Promise<Uint8Array>>();
  const fileSizes = new LRUCache<string, number>({
    maxSize: maxSizeBytes,
    sizeCalculation: (sizeBytes) => Math.max(1, Math.ceil(sizeBytes / BLOCK_SIZE_BYTES)) * BLOCK_SIZE_BYTES,
    noDisposeOnSet: true,
    dispose: (_sizeBytes, fileName) => runInBackground(rm(path.join(directory, fileName), { force: true })),
  });

  function runInBackground(task: Promise<void>): void {
    const trackedTask = task.catch(onError).finally(() => backgroundTasks.delete(trackedTask));
    backgroundTasks.add(trackedTask);
  }

  async function registerExistingFiles(): Promise<void> {
    await mkdir(directory, { recursive: true });
    for (const fileName of await readdir(directory)) {
      const file = await stat(path.join(directory, fileName)).catch(() => null);
      if (file) fileSizes.set(fileName, file.size);
    }
  }

  /** Renames a complete file into place, so that neither a reader nor a crash sees part of a tile. */
  async function saveTile(fileName: string, bytes: Uint8Array): Promise<void> {
    const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
    try {
      await writeFile(temporaryPath, bytes, { flush: true });
      await rename(temporaryPath, path.join(directory, fileName));
    } catch (error) {
      await rm(temporaryPath, { force: true });
      throw error;
    }
    fileSizes.set(fileName, bytes.length);
  }

  function renderAndSave(fileName: string, render: () => Promise<Uint8Array>): Promise<Uint8Array> {
    const tile = render();
    unsavedTiles.set(fileName, tile);
    // A failed render rejects `tile`, so the caller reports it.
    const saving = tile.then(
      (bytes) => saveTile(fileName, bytes),
      () => undefined,
    );
    runInBackground(saving.finally(() => unsavedTiles.delete(fileName)));
    return tile;
  }

  async function findTile(fileName: string): Promise<Uint8Array | null> {
    if (unsavedTiles.has(fileName)) return unsavedTiles.get(fileName)!;
    const bytes = await readFile(path.join(directory, fileName)).catch(() => null);
    if (bytes) fileSizes.set(fileName, bytes.length);
    return bytes;
  }

  runInBackground(registerExistingFiles());
  return {
    findTile,

    async getOrRender(fileName, render) {
      return (await findTile(fileName)) ?? unsavedTiles.get(fileName) ?? renderAndSave(fileName, render);
    },

    async flush() {
      while (backgroundTasks.size > 0) await Promise.all(backgroundTasks);
    },
  };
}
