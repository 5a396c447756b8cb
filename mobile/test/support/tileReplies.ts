import type { FakeAdapters } from './fakeAdapters';

export const TILE_ENDPOINT = 'GET /tiles/*/*/*/*';
/** A PNG of one pixel. */
export const PNG_BYTES = Uint8Array.from(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
    'base64',
  ),
);

/** Makes the stub API serve tiles of `version`. */
export function setTileReplies({ api }: FakeAdapters, version = 'v1') {
  api.setReply('GET /tiles/metadata', { version, bounds: { south: 51, west: -9, north: 52, east: -8 } });
  api.setReply(TILE_ENDPOINT, () => new Response(PNG_BYTES));
}
