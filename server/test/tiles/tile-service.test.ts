import { rm } from 'node:fs/promises';
import { getBoundsAround, getTileAt } from '@third-exit/core/geo';
import express from 'express';
import { decode } from 'fast-png';
import { pino } from 'pino';
import request from 'supertest';
import { afterAll, expect, it, vi } from 'vitest';
import { createErrorHandler } from '../../src/http/error-handler';
import { OperatorError } from '../../src/operator-error';
import { MAP_STYLES } from '../../src/tiles/render/map-styles';
import { RenderSkippedError } from '../../src/tiles/render-queue';
import { createTileRouter } from '../../src/tiles/tile-router';
import { createTileService } from '../../src/tiles/tile-service';
import { getCoordinate, importScene, listPixelColors, ORIGIN } from './tile-scene';

const metadata = { version: 'abc123', bounds: getBoundsAround(ORIGIN, 1000) };
const { x, y } = getTileAt(getCoordinate([100, 100]), 16);
const TILE_PATH = `/preview/16/${x}/${y}.png`;

const logger = pino({ level: 'silent' });
const importDirectory = await importScene({
  ways: [
    [
      { highway: 'residential' },
      [
        [0, 100],
        [200, 100],
      ],
    ],
  ],
});
const service = await createTileService({ ...metadata, importDirectory }, logger);
const app = express().use(service.router, createErrorHandler(logger));

afterAll(async () => {
  await service.close();
  await rm(importDirectory, { recursive: true });
});

it('serves the version and bounds of the map', async () => {
  expect((await request(app).get('/metadata')).body).toEqual(metadata);
});

it('serves a tile as a 512 px PNG', async () => {
  const response = await request(app).get(TILE_PATH);

  expect(response.type).toBe('image/png');
  expect(decode(response.body, { checkCrc: true })).toMatchObject({ width: 512, height: 512 });
});

it.each(['preview', 'drive'])('draws the road in the color of the %s style', async (style) => {
  const response = await request(app).get(`/${style}/16/${x}/${y}.png`);

  expect(listPixelColors(response.body).includes(MAP_STYLES[style].roads.street.fill)).toBe(true);
});

it('serves a blank tile outside the coverage', async () => {
  const response = await request(app).get('/preview/12/3000/2000.png');

  expect(new Set(listPixelColors(response.body))).toEqual(new Set([MAP_STYLES.preview.land]));
});

it.each([
  'satellite/1/0/0',
  'preview/20/0/0',
  'preview/2/4/0',
  'preview/2/0/4',
  'preview/2/-1/0',
  'preview/2.5/0/0',
  'preview/2/1e0/0',
  'preview/2/..%2F/0',
])('returns 400 for %s', async (address) => {
  expect((await request(app).get(`/${address}.png`)).status).toBe(400);
});

it('marks a tile as immutable when the URL names the current import', async () => {
  expect((await request(app).get(`${TILE_PATH}?v=abc123`)).get('Cache-Control')).toContain('immutable');
});

it.each(['', '?v=earlier'])('requires revalidation when the query is "%s"', async (query) => {
  expect((await request(app).get(TILE_PATH + query)).get('Cache-Control')).toContain('no-cache');
});

it.each([
  ['"abc123"', 304],
  ['"earlier"', 200],
])('answers If-None-Match %s with %d', async (entityTag, status) => {
  expect((await request(app).get(TILE_PATH).set('If-None-Match', entityTag)).status).toBe(status);
});

function requestFailingTile(error = new Error('Worker exited'), onError = vi.fn()) {
  const getTile = () => Promise.reject(error);
  const router = createTileRouter({ metadata, getTile, onError });
  return request(express().use(router)).get(TILE_PATH).query({ v: metadata.version });
}

it('responds with 503 and no body when rendering fails', async () => {
  expect(await requestFailingTile()).toMatchObject({ status: 503, text: '' });
});

it('lets no cache store or revalidate a failed tile', async () => {
  const { headers } = await requestFailingTile();

  expect([headers['cache-control'], headers.etag]).toEqual(['no-store', undefined]);
});

it.each([
  ['a failed render', new Error(), 1],
  ['a skipped render', new RenderSkippedError(), 0],
])('reports only faults as errors: %s', async (_description, error, expectedErrorCount) => {
  const onError = vi.fn();

  await requestFailingTile(error, onError).expect(503);

  expect(onError).toHaveBeenCalledTimes(expectedErrorCount);
});

it('asks for a new import when the tile features are missing', async () => {
  await expect(
    createTileService({ ...metadata, importDirectory: `${importDirectory}-missing` }, logger),
  ).rejects.toThrow(OperatorError);
});
