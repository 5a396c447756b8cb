import { crc32, deflateSync } from 'node:zlib';
import { TILE_SIZE_PX } from '@third-exit/core/geo';
import { findNearestColorIndex, type Rgb } from './palette';

const RGB_COLOR_COUNT = 2 ** 24;
/** Higher levels save about 4% of the size, for half as much time again. */
const COMPRESSION_LEVEL = 4;
const RGBA_CHANNEL_COUNT = 4;
const PNG_SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
/** Each scanline starts with its filter type, which is 0 for none. */
const SCANLINE_LENGTH = 1 + TILE_SIZE_PX;

/**
 * Returns a function that encodes the RGBA pixels of a tile as an 8-bit PNG with `palette`. It calls node:zlib itself
 * because fast-png, which accepts a fixed palette, deflates in JavaScript for a quarter of a tile's rendering time.
 */
export function createPngEncoder(palette: Rgb[]): (pixels: Uint8Array) => Uint8Array {
  /** Holds the palette index plus 1 of each color seen so far, and 0 for the others. */
  const lookupTable = new Uint8Array(RGB_COLOR_COUNT);

  function addToLookupTable(rgb: number): number {
    lookupTable[rgb] = findNearestColorIndex(palette, [rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff]) + 1;
    return lookupTable[rgb];
  }

  function createScanlines(pixels: Uint8Array): Uint8Array {
    const scanlines = new Uint8Array(SCANLINE_LENGTH * TILE_SIZE_PX);
    const view = new DataView(pixels.buffer, pixels.byteOffset);
    for (let y = 0; y < TILE_SIZE_PX; y += 1) {
      for (let x = 0; x < TILE_SIZE_PX; x += 1) {
        const rgb = view.getUint32((y * TILE_SIZE_PX + x) * RGBA_CHANNEL_COUNT) >>> 8;
        scanlines[y * SCANLINE_LENGTH + 1 + x] = (lookupTable[rgb] || addToLookupTable(rgb)) - 1;
      }
    }
    return scanlines;
  }

  const size = encodeUint32(TILE_SIZE_PX);
  const header = Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.from([...size, ...size, BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0])),
    encodeChunk('PLTE', Buffer.from(palette.flat())),
  ]);
  return (pixels) =>
    Buffer.concat([
      header,
      encodeChunk('IDAT', deflateSync(createScanlines(pixels), { level: COMPRESSION_LEVEL })),
      encodeChunk('IEND', Buffer.alloc(0)),
    ]);
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
