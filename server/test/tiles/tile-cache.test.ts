import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createTileCache } from '../../src/tiles/tile-cache';

const TILE = Buffer.alloc(4096, 1);
let directory;
let render;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'third-exit-tile-cache-'));
  render = vi.fn(async () => TILE);
});
afterEach(() => rm(directory, { recursive: true }));

/** Requests `fileNames` in turn from a new cache with room for two tiles, and returns the last result. */
async function requestFiles(fileNames, options = {}) {
  const cache = createTileCache({ directory, maxSizeBytes: 2 * TILE.length, onError: vi.fn(), ...options });
  let bytes;
  await cache.flush();
  for (const fileName of fileNames) {
    bytes = await cache.getOrRender(fileName, render).catch((error) => error);
    await cache.flush();
  }
  return bytes;
}

it('renders a repeated tile once', async () => {
  expect(await requestFiles(['a', 'a'])).toEqual(TILE);
  expect(render).toHaveBeenCalledOnce();
});

it('shares one render among concurrent requests', async () => {
  const cache = createTileCache({ directory, maxSizeBytes: TILE.length, onError: vi.fn() });

  await Promise.all([1, 2, 3].map(() => cache.getOrRender('a', render)));
  await cache.flush();

  expect(render).toHaveBeenCalledOnce();
});

it('removes the least recently used file when full', async () => {
  await requestFiles(['a', 'b', 'a', 'c']);

  expect((await readdir(directory)).sort()).toEqual(['a', 'c']);
});

it('serves the files of an earlier process', async () => {
  await requestFiles(['a']);
  await requestFiles(['a']);

  expect(render).toHaveBeenCalledOnce();
});

it('counts the files of an earlier process towards the limit', async () => {
  await requestFiles(['a', 'b']);
  await requestFiles(['c']);

  expect(await readdir(directory)).toHaveLength(2);
});

it('renders again after a failed render', async () => {
  render.mockRejectedValueOnce(new Error('Worker exited'));

  expect(await requestFiles(['a', 'a'])).toEqual(TILE);
});

it('serves a tile and reports the error when the directory is not writable', async () => {
  const onError = vi.fn();
  await writeFile(path.join(directory, 'file'), '');

  expect(await requestFiles(['a'], { directory: path.join(directory, 'file', 'cache'), onError })).toEqual(TILE);
  expect(onError).toHaveBeenCalled();
});
