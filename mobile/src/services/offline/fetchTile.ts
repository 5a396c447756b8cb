import { REQUEST_TIMEOUT_MS } from '../api/httpClient';

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** Rejects unless the response is a complete PNG. A Wi-Fi sign-in page, for example, also responds with 200. */
export async function fetchTile(fetch: typeof globalThis.fetch, url: string): Promise<Uint8Array<ArrayBuffer>> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) throw new Error(`Tile request failed with status ${response.status}`);
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (!isCompletePng(bytes)) throw new Error(`Tile response of ${bytes.length} bytes is not a complete PNG`);
    return bytes;
  } finally {
    clearTimeout(timer);
  }
}

function isCompletePng(bytes: Uint8Array): boolean {
  const endChunkOffset = bytes.length - PNG_END_CHUNK.length;
  return (
    PNG_SIGNATURE.every((byte, index) => bytes[index] === byte) &&
    PNG_END_CHUNK.every((byte, index) => bytes[endChunkOffset + index] === byte)
  );
}
