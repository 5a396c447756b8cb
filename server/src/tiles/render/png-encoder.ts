import { TILE_SIZE_PX } from '@third-exit/core/geo';
import { encode } from 'fast-png';
import { findNearestColourIndex, type Rgb } from './palette';

const RGB_COLOUR_COUNT = 2 ** 24;
/** Higher levels save about 4% of the size, for half as much time again. */
const COMPRESSION_LEVEL = 4;
const RGBA_CHANNEL_COUNT = 4;

/** Returns a function that encodes the RGBA pixels of a tile as an 8-bit PNG with `palette`. */
export function createPngEncoder(palette: Rgb[]): (pixels: Uint8Array) => Uint8Array {
  /** Holds the palette index plus 1 of each colour seen so far, and 0 for the others. */
  const lookupTable = new Uint8Array(RGB_COLOUR_COUNT);

  function addToLookupTable(rgb: number): number {
    lookupTable[rgb] = findNearestColourIndex(palette, [rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff]) + 1;
    return lookupTable[rgb];
  }

  return (pixels) => {
    const data = new Uint8Array(TILE_SIZE_PX * TILE_SIZE_PX);
    const view = new DataView(pixels.buffer, pixels.byteOffset);
    for (let pixelIndex = 0; pixelIndex < data.length; pixelIndex += 1) {
      const rgb = view.getUint32(pixelIndex * RGBA_CHANNEL_COUNT) >>> 8;
      data[pixelIndex] = (lookupTable[rgb] || addToLookupTable(rgb)) - 1;
    }
    return encode(
      { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 1, data, palette },
      { zlib: { level: COMPRESSION_LEVEL } },
    );
  };
}
